import {defineAreaTexts} from '../i18n/areaTexts';

export const techPackTexts = defineAreaTexts({});
