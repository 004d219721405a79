import {defineAreaTexts} from '../i18n/areaTexts';

export const sampleTexts = defineAreaTexts({});
