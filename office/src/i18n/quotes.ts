import {defineTexts} from '@seamlane/contract';

export const quotes = defineTexts({});
