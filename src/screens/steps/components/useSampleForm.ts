import {useSchemaForm} from '@seamlane/client';
import {addIssue} from '@seamlane/contract';
import {storedFileSchema} from '@seamlane/contract/files';
import {sampleInputSchema} from '@seamlane/contract/samples';
import {measurementSchema, parseLength, type LengthUnit} from '@seamlane/contract/tech-packs';
import {compact} from 'es-toolkit';
import * as z from 'zod';

/** Parses the `text` typed beside a target. A blank one yields null. */
function createMeasuredValueSchema(unit: LengthUnit) {
  return measurementSchema
    .extend({text: z.string().trim()})
    .transform(({point, size, text}, context) => {
      if (text === '') {
        return null;
      }
      const measuredCm = parseLength(text, unit);
      return measuredCm === undefined
        ? addIssue(context, {code: 'invalid_length', path: ['text']})
        : {point, size, measuredCm};
    });
}

export function useSampleForm(unit: LengthUnit) {
  const schema = sampleInputSchema
    .pick({courierNumber: true, note: true})
    .extend({
      photos: z.array(storedFileSchema),
      measurements: z.array(createMeasuredValueSchema(unit)),
    })
    .transform(({photos, measurements, ...fields}) => ({
      ...fields,
      photoIds: photos.map(photo => photo.id),
      measurements: compact(measurements),
    }));
  return useSchemaForm(schema, {photos: [], courierNumber: '', note: '', measurements: []});
}

export type SampleForm = ReturnType<typeof useSampleForm>;
