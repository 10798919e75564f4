import type { SearchResults } from '@loadcall/shared/models/event';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBodyPadding } from '@/components/ui/bodyLayout';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useSearch } from '@/hooks/search/useSearch';
import { useConnectionStore } from '@/store/connectionStore';
import { SearchResultCard } from './SearchResultCard';

function ResultList({
  results: { events, competitions },
  onRefresh,
}: {
  results: SearchResults;
  onRefresh: () => unknown;
}): ReactElement {
  const { t } = useTranslation();
  const rows = [
    ...(events.length > 0 ? [t('search.events'), ...events] : []),
    ...(competitions.length > 0 ? [t('search.competitions'), ...competitions] : []),
  ];
  return (
    <List
      data={rows}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      getItemType={(row) => typeof row}
      renderItem={({ item }) =>
        typeof item === 'string' ? <SectionLabel label={item} /> : <SearchResultCard record={item} />
      }
      onRefresh={onRefresh}
    />
  );
}

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = useSearch(text);
  const isOnline = useConnectionStore((state) => state.isOnline);
  const padding = useBodyPadding('regular');
  const hasText = text.trim() !== '';
  const emptyState = (
    <EmptyState
      icon="search"
      title={hasText ? t('common.noMatches') : t('search.emptyTitle')}
      message={hasText ? t('search.noMatchesMessage') : t('search.emptyMessage')}
      action={{ variant: 'secondary', icon: 'qr-code-outline', label: t('common.scanCode'), href: '/scan' }}
    />
  );

  return (
    <Screen title={t('common.search')} isScrollable={false}>
      <View style={[padding, { paddingBottom: 4 }]}>
        <SearchField
          label={t('common.search')}
          placeholder={t('search.placeholder')}
          value={text}
          onChangeText={setText}
        />
      </View>
      {isOnline ? (
        <QueryView
          query={query}
          isEmpty={({ events, competitions }) => events.length + competitions.length === 0}
          empty={emptyState}
        >
          {(results) => <ResultList results={results} onRefresh={query.refetch} />}
        </QueryView>
      ) : (
        <EmptyState
          icon="cloud-offline"
          tone="warning"
          title={t('search.offline')}
          message={t('search.offlineMessage')}
          action={{ variant: 'secondary', label: t('common.retry'), onPress: () => void query.refetch() }}
        />
      )}
    </Screen>
  );
}
