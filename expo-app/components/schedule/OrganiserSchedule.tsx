import { MINUTE_MS } from '@loadcall/shared/constants/durations';
import type { Activity } from '@loadcall/shared/models/activity';
import { findNowAndNext } from '@loadcall/shared/schedule/upcoming';
import { getVenueDate } from '@loadcall/shared/time/venueTime';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useActivityEditing } from '@/hooks/schedule/useActivityEditing';
import { useNow } from '@/hooks/time/useClock';
import { ActivityActionsDialog } from './ActivityActionsDialog';
import { CompetitionTimeline, type CompetitionSchedule } from './CompetitionTimeline';
import { DelayDialog } from './DelayDialog';

/** The timeline with the organiser's buttons, and a menu on each activity that they may edit. */
export function OrganiserSchedule({ query, day }: CompetitionSchedule): ReactElement {
  const { t } = useTranslation();
  const { id: competitionId, zone } = useCompetition();
  const { canEditWholeEvent } = useActivityEditing();
  const nowMs = useNow(MINUTE_MS);
  const [dialog, setDialog] = useState<{ kind: 'actions' | 'delay'; activityId: string } | null>(null);
  const activities = query.data ?? [];
  const selectedActivity = activities.find(({ id }) => id === dialog?.activityId);

  function listStartingOn(date: string): Activity[] {
    return activities.filter(({ startsAt }) => getVenueDate(startsAt, zone) === date);
  }

  function getPressHandler({ id, sportId }: Activity): (() => void) | undefined {
    if (sportId === null && !canEditWholeEvent) return undefined;
    return () => setDialog({ kind: 'actions', activityId: id });
  }

  const ownActivities = listStartingOn(day.date).filter(({ sportId }) => sportId !== null);
  const { current, next } = findNowAndNext(ownActivities, nowMs);
  const delayStart = next ?? current;
  const controls = (
    <View className="flex-row flex-wrap gap-2 py-1">
      <Button
        icon="add"
        label={t('activity.new')}
        href={`/competitions/${competitionId}/organise/activity?day=${day.date}`}
        className="grow md:grow-0"
      />
      {delayStart && (
        <Button
          variant="secondary"
          label={t('activity.delayDay')}
          onPress={() => setDialog({ kind: 'delay', activityId: delayStart.id })}
          className="grow md:grow-0"
        />
      )}
    </View>
  );

  return (
    <>
      <CompetitionTimeline query={query} day={day} controls={controls} getPressHandler={getPressHandler} />
      {selectedActivity && dialog?.kind === 'actions' && (
        <ActivityActionsDialog
          activity={selectedActivity}
          onDelay={() => setDialog({ ...dialog, kind: 'delay' })}
          onClose={() => setDialog(null)}
        />
      )}
      {selectedActivity && dialog?.kind === 'delay' && (
        <DelayDialog
          activities={listStartingOn(getVenueDate(selectedActivity.startsAt, zone))}
          initialActivity={selectedActivity}
          onClose={() => setDialog(null)}
        />
      )}
    </>
  );
}
