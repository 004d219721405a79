import {getCalendarDate, type Language} from '@seamlane/contract';
import {groupVariantsByColour} from '@seamlane/contract/stock';
import {
  getLineQty,
  getRequestTotal,
  suggestHoldUntil,
  type StockRequest,
} from '@seamlane/contract/stock-requests';
import {compact, uniq} from 'es-toolkit';
import type {ApiError} from '../../platform/errors';
import {translateError, translateLabel} from '../../platform/translator';
import {getQuantityFieldName, type FormFields} from './form';
import {renderCheckTemplate, renderHoldTemplate, renderOutcomeTemplate} from './templates';
import {translatePageText} from './texts';

/** A quantity of this size no longer fits a narrow cell. */
const MIN_WIDE_QTY = 10_000;

export type Outcome = 'thanks' | 'answered' | 'expired' | 'failed';

/** A refused answer: what was typed, and why it was refused. */
export interface Refusal {
  fields: FormFields;
  error: ApiError;
}

interface FormPage {
  request: StockRequest;
  language: Language;
  photoPath: string;
  now: Date;
  refusal?: Refusal;
}

function buildLayoutView(language: Language, title: string) {
  const code = language === 'en' ? 'zh' : 'en';
  return {language, title, otherLanguage: {code, name: translateLabel(code, `language.${code}`)}};
}

function getFieldError({language, refusal}: FormPage, name: string): string | undefined {
  const fieldError = refusal?.error.fields?.find(field => field.path === name);
  return fieldError && translateError(language, fieldError);
}

function getGridClass({lines}: StockRequest) {
  if (lines.length === 1) {
    return 'single';
  }
  return lines.some(line => getLineQty(line) >= MIN_WIDE_QTY) ? 'wide' : '';
}

function buildColourGroups(page: FormPage) {
  const lines = page.request.lines.map((line, index) => ({
    ...line,
    name: getQuantityFieldName(index),
  }));
  return groupVariantsByColour(lines).map(({colour, variants}) => {
    const fields = variants.map(line => ({
      name: line.name,
      label: line.size || translatePageText(page.language, 'quantity'),
      value: page.refusal?.fields[line.name] ?? getLineQty(line),
      error: getFieldError(page, line.name),
    }));
    return {colour, fields, errors: uniq(compact(fields.map(field => field.error)))};
  });
}

/** The view leaves out the request's order and note, either of which could name the buyer. */
export function renderFormPage(page: FormPage): string {
  const {request, language, refusal} = page;
  const {item} = request;
  const view = {
    ...buildLayoutView(language, translateLabel(language, `stockRequestKind.${request.kind}`)),
    item,
    businessName: request.businessName,
    photoPath: item.photo && page.photoPath,
    total: translatePageText(language, 'total', {
      qty: getRequestTotal(request),
      unit: `unit.${item.unit}`,
    }),
    groups: buildColourGroups(page),
    gridClass: getGridClass(request),
    error: refusal && translateError(language, refusal.error),
  };
  if (request.kind === 'check') {
    return renderCheckTemplate(view);
  }
  const today = getCalendarDate(page.now, request.timeZone);
  return renderHoldTemplate({
    ...view,
    today,
    holdUntil: refusal?.fields.holdUntil ?? suggestHoldUntil(today),
    holdUntilError: getFieldError(page, 'holdUntil'),
  });
}

export function renderOutcomePage(language: Language, outcome: Outcome): string {
  return renderOutcomeTemplate({
    ...buildLayoutView(language, translatePageText(language, `${outcome}Title`)),
    message: translatePageText(language, `${outcome}Message`),
    isAnswered: outcome === 'thanks' || outcome === 'answered',
  });
}
