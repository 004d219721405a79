import {defineTexts} from '@seamlane/contract';

export const stock = defineTexts({});
