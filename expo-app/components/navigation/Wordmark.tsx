import type { ReactElement } from 'react';
import { Text, type TextProps } from '@/components/ui/Text';

const APP_NAME = 'Loadcall';
const [FIRST_WORD, SECOND_WORD] = ['LOAD', 'CALL'];
const WORD_PROPS = { variant: 'number', size: 20, maxScale: 1.3 } as const;

export function Wordmark(props: TextProps): ReactElement {
  return (
    <Text role="img" aria-label={APP_NAME} {...WORD_PROPS} {...props}>
      {FIRST_WORD}
      <Text {...WORD_PROPS} tone="accent">
        {SECOND_WORD}
      </Text>
    </Text>
  );
}
