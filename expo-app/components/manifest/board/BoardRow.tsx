import type { Load } from '@loadcall/shared/models/manifest';
import { getVenueDate, getVenueTime } from '@loadcall/shared/time/venueTime';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Flash } from '@/components/ui/motion/Flash';
import { useCompetition } from '@/hooks/competition/useCompetition';
import type { CountdownMode } from '@/hooks/manifest/useManifest';
import { useClockValue } from '@/hooks/time/useClock';
import { useFormat } from '@/hooks/ui/useFormat';
import { describeLoad, formatRound, formatTeams } from '@/utils/manifest/loadText';
import { joinDetails } from '@/utils/text/bidi';
import { Countdown } from '../Countdown';
import { STATUS_STYLES } from '../loadStyles';
import { PreviousCallTime } from '../PreviousCallTime';
import { BoardText, getBoardFont, useBoardScale } from './BoardText';

const MAX_LARGE_NAMES_LENGTH = 32;

interface BoardRowProps {
  load: Load;
  countdownMode: CountdownMode;
  height: number;
}

export function BoardRow({ load, countdownMode, height }: BoardRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { zone } = useCompetition();
  const scale = useBoardScale();
  const { status, slots, callTime } = load;
  const isToday = useClockValue((nowMs) => getVenueDate(nowMs, zone) === getVenueDate(callTime, zone));
  const { tone } = STATUS_STYLES[status];
  const names = formatTeams(t, slots);
  const rounds = new Set(slots.map((slot) => formatRound(t, slot)));
  return (
    <Card
      label={describeLoad(t, load, zone)}
      variant={status === 'boarding' ? 'highlight' : 'plain'}
      tone={tone}
      isPadded={false}
      className="flex-row items-center"
      style={{ minHeight: height, gap: 18 * scale, paddingHorizontal: 18 * scale }}
    >
      <View className="items-center" style={{ minWidth: 72 * scale }}>
        <BoardText size={13} variant="label" tone="muted">
          {t('manifest.load')}
        </BoardText>
        <BoardText size={36} variant="number">
          {load.number}
        </BoardText>
      </View>
      <View className="flex-1">
        <BoardText size={names.length > MAX_LARGE_NAMES_LENGTH ? 19 : 26} weight="bold" numberOfLines={2}>
          {names}
        </BoardText>
        <BoardText size={17} tone={load.cancelReason ? 'danger' : 'muted'} numberOfLines={1}>
          {load.cancelReason ?? joinDetails(load.aircraft, ...rounds)}
        </BoardText>
      </View>
      <View className="items-center">
        {!isToday && (
          <BoardText size={15} tone="muted">
            {formatDate(callTime, zone)}
          </BoardText>
        )}
        <BoardText size={30} weight="bold" isTabular>
          {getVenueTime(callTime, zone)}
        </BoardText>
        <PreviousCallTime load={load} zone={zone} {...getBoardFont(15, scale)} />
      </View>
      <View className="items-end" style={{ minWidth: 184 * scale }}>
        {status === 'planned' ? (
          <Countdown load={load} mode={countdownMode} {...getBoardFont(26, scale)} />
        ) : (
          <BoardText size={26} weight="bold" tone={tone}>
            {t(`manifest.statuses.${status}`)}
          </BoardText>
        )}
      </View>
      <Flash value={load.version} />
    </Card>
  );
}
