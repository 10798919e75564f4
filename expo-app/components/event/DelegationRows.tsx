import { MEDAL_KINDS } from '@loadcall/shared/event/medals';
import type { DelegationEntrant, Medal } from '@loadcall/shared/models/eventViews';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findSportTag } from '@/components/schedule/tags';
import { Chip } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { useEvent } from '@/hooks/useEvent';
import { getClassLabel } from '@/utils/athleteText';
import { joinDetails } from '@/utils/bidi';
import { getPersonName } from '@/utils/results/labels';
import { getEntrantHref } from '@/utils/results/links';
import { MedalDisc } from './MedalFigures';

export function DelegationMedalRow({ medal }: { medal: Medal }): ReactElement | null {
  const { t } = useTranslation();
  const { sports } = useEvent();
  const { sportId, disciplineId, disciplineName, className, entrant } = medal;
  const kind = MEDAL_KINDS[entrant.rank - 1];
  const sportTag = findSportTag(t, sports, sportId);
  if (!kind) return null;
  return (
    <ListRow
      leading={<MedalDisc kind={kind} size={20} />}
      title={getPersonName(t, entrant.name)}
      subtitle={joinDetails(t(`medals.${kind}`), disciplineName, className && getClassLabel(t, className))}
      trailing={sportTag && <Chip {...sportTag} className="shrink" />}
      href={getEntrantHref({ competitionId: sportId, id: disciplineId }, entrant.id, className)}
    />
  );
}

export function DelegationEntrantRow({ entrant }: { entrant: DelegationEntrant }): ReactElement {
  const { t } = useTranslation();
  const rankTexts = entrant.disciplines.map(({ name, rank }) =>
    rank === null ? name : t('medals.disciplineRank', { discipline: name, rank }),
  );
  return (
    <ListRow
      title={getPersonName(t, entrant.name)}
      subtitle={joinDetails(...rankTexts)}
      href={`/competitions/${entrant.sportId}/entrants/${entrant.id}`}
    />
  );
}
