import {
  findFocusedRoute,
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import {APP_PATHS, buildAppPath, type ScreenName} from '@seamlane/contract';
import {pick} from 'es-toolkit';

type LinkingConfig = NonNullable<LinkingOptions<ParamListBase>['config']>;

export const URL_SCHEME = 'seamlane://';

/** A deep link into the stack keeps `initialRouteName` beneath it, so Back has a destination. */
function describeStack(initialRouteName: ScreenName, ...otherScreens: ScreenName[]) {
  return {initialRouteName, screens: pick(APP_PATHS, [initialRouteName, ...otherScreens])};
}

export const SIGNED_OUT_LINKS: LinkingConfig = describeStack(
  'SignIn',
  'SignUp',
  'CodeSignIn',
  'ResetPassword',
);

export const SIGNED_IN_LINKS = {
  screens: {
    Home: {
      initialRouteName: 'Tabs',
      screens: {
        Tabs: {
          screens: {
            Orders: APP_PATHS.Orders,
            StockTab: describeStack('Stock', 'StockItem', 'StockRequests'),
            TeamTab: describeStack('Team', 'TeamMember'),
            SettingsTab: describeStack('Settings', 'DeleteAccount'),
          },
        },
        ...pick(APP_PATHS, [
          'OfferDetail',
          'OrderDetail',
          'Notifications',
          'Application',
          'Performance',
          'Profile',
          'EditProfile',
          'AiFill',
          'NewStockItem',
          'EditStockItem',
          'StockImport',
        ]),
      },
    },
  },
} as LinkingConfig;

/** The screen to which Back leads when a link opened one of these. From any other, it leads to Orders. */
const PARENT_SCREENS: Record<string, ScreenName> = {
  NewStockItem: 'Stock',
  StockImport: 'Stock',
  EditStockItem: 'StockItem',
  EditProfile: 'Profile',
  AiFill: 'Profile',
};

/** Returns the signed-in navigation state that shows `path`. */
export function getPathState(path: string) {
  const state = getStateFromPath(path, SIGNED_IN_LINKS);
  const route = state && findFocusedRoute(state);
  const parentScreen = route && PARENT_SCREENS[route.name];
  if (!parentScreen) {
    return state;
  }
  const parentPath = buildAppPath(parentScreen, route.params as Record<string, string>);
  const parentRoutes =
    getStateFromPath(parentPath, SIGNED_IN_LINKS)?.routes[0]?.state?.routes ?? [];
  return {
    routes: [{name: 'Home', state: {index: parentRoutes.length, routes: [...parentRoutes, route]}}],
  };
}

export const getScreenState = (screen: ScreenName) => getPathState(buildAppPath(screen));
