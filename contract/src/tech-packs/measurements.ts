import {uniq} from 'es-toolkit';
import * as z from 'zod';
import {addIssue} from '../values/issues';
import {compareSizes} from '../values/sizes';
import {createRequiredTextSchema} from '../values/strings';
import {MAX_LENGTH_CM} from './lengths';

export const MAX_MEASUREMENT_POINTS = 100;
export const MAX_MEASUREMENT_SIZES = 30;

export const pointNameSchema = createRequiredTextSchema(120);
export const sizeNameSchema = createRequiredTextSchema(20);

export const measurementSchema = z.object({
  point: pointNameSchema,
  size: sizeNameSchema,
  valueCm: z.number().min(0).max(MAX_LENGTH_CM),
  tolCm: z.number().min(0).max(MAX_LENGTH_CM).nullable().describe('Equal for all sizes of a point'),
});
export type Measurement = z.infer<typeof measurementSchema>;

export interface MeasurementTable {
  sizes: string[];
  /** `valuesCm` is parallel to `sizes`, with null where a point does not apply to a size. */
  rows: {point: string; tolCm: number | null; valuesCm: (number | null)[]}[];
}

/** Identifies a cell of the table. Without `size` it identifies the point's tolerance. */
export function getMeasurementKey(point: string, size?: string): string {
  return JSON.stringify([point, size]);
}

/** Pivots `measurements`. Points keep their order, and sizes run from small to large. */
export function buildMeasurementTable(measurements: Measurement[]): MeasurementTable {
  const sizes = uniq(measurements.map(({size}) => size)).sort(compareSizes);
  const tolerances = new Map(measurements.map(({point, tolCm}) => [point, tolCm]));
  const values = new Map(
    measurements.map(({point, size, valueCm}) => [getMeasurementKey(point, size), valueCm]),
  );
  const rows = [...tolerances].map(([point, tolCm]) => ({
    point,
    tolCm,
    valuesCm: sizes.map(size => values.get(getMeasurementKey(point, size)) ?? null),
  }));
  return {sizes, rows};
}

export const measurementsSchema = z
  .array(measurementSchema)
  .max(MAX_MEASUREMENT_POINTS * MAX_MEASUREMENT_SIZES)
  .superRefine((measurements, context) => {
    const keys = new Set<string>();
    const tolerances = new Map<string, number | null>();
    for (const [index, {point, size, tolCm}] of measurements.entries()) {
      if (keys.has(getMeasurementKey(point, size))) {
        addIssue(context, {code: 'duplicate_value', path: [index, 'size']});
      }
      if (tolerances.has(point) && tolerances.get(point) !== tolCm) {
        addIssue(context, {code: 'tolerance_inconsistent', path: [index, 'tolCm']});
      }
      keys.add(getMeasurementKey(point, size));
      tolerances.set(point, tolCm);
    }
    const sizeCount = uniq(measurements.map(({size}) => size)).length;
    if (tolerances.size > MAX_MEASUREMENT_POINTS || sizeCount > MAX_MEASUREMENT_SIZES) {
      addIssue(context, MEASUREMENT_TABLE_TOO_LARGE);
    }
  });

export const MEASUREMENT_TABLE_TOO_LARGE = {
  code: 'measurement_table_too_large',
  values: {points: MAX_MEASUREMENT_POINTS, sizes: MAX_MEASUREMENT_SIZES},
} as const;
