import type { ConfirmationSummary } from '@loadcall/shared/models/notice';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { ProgressSegments } from '@/components/ui/ProgressSegments';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useFormat } from '@/hooks/ui/useFormat';
import { joinDetails } from '@/utils/text/bidi';
import { UnconfirmedAthletes } from './UnconfirmedAthletes';

interface ConfirmationCardProps {
  summary: ConfirmationSummary;
  isExpanded: boolean;
  onToggle: () => void;
}

export function ConfirmationCard({ summary, isExpanded, onToggle }: ConfirmationCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatTimestamp } = useFormat();
  const { zone } = useCompetition();
  const { notice, athleteCount, confirmedAthleteCount, anonymousCount } = summary;
  const missingCount = athleteCount - confirmedAthleteCount;
  return (
    <Card className="gap-3">
      <View className="gap-1">
        <Text role="heading" aria-level={2} variant="heading">
          {notice.title}
        </Text>
        <Text variant="caption" tone="muted">
          {joinDetails(
            notice.eventId && t('notices.wholeEvent'),
            t('notices.number', { number: notice.number }),
            notice.amendedAt && t('notices.amended'),
            formatTimestamp(notice.amendedAt ?? notice.publishedAt, zone),
          )}
        </Text>
      </View>
      {athleteCount > 0 && (
        <View className="gap-2">
          <ProgressSegments value={confirmedAthleteCount} total={athleteCount} tone="success" />
          <Text weight="medium">
            {t('confirmations.progress', { confirmed: confirmedAthleteCount, total: athleteCount })}
          </Text>
        </View>
      )}
      {(anonymousCount > 0 || athleteCount === 0) && (
        <Text tone="muted">{t('confirmations.anonymous', { total: anonymousCount })}</Text>
      )}
      {athleteCount > 0 && missingCount === 0 && (
        <Chip
          tone="success"
          icon="checkmark-done"
          label={t('confirmations.complete')}
          className="self-start"
        />
      )}
      {missingCount > 0 && (
        <Touchable
          aria-expanded={isExpanded}
          onPress={onToggle}
          className="min-h-12 flex-row flex-wrap items-center gap-3 rounded-xl bg-raised px-3 py-2"
        >
          <Text variant="number" tone="warning">
            {formatNumber(missingCount)}
          </Text>
          <Text weight="bold" className="shrink grow">
            {t('confirmations.missing')}
          </Text>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} tone="muted" />
        </Touchable>
      )}
      {missingCount > 0 && isExpanded && <UnconfirmedAthletes noticeId={notice.id} />}
    </Card>
  );
}
