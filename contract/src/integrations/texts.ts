import {defineAreaTexts} from '../i18n/areaTexts';

export const integrationTexts = defineAreaTexts({});
