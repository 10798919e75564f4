import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SPORT_STYLES } from '@/constants/sports';
import { useJoinedSports } from '@/hooks/event/useJoinedSports';
import { useViewerStore } from '@/store/viewerStore';
import { getCompetitionHref } from '@/utils/competition/links';

export function JoinedSportList(): ReactElement {
  const { t } = useTranslation();
  const viewer = useViewerStore();
  const { joinedSports } = useJoinedSports();
  return (
    <>
      <SectionLabel label={t('event.mySports')} />
      <RowGroup>
        {joinedSports.map((sport) => (
          <ListRow
            key={sport.id}
            {...SPORT_STYLES[sport.sport]}
            title={sport.name}
            subtitle={sport.discipline}
            href={getCompetitionHref(sport, viewer)}
          />
        ))}
      </RowGroup>
    </>
  );
}
