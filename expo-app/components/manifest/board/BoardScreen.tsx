import { SECOND_MS } from '@loadcall/shared/constants/durations';
import { Redirect, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { TONE_CLASSES } from '@/constants/tones';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useSectionAccess } from '@/hooks/competition/useSectionQuery';
import { useScreenAwake } from '@/hooks/device/useScreenAwake';
import { getCountdownMode, useManifest } from '@/hooks/manifest/useManifest';
import { useManifestWarnings } from '@/hooks/manifest/useManifestWarnings';
import { useClockValue } from '@/hooks/time/useClock';
import { useLayout } from '@/hooks/ui/useLayout';
import { joinDetails } from '@/utils/text/bidi';
import { ManifestScreen } from '../ManifestScreen';
import { BoardHeader } from './BoardHeader';
import { BoardLoads, BoardMessage } from './BoardLoads';
import { BoardPanel } from './BoardPanel';
import { BoardText, useBoardScale } from './BoardText';

const PAGE_DURATION_MS = 10 * SECOND_MS;

function Board(): ReactElement {
  const { t } = useTranslation();
  const competition = useCompetition();
  const insets = useSafeAreaInsets();
  const liveManifest = useManifest(competition);
  const warnings = useManifestWarnings(liveManifest, competition.zone);
  const turnCount = useClockValue((nowMs) => Math.floor(nowMs / PAGE_DURATION_MS));
  const gap = 16 * useBoardScale();
  return (
    <View className="flex-1 bg-page" style={{ gap, padding: gap, paddingTop: gap + insets.top }}>
      <BoardHeader />
      {warnings.map(({ kind, tone, message, detail }) => (
        <View
          key={kind}
          role="alert"
          className={`rounded-xl ${TONE_CLASSES[tone].solid}`}
          style={{ padding: gap }}
        >
          <BoardText size={32} weight="bold" tone="on-accent" align="center">
            {joinDetails(message, detail)}
          </BoardText>
        </View>
      ))}
      <View className="flex-1 flex-row" style={{ gap }}>
        <View className="flex-1">
          {liveManifest.isClosed ? (
            <BoardMessage message={t('manifest.closed')} />
          ) : (
            <QueryView query={liveManifest.query} hasOfflineBanner={false}>
              {({ loads }) => (
                <BoardLoads
                  loads={loads}
                  countdownMode={getCountdownMode(liveManifest)}
                  turnCount={turnCount}
                />
              )}
            </QueryView>
          )}
        </View>
        <BoardPanel turnCount={turnCount} />
      </View>
    </View>
  );
}

export function BoardScreen(): ReactElement {
  const { t } = useTranslation();
  const competition = useCompetition();
  const { isLocked } = useSectionAccess(competition, 'manifest');
  const { isWide } = useLayout();
  useScreenAwake(useIsFocused());
  const manifestHref = `/competitions/${competition.id}/manifest` as const;
  if (isLocked) return <Redirect href={manifestHref} />;
  if (isWide) return <Board />;
  return (
    <Screen
      title={t('hangarBoard.title')}
      subtitle={competition.name}
      backHref={manifestHref}
      isScrollable={false}
    >
      <ManifestScreen />
    </Screen>
  );
}
