import {defineAreaTexts} from '../i18n/areaTexts';

export const notificationTexts = defineAreaTexts({});
