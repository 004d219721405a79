import {sharedTexts, type ResourceTypes} from '@seamlane/contract';
import {aiFill} from './aiFill';
import {application} from './application';
import {auth} from './auth';
import {chat} from './chat';
import {common} from './common';
import {notificationList} from './notificationList';
import {orders} from './orders';
import {performance} from './performance';
import {profile} from './profile';
import {quotes} from './quotes';
import {settings} from './settings';
import {steps} from './steps';
import {stock} from './stock';
import {stockImport} from './stockImport';
import {stockRequests} from './stockRequests';
import {team} from './team';
import {techPack} from './techPack';
import {todos} from './todos';

export const namespaces = {
  ...sharedTexts,
  aiFill,
  application,
  auth,
  chat,
  common,
  notificationList,
  orders,
  performance,
  profile,
  quotes,
  settings,
  steps,
  stock,
  stockImport,
  stockRequests,
  team,
  techPack,
  todos,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    keySeparator: false;
    resources: ResourceTypes<typeof namespaces>;
  }
}
