import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_HEADER_TEXT_SCALE } from '@/constants/typography';
import { usePageTitle } from '@/hooks/navigation/usePageTitle';
import { useLayout } from '@/hooks/ui/useLayout';
import { goBack } from '@/utils/navigation/goBack';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  /** Is drawn in place of the title's text. */
  logo?: ReactNode;
  subtitle?: string | null;
  /** Shows Back, which leads here when there is no previous screen. */
  backHref?: Href;
  status?: ReactNode;
  actions?: ReactNode;
  tabs?: ReactNode;
}

export function ScreenHeader({
  title,
  logo,
  subtitle,
  backHref,
  status,
  actions,
  tabs,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { isWide, isLargeText } = useLayout();
  const insets = useSafeAreaInsets();
  const isStatusBelowTitle = isLargeText && !isWide;
  usePageTitle(title);
  return (
    <View className="border-b border-border bg-surface" style={{ paddingTop: insets.top }}>
      <View
        className={`min-h-[60px] flex-row items-center gap-1 py-2 md:min-h-[72px] md:pe-6 ${backHref ? 'ps-1 md:ps-3' : 'ps-4 md:ps-6'} ${actions ? 'pe-2' : 'pe-4'}`}
      >
        {backHref && (
          <IconButton icon="chevron-back" label={t('common.back')} onPress={() => goBack(backHref)} />
        )}
        <View
          className={`flex-1 ${isStatusBelowTitle ? 'items-start gap-1' : 'flex-row flex-wrap items-center gap-x-2 gap-y-1 md:flex-nowrap md:gap-x-4'}`}
        >
          <View className={`max-w-full shrink ${isWide || isStatusBelowTitle ? '' : 'grow basis-32'}`}>
            {logo ?? (
              <Text
                role="heading"
                aria-level={1}
                variant={isWide ? 'title' : 'heading'}
                maxScale={MAX_HEADER_TEXT_SCALE}
              >
                {title}
              </Text>
            )}
            {subtitle ? (
              <Text variant="caption" tone="muted" maxScale={MAX_HEADER_TEXT_SCALE}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {status}
        </View>
        {actions ? (
          <View className="max-w-[50%] flex-row flex-wrap items-center justify-end md:gap-2">{actions}</View>
        ) : null}
      </View>
      {tabs}
    </View>
  );
}
