import {defineTexts} from '@seamlane/contract';

export const performance = defineTexts({
  sharedWithOffice: {en: 'Head office sees the same figures.', zh: '总部看到的数据与此相同。'},
  noVolume: {
    en: 'Orders that you accept appear here by month.',
    zh: '接单后，这里会按月显示您的接单量。',
  },
});
