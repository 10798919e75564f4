import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Select } from '@/components/ui/Select';
import { SPORT_STYLES } from '@/constants/sports';
import { useEvent } from '@/hooks/event/useEvent';
import { ALL_SPORTS_FILTER, JOINED_SPORTS_FILTER } from '@/hooks/event/useEventSchedule';
import { useJoinedSports } from '@/hooks/event/useJoinedSports';
import { useLayout } from '@/hooks/ui/useLayout';

// More chips than this take over two rows on a phone.
const MAX_CHIP_COUNT = 6;

export function SportFilter({ value }: { value: string }): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const { sports } = useEvent();
  const { joinedSports } = useJoinedSports();
  const options = [
    ...(joinedSports.length > 0 ? [{ value: JOINED_SPORTS_FILTER, label: t('event.mySports') }] : []),
    { value: ALL_SPORTS_FILTER, label: t('schedule.allSports') },
    ...sports.map(({ id, name, sport }) => ({ value: id, label: name, icon: SPORT_STYLES[sport].icon })),
  ];
  const props = {
    label: t('event.sports'),
    options,
    value,
    onChange: (sport: string) => router.setParams({ sport }),
  };
  return isLargeText || options.length > MAX_CHIP_COUNT ? (
    <Select isLabelHidden className="min-w-64" {...props} />
  ) : (
    <ChoiceChips {...props} />
  );
}
