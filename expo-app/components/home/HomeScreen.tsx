import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NextCallCard } from '@/components/manifest/NextCallCard';
import { Wordmark } from '@/components/navigation/Wordmark';
import { PassTile } from '@/components/pass/PassTile';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useHomeRecords, type HomeRecords } from '@/hooks/home/useHomeRecords';
import { useLayout } from '@/hooks/ui/useLayout';
import { CardSection } from './CardSection';
import { CompetitionCard } from './CompetitionCard';
import { EventCard } from './EventCard';

function HomeCards({ records }: { records: HomeRecords }): ReactElement {
  const { t } = useTranslation();
  const { events, staffedCompetitions, followedCompetitions } = records;
  return (
    <>
      <CardSection label={t('home.myEvents')}>
        {events.map((event) => (
          <EventCard key={event.id} event={event} />
        ))}
      </CardSection>
      <CardSection label={t('home.roles')}>
        {staffedCompetitions.map((competition) => (
          <CompetitionCard key={competition.id} competition={competition} />
        ))}
      </CardSection>
      <CardSection label={t('follow.following')}>
        {followedCompetitions.map((competition) => (
          <CompetitionCard key={competition.id} competition={competition} />
        ))}
      </CardSection>
    </>
  );
}

function EmptyHome({ records }: { records: HomeRecords }): ReactElement {
  const { t } = useTranslation();
  if (records.isLoading) return <Skeleton />;
  if (records.error) return <ErrorState error={records.error} onRetry={records.refreshRecords} />;
  return (
    <EmptyState icon="airplane" title={t('home.emptyTitle')} message={t('home.emptyMessage')}>
      <Button icon="search" label={t('common.search')} href="/search" />
      <Button variant="secondary" icon="qr-code-outline" label={t('common.scanCode')} href="/scan" />
    </EmptyState>
  );
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const records = useHomeRecords();
  const hasRecords = records.events.length + records.competitions.length > 0;
  return (
    <Screen
      title={t('navigation.home')}
      logo={isWide ? undefined : <Wordmark role="heading" />}
      actions={hasRecords && <IconButton icon="qr-code-outline" label={t('common.scanCode')} href="/scan" />}
      onRefresh={records.refreshRecords}
    >
      {hasRecords && (
        <OfflineBanner
          updatedAtMs={records.updatedAtMs}
          zone={(records.competitions[0] ?? records.events[0])?.zone}
        />
      )}
      {records.competitions.map((competition) => (
        <NextCallCard key={competition.id} competition={competition} />
      ))}
      <PassTile />
      {hasRecords ? <HomeCards records={records} /> : <EmptyHome records={records} />}
    </Screen>
  );
}
