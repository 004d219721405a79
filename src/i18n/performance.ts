import {defineTexts} from '@seamlane/contract';

export const performance = defineTexts({});
