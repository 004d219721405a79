import {defineAreaTexts} from '../i18n/areaTexts';

export const accountTexts = defineAreaTexts({});
