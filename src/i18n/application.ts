import {defineTexts} from '@seamlane/contract';

export const application = defineTexts({
  screenTitle: {en: 'Application', zh: '入驻申请'},
  'step.types': {en: 'Business type', zh: '企业类型'},
  'step.details': {en: 'Details', zh: '企业信息'},
  'step.agreement': {en: 'Agreement', zh: '签署协议'},
  previousStep: {en: 'Previous', zh: '上一步'},
  nextStep: {en: 'Next', zh: '下一步'},
  submit: {en: 'Submit for review', zh: '提交审核'},

  typesTitle: {en: 'What does your business do?', zh: '您的企业属于哪些类型？'},
  typesDescription: {en: 'Choose all that apply.', zh: '可多选。'},
  detailsTitle: {en: 'About your business', zh: '填写企业信息'},
  detailsDescription: {en: 'Your answers are saved as you type.', zh: '填写的内容会自动保存。'},
  legalName: {en: 'Legal name', zh: '企业全称'},
  legalNameHint: {en: 'As written on your business licence.', zh: '请与营业执照保持一致。'},
  country: {en: 'Country or region', zh: '国家或地区'},
  city: {en: 'City', zh: '城市'},
  contactRole: {en: 'Your role', zh: '您的职务'},
  agreementTitle: {en: 'Supplier agreement', zh: '供应商合作协议'},
  agreementDescription: {en: 'Read it, then sign at the end.', zh: '请阅读后在末尾签署。'},
  agreementVersion: {en: 'Version {{version}}', zh: '第 {{version}} 版'},
  acceptAgreement: {
    en: 'I accept this agreement for {{businessName}}',
    zh: '我代表“{{businessName}}”同意本协议',
  },
  signature: {en: 'Signature', zh: '签名'},
  signatureHint: {en: 'Type your full name to sign.', zh: '输入您的全名即视为签署。'},

  'title.invited': {en: 'You are invited to a team', zh: '您收到了团队邀请'},
  'detail.invited': {
    en: 'Join to follow its orders, post updates and confirm stock.',
    zh: '加入后即可跟进订单、更新进度、确认现货。',
  },
  'action.invited': {en: 'See invitation', zh: '查看邀请'},
  'title.draft': {en: 'Apply to receive orders', zh: '申请入驻，开始接单'},
  'detail.draft': {en: 'It takes three short steps.', zh: '只需简单三步。'},
  'action.draft': {en: 'Open application', zh: '填写申请'},
  'title.pending_review': {en: 'Your application is pending review', zh: '入驻申请审核中'},
  'detail.pending_review': {
    en: 'We will tell you here and by e-mail when head office decides.',
    zh: '总部审核后，我们会在这里并通过邮件通知您。',
  },
  'action.pending_review': {en: 'Fill in your profile meanwhile', zh: '先去完善企业资料'},
  'title.rejected': {en: 'Your application was rejected', zh: '入驻申请未通过'},
  'detail.rejected': {en: 'Head office wrote: {{reason}}', zh: '总部意见：{{reason}}'},
  'action.rejected': {en: 'Edit and resubmit', zh: '修改并重新提交'},
  'title.approved': {en: 'Your business is approved', zh: '入驻申请已通过'},
  'detail.approved': {
    en: 'Orders that match your profile will arrive here.',
    zh: '与您的企业资料匹配的订单将显示在这里。',
  },
  dismiss: {en: 'Got it', zh: '知道了'},

  invitedBy: {
    en: 'From {{ownerName}} ({{ownerEmail}})',
    zh: '邀请人：{{ownerName}}（{{ownerEmail}}）',
  },
  join: {en: 'Join', zh: '加入'},
  decline: {en: 'Decline', zh: '拒绝'},
  declineTitle: {en: 'Decline the invitation?', zh: '拒绝邀请？'},
  declineMessage: {
    en: 'To join {{businessName}} later, you will need a new invitation.',
    zh: '以后如需加入“{{businessName}}”，需要对方重新邀请。',
  },
  applyInstead: {en: 'Apply with my own business instead', zh: '改用我自己的企业申请入驻'},
});
