import {
  createI18n,
  resolveLanguage,
  sharedTexts,
  type Language,
  type ResourceTypes,
} from '@seamlane/contract';
import {applications} from './applications';
import {attention} from './attention';
import {auth} from './auth';
import {chat} from './chat';
import {common} from './common';
import {integrations} from './integrations';
import {matching} from './matching';
import {orders} from './orders';
import {quotes} from './quotes';
import {scorecard} from './scorecard';
import {staff} from './staff';
import {steps} from './steps';
import {stock} from './stock';
import {suppliers} from './suppliers';
import {techPack} from './techPack';

const namespaces = {
  ...sharedTexts,
  applications,
  attention,
  auth,
  chat,
  common,
  integrations,
  matching,
  orders,
  quotes,
  scorecard,
  staff,
  steps,
  stock,
  suppliers,
  techPack,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    keySeparator: false;
    resources: ResourceTypes<typeof namespaces>;
  }
}

const STORAGE_KEY = 'seamlane.office.language';

export const i18n = createI18n(
  namespaces,
  resolveLanguage(localStorage.getItem(STORAGE_KEY) ?? navigator.language),
);
document.documentElement.lang = i18n.language;

export function changeLanguage(language: Language): void {
  localStorage.setItem(STORAGE_KEY, language);
  document.documentElement.lang = language;
  void i18n.changeLanguage(language);
}
