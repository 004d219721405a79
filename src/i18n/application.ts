import {defineTexts} from '@seamlane/contract';

export const application = defineTexts({});
