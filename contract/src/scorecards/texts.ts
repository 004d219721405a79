import {defineAreaTexts} from '../i18n/areaTexts';

export const scorecardTexts = defineAreaTexts({
  labels: {
    'figure.onTimeShipping': {en: 'On-time shipping', zh: '准时发货率'},
    'figure.firstRoundApproval': {en: 'First samples approved', zh: '样品一次通过率'},
    'figure.responseTime': {en: 'Response time', zh: '响应时间'},
    'figure.acceptance': {en: 'Acceptance rate', zh: '接单率'},
    'figure.stockFreshness': {en: 'Stock freshness', zh: '库存更新率'},
    'figure.volume': {en: 'Orders accepted', zh: '接单数'},
    'figureBasis.onTimeShipping_one': {en: '{{part}} of 1 order', zh: '1 单中 {{part}} 单准时'},
    'figureBasis.onTimeShipping_other': {
      en: '{{part}} of {{count}} orders',
      zh: '{{count}} 单中 {{part}} 单准时',
    },
    'figureBasis.firstRoundApproval_one': {en: '{{part}} of 1 order', zh: '1 单中 {{part}} 单通过'},
    'figureBasis.firstRoundApproval_other': {
      en: '{{part}} of {{count}} orders',
      zh: '{{count}} 单中 {{part}} 单通过',
    },
    'figureBasis.responseTime_one': {en: 'From 1 offer', zh: '基于 1 次派单'},
    'figureBasis.responseTime_other': {
      en: 'Median of {{count}} offers',
      zh: '{{count}} 次派单的中位数',
    },
    'figureBasis.acceptance_one': {en: '{{part}} of 1 offer', zh: '1 次派单接 {{part}} 单'},
    'figureBasis.acceptance_other': {
      en: '{{part}} of {{count}} offers',
      zh: '{{count}} 次派单接 {{part}} 单',
    },
    'figureBasis.stockFreshness_one': {en: '{{part}} of 1 item', zh: '1 款中 {{part}} 款已确认'},
    'figureBasis.stockFreshness_other': {
      en: '{{part, quantity}} of {{count, quantity}} items',
      zh: '{{count, quantity}} 款中 {{part, quantity}} 款已确认',
    },
    'figureBasis.volume': {en: 'In {{months}} months', zh: '近 {{months}} 个月'},
    'figureEmpty.onTimeShipping': {en: 'Nothing shipped', zh: '尚无发货记录'},
    'figureEmpty.firstRoundApproval': {en: 'No sample decided', zh: '尚无样品审核结果'},
    'figureEmpty.responseTime': {en: 'No offer answered', zh: '尚未回复过派单'},
    'figureEmpty.acceptance': {en: 'No offer decided', zh: '尚无派单结果'},
    'figureEmpty.stockFreshness': {en: 'No stock listed', zh: '尚未上架现货'},
    'figureEmpty.volume': {en: 'No order accepted', zh: '尚未接单'},
    'figureRule.onTimeShipping': {
      en: 'Orders shipped on or before their due date. Reporting a delay does not move that date.',
      zh: '在交货期当天或之前发货的订单占比。上报延期不会改变交货期。',
    },
    'figureRule.firstRoundApproval': {
      en: 'Orders whose first sample head office approved without asking for changes.',
      zh: '首轮样品即获总部确认、无需修改的订单占比。',
    },
    'figureRule.responseTime': {
      en: 'The median time from an offer to the first Accept, Decline or Ask.',
      zh: '从收到派单到首次接单、拒单或提问所用时间的中位数。',
    },
    'figureRule.acceptance': {
      en: 'Offers accepted, out of those accepted, declined or expired. An offer that another supplier took first does not count.',
      zh: '在已接单、已拒单和已过期的派单中，接单所占的比例。被其他供应商抢先接走的不计入。',
    },
    'figureRule.stockFreshness': {
      en: 'Stock items counted or confirmed in the last {{staleDays}} days.',
      zh: '近 {{staleDays}} 天内盘点或确认过的现货款式占比。',
    },
    'figureRule.volume': {
      en: 'Orders by the month of acceptance, at their agreed price, without cancelled and released ones. Each currency has its own total.',
      zh: '按接单月份和成交价统计，不含已取消和已收回的订单。各币种分别合计。',
    },
    'scorecard.noData': {en: 'No data', zh: '暂无数据'},
    'scorecard.period': {en: 'Last {{months}} months', zh: '近 {{months}} 个月'},
    'scorecard.rules': {en: 'How it is counted', zh: '统计口径'},
    'scorecard.sampleSize': {
      en: 'Response time and the rates for offers and orders use the latest {{sampleSize}} at most.',
      zh: '响应时间及派单、订单相关比率最多取最近 {{sampleSize}} 条记录。',
    },
    'scorecard.monthlyVolume': {en: 'Monthly volume', zh: '月度接单量'},
    'scorecard.orders': {en: 'Orders', zh: '订单数'},
    'scorecard.orderCount_one': {en: '1 order', zh: '1 单'},
    'scorecard.orderCount_other': {en: '{{count, quantity}} orders', zh: '{{count, quantity}} 单'},
    'scorecard.unpriced_one': {
      en: '1 order has no agreed price and is in no amount.',
      zh: '1 单尚无成交价，未计入金额。',
    },
    'scorecard.unpriced_other': {
      en: '{{count}} orders have no agreed price and are in no amount.',
      zh: '{{count}} 单尚无成交价，未计入金额。',
    },
    'duration.underMinute': {en: '<1 min', zh: '不到 1 分钟'},
    'duration.minutes': {en: '{{count}} min', zh: '{{count}} 分钟'},
    'duration.hours': {en: '{{count}} h', zh: '{{count}} 小时'},
    'duration.days': {en: '{{count}} days', zh: '{{count}} 天'},
  },
});
