import {toMerged} from 'es-toolkit';
import type {UnionToIntersection} from 'type-fest';
import {accountTexts} from '../accounts/texts';
import {aiFillTexts} from '../ai-fill/texts';
import {apiTexts} from '../api/texts';
import {applicationTexts} from '../applications/texts';
import {fileTexts} from '../files/texts';
import {notificationTexts} from '../notifications/texts';
import {offerTexts} from '../offers/texts';
import {orderTexts} from '../orders/texts';
import {profileTexts} from '../profiles/texts';
import {quoteTexts} from '../quotes/texts';
import {sampleTexts} from '../samples/texts';
import {scorecardTexts} from '../scorecards/texts';
import {sessionTexts} from '../sessions/texts';
import {staffTexts} from '../staff/texts';
import {stepTexts} from '../steps/texts';
import {stockTexts} from '../stock/texts';
import {stockRequestTexts} from '../stock-requests/texts';
import {stockSheetTexts} from '../stock-sheets/texts';
import {teamTexts} from '../team/texts';
import {techPackTexts} from '../tech-packs/texts';
import {threadTexts} from '../threads/texts';
import {valueTexts} from '../values/texts';
import {vocabularyTexts} from '../vocabulary/texts';

export const areaTexts = [
  accountTexts,
  aiFillTexts,
  apiTexts,
  applicationTexts,
  fileTexts,
  notificationTexts,
  offerTexts,
  orderTexts,
  profileTexts,
  quoteTexts,
  sampleTexts,
  scorecardTexts,
  sessionTexts,
  staffTexts,
  stepTexts,
  stockTexts,
  stockRequestTexts,
  stockSheetTexts,
  teamTexts,
  techPackTexts,
  threadTexts,
  valueTexts,
  vocabularyTexts,
] as const;

/** The i18next namespaces that the app, the back office and the server all load. */
export const sharedTexts = areaTexts.reduce<object>(
  (merged, texts) => toMerged(merged, texts),
  {},
) as UnionToIntersection<(typeof areaTexts)[number]>;

export type ErrorCode = keyof typeof sharedTexts.errors;
export type LabelKey = keyof typeof sharedTexts.labels;
export type SystemMessageCode = keyof typeof sharedTexts.systemMessages;
export type NotificationCode = keyof typeof sharedTexts.notifications;
export type OrderEventType = keyof typeof sharedTexts.orderEvents;
