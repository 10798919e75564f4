import { canOpenSection } from '@loadcall/shared/access/viewer';
import type { Competition } from '@loadcall/shared/models/competition';
import type { SportOverview } from '@loadcall/shared/models/eventViews';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { IconTile } from '@/components/ui/IconTile';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPORT_STYLES } from '@/constants/sports';
import { TONE_CLASSES } from '@/constants/tones';
import { useFormat } from '@/hooks/ui/useFormat';
import { useLayout } from '@/hooks/ui/useLayout';
import { useViewerStore } from '@/store/viewerStore';
import { getCompetitionHref } from '@/utils/competition/links';
import { joinDetails } from '@/utils/text/bidi';
import { JoinButton } from './JoinButton';
import { SportLeaders } from './SportLeaders';
import { SportNowAndNext } from './SportNowAndNext';

const SUMMARIZED_SECTIONS = ['schedule', 'results'] as const;

export function SportCard({
  sport,
  overview,
}: {
  sport: Competition;
  overview?: SportOverview;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const { isLargeText } = useLayout();
  const viewer = useViewerStore();
  const style = SPORT_STYLES[sport.sport];
  const lockedSections = SUMMARIZED_SECTIONS.filter((section) => !canOpenSection(viewer, sport, section));
  return (
    <Card isPadded={false} className="grow">
      <View className={`h-[3px] ${TONE_CLASSES[style.tone].solid}`} />
      <Touchable href={getCompetitionHref(sport, viewer)} className="gap-3 p-4 web:hover:bg-raised/40">
        <View className={`gap-3 ${isLargeText ? 'items-start' : 'flex-row items-center'}`}>
          <IconTile {...style} />
          <View className="max-w-full shrink grow">
            <View className="flex-row flex-wrap items-center justify-between gap-x-2">
              <Text variant={isLargeText ? 'body' : 'heading'} weight="bold">
                {sport.name}
              </Text>
              <StatusChip range={sport} />
            </View>
            {sport.discipline ? (
              <Text variant="caption" tone="muted">
                {sport.discipline}
              </Text>
            ) : null}
          </View>
        </View>
        <SportNowAndNext activities={overview?.activities ?? []} />
        {lockedSections.map((section) => (
          <Chip
            key={section}
            icon="lock-closed"
            label={joinDetails(t(`sections.${section}`), t('errors.reserved'))}
            className="self-start"
          />
        ))}
      </Touchable>
      <SportLeaders disciplines={overview?.disciplines ?? []} />
      <View
        className={`mt-auto gap-2 border-t border-border py-2 pe-2 ps-4 ${isLargeText ? 'items-start' : 'flex-row items-center'}`}
      >
        <Text variant="caption" tone="muted" className="min-w-0 shrink grow">
          {joinDetails(formatDateRange(sport, sport.zone), sport.venueName)}
        </Text>
        <JoinButton sport={sport} />
      </View>
    </Card>
  );
}
