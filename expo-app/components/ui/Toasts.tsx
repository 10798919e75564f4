import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TONE_CLASSES, TONE_ICONS } from '@/constants/tones';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useLayout } from '@/hooks/ui/useLayout';
import { dismissToast, useToastStore, type Toast } from '@/store/toastStore';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 10_000;

function ToastCard({ toast: { id, tone, message, action } }: { toast: Toast }): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const durationMs = tone === 'success' && !action ? SHORT_DURATION_MS : LONG_DURATION_MS;
  useAnnouncement(message);
  useEffect(() => {
    const timer = setTimeout(() => dismissToast(id), durationMs);
    return () => clearTimeout(timer);
  }, [id, durationMs]);

  function runAction(): void {
    dismissToast(id);
    action?.onPress();
  }

  const actionButton = action && (
    <Touchable
      label={action.label}
      onPress={runAction}
      className={`min-h-11 min-w-11 justify-center ${isLargeText ? '' : 'max-w-[30%]'}`}
    >
      <Text weight="bold" tone="accent" align="center" maxScale={2}>
        {action.label}
      </Text>
    </Touchable>
  );
  return (
    <View
      role="alert"
      className={`rounded-xl border border-s-4 bg-surface py-1 ps-3 ${TONE_CLASSES[tone].border}`}
    >
      <View className="flex-row items-center">
        <Icon name={TONE_ICONS[tone]} tone={tone} />
        <Text weight="medium" maxScale={2} className="min-w-0 flex-1 px-2 py-1">
          {message}
        </Text>
        {!isLargeText && actionButton}
        <IconButton icon="close" tone="muted" label={t('common.dismiss')} onPress={() => dismissToast(id)} />
      </View>
      {isLargeText && actionButton}
    </View>
  );
}

export function Toasts(): ReactElement | null {
  const toasts = useToastStore((state) => state.toasts);
  const insets = useSafeAreaInsets();
  const { isWide } = useLayout();
  if (toasts.length === 0) return null;
  return (
    <View
      className={`absolute end-3 z-50 gap-2 ${isWide ? 'w-[420px]' : 'start-12'}`}
      style={{ top: insets.top + 4 }}
    >
      {toasts.map((toast) => (
        <ToastCard key={toast.id} toast={toast} />
      ))}
    </View>
  );
}
