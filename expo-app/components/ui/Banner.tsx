import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { TONE_CLASSES, TONE_ICONS, type Tone } from '@/constants/tones';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useLayout } from '@/hooks/ui/useLayout';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface BannerProps {
  message: string;
  detail?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  /** Turn it off for a static hint. */
  isAnnounced?: boolean;
  /** For a banner that does not scroll, and would otherwise fill the screen at the largest text size. */
  maxScale?: number;
  children?: ReactNode;
}

export function Banner({
  message,
  detail,
  tone = 'warning',
  icon = TONE_ICONS[tone],
  action,
  isAnnounced = true,
  maxScale,
  children,
}: BannerProps): ReactElement {
  const { isLargeText } = useLayout();
  const { tint, softBorder } = TONE_CLASSES[tone];
  useAnnouncement(isAnnounced ? message : null);
  return (
    <View
      role={isAnnounced ? 'alert' : undefined}
      className={`gap-3 rounded-xl border px-3 py-2.5 ${isLargeText ? '' : 'flex-row items-center'} ${tint} ${softBorder}`}
    >
      {!isLargeText && <Icon name={icon} tone={tone} size={18} />}
      <View className="shrink grow gap-0.5">
        <Text variant="caption" weight={tone === 'muted' ? 'medium' : 'bold'} tone={tone} maxScale={maxScale}>
          {message}
        </Text>
        {detail ? (
          <Text variant="caption" maxScale={maxScale}>
            {detail}
          </Text>
        ) : null}
        {children}
      </View>
      {action && <Button variant="secondary" {...action} />}
    </View>
  );
}
