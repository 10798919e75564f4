import type { PlannedRound } from '@loadcall/shared/manifest/planRound';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useFormat } from '@/hooks/ui/useFormat';
import { formatTeams } from '@/utils/manifest/loadText';
import { joinDetails } from '@/utils/text/bidi';

export function PlanPreview({ loads, oversizedGroups: [oversizedGroup] }: PlannedRound): ReactElement {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  const { zone } = useCompetition();
  if (oversizedGroup)
    return (
      <Banner tone="danger" message={t('errors.team_exceeds_capacity', { name: oversizedGroup.name })} />
    );
  return (
    <>
      <SectionLabel label={t('manifestDesk.preview')} />
      <RowGroup>
        {loads.map(({ aircraft, callTime, slots }) => (
          <ListRow
            key={callTime}
            title={joinDetails(aircraft, t('manifest.jumperCount', { count: slots.length }))}
            subtitle={formatTeams(t, slots)}
            leading={
              <Text weight="bold" tone="accent" isTabular>
                {formatTimestamp(callTime, zone)}
              </Text>
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
