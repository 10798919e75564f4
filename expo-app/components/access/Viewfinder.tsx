import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

const CORNER_CLASSES = [
  'start-0 top-0 border-s-4 border-t-4',
  'end-0 top-0 border-e-4 border-t-4',
  'bottom-0 start-0 border-b-4 border-s-4',
  'bottom-0 end-0 border-b-4 border-e-4',
];

export function Viewfinder({ hint, children }: { hint: string; children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="items-center gap-3">
      <View
        accessible
        role="img"
        aria-label={t('scanner.viewfinder')}
        className="aspect-[4/3] w-full max-w-[480px] items-center justify-center overflow-hidden rounded-xl border border-border bg-surface"
      >
        {children}
        <View className="aspect-square h-3/4">
          {CORNER_CLASSES.map((classes) => (
            <View key={classes} className={`absolute h-10 w-10 border-accent ${classes}`} />
          ))}
        </View>
      </View>
      <Text tone="muted" align="center">
        {hint}
      </Text>
    </View>
  );
}
