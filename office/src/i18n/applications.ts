import {defineTexts} from '@seamlane/contract';

export const applications = defineTexts({
  queueDescription: {
    en: 'A business receives orders only after you approve it. The longest wait comes first.',
    zh: '企业通过审核后才能接单。等待最久的申请排在最前。',
  },
  business: {en: 'Business', zh: '企业'},
  types: {en: 'Business type', zh: '企业类型'},
  location: {en: 'Location', zh: '所在地'},
  contact: {en: 'Contact', zh: '联系人'},
  submitted: {en: 'Submitted', zh: '提交时间'},
  'empty.pending_review': {en: 'No application is waiting for review.', zh: '没有待审核的申请。'},
  'empty.approved': {en: 'No application has been approved yet.', zh: '还没有已通过的申请。'},
  'empty.rejected': {
    en: 'No rejected application is waiting to be resubmitted.',
    zh: '没有未通过的申请。',
  },

  viewProfile: {en: 'View profile', zh: '查看企业资料'},
  history: {en: 'Signatures and decisions', zh: '签署与审核记录'},
  signedBy: {
    en: 'Signed by {{signerName}} ({{role}}) for {{legalName}}',
    zh: '{{signerName}}（{{role}}）代表 {{legalName}} 签署',
  },
  'signedIn.en': {en: 'English text', zh: '英文文本'},
  'signedIn.zh': {en: 'Chinese text', zh: '中文文本'},
  approve: {en: 'Approve', zh: '通过'},
  approveTitle: {en: 'Approve {{name}}?', zh: '通过“{{name}}”的申请？'},
  approveMessage: {
    en: 'Its owner is told at once, and it can be offered orders.',
    zh: '系统将立即通知其管理员，之后即可向其派单。',
  },
  reject: {en: 'Reject', zh: '驳回'},
  rejectTitle: {en: 'Reject {{name}}?', zh: '驳回“{{name}}”的申请？'},
  reasonHint: {
    en: 'The applicant reads this, and can edit and resubmit.',
    zh: '申请人会看到此原因，并可修改后重新提交。',
  },

  agreementVersion: {en: 'Agreement version {{version}}', zh: '协议第 {{version}} 版'},
  currentVersion: {
    en: 'New applicants sign version {{version}}, published {{time}}.',
    zh: '新申请人签署的是第 {{version}} 版，发布于 {{time}}。',
  },
  publishedVersions: {en: 'Published versions', zh: '已发布版本'},
  textLanguage: {en: 'Language of the text', zh: '文本语言'},
  formatHint: {
    en: 'Leave a blank line between sections. A short first line becomes the section’s heading.',
    zh: '各条款之间空一行；较短的首行将显示为条款标题。',
  },
  publishVersion: {en: 'Publish as version {{version}}', zh: '发布为第 {{version}} 版'},
  publish: {en: 'Publish', zh: '发布'},
  publishTitle: {en: 'Publish this agreement?', zh: '发布此协议？'},
  publishMessage: {
    en: 'Applicants sign this text from now on. Earlier signatures keep the text they were given.',
    zh: '此后的申请人将签署此文本。已有签署记录仍对应当时的文本。',
  },
  published: {en: 'Version {{version}} published', zh: '第 {{version}} 版已发布'},
  newerVersion: {
    en: 'A colleague published version {{version}} while you were here',
    zh: '同事刚刚发布了第 {{version}} 版',
  },
  loadTheirText: {en: 'Replace my text with theirs', zh: '改用同事的文本'},
  keepMyText: {en: 'Keep my text', zh: '保留我的文本'},
});
