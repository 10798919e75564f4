import { MAX_CAPTION_LENGTH } from '@loadcall/shared/media/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Picture } from '@/components/media/Picture';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useLayout } from '@/hooks/ui/useLayout';
import { canRetryUpload, enqueueUploads } from '@/services/photos/uploadQueue';
import { removeUpload, updateUpload, type PhotoUpload } from '@/store/photoUploadStore';
import { joinDetails } from '@/utils/text/bidi';
import { getErrorMessage } from '@/utils/text/errorMessage';

function UploadStatus({ upload, name }: { upload: PhotoUpload; name: string }): ReactElement {
  const { t } = useTranslation();
  if (upload.status === 'draft') {
    return (
      <TextField
        label={joinDetails(t('photos.caption'), name)}
        isLabelHidden
        placeholder={t('photos.caption')}
        value={upload.caption}
        maxLength={MAX_CAPTION_LENGTH}
        onChangeText={(caption) => updateUpload(upload.id, { caption })}
      />
    );
  }
  if (upload.status === 'failed') return <FieldError message={getErrorMessage(t, upload.error)} />;
  return (
    <>
      <ProgressBar label={name} fraction={upload.status === 'uploading' ? upload.progress : 0} />
      <Text variant="caption" tone="muted">
        {upload.status === 'uploading' ? t('upload.uploading') : t('upload.waiting')}
      </Text>
    </>
  );
}

export function UploadCard({ upload }: { upload: PhotoUpload }): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const name = upload.fileName || t('photos.photo');
  const isRefused = upload.status === 'failed' && !canRetryUpload(upload);
  return (
    <Card isPadded={false} className={`gap-3 p-3 ${isLargeText ? '' : 'flex-row items-center pe-1'}`}>
      <View className="h-16 w-16 items-center justify-center overflow-hidden rounded-[10px] bg-raised">
        {isRefused ? (
          <Icon name="image" tone="muted" size={26} />
        ) : (
          <Picture source={{ uri: upload.uri }} fit="cover" />
        )}
      </View>
      <View className={`gap-1.5 ${isLargeText ? '' : 'flex-1'}`}>
        <Text variant="caption" weight="bold">
          {name}
        </Text>
        <UploadStatus upload={upload} name={name} />
      </View>
      <View className="min-w-11 flex-row">
        {canRetryUpload(upload) && (
          <IconButton
            icon="refresh"
            tone="accent"
            label={t('upload.retryName', { name })}
            onPress={() => enqueueUploads([upload])}
          />
        )}
        {upload.status !== 'uploading' && (
          <IconButton
            icon="close"
            tone="muted"
            label={t('upload.removeName', { name })}
            onPress={() => removeUpload(upload.id)}
          />
        )}
      </View>
    </Card>
  );
}
