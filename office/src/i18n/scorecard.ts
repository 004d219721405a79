import {defineTexts} from '@seamlane/contract';

export const scorecard = defineTexts({});
