import { MINUTE_MS } from '@loadcall/shared/constants/durations';
import { HOLD_REASONS, type HoldReason } from '@loadcall/shared/constants/manifest';
import { addMinutes } from '@loadcall/shared/manifest/callTimes';
import type { Hold, HoldInput } from '@loadcall/shared/models/manifest';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Select } from '@/components/ui/Select';
import { Text } from '@/components/ui/Text';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useDesk } from '@/hooks/manifest/useDeskData';
import { useDeskRequest } from '@/hooks/manifest/useDeskRequest';
import { useNow } from '@/hooks/time/useClock';
import { useFormat } from '@/hooks/ui/useFormat';
import { useLayout } from '@/hooks/ui/useLayout';
import { ResumeDialog } from './ResumeDialog';

const REVIEW_TIME_STEP_MS = 5 * MINUTE_MS;
const DEFAULT_REVIEW_MINUTES = 30;
const REVIEW_MINUTE_OPTIONS = [10, 15, 30, 45, 60, 120, 240];

interface ActiveHoldProps {
  hold: Hold;
  reviewTimes: string[];
  onChange: (input: HoldInput) => void;
}

function ActiveHold({ hold, reviewTimes, onChange }: ActiveHoldProps): ReactElement {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  const { zone } = useCompetition();
  const [isResuming, setIsResuming] = useState(false);
  const selectableTimes = [...new Set([...reviewTimes, hold.reviewAt ?? []].flat())].sort();
  return (
    <Card variant="highlight" tone="warning" className="gap-3">
      <Text variant="heading" tone="warning">
        {t(`manifest.holdMessages.${hold.reason}`)}
      </Text>
      <ChoiceChips<HoldReason>
        label={t('manifestDesk.reason')}
        options={HOLD_REASONS.map((value) => ({ value, label: t(`manifestDesk.holdReasons.${value}`) }))}
        value={hold.reason}
        onChange={(reason) => onChange({ ...hold, reason })}
      />
      <Select
        label={t('manifestDesk.nextReview')}
        options={selectableTimes.map((value) => ({ value, label: formatTimestamp(value, zone) }))}
        value={hold.reviewAt}
        onChange={(reviewAt) => onChange({ ...hold, reviewAt })}
      />
      <Button label={t('manifestDesk.resume')} icon="play" size="large" onPress={() => setIsResuming(true)} />
      {isResuming && <ResumeDialog hold={hold} onClose={() => setIsResuming(false)} />}
    </Card>
  );
}

export function HoldControls(): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const { hold } = useDesk().manifest;
  const nowMs = useNow(REVIEW_TIME_STEP_MS);
  const request = useDeskRequest();

  function sendHold(input: HoldInput): void {
    request.mutate({ method: 'PUT', subpath: 'manifest/hold', data: input });
  }

  if (hold) {
    return (
      <ActiveHold
        hold={hold}
        reviewTimes={REVIEW_MINUTE_OPTIONS.map((minuteCount) => addMinutes(nowMs, minuteCount))}
        onChange={sendHold}
      />
    );
  }
  return (
    <Card className="gap-3">
      <SectionLabel label={t('manifestDesk.hold')} tone="warning" />
      <View className="flex-row flex-wrap gap-2">
        {HOLD_REASONS.map((reason) => (
          <Button
            key={reason}
            variant="secondary"
            icon="pause"
            label={t(`manifestDesk.holdReasons.${reason}`)}
            accessibilityLabel={`${t('manifestDesk.hold')}, ${t(`manifestDesk.holdReasons.${reason}`)}`}
            disabled={request.isPending}
            onPress={() => sendHold({ reason, reviewAt: addMinutes(nowMs, DEFAULT_REVIEW_MINUTES) })}
            className={isLargeText ? 'w-full' : 'min-w-[48%] grow'}
          />
        ))}
      </View>
    </Card>
  );
}
