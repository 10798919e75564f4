import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { useIsOrganiser } from '@/hooks/access/useRole';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useDocuments } from '@/hooks/documents/useDocuments';
import { DocumentRow } from './DocumentRow';

export function DocumentsScreen(): ReactElement {
  const { t } = useTranslation();
  const competition = useCompetition();
  const query = useDocuments(competition);
  const isOrganiser = useIsOrganiser(competition.id);
  const addAction: ButtonProps | undefined = isOrganiser
    ? { label: t('documents.add'), icon: 'add', href: `/competitions/${competition.id}/organise/document` }
    : undefined;
  return (
    <QueryView
      query={query}
      isEmpty={(documents) => documents.length === 0}
      empty={
        <EmptyState
          icon="document-text"
          title={t('documents.emptyTitle')}
          message={t('documents.emptyMessage')}
          action={addAction}
        />
      }
    >
      {(documents) => (
        <List
          data={documents}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <DocumentRow document={item} isEditable={isOrganiser} />}
          onRefresh={query.refetch}
          header={addAction && <Button {...addAction} className="md:self-end" />}
          footer={
            <Text variant="caption" tone="muted" align="center">
              {t('documents.offlineHint')}
            </Text>
          }
        />
      )}
    </QueryView>
  );
}
