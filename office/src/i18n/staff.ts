import {defineTexts} from '@seamlane/contract';

export const staff = defineTexts({});
