import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useScrollToSelected } from '@/components/ui/useScrollToSelected';
import type { ScheduleDay } from '@/hooks/schedule/useScheduleDay';
import { useFormat } from '@/hooks/ui/useFormat';

export function DayPicker({ dates, date: selectedDate, today, selectDate }: ScheduleDay): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const { scrollViewRef, contentRef, selectedRef, scrollToSelected } = useScrollToSelected(selectedDate);
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      className="max-w-full grow-0"
    >
      <View
        ref={contentRef}
        role="tablist"
        aria-label={t('schedule.days')}
        onLayout={scrollToSelected}
        className="flex-row gap-2"
      >
        {dates.map((date) => {
          const isSelected = date === selectedDate;
          const isToday = date === today;
          return (
            <Touchable
              key={date}
              ref={isSelected ? selectedRef : undefined}
              role="tab"
              label={isToday ? `${formatDay(date, 'long')}, ${t('schedule.today')}` : formatDay(date, 'long')}
              aria-selected={isSelected}
              onPress={() => selectDate(date)}
              className={`min-w-[53px] items-center rounded-xl border px-2 pb-1.5 pt-2 ${isSelected ? 'border-accent bg-accent-tint' : 'border-border bg-surface'}`}
            >
              <Text variant="small" weight="bold" tone={isSelected ? 'accent' : 'muted'}>
                {formatDay(date, 'weekday')}
              </Text>
              <Text variant="heading" tone={isSelected ? 'accent' : 'foreground'} isTabular>
                {new Date(date).getUTCDate()}
              </Text>
              <View className={`h-1 w-3 rounded-full ${isToday ? 'bg-accent' : 'bg-transparent'}`} />
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}
