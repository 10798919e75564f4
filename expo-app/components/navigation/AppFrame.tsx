import { usePathname } from 'expo-router';
import {
  CommonActions,
  type NavigationHelpers,
  type NavigationState,
  type ParamListBase,
} from 'expo-router/react-navigation';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '@/hooks/ui/useLayout';
import { BottomTabs } from './BottomTabs';
import { getSelectedTab, type MainTabName } from './mainTabs';
import { Rail } from './Rail';

const FULL_SCREEN_PATH_PATTERN = /^\/competitions\/[^/]+\/(board|photos\/.+)$/;

interface AppFrameProps {
  state: NavigationState;
  navigation: NavigationHelpers<ParamListBase>;
  children: ReactNode;
}

/** Surrounds the root stack with the bottom tabs or the rail, and keeps it above the keyboard. */
export function AppFrame({ state, navigation, children }: AppFrameProps): ReactElement {
  const { isWide } = useLayout();
  const insets = useSafeAreaInsets();
  const isFullScreen = FULL_SCREEN_PATH_PATTERN.test(usePathname());
  const hasBottomTabs = !isFullScreen && !isWide;
  const selectedTab = getSelectedTab(state.routes.map(({ name }) => name));

  /** Closes every other screen, which ends its subscriptions. Back from any tab leads to Home. */
  function openTab(tab: MainTabName): void {
    const routes = [...new Set(['index', tab])].map((name) => ({
      name,
      key: state.routes.find((route) => route.name === name)?.key,
    }));
    // A partial state would be overwritten by the nested stacks as they unmount.
    const action = CommonActions.reset({ ...state, index: routes.length - 1, routes });
    // `target` matters when a nested form's guard dispatches the action again.
    navigation.dispatch({ ...action, target: state.key });
  }

  return (
    <View className="flex-1 flex-row" style={{ paddingHorizontal: Math.max(insets.left, insets.right) }}>
      {!isFullScreen && isWide && <Rail selectedTab={selectedTab} onSelect={openTab} />}
      <View className="flex-1" style={{ paddingBottom: hasBottomTabs ? 0 : insets.bottom }}>
        <KeyboardAvoidingView role="main" behavior="padding" style={{ flex: 1 }}>
          {children}
        </KeyboardAvoidingView>
        {hasBottomTabs && <BottomTabs selectedTab={selectedTab} onSelect={openTab} />}
      </View>
    </View>
  );
}
