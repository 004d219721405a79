import {defineAreaTexts} from '../i18n/areaTexts';

export const stockRequestTexts = defineAreaTexts({});
