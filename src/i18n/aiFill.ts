import {defineTexts} from '@seamlane/contract';

export const aiFill = defineTexts({});
