import {defineTexts} from '@seamlane/contract';

export const matching = defineTexts({});
