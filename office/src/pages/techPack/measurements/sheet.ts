import {addIssue, describeIssue, type CodedError} from '@seamlane/contract';
import {
  buildMeasurementTable,
  formatLength,
  MAX_MEASUREMENT_POINTS,
  MAX_MEASUREMENT_SIZES,
  MEASUREMENT_TABLE_TOO_LARGE,
  parseLength,
  parseTolerance,
  pointNameSchema,
  sizeNameSchema,
  type LengthUnit,
  type Measurement,
} from '@seamlane/contract/tech-packs';
import {range} from 'es-toolkit';
import * as z from 'zod';

/** The measurement table as typed. Each row is `[point, tolerance, ...one value per size]`. */
export interface Sheet {
  unit: LengthUnit;
  sizes: string[];
  rows: string[][];
}

export interface CellIssue extends CodedError {
  rowIndex: number;
  columnIndex: number;
}

export const HEADER_ROW_INDEX = -1;
export const POINT_COLUMN_INDEX = 0;
const TOLERANCE_COLUMN_INDEX = 1;
export const FIRST_SIZE_COLUMN_INDEX = 2;

/** What people type where a point does not apply to a size. */
const BLANK_CELL = /^\s*([-–—－/／]*|n\/?a|无)\s*$/i;

export function isBlankCell(text: string): boolean {
  return BLANK_CELL.test(text);
}

function isExactInUnit(lengthCm: number, unit: LengthUnit): boolean {
  return parseLength(formatLength(lengthCm, unit), unit) === lengthCm;
}

/** Returns text that parses back to exactly `lengthCm`, so that saving changes no untouched cell. */
function formatCell(lengthCm: number | null, unit: LengthUnit): string {
  if (lengthCm === null) {
    return '';
  }
  return isExactInUnit(lengthCm, unit) ? formatLength(lengthCm, unit) : `${lengthCm} cm`;
}

/** A table was written in inches when most of its values are whole sixteenths of an inch. */
export function inferUnit(measurements: Measurement[]): LengthUnit {
  const inchValues = measurements.filter(
    ({valueCm}) => valueCm > 0 && isExactInUnit(valueCm, 'in'),
  );
  return inchValues.length > measurements.length / 2 ? 'in' : 'cm';
}

export function buildSheet(measurements: Measurement[]): Sheet {
  const {sizes, rows} = buildMeasurementTable(measurements);
  const unit = inferUnit(measurements);
  return {
    unit,
    sizes,
    rows: rows.map(({point, tolCm, valuesCm}) => [
      point,
      ...[tolCm, ...valuesCm].map(lengthCm => formatCell(lengthCm, unit)),
    ]),
  };
}

/** Validates the name at `index`. An unnamed row or column without values is ignored. */
function validateName(
  schema: z.ZodType,
  names: string[],
  index: number,
  values: string[],
): CodedError | undefined {
  const name = names[index]?.trim();
  if (values.every(isBlankCell)) {
    return name ? {code: 'measurement_values_missing'} : undefined;
  }
  const issue = schema.safeParse(name, {reportInput: true}).error?.issues[0];
  if (issue) {
    return describeIssue(issue);
  }
  return names.slice(0, index).some(other => other.trim() === name)
    ? {code: 'duplicate_value'}
    : undefined;
}

function validateLength(
  text: string,
  columnIndex: number,
  unit: LengthUnit,
): CodedError | undefined {
  if (isBlankCell(text)) {
    return undefined;
  }
  if (columnIndex === TOLERANCE_COLUMN_INDEX) {
    return parseTolerance(text, unit) === undefined ? {code: 'invalid_tolerance'} : undefined;
  }
  return parseLength(text, unit) === undefined ? {code: 'invalid_length'} : undefined;
}

export function listCellIssues({unit, sizes, rows}: Sheet): CellIssue[] {
  const points = rows.map(([point = '']) => point);
  const headerIssues = sizes.flatMap((_, sizeIndex) => {
    const columnIndex = FIRST_SIZE_COLUMN_INDEX + sizeIndex;
    const error = validateName(
      sizeNameSchema,
      sizes,
      sizeIndex,
      rows.map(row => row[columnIndex] ?? ''),
    );
    return error ? [{...error, rowIndex: HEADER_ROW_INDEX, columnIndex}] : [];
  });
  const bodyIssues = rows.flatMap((row, rowIndex) =>
    row.flatMap((text, columnIndex) => {
      const error =
        columnIndex === POINT_COLUMN_INDEX
          ? validateName(pointNameSchema, points, rowIndex, row.slice(FIRST_SIZE_COLUMN_INDEX))
          : validateLength(text, columnIndex, unit);
      return error ? [{...error, rowIndex, columnIndex}] : [];
    }),
  );
  return [...headerIssues, ...bodyIssues];
}

export function isSheetTooLarge({sizes, rows}: Omit<Sheet, 'unit'>): boolean {
  return rows.length > MAX_MEASUREMENT_POINTS || sizes.length > MAX_MEASUREMENT_SIZES;
}

/** Converts a sheet to measurements. The grid marks the cells behind a failure with `listCellIssues`. */
export const sheetSchema = z.custom<Sheet>().transform((sheet, context): Measurement[] => {
  const {unit, sizes, rows} = sheet;
  if (isSheetTooLarge(sheet)) {
    return addIssue(context, MEASUREMENT_TABLE_TOO_LARGE);
  }
  if (listCellIssues(sheet).length > 0) {
    return addIssue(context, {code: 'validation_failed'});
  }
  return rows.flatMap(([point = '', tolerance = '', ...values]) => {
    const tolCm = parseTolerance(tolerance, unit) ?? null;
    return sizes.flatMap((size, index) => {
      const valueCm = parseLength(values[index] ?? '', unit);
      return valueCm === undefined
        ? []
        : [{point: point.trim(), size: size.trim(), valueCm, tolCm}];
    });
  });
});

/** Writes `block` with its first cell at the given position. Cells beyond the sheet extend it. */
export function writeCells(
  sheet: Sheet,
  rowIndex: number,
  columnIndex: number,
  block: string[][],
): Sheet {
  const columnCount = Math.max(
    FIRST_SIZE_COLUMN_INDEX + sheet.sizes.length,
    ...block.map(cells => columnIndex + cells.length),
  );
  const rowCount = Math.max(sheet.rows.length, rowIndex + block.length);
  const rows = range(rowCount).map(index => {
    const row = sheet.rows[index] ?? [];
    const cells = block[index - rowIndex];
    return range(columnCount).map(column => cells?.[column - columnIndex] ?? row[column] ?? '');
  });
  const sizes = range(columnCount - FIRST_SIZE_COLUMN_INDEX).map(index => sheet.sizes[index] ?? '');
  return {...sheet, sizes, rows};
}

export function removeSize(sheet: Sheet, sizeIndex: number): Sheet {
  return {
    ...sheet,
    sizes: sheet.sizes.toSpliced(sizeIndex, 1),
    rows: sheet.rows.map(row => row.toSpliced(FIRST_SIZE_COLUMN_INDEX + sizeIndex, 1)),
  };
}
