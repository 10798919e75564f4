import { MAX_DELAY_MINUTES } from '@loadcall/shared/constants/activity';
import { MINUTE_MS } from '@loadcall/shared/constants/durations';
import type { Activity } from '@loadcall/shared/models/activity';
import { listDelayedActivities } from '@loadcall/shared/schedule/delay';
import { getVenueTime } from '@loadcall/shared/time/venueTime';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Dialog } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';
import { NumberField } from '@/components/ui/NumberField';
import { RowGroup } from '@/components/ui/RowGroup';
import { Select } from '@/components/ui/Select';
import { Text } from '@/components/ui/Text';
import { useServerMutation } from '@/hooks/api/useServerMutation';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useActivityEditing } from '@/hooks/schedule/useActivityEditing';
import { api } from '@/services/api/httpClient';
import { hasErrorCode } from '@/services/api/requestError';
import { showToast } from '@/store/toastStore';
import { joinDetails } from '@/utils/text/bidi';
import { getErrorMessage } from '@/utils/text/errorMessage';

const MINUTE_OPTIONS = [15, 30, 45, 60, 90, 120].map((value) => ({ value, label: String(value) }));
const DEFAULT_MINUTES = 30;
const MAX_PREVIEW_COUNT = 20;

interface DelayDialogProps {
  /** The activities of the day. */
  activities: Activity[];
  initialActivity: Activity;
  onClose: () => void;
}

export function DelayDialog({ activities, initialActivity, onClose }: DelayDialogProps): ReactElement {
  const { t } = useTranslation();
  const { zone } = useCompetition();
  const { getActivityPath, changedPaths } = useActivityEditing();
  // A snapshot: after a lost response, its old version keeps a second press from delaying twice.
  const [firstActivity, setFirstActivity] = useState(initialActivity);
  const [minutes, setMinutes] = useState<number | null>(DEFAULT_MINUTES);
  const isValid =
    minutes !== null && Number.isInteger(minutes) && minutes >= 1 && minutes <= MAX_DELAY_MINUTES;
  const candidates = activities.filter(
    ({ sportId, cancelled }) => sportId === initialActivity.sportId && !cancelled,
  );
  const delayedActivities = listDelayedActivities(activities, firstActivity, zone);

  const delayMutation = useServerMutation({
    mutationFn: () =>
      api.post(`${getActivityPath(firstActivity)}/delay`, { version: firstActivity.version, minutes }),
    changedPaths,
    onSuccess() {
      showToast({ tone: 'success', message: t('common.saved') });
      onClose();
    },
    onError(error) {
      showToast({ tone: 'danger', message: getErrorMessage(t, error) });
      if (hasErrorCode(error, 'conflict')) onClose();
    },
  });

  return (
    <Dialog
      title={t('activity.delayDay')}
      onClose={onClose}
      actions={
        <Button
          label={t('activity.delay', { count: delayedActivities.length })}
          disabled={!isValid}
          isLoading={delayMutation.isPending}
          onPress={() => delayMutation.mutate()}
          className="grow"
        />
      }
    >
      <Select
        label={t('activity.delayFrom')}
        options={candidates.map(({ id, title, startsAt }) => ({
          value: id,
          label: joinDetails(getVenueTime(startsAt, zone), title),
        }))}
        value={firstActivity.id}
        onChange={(selectedId) =>
          setFirstActivity(candidates.find(({ id }) => id === selectedId) ?? firstActivity)
        }
      />
      <NumberField
        label={t('activity.delayMinutes')}
        value={minutes}
        onChange={setMinutes}
        error={isValid ? undefined : t('activity.delayRange', { limit: MAX_DELAY_MINUTES })}
      />
      <ChoiceChips
        label={t('activity.delayMinutes')}
        options={MINUTE_OPTIONS}
        value={minutes}
        onChange={setMinutes}
      />
      {isValid && (
        <RowGroup>
          {delayedActivities.slice(0, MAX_PREVIEW_COUNT).map(({ id, title, startsAt }) => (
            <ListRow
              key={id}
              title={title}
              subtitle={t('schedule.was', { time: getVenueTime(startsAt, zone) })}
              leading={
                <Text weight="bold" tone="accent" isTabular>
                  {getVenueTime(Date.parse(startsAt) + minutes * MINUTE_MS, zone)}
                </Text>
              }
            />
          ))}
        </RowGroup>
      )}
    </Dialog>
  );
}
