import {defineTexts} from '@seamlane/contract';

export const orders = defineTexts({});
