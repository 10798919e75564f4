import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_HEADER_TEXT_SCALE } from '@/constants/typography';
import { useLayout } from '@/hooks/ui/useLayout';
import { IsInsideBodyContext } from './bodyLayout';
import { DirectionView } from './DirectionView';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';
import { SCROLL_REGION_TAB_INDEX } from './ScrollBody';
import { Text } from './Text';

export interface DialogFrameProps {
  title: string;
  onClose: () => void;
  /** Buttons, with the main one last. */
  actions?: ReactNode;
  /** Turn it off when `children` hold a list. The dialog then takes its full height. */
  isScrollable?: boolean;
  overlay?: ReactNode;
  children?: ReactNode;
}

/** A sheet at the bottom of a phone, and a centered card on a wide screen. */
export function DialogFrame({
  title,
  onClose,
  actions,
  isScrollable = true,
  overlay,
  children,
}: DialogFrameProps): ReactElement {
  const { t } = useTranslation();
  const { isWide, isLargeText } = useLayout();
  const insets = useSafeAreaInsets();
  const actionRow = actions ? <View className="flex-row flex-wrap justify-end gap-2">{actions}</View> : null;
  const areActionsInBody = isLargeText && isScrollable;
  return (
    <ModalLayer label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <DirectionView
          className={`flex-1 items-center ${isWide ? 'justify-center pb-6' : 'justify-end'}`}
          style={{ paddingTop: insets.top + 24 }}
        >
          <View
            className="absolute inset-0 bg-scrim/70"
            onStartShouldSetResponder={() => !actions}
            onResponderRelease={onClose}
          />
          <View
            onAccessibilityEscape={onClose}
            className={`w-full max-w-xl shrink border border-border bg-surface ${isWide ? 'rounded-2xl' : 'rounded-t-2xl'} ${isScrollable ? '' : 'max-h-[720px] grow'}`}
            style={{ paddingBottom: isWide ? 0 : insets.bottom }}
          >
            <View className="flex-row items-center gap-2 py-2 pe-2 ps-4">
              <Text
                role="heading"
                aria-level={2}
                variant="heading"
                maxScale={MAX_HEADER_TEXT_SCALE}
                className="min-w-0 flex-1"
              >
                {title}
              </Text>
              <IconButton icon="close" tone="muted" label={t('common.close')} onPress={onClose} />
            </View>
            <IsInsideBodyContext value>
              {isScrollable ? (
                <FormScrollView
                  className="grow-0"
                  contentContainerClassName="gap-3 px-4 pb-4"
                  keyboardShouldPersistTaps="handled"
                  tabIndex={SCROLL_REGION_TAB_INDEX}
                >
                  {children}
                  {areActionsInBody && actionRow}
                </FormScrollView>
              ) : (
                <View className="flex-1 gap-3 px-4 pb-4">{children}</View>
              )}
            </IsInsideBodyContext>
            {actionRow && !areActionsInBody && (
              <View className="border-t border-border px-4 py-3">{actionRow}</View>
            )}
          </View>
          {overlay}
        </DirectionView>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}
