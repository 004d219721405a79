import {quantitySchema} from '@seamlane/contract';
import {
  stockAnswerSchema,
  type StockAnswer,
  type StockRequest,
} from '@seamlane/contract/stock-requests';
import * as z from 'zod';
import {ApiError, parseInput} from '../../platform/errors';

export type FormFields = Record<string, string | undefined>;

/** A repeated field arrives as an array, and reads as blank. */
const formFieldsSchema = z.record(z.string(), z.string().catch('')).catch({});

export function parseFormFields(body: unknown): FormFields {
  return formFieldsSchema.parse(body);
}

/** A field's name is also the path of its validation errors. */
export function getQuantityFieldName(lineIndex: number): string {
  return `counts.${lineIndex}.qty`;
}

/** Converts the posted form to an answer, or throws a 422 error. */
export function parseAnswerForm({lines}: StockRequest, fields: FormFields): StockAnswer {
  const counts = lines.map((line, index) => ({
    variantId: line.variantId,
    qty: fields[getQuantityFieldName(index)],
    recordedQty: line.qty,
  }));
  const hasEditedQuantity = counts.some(
    ({qty, recordedQty}) => qty !== undefined && quantitySchema.safeParse(qty).data !== recordedQty,
  );
  // "Same" would discard what was typed and spend the link.
  if (fields.answer === 'same' && hasEditedQuantity) {
    throw new ApiError('quantities_differ');
  }
  return parseInput(stockAnswerSchema, {
    answer: fields.answer,
    holdUntil: fields.holdUntil,
    counts,
  });
}
