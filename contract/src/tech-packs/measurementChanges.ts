import {difference} from 'es-toolkit';
import {
  createAddition,
  createEdit,
  createRemoval,
  type ChangeFormat,
  type SectionChange,
} from './changeModel';
import {formatLength, formatTolerance, type LengthUnit} from './lengths';
import {buildMeasurementTable, getMeasurementKey, type Measurement} from './measurements';
import {techPackTexts} from './texts';

const NO_BREAK_SPACE = '\u00a0';
const {labels} = techPackTexts;

/** Formats a pair of lengths in `unit`, or in centimetres when they round to the same fraction. */
function formatLengthPair(
  lengthsCm: (number | null)[],
  unit: LengthUnit,
  format: (lengthCm: number, unit: LengthUnit) => string,
): string[] {
  const formatAll = (displayUnit: LengthUnit) =>
    lengthsCm.map(lengthCm => (lengthCm === null ? '' : format(lengthCm, displayUnit)));
  // A line break inside `1 3/16` would leave a different number at the end of the line.
  const texts = formatAll(unit).map(text => text.replace(' ', NO_BREAK_SPACE));
  return texts[0] === texts[1] ? formatAll('cm').map(text => `${text} cm`) : texts;
}

export function compareMeasurements(
  before: Measurement[],
  after: Measurement[],
  {language, unit}: ChangeFormat,
): SectionChange[] {
  const oldTable = buildMeasurementTable(before);
  const {sizes, rows} = buildMeasurementTable(after);
  const points = rows.map(row => row.point);
  const describeSize = (size: string) => `${labels['techPackChange.size'][language]} ${size}`;

  const rowChanges = rows.flatMap(({point, tolCm, valuesCm}) => {
    const oldRow = oldTable.rows.find(row => row.point === point);
    if (!oldRow) {
      return [
        createAddition(
          point,
          [undefined, ...sizes].map(size => getMeasurementKey(point, size)),
        ),
      ];
    }
    const edits = sizes.flatMap((size, index) => {
      const oldValueCm = oldRow.valuesCm[oldTable.sizes.indexOf(size)];
      const valueCm = valuesCm[index] ?? null;
      if (oldValueCm === undefined || oldValueCm === valueCm) {
        return [];
      }
      const texts = formatLengthPair([oldValueCm, valueCm], unit, formatLength);
      return [createEdit(`${point}, ${size}`, getMeasurementKey(point, size), ...texts)];
    });
    if (oldRow.tolCm !== tolCm) {
      const subject = `${point}, ${labels['techPackField.tolerance'][language]}`;
      const texts = formatLengthPair([oldRow.tolCm, tolCm], unit, formatTolerance);
      edits.push(createEdit(subject, getMeasurementKey(point), ...texts));
    }
    return edits;
  });

  return [
    ...rowChanges,
    ...difference(sizes, oldTable.sizes).map(size =>
      createAddition(
        describeSize(size),
        points.map(point => getMeasurementKey(point, size)),
      ),
    ),
    ...difference(
      oldTable.rows.map(row => row.point),
      points,
    ).map(createRemoval),
    ...difference(oldTable.sizes, sizes).map(size => createRemoval(describeSize(size))),
  ];
}
