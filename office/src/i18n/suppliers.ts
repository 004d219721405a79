import {defineTexts} from '@seamlane/contract';

export const suppliers = defineTexts({});
