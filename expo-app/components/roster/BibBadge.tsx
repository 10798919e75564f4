import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';

export function BibBadge({ bib }: { bib: string | null }): ReactElement {
  if (bib === null) return <IconTile icon="person" tone="muted" />;
  return (
    <View className="min-h-10 min-w-10 items-center justify-center rounded-[10px] bg-raised px-1.5">
      <Text variant="caption" weight="bold" isTabular>
        {bib}
      </Text>
    </View>
  );
}
