import {defineAreaTexts} from '../i18n/areaTexts';

export const sampleTexts = defineAreaTexts({
  errors: {
    sample_already_decided: {
      status: 409,
      en: 'This sample was already decided or withdrawn.',
      zh: '该样品已处理或已撤回。',
    },
    measurement_unknown: {
      status: 409,
      en: 'The current tech pack has no “{{point}}” for size {{size}}. Clear that value.',
      zh: '当前工艺单的 {{size}} 码没有“{{point}}”，请清除该数值。',
    },
  },
  systemMessages: {
    sample_submitted: {
      en: 'Sample round {{number}} is ready for approval',
      zh: '第 {{number}} 轮样品已提交，等待确认',
    },
    sample_approved: {
      en: 'Sample round {{number}} approved. {{comment}}',
      zh: '第 {{number}} 轮样品已确认。{{comment}}',
    },
    sample_changes_requested: {
      en: 'Changes requested to sample round {{number}}: {{comment}}',
      zh: '第 {{number}} 轮样品需修改：{{comment}}',
    },
  },
  notifications: {
    sample_approved: {
      topic: 'production',
      en: 'Head office approved your sample. {{comment}}',
      zh: '总部已确认样品。{{comment}}',
    },
    sample_changes_requested: {
      topic: 'production',
      en: 'Your sample needs changes: {{comment}}',
      zh: '样品需要修改：{{comment}}',
    },
  },
  orderEvents: {
    'sample.submitted': {en: 'Submitted sample round {{number}}', zh: '已提交第 {{number}} 轮样品'},
    'sample.approved': {en: 'Approved sample round {{number}}', zh: '已确认第 {{number}} 轮样品'},
    'sample.changes_requested': {
      en: 'Asked for changes to sample round {{number}}: {{comment}}',
      zh: '要求修改第 {{number}} 轮样品：{{comment}}',
    },
  },
});
