import {defineTexts} from '@seamlane/contract';

export const steps = defineTexts({});
