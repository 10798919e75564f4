import { isSameDelegation } from '@loadcall/shared/event/medals';
import type { MedalTable } from '@loadcall/shared/models/eventViews';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { ProgressSegments } from '@/components/ui/ProgressSegments';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { useEvent } from '@/hooks/event/useEvent';
import { useEventView } from '@/hooks/event/useEventView';
import { usePasses } from '@/hooks/pass/usePasses';
import { MedalRow, MedalTableHeader } from './MedalRow';
import { ReservedSports } from './ReservedSports';

function OfficialProgress({ table }: { table: MedalTable }): ReactElement {
  const { t } = useTranslation();
  const { officialDisciplineCount, disciplineCount } = table;
  return (
    <View className="gap-2 pb-1">
      <Text variant="caption" tone="muted">
        {officialDisciplineCount > 0
          ? t('medals.officialCount', { number: officialDisciplineCount, total: disciplineCount })
          : t('medals.emptyMessage')}
      </Text>
      <ProgressSegments value={officialDisciplineCount} total={disciplineCount} />
    </View>
  );
}

export function MedalsScreen(): ReactElement {
  const { t } = useTranslation();
  const { id: eventId, sports, zone } = useEvent();
  const passes = usePasses({ eventId });
  const query = useEventView<MedalTable>('medals');
  const emptyState = (
    <EmptyState
      icon="medal"
      title={t('medals.emptyTitle')}
      message={t('medals.emptyMessage')}
      action={{ label: t('event.sports'), href: `/events/${eventId}/sports` }}
    />
  );
  return (
    <QueryView query={query} zone={zone}>
      {(table) => (
        <List
          data={table.rows}
          keyExtractor={({ delegation }) => delegation}
          renderItem={({ item: row, index }) => (
            <>
              {index === 0 && <MedalTableHeader />}
              <MedalRow
                row={row}
                index={index}
                isLast={index === table.rows.length - 1}
                isOwn={passes.some(({ delegation }) => isSameDelegation(delegation, row.delegation))}
              />
            </>
          )}
          hasGaps={false}
          header={
            <>
              <ReservedSports sports={sports} section="results" label={t('medals.notCounted')} />
              {table.rows.length > 0 && <OfficialProgress table={table} />}
            </>
          }
          empty={emptyState}
          onRefresh={query.refetch}
        />
      )}
    </QueryView>
  );
}
