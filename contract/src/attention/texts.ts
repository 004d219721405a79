import {defineAreaTexts} from '../i18n/areaTexts';

export const attentionTexts = defineAreaTexts({});
