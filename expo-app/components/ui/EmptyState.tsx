import { use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/tones';
import { IsInsideBodyContext } from './bodyLayout';
import { Button, type ButtonProps } from './Button';
import { IconTile } from './IconTile';
import { ScrollBody } from './ScrollBody';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
  /** Further buttons. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  action,
  children,
}: EmptyStateProps): ReactElement {
  const content = (
    <View className="grow items-center justify-center gap-4 py-10">
      <IconTile icon={icon} tone={tone} size="large" />
      <View className="w-full max-w-md gap-2">
        <Text role="heading" aria-level={2} variant="title" align="center">
          {title}
        </Text>
        {message ? (
          <Text tone="muted" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      <View className="w-full max-w-xs gap-3 pt-2">
        {action && <Button {...action} />}
        {children}
      </View>
    </View>
  );
  return use(IsInsideBodyContext) ? content : <ScrollBody>{content}</ScrollBody>;
}
