import {defineTexts} from '@seamlane/contract';

export const techPack = defineTexts({});
