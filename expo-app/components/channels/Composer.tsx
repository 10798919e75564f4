import { MAX_MESSAGE_LENGTH } from '@loadcall/shared/constants/messaging';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldError } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useFormat } from '@/hooks/ui/useFormat';
import { useLayout } from '@/hooks/ui/useLayout';
import { saveMessageDraft, useMessageDraftStore } from '@/store/messageDraftStore';

const INPUT_STYLE = { minHeight: 44, maxHeight: 160 };

interface ComposerProps {
  threadKey: string;
  onSend: (text: string) => void;
}

export function Composer({ threadKey, onSend }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { isLargeText } = useLayout();
  const draft = useMessageDraftStore(({ textsByThreadKey }) => textsByThreadKey[threadKey] ?? '');
  const text = draft.trim();
  // The input has no maxLength, which would silently truncate pasted text.
  const isTooLong = text.length > MAX_MESSAGE_LENGTH;

  function sendDraft(): void {
    onSend(text);
    saveMessageDraft(threadKey, '');
  }

  return (
    <View className="items-center border-t border-border bg-surface px-4 pb-2 pt-3">
      <View className="w-full max-w-[800px] gap-1">
        <View className="flex-row items-end gap-2">
          <TextField
            label={t('channels.message')}
            placeholder={isLargeText ? undefined : t('channels.message')}
            isLabelHidden
            multiline
            value={draft}
            onChangeText={(value) => saveMessageDraft(threadKey, value)}
            style={INPUT_STYLE}
            className="min-w-0 flex-1"
            inputClassName="web:[field-sizing:content]"
          />
          <IconButton
            variant="primary"
            icon="arrow-up"
            label={t('channels.send')}
            disabled={text === '' || isTooLong}
            onPress={sendDraft}
          />
        </View>
        <FieldError message={isTooLong ? t('form.tooLong', { limit: MAX_MESSAGE_LENGTH }) : null} />
        <Text variant="small" tone={isTooLong ? 'danger' : 'muted'} maxScale={2} isTabular className="px-1">
          {`${formatNumber(text.length)} / ${formatNumber(MAX_MESSAGE_LENGTH)}`}
        </Text>
      </View>
    </View>
  );
}
