import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';

export function FormIntro({ icon, message }: { icon: IconName; message: string }): ReactElement {
  return (
    <View className="items-center gap-4 py-4">
      <IconTile icon={icon} size="large" />
      <Text align="center">{message}</Text>
    </View>
  );
}
