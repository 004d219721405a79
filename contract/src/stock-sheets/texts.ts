import {defineAreaTexts} from '../i18n/areaTexts';

export const stockSheetTexts = defineAreaTexts({});
