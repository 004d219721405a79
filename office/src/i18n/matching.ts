import {defineTexts} from '@seamlane/contract';

export const matching = defineTexts({
  bestFirst: {en: 'Best match first', zh: '按匹配度排序'},
  for: {en: 'For:', zh: '优势：'},
  against: {en: 'Against:', zh: '不足：'},
  'reason.category_listed': {en: '{{category, label}}', zh: '{{category, label}}'},
  'reason.category_unlisted': {
    en: '{{category, label}} not listed',
    zh: '未列出{{category, label}}',
  },
  'reason.work_mode_listed': {en: '{{workMode, label}}', zh: '{{workMode, label}}'},
  'reason.work_mode_unlisted': {
    en: '{{workMode, label}} not listed',
    zh: '未列出{{workMode, label}}',
  },
  'reason.moq_met': {en: 'MOQ {{moq, quantity}}', zh: '起订量 {{moq, quantity}}'},
  'reason.moq_unmet': {en: 'MOQ {{moq, quantity}} is too high', zh: '未达起订量 {{moq, quantity}}'},
  'reason.dispatch_in_time': {en: '{{dispatchDays}}-day dispatch', zh: '{{dispatchDays}} 天发货'},
  'reason.dispatch_too_slow': {
    en: '{{dispatchDays}}-day dispatch misses the due date',
    zh: '{{dispatchDays}} 天发货，赶不上交货期',
  },
  'reason.certificates_valid': {en: 'Certified: {{names}}', zh: '证书有效：{{names}}'},
  'reason.certificates_expired': {en: 'Expired: {{names}}', zh: '证书过期：{{names}}'},
  'reason.record_good': {
    en: '{{count}} of {{total}} shipped on time',
    zh: '{{total}} 单中 {{count}} 单准时',
  },
  'reason.record_poor': {
    en: '{{count}} of {{total}} shipped on time',
    zh: '{{total}} 单中仅 {{count}} 单准时',
  },
  'reason.record_empty': {en: 'No shipping record', zh: '暂无发货记录'},
});
