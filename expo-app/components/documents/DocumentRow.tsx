import type { CompetitionDocument } from '@loadcall/shared/models/document';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useFormat } from '@/hooks/ui/useFormat';
import { useLayout } from '@/hooks/ui/useLayout';
import { useSavedDocumentStore } from '@/store/savedDocumentStore';
import { describeDocument, getDocumentStyle } from './documentDetails';

export function DocumentRow({
  document,
  isEditable,
}: {
  document: CompetitionDocument;
  isEditable: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { id: competitionId, zone } = useCompetition();
  const { isLargeText } = useLayout();
  const format = useFormat();
  const isSaved = useSavedDocumentStore(({ documents }) => documents.some(({ url }) => url === document.url));
  return (
    <Card isPadded={false} className={isLargeText ? '' : 'flex-row items-center'}>
      <Touchable
        href={`/competitions/${competitionId}/documents/${document.id}`}
        className="shrink grow flex-row items-center gap-3 p-4 web:hover:bg-raised/40"
      >
        {!isLargeText && <IconTile {...getDocumentStyle(document)} />}
        <View className="flex-1 gap-0.5">
          <Text weight="bold">{document.title}</Text>
          <Text variant="caption" tone="muted">
            {describeDocument(document, zone, format)}
          </Text>
          {(isSaved || document.reserved) && (
            <View className="flex-row flex-wrap gap-2 pt-1.5">
              {document.reserved && <Chip label={t('errors.reserved')} icon="lock-closed" />}
              {isSaved && <Chip label={t('documents.savedOffline')} icon="checkmark-circle" tone="success" />}
            </View>
          )}
        </View>
        {!isEditable && !isLargeText && <Icon name="chevron-forward" size={18} tone="muted" />}
      </Touchable>
      {isEditable && (
        <View className="items-start p-2">
          <IconButton
            icon="create-outline"
            tone="muted"
            label={t('documents.editName', { name: document.title })}
            href={`/competitions/${competitionId}/organise/document?documentId=${document.id}`}
          />
        </View>
      )}
    </Card>
  );
}
