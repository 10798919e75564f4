import type { Role } from '@loadcall/shared/constants/competition';
import { MAX_PHOTO_MEGABYTES } from '@loadcall/shared/media/limits';
import type { Photo } from '@loadcall/shared/models/photo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { List } from '@/components/ui/List';
import { QueryView } from '@/components/ui/QueryView';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { usePhotoPages } from '@/hooks/photos/usePhotoPages';
import { pickPhotos } from '@/services/photos/pickPhotos';
import { enqueueUploads } from '@/services/photos/uploadQueue';
import { addUploads, usePhotoUploadStore, type PhotoUpload } from '@/store/photoUploadStore';
import { showToast } from '@/store/toastStore';
import { UploadCard } from './UploadCard';
import { UploadedPhotoCard } from './UploadedPhotoCard';

/** The chosen photos, followed by those that the viewer has already uploaded. */
export function UploadList({ role }: { role: Role }): ReactElement {
  const { t } = useTranslation();
  const competition = useCompetition();
  const { query, loadNextPage } = usePhotoPages(competition, 'photos/mine');
  const uploads = usePhotoUploadStore((state) => state.uploads).filter(
    ({ competitionId }) => competitionId === competition.id,
  );
  const drafts = uploads.filter(({ status }) => status === 'draft');

  function choosePhotos(): void {
    pickPhotos(competition.id).then(addUploads, () =>
      showToast({ tone: 'danger', message: t('errors.unsupported_photo') }),
    );
  }

  function renderItem({ item, index }: { item: PhotoUpload | Photo; index: number }): ReactElement {
    if ('status' in item) return <UploadCard upload={item} />;
    return (
      <View className="gap-3">
        {index === uploads.length && <SectionLabel label={t('upload.yourUploads')} />}
        <UploadedPhotoCard photo={item} />
      </View>
    );
  }

  return (
    <>
      <List
        width="narrow"
        data={[...uploads, ...(query.data ?? [])]}
        keyExtractor={({ id }) => id}
        getItemType={(item) => Number('status' in item)}
        renderItem={renderItem}
        onRefresh={query.refetch}
        onEndReached={loadNextPage}
        header={
          <Card variant="dashed" className="items-center gap-3">
            {uploads.length === 0 && <IconTile icon="images" size="large" />}
            <Text weight="medium" align="center">
              {role === 'organiser' ? t('upload.organiserHint') : t('upload.volunteerHint')}
            </Text>
            <Button
              variant={drafts.length > 0 ? 'secondary' : 'primary'}
              icon="add"
              label={t('upload.choose')}
              onPress={choosePhotos}
            />
            <Text variant="caption" tone="muted" align="center">
              {t('upload.limitHint', { maxMegabytes: MAX_PHOTO_MEGABYTES })}
            </Text>
          </Card>
        }
        footer={<QueryView query={query}>{() => null}</QueryView>}
      />
      {drafts.length > 0 && (
        <View className="items-center border-t border-border bg-surface px-4 py-3">
          <Button
            icon="cloud-upload"
            label={t('upload.start', { count: drafts.length })}
            onPress={() => enqueueUploads(drafts)}
            className="w-full md:w-96"
          />
        </View>
      )}
    </>
  );
}
