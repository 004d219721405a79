import {accountArea} from './accounts/routes';
import {aiFillArea} from './ai-fill/routes';
import {applicationArea} from './applications/routes';
import {attentionArea} from './attention/routes';
import {chatArea} from './chat/routes';
import {fileArea} from './files/routes';
import {integrationArea} from './integrations/routes';
import {matchingArea} from './matching/routes';
import {notificationArea} from './notifications/routes';
import {offerArea} from './offers/routes';
import {orderArea} from './orders/routes';
import {profileArea} from './profiles/routes';
import {quoteArea} from './quotes/routes';
import {sampleArea} from './samples/routes';
import {scorecardArea} from './scorecards/routes';
import {sessionArea} from './sessions/routes';
import {staffArea} from './staff/routes';
import {stepArea} from './steps/routes';
import {stockArea} from './stock/routes';
import {stockRequestArea} from './stock-requests/routes';
import {stockSheetArea} from './stock-sheets/routes';
import {teamArea} from './team/routes';
import {techPackArea} from './tech-packs/routes';
import type {Area} from './platform/area';

export const areas: Area[] = [
  sessionArea,
  fileArea,
  accountArea,
  applicationArea,
  teamArea,
  staffArea,
  profileArea,
  aiFillArea,
  orderArea,
  offerArea,
  stepArea,
  sampleArea,
  chatArea,
  quoteArea,
  notificationArea,
  techPackArea,
  stockArea,
  stockRequestArea,
  stockSheetArea,
  attentionArea,
  scorecardArea,
  matchingArea,
  integrationArea,
];
