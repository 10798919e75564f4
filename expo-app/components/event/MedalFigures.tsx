import { MEDAL_KINDS, type MedalKind } from '@loadcall/shared/event/medals';
import type { MedalCounts } from '@loadcall/shared/models/eventViews';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

const MEDAL_CLASSES: Record<MedalKind, string> = {
  gold: 'bg-gold',
  silver: 'bg-silver',
  bronze: 'bg-bronze',
};

export function describeMedalCounts(t: TFunction, { gold, silver, bronze, total }: MedalCounts): string {
  return t('medals.counts', { gold, silver, bronze, total });
}

export function MedalDisc({ kind, size = 14 }: { kind: MedalKind; size?: number }): ReactElement {
  return (
    <View className={`rounded-full p-1.5 ${MEDAL_CLASSES[kind]}`}>
      <Icon name="medal" tone="on-medal" size={size} />
    </View>
  );
}

/** The three counts, each with its name. Its container's label reads them to the screen reader. */
export function MedalFigures({ counts }: { counts: MedalCounts }): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="flex-row flex-wrap gap-3">
      {MEDAL_KINDS.map((kind) => (
        <View key={kind} className="max-w-full grow flex-row items-center gap-2">
          <MedalDisc kind={kind} size={22} />
          <View className="shrink">
            <Text variant="number">{counts[kind]}</Text>
            <Text variant="caption" tone="muted">
              {t(`medals.${kind}`)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
