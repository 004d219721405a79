import {defineAreaTexts} from '../i18n/areaTexts';

export const orderTexts = defineAreaTexts({});
