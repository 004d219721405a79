import {defineTexts} from '@seamlane/contract';

export const stockRequests = defineTexts({});
