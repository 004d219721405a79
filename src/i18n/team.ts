import {defineTexts} from '@seamlane/contract';

export const team = defineTexts({});
