import {defineTexts} from '@seamlane/contract';

export const notificationList = defineTexts({});
