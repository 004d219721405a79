import {defineTexts} from '@seamlane/contract';

export const attention = defineTexts({});
