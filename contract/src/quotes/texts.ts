import {defineAreaTexts} from '../i18n/areaTexts';

export const quoteTexts = defineAreaTexts({});
