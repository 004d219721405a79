import {defineTexts} from '@seamlane/contract';

export const applications = defineTexts({});
