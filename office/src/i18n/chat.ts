import {defineTexts} from '@seamlane/contract';

export const chat = defineTexts({});
