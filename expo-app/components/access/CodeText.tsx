import { formatCode } from '@loadcall/shared/access/invitationLink';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

// Five wide letters and the hyphen still fit on one line of a 320-pixel screen.
const MAX_SCALE = 1.6;

export function CodeText({ code }: { code: string }): ReactElement {
  return (
    <View className="rounded-xl bg-raised px-3 py-2.5">
      <Text
        selectable
        variant="title"
        size={24}
        maxScale={MAX_SCALE}
        align="center"
        style={{ letterSpacing: 3, writingDirection: 'ltr' }}
      >
        {formatCode(code)}
      </Text>
    </View>
  );
}
