import {getStateFromPath, type LinkingOptions, type ParamListBase} from '@react-navigation/native';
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

/** Returns the signed-in navigation state that shows `screen`. */
export function getScreenState(screen: ScreenName) {
  return getStateFromPath(buildAppPath(screen), SIGNED_IN_LINKS);
}
