import {defineTexts} from '@seamlane/contract';

export const integrations = defineTexts({});
