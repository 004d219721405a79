import {defineTexts} from '@seamlane/contract';

export const scorecard = defineTexts({
  title: {en: 'Scorecard', zh: '绩效'},
  description: {
    en: 'Last {{months}} months. The supplier sees the same figures.',
    zh: '近 {{months}} 个月。供应商看到的数据与此相同。',
  },
  viewOrders: {en: 'View orders', zh: '查看订单'},
});
