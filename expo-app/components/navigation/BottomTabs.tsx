import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MAIN_TABS, type MainTabsProps } from './mainTabs';

// Four labels share the width. As in the system's tab bar, it is the icons that grow.
const MAX_LABEL_SCALE = 1.1;

export function BottomTabs({ selectedTab, onSelect }: MainTabsProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      className="border-t border-border bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      <View role="tablist" aria-label={t('navigation.label')} className="flex-row">
        {MAIN_TABS.map(({ routeName, labelKey, icon, selectedIcon }) => {
          const isSelected = routeName === selectedTab;
          const tone = isSelected ? 'accent' : 'muted';
          return (
            <Touchable
              key={routeName}
              role="tab"
              label={t(labelKey)}
              aria-selected={isSelected}
              onPress={() => onSelect(routeName)}
              className="min-h-14 min-w-[20%] shrink grow items-center gap-0.5 px-0.5 pb-1.5 pt-2"
            >
              <Icon name={isSelected ? selectedIcon : icon} size={22} tone={tone} />
              <Text variant="small" tone={tone} align="center" maxScale={MAX_LABEL_SCALE}>
                {t(labelKey)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
