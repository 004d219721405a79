import {createInstance, type i18n} from 'i18next';
import {formatCalendarDate} from '../values/dates';
import {formatAmount} from '../values/money';
import {formatQuantity} from '../values/quantities';
import {buildResources, resolveLanguage, type Language, type TextCatalog} from './texts';

/**
 * Creates an initialized i18next instance. Templates can format their values with
 * `{{day, calendarDate}}`, `{{price, amount}}`, `{{total, quantity}}` and `{{key, label}}`,
 * where the last takes a key of the `labels` namespace.
 */
export function createI18n(namespaces: Record<string, TextCatalog>, language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    resources: buildResources(namespaces),
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    keySeparator: false,
    initAsync: false,
    // React and Handlebars escape on output.
    interpolation: {escapeValue: false},
  });
  const {formatter} = instance.services;
  formatter?.add('calendarDate', (date: string, tag) =>
    formatCalendarDate(date, resolveLanguage(tag)),
  );
  formatter?.add('amount', (amount: string) => formatAmount(amount));
  formatter?.add('quantity', (quantity: number) => formatQuantity(quantity));
  formatter?.add(
    'label',
    (key: string, tag) => namespaces.labels?.[key]?.[resolveLanguage(tag)] ?? key,
  );
  return instance;
}
