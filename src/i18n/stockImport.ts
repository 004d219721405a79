import {defineTexts} from '@seamlane/contract';

export const stockImport = defineTexts({});
