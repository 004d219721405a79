import {defineAreaTexts} from '../i18n/areaTexts';

export const staffTexts = defineAreaTexts({});
