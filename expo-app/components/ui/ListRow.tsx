import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/tones';
import { useLayout } from '@/hooks/ui/useLayout';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Chips or text, read as part of the row. */
  trailing?: ReactNode;
  /** Buttons, placed outside the row's own touch target. */
  actions?: ReactNode;
  href?: Href;
  onPress?: () => void;
  label?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  actions,
  href,
  onPress,
  label,
}: ListRowProps): ReactElement {
  const { isLargeText } = useLayout();
  const isInteractive = Boolean(href ?? onPress);
  const contentClasses = `min-h-14 shrink grow gap-3 px-4 py-3 ${isLargeText ? 'items-start' : 'flex-row items-center'}`;
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View className="max-w-full shrink grow gap-0.5">
        <Text weight="bold">{title}</Text>
        {subtitle ? (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
      {isInteractive && !actions && !isLargeText && <Icon name="chevron-forward" size={18} tone="muted" />}
    </>
  );
  return (
    <View className={isLargeText ? '' : 'flex-row items-center'}>
      {isInteractive ? (
        <Touchable
          href={href}
          onPress={onPress}
          label={label}
          className={`web:hover:bg-raised/40 ${contentClasses}`}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible role="group" aria-label={label} className={contentClasses}>
          {content}
        </View>
      )}
      {actions ? <View className="flex-row flex-wrap items-center gap-1 px-2 py-1">{actions}</View> : null}
    </View>
  );
}
