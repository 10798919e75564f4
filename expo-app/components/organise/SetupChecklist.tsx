import type { Competition } from '@loadcall/shared/models/competition';
import type { SetupCounts } from '@loadcall/shared/models/organise';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressSegments } from '@/components/ui/ProgressSegments';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useStatus } from '@/hooks/time/useClock';

const STEPS = [
  { name: 'athletes', icon: 'people', subpath: 'roster/import', countNames: ['athleteCount', 'teamCount'] },
  { name: 'disciplines', icon: 'podium', subpath: 'judging/new', countNames: ['disciplineCount'] },
  { name: 'aircraft', icon: 'airplane', subpath: 'manifest/aircraft', countNames: ['aircraftCount'] },
  { name: 'schedule', icon: 'calendar', subpath: 'activity', countNames: ['activityCount'] },
  { name: 'invitations', icon: 'qr-code', subpath: 'invitations', countNames: ['invitationCodeCount'] },
] as const;

export function SetupChecklist({
  competition,
  counts,
}: {
  competition: Competition;
  counts: SetupCounts;
}): ReactElement | null {
  const { t } = useTranslation();
  const status = useStatus(competition);
  const steps = STEPS.filter(({ name }) => name !== 'aircraft' || competition.sport === 'parachuting');
  const remainingSteps = steps.filter(({ countNames }) => countNames.every((name) => counts[name] === 0));
  if (remainingSteps.length === 0 || status === 'ended') return null;

  const doneCount = steps.length - remainingSteps.length;
  return (
    <Card variant="highlight" isPadded={false} className="mb-2 pb-1">
      <View className="gap-3 px-4 pb-2 pt-4">
        <SectionLabel
          label={t('organise.leftToSetUp')}
          tone="accent"
          trailing={
            <Text variant="caption" tone="muted">
              {t('organise.setupProgress', { done: doneCount, total: steps.length })}
            </Text>
          }
        />
        <ProgressSegments value={doneCount} total={steps.length} />
      </View>
      {remainingSteps.map(({ name, icon, subpath }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`organise.steps.${name}`)}
          href={`/competitions/${competition.id}/organise/${subpath}`}
        />
      ))}
    </Card>
  );
}
