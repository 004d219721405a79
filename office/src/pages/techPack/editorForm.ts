import type {SchemaForm} from '@seamlane/client';
import {techPackContentSchema, type TechPackContent} from '@seamlane/contract/tech-packs';
import type * as z from 'zod';
import {buildSheet, sheetSchema} from './measurements/sheet';

export const editorSchema = techPackContentSchema.extend({measurements: sheetSchema});

type EditorValues = z.input<typeof editorSchema>;
export type EditorForm = SchemaForm<EditorValues, TechPackContent>;

export function buildEditorValues(content: TechPackContent): EditorValues {
  return {...content, measurements: buildSheet(content.measurements)};
}
