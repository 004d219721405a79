import {devNull} from 'node:os';
import {EMPTY_TECH_PACK} from '@seamlane/contract/tech-packs';
import type {PdfJob} from './source';

/** Printed in both weights, so that the four fonts of a usual PDF are parsed. */
const TEXT = 'The quick brown fox jumps over the lazy dog, 0123456789. 工艺单';

/** A small PDF that is discarded. Rendering it loads the fonts and compiles the layout code. */
export const WARM_UP_JOB: PdfJob = {
  source: {
    language: 'en',
    unit: 'cm',
    order: {
      reference: '',
      title: TEXT,
      quantity: 1,
      unit: 'pcs',
      dueDate: '2000-01-01',
      picture: null,
    },
    version: 1,
    publishedDate: '2000-01-01',
    note: TEXT,
    content: {...EMPTY_TECH_PACK, measurements: [{point: TEXT, size: 'M', valueCm: 1, tolCm: 1}]},
    baseline: undefined,
  },
  imagePaths: new Map(),
  outputPath: devNull,
};
