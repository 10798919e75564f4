export const MAIN_TABS = [
  { routeName: 'index', labelKey: 'navigation.home', icon: 'home-outline', selectedIcon: 'home' },
  { routeName: 'search', labelKey: 'common.search', icon: 'search-outline', selectedIcon: 'search' },
  { routeName: 'my-event', labelKey: 'navigation.myEvent', icon: 'ribbon-outline', selectedIcon: 'ribbon' },
  {
    routeName: 'settings',
    labelKey: 'navigation.settings',
    icon: 'settings-outline',
    selectedIcon: 'settings',
  },
] as const;

export type MainTabName = (typeof MAIN_TABS)[number]['routeName'];

export interface MainTabsProps {
  selectedTab: MainTabName;
  onSelect: (tab: MainTabName) => void;
}

const TABS_BY_ROUTE_NAME: Record<string, MainTabName> = {
  search: 'search',
  'my-event': 'my-event',
  events: 'my-event',
  settings: 'settings',
  'sign-in': 'settings',
  admin: 'settings',
};

/** The tab through which the user reached the top of the root stack, whose routes are `routeNames`. */
export function getSelectedTab(routeNames: string[]): MainTabName {
  return routeNames.flatMap((name) => TABS_BY_ROUTE_NAME[name] ?? [])[0] ?? 'index';
}
