import type {Route} from '../api/route';
import {accountRoutes} from '../accounts';
import {aiFillRoutes} from '../ai-fill';
import {applicationRoutes} from '../applications';
import {attentionRoutes} from '../attention';
import {chatRoutes} from '../chat';
import {fileRoutes} from '../files';
import {integrationRoutes} from '../integrations';
import {matchingRoutes} from '../matching';
import {notificationRoutes} from '../notifications';
import {offerRoutes} from '../offers';
import {orderRoutes} from '../orders';
import {profileRoutes} from '../profiles';
import {quoteRoutes} from '../quotes';
import {sampleRoutes} from '../samples';
import {scorecardRoutes} from '../scorecards';
import {sessionRoutes} from '../sessions';
import {staffRoutes} from '../staff';
import {stepRoutes} from '../steps';
import {stockRoutes} from '../stock';
import {stockRequestRoutes} from '../stock-requests';
import {stockSheetRoutes} from '../stock-sheets';
import {teamRoutes} from '../team';
import {techPackRoutes} from '../tech-packs';

const routesByArea: Record<string, Record<string, Route>> = {
  sessions: sessionRoutes,
  files: fileRoutes,
  accounts: accountRoutes,
  applications: applicationRoutes,
  team: teamRoutes,
  staff: staffRoutes,
  profiles: profileRoutes,
  'ai-fill': aiFillRoutes,
  orders: orderRoutes,
  offers: offerRoutes,
  steps: stepRoutes,
  samples: sampleRoutes,
  chat: chatRoutes,
  quotes: quoteRoutes,
  notifications: notificationRoutes,
  'tech-packs': techPackRoutes,
  stock: stockRoutes,
  'stock-requests': stockRequestRoutes,
  'stock-sheets': stockSheetRoutes,
  attention: attentionRoutes,
  scorecards: scorecardRoutes,
  matching: matchingRoutes,
  integrations: integrationRoutes,
};

/** Every route of the API, with its area and its operation name. */
export const routeCatalog = Object.entries(routesByArea).flatMap(([area, routes]) =>
  Object.entries(routes).map(([name, route]) => ({area, name, route})),
);
