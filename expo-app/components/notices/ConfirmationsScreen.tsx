import type { ConfirmationSummary } from '@loadcall/shared/models/notice';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useOrganiserQuery } from '@/hooks/competition/useOrganiserQuery';
import { ConfirmationCard } from './ConfirmationCard';

export function ConfirmationsScreen(): ReactElement {
  const { t } = useTranslation();
  const competition = useCompetition();
  const { noticeId } = useLocalSearchParams<{ noticeId?: string }>();
  const [expandedId, setExpandedId] = useState(noticeId);
  const query = useOrganiserQuery<ConfirmationSummary[]>(competition, 'confirmations');
  const organisePath = `/competitions/${competition.id}/organise`;

  function renderSummary({ item: summary }: { item: ConfirmationSummary }): ReactElement {
    const isExpanded = summary.notice.id === expandedId;
    const toggleExpansion = (): void => setExpandedId(isExpanded ? undefined : summary.notice.id);
    return <ConfirmationCard summary={summary} isExpanded={isExpanded} onToggle={toggleExpansion} />;
  }

  return (
    <Screen
      title={t('confirmations.title')}
      subtitle={competition.name}
      backHref={organisePath}
      isScrollable={false}
    >
      <QueryView
        query={query}
        isEmpty={(summaries) => summaries.length === 0}
        empty={
          <EmptyState
            icon="checkmark-done"
            title={t('confirmations.emptyTitle')}
            message={t('confirmations.emptyMessage')}
            action={{ label: t('notices.new'), icon: 'add', href: `${organisePath}/notice` }}
          />
        }
      >
        {(summaries) => (
          <List
            data={summaries}
            keyExtractor={({ notice }) => notice.id}
            renderItem={renderSummary}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}
