import {defineTexts} from '@seamlane/contract';

export const profile = defineTexts({});
