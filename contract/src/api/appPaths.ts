import {compile} from 'path-to-regexp';

/** The supplier app's URL patterns, shared by its deep links and the links in mail and notifications. */
export const APP_PATHS = {
  SignIn: 'sign-in',
  SignUp: 'sign-up',
  CodeSignIn: 'sign-in/code',
  ResetPassword: 'reset-password',
  Application: 'application',
  Orders: 'orders',
  OfferDetail: 'offers/:threadId',
  /** `tab` is `chat`, `steps` or `tech-pack`. */
  OrderDetail: 'orders/:threadId/:tab',
  Stock: 'stock',
  StockRequests: 'stock/requests',
  StockImport: 'stock/import',
  NewStockItem: 'stock/new',
  StockItem: 'stock/items/:itemId',
  EditStockItem: 'stock/items/:itemId/edit',
  Team: 'team',
  TeamMember: 'team/:memberId',
  Settings: 'settings',
  DeleteAccount: 'settings/delete-account',
  Profile: 'profile',
  EditProfile: 'profile/edit',
  AiFill: 'profile/ai-fill',
  Performance: 'performance',
  Notifications: 'notifications',
} as const;

export type ScreenName = keyof typeof APP_PATHS;

/** Returns the absolute path of a screen, such as `/offers/<threadId>`. */
export function buildAppPath(screen: ScreenName, params?: Record<string, string>): string {
  return `/${compile(APP_PATHS[screen])(params)}`;
}
