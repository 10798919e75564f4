import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { IconName } from '@/constants/icons';
import { useLayout } from '@/hooks/ui/useLayout';
import { useColors } from '@/hooks/ui/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { classes: 'border-accent bg-accent', tone: 'on-accent' },
  secondary: { classes: 'border-outline/50 bg-surface web:hover:bg-raised', tone: 'foreground' },
  danger: { classes: 'border-danger/40 bg-danger-tint', tone: 'danger' },
  ghost: { classes: 'border-transparent web:hover:bg-raised', tone: 'accent' },
} as const;

export interface ButtonProps {
  label: string;
  /** Replaces `label` for the screen reader, for example to name the row that the button acts on. */
  accessibilityLabel?: string;
  onPress?: () => void;
  href?: Href;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'large';
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  href,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled,
  className = '',
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { classes, tone } = VARIANTS[variant];
  const { isLargeText } = useLayout();
  const sizeClasses = `${size === 'large' ? 'min-h-14' : 'min-h-11'} ${isLargeText ? 'px-2' : 'px-4'}`;

  function handlePress(): void {
    onPress?.();
    if (href) router.navigate(href);
  }

  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={handlePress}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-xl border py-2 ${sizeClasses} ${classes} ${className}`}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {icon && !isLoading && !isLargeText && <Icon name={icon} size={18} tone={tone} />}
      <Text
        variant={size === 'large' ? 'heading' : 'body'}
        weight="bold"
        tone={tone}
        align="center"
        className="min-w-0 shrink"
      >
        {label}
      </Text>
    </Touchable>
  );
}
