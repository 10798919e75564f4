import type { Competition } from '@loadcall/shared/models/competition';
import type { MultiSportEvent, SearchResults } from '@loadcall/shared/models/event';
import type { Status } from '@loadcall/shared/time/status';
import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useServerQuery } from '@/hooks/api/useServerQuery';
import { CatalogCard } from './CatalogCard';
import { SignInCodeDialog } from './SignInCodeDialog';

const STATUSES: Status[] = ['live', 'upcoming', 'ended'];

/** A status is the heading of the rows after it. */
type Row = Status | MultiSportEvent | Competition;

function buildRows({ events, competitions }: SearchResults): Row[] {
  return STATUSES.flatMap((status) => {
    const items = [...events, ...competitions].filter((item) => item.status === status);
    return items.length > 0 ? [status, ...items] : [];
  });
}

export function AdministrationScreen(): ReactElement {
  const { t } = useTranslation();
  const [isIssuingCode, setIsIssuingCode] = useState(false);
  // Subscribing on focus refetches the list on the way back from a form.
  const query = useServerQuery<SearchResults>('/admin/catalog', { subscribed: useIsFocused() });
  const actions = (
    <View className="flex-row flex-wrap gap-3">
      <Button icon="add" label={t('administration.newEvent')} href="/admin/new-event" className="grow" />
      <Button
        icon="add"
        label={t('administration.newCompetition')}
        href="/admin/new-competition"
        className="grow"
      />
      <Button
        variant="secondary"
        icon="key"
        label={t('administration.issueCode')}
        onPress={() => setIsIssuingCode(true)}
        className="grow"
      />
    </View>
  );
  return (
    <Screen title={t('administration.title')} backHref="/settings" isScrollable={false}>
      <QueryView query={query}>
        {(catalog) => (
          <List
            data={buildRows(catalog)}
            keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
            getItemType={(row) => typeof row}
            renderItem={({ item }) =>
              typeof item === 'string' ? (
                <SectionLabel label={t(`status.${item}`)} />
              ) : (
                <CatalogCard item={item} />
              )
            }
            header={actions}
            empty={
              <EmptyState
                icon="trophy"
                title={t('administration.emptyTitle')}
                message={t('administration.emptyMessage')}
              />
            }
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
      {isIssuingCode && <SignInCodeDialog onClose={() => setIsIssuingCode(false)} />}
    </Screen>
  );
}
