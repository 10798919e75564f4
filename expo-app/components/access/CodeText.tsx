import { formatCode } from '@loadcall/shared/access/invitationLink';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

export function CodeText({ code }: { code: string }): ReactElement {
  return (
    <View className="rounded-xl bg-raised px-3 py-2.5">
      <Text
        selectable
        variant="title"
        size={24}
        align="center"
        style={{ letterSpacing: 3, writingDirection: 'ltr' }}
      >
        {formatCode(code)}
      </Text>
    </View>
  );
}
