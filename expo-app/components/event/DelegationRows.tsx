import { MEDAL_KINDS } from '@loadcall/shared/event/medals';
import type { DelegationEntrant, Medal } from '@loadcall/shared/models/eventViews';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { useEvent } from '@/hooks/event/useEvent';
import { getEntrantHref } from '@/utils/results/links';
import { getClassLabel, getPersonName } from '@/utils/roster/athleteText';
import { joinDetails } from '@/utils/text/bidi';
import { MedalDisc } from './MedalFigures';

export function DelegationMedalRow({ medal }: { medal: Medal }): ReactElement | null {
  const { t } = useTranslation();
  const { sports } = useEvent();
  const { sportId, disciplineId, disciplineName, className, entrant } = medal;
  const kind = MEDAL_KINDS[entrant.rank - 1];
  const sportName = sports.find(({ id }) => id === sportId)?.name;
  if (!kind) return null;
  return (
    <ListRow
      leading={<MedalDisc kind={kind} size={20} />}
      title={getPersonName(t, entrant.name)}
      subtitle={joinDetails(
        t(`medals.${kind}`),
        sportName,
        disciplineName,
        className && getClassLabel(t, className),
      )}
      href={getEntrantHref({ competitionId: sportId, id: disciplineId }, entrant.id, className)}
    />
  );
}

export function DelegationEntrantRow({ entrant }: { entrant: DelegationEntrant }): ReactElement {
  const { t } = useTranslation();
  const rankLines = entrant.disciplines.map(({ name, className, rank }) =>
    joinDetails(name, className && getClassLabel(t, className), rank !== null && t('medals.rank', { rank })),
  );
  return (
    <ListRow
      title={getPersonName(t, entrant.name)}
      subtitle={rankLines.join('\n')}
      href={`/competitions/${entrant.sportId}/entrants/${entrant.id}`}
    />
  );
}
