import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLayout } from '@/hooks/ui/useLayout';
import { Button } from './Button';
import { Text } from './Text';

interface SaveBarProps {
  isVisible: boolean;
  onSave: () => void;
  onDiscard?: () => void;
  isSaving?: boolean;
  saveLabel?: string;
  message?: string;
}

/** Goes in a Screen's `footer`, where it never covers a field. */
export function SaveBar({
  isVisible,
  onSave,
  onDiscard,
  isSaving,
  saveLabel,
  message,
}: SaveBarProps): ReactElement | null {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  if (!isVisible) return null;
  return (
    <View className="items-center px-3 pb-3 pt-1">
      <View
        className={`w-full max-w-[640px] gap-2 rounded-2xl border border-accent/40 bg-raised p-2 ${isLargeText ? '' : 'flex-row items-center'}`}
      >
        {!isLargeText && (
          <Text variant="caption" weight="medium" className="min-w-0 flex-1 ps-2">
            {message ?? t('form.unsavedChanges')}
          </Text>
        )}
        {onDiscard && (
          <Button variant="secondary" label={t('common.discard')} disabled={isSaving} onPress={onDiscard} />
        )}
        <Button
          label={saveLabel ?? t('common.save')}
          isLoading={isSaving}
          onPress={onSave}
          className="min-w-24"
        />
      </View>
    </View>
  );
}
