import {defineTexts} from '@seamlane/contract';

export const settings = defineTexts({});
