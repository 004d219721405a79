import {defineAreaTexts} from '../i18n/areaTexts';

export const chatTexts = defineAreaTexts({});
