import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { joinLabelParts } from '@/utils/text/accessibilityLabel';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useScrollToSelected } from './useScrollToSelected';

interface TabOption<Value> {
  value: Value;
  label: string;
  isLocked?: boolean;
  count?: number;
  /** What `count` means, for the screen reader: "2 unread". */
  countLabel?: string;
}

interface TabsProps<Value> {
  label: string;
  options: readonly TabOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function Tabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: TabsProps<Value>): ReactElement {
  const { t } = useTranslation();
  const { scrollViewRef, contentRef, selectedRef, scrollToSelected } = useScrollToSelected(value);

  function describeTab(tab: TabOption<Value>): string {
    const lockLabel = tab.isLocked && t('errors.reserved');
    return joinLabelParts([tab.label, lockLabel, tab.count && (tab.countLabel ?? tab.count)]);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0"
    >
      <View
        ref={contentRef}
        role="tablist"
        aria-label={label}
        onLayout={scrollToSelected}
        className="flex-row px-1 md:px-3"
      >
        {options.map((tab) => {
          const isSelected = tab.value === value;
          const tone = isSelected ? 'accent' : 'muted';
          return (
            <Touchable
              key={tab.value}
              ref={isSelected ? selectedRef : undefined}
              role="tab"
              label={describeTab(tab)}
              aria-selected={isSelected}
              onPress={() => onChange(tab.value)}
              className={`min-h-11 flex-row items-center gap-1.5 border-b-2 px-3 py-2 ${isSelected ? 'border-accent' : 'border-transparent'}`}
            >
              {tab.isLocked && <Icon name="lock-closed" size={13} tone={tone} label={t('errors.reserved')} />}
              <Text size={14} tone={tone} weight={isSelected ? 'bold' : 'medium'} maxScale={2}>
                {tab.label}
              </Text>
              <CountBadge count={tab.count ?? 0} />
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}
