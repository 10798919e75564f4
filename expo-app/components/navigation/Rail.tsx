import { getStatus } from '@loadcall/shared/time/status';
import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/icons';
import { useJoinedCompetitions } from '@/hooks/competition/useJoinedCompetitions';
import { useClockValue } from '@/hooks/time/useClock';
import { useLayout } from '@/hooks/ui/useLayout';
import { useViewerStore } from '@/store/viewerStore';
import { getCompetitionHref } from '@/utils/competition/links';
import { MAIN_TABS, type MainTabsProps } from './mainTabs';
import { Wordmark } from './Wordmark';

const MAX_LABEL_SCALE = 2;

interface RailItemProps extends TouchableProps {
  label: string;
  icon?: IconName;
  isHighlighted: boolean;
}

function RailItem({ icon, isHighlighted, ...props }: RailItemProps): ReactElement {
  const tone = isHighlighted ? 'accent' : 'muted';
  const stateClasses = isHighlighted
    ? 'border-accent bg-accent-tint'
    : 'border-transparent bg-surface web:hover:bg-raised';
  return (
    <Touchable
      {...props}
      className={`min-h-11 flex-row items-center gap-3 rounded-xl border-s-[3px] px-2.5 py-2 ${stateClasses}`}
    >
      {icon && <Icon name={icon} tone={tone} />}
      <Text
        tone={tone}
        weight={isHighlighted ? 'bold' : 'medium'}
        maxScale={MAX_LABEL_SCALE}
        className="min-w-0 flex-1"
      >
        {props.label}
      </Text>
    </Touchable>
  );
}

export function Rail({ selectedTab, onSelect }: MainTabsProps): ReactElement {
  const { t } = useTranslation();
  const { railWidth } = useLayout();
  const insets = useSafeAreaInsets();
  const pathname = usePathname();
  const viewer = useViewerStore();
  const competitions = useJoinedCompetitions();
  const liveIds = useClockValue((nowMs) =>
    competitions
      .flatMap((competition) => (getStatus(competition, nowMs) === 'live' ? competition.id : []))
      .join(),
  );
  const liveCompetitions = competitions.filter(({ id }) => liveIds.includes(id));
  const openCompetition = liveCompetitions.find(({ id }) => pathname.startsWith(`/competitions/${id}`));

  return (
    <View
      role="navigation"
      className="border-e border-border bg-surface"
      style={{ width: railWidth, paddingTop: insets.top }}
    >
      <ScrollView contentContainerClassName="gap-6 px-4 py-6">
        <Wordmark className="px-3" />
        <View role="tablist" aria-orientation="vertical" aria-label={t('navigation.label')} className="gap-1">
          {MAIN_TABS.map(({ routeName, labelKey, icon, selectedIcon }) => {
            const isSelected = routeName === selectedTab && !openCompetition;
            return (
              <RailItem
                key={routeName}
                role="tab"
                label={t(labelKey)}
                icon={isSelected ? selectedIcon : icon}
                aria-selected={isSelected}
                isHighlighted={isSelected}
                onPress={() => onSelect(routeName)}
              />
            );
          })}
        </View>
        {liveCompetitions.length > 0 && (
          <View className="gap-1">
            <Text variant="label" tone="muted" maxScale={MAX_LABEL_SCALE} className="px-3 pb-1">
              {t('navigation.liveNow')}
            </Text>
            {liveCompetitions.map((competition) => (
              <RailItem
                key={competition.id}
                label={competition.name}
                href={getCompetitionHref(competition, viewer)}
                aria-current={competition === openCompetition}
                isHighlighted={competition === openCompetition}
              />
            ))}
          </View>
        )}
      </ScrollView>
    </View>
  );
}
