import { MINUTE_MS } from '@loadcall/shared/constants/durations';
import { getVenueTime, getZoneLabel } from '@loadcall/shared/time/venueTime';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { usePageTitle } from '@/hooks/navigation/usePageTitle';
import { useNow } from '@/hooks/time/useClock';
import { goBack } from '@/utils/navigation/goBack';
import { joinDetails } from '@/utils/text/bidi';
import { BoardText } from './BoardText';

export function BoardHeader(): ReactElement {
  const { t } = useTranslation();
  const { id, name, eventName, venueName, zone } = useCompetition();
  const nowMs = useNow(MINUTE_MS);
  usePageTitle(t('hangarBoard.title'));
  return (
    <View className="flex-row items-center gap-3">
      <IconButton
        icon="chevron-back"
        tone="muted"
        label={t('common.back')}
        onPress={() => goBack(`/competitions/${id}/manifest`)}
      />
      <View className="flex-1">
        <BoardText role="heading" aria-level={1} size={30} weight="bold">
          {name}
        </BoardText>
        <BoardText size={17} tone="muted">
          {joinDetails(eventName, venueName)}
        </BoardText>
      </View>
      <View className="flex-row items-baseline gap-3">
        <BoardText size={52} variant="number">
          {getVenueTime(nowMs, zone)}
        </BoardText>
        <BoardText size={18} weight="bold" tone="muted">
          {getZoneLabel(nowMs, zone)}
        </BoardText>
      </View>
    </View>
  );
}
