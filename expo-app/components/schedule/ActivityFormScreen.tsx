import type { Activity } from '@loadcall/shared/models/activity';
import type { Competition } from '@loadcall/shared/models/competition';
import { repeatOnNextDay, suggestRange } from '@loadcall/shared/schedule/drafts';
import { getVenueDate } from '@loadcall/shared/time/venueTime';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useActivities } from '@/hooks/schedule/useActivities';
import type { ActivityDraft } from '@/hooks/schedule/useSaveActivity';
import { getServerNow } from '@/store/clockStore';
import { ActivityForm } from './ActivityForm';

function buildEmptyDraft({ id, startsAt, zone }: Competition, date: string | undefined): ActivityDraft {
  const nowMs = getServerNow();
  const defaultDate = getVenueDate(Math.max(nowMs, Date.parse(startsAt)), zone);
  const range = suggestRange(date ?? defaultDate, nowMs, zone);
  return { ...range, type: 'briefing', title: '', location: '', provisional: false, sportId: id };
}

function toDraft({ type, title, startsAt, endsAt, location, provisional, sportId }: Activity): ActivityDraft {
  return { type, title, startsAt, endsAt, location, provisional, sportId };
}

function StoredActivityForm({ activityId, isCopy }: { activityId: string; isCopy: boolean }): ReactElement {
  const { t } = useTranslation();
  const competition = useCompetition();
  const query = useActivities(competition);
  const activity = query.data?.find(({ id }) => id === activityId);
  if (activity && isCopy) {
    return <ActivityForm draft={{ ...toDraft(activity), ...repeatOnNextDay(activity, competition.zone) }} />;
  }
  if (activity) return <ActivityForm draft={toDraft(activity)} editedActivity={activity} />;

  const href = `/competitions/${competition.id}/schedule`;
  return (
    <Screen title={t('activity.edit')} backHref={href}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon="calendar"
            title={t('errors.not_found')}
            action={{ label: t('sections.schedule'), href }}
          />
        )}
      </QueryView>
    </Screen>
  );
}

/** Adds an activity on `day`, edits `activityId`, or copies `copyId` to the following day. */
export function ActivityFormScreen(): ReactElement {
  const competition = useCompetition();
  const { activityId, copyId, day } = useLocalSearchParams<{
    activityId?: string;
    copyId?: string;
    day?: string;
  }>();
  const storedId = activityId ?? copyId;
  if (storedId) return <StoredActivityForm key={storedId} activityId={storedId} isCopy={!activityId} />;
  return <ActivityForm draft={buildEmptyDraft(competition, day)} />;
}
