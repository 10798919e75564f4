import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/hooks/ui/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_CLASSES = {
  plain: 'web:hover:bg-raised',
  secondary: 'border border-outline/50 bg-surface web:hover:bg-raised',
  primary: 'bg-accent',
};

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress?: () => void;
  href?: Href;
  tone?: ColorName;
  variant?: keyof typeof VARIANT_CLASSES;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  href,
  tone,
  variant = 'plain',
  disabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      label={label}
      disabled={disabled}
      onPress={() => (href ? router.navigate(href) : onPress?.())}
      className={`min-h-11 min-w-11 items-center justify-center rounded-xl ${VARIANT_CLASSES[variant]}`}
    >
      <Icon name={icon} size={22} tone={variant === 'primary' ? 'on-accent' : tone} />
    </Touchable>
  );
}
