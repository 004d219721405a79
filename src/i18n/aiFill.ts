import {defineTexts} from '@seamlane/contract';

export const aiFill = defineTexts({
  introTitle: {en: 'Let your documents do the typing', zh: '上传资料，自动填写'},
  introMessage: {
    en: 'You check every value before anything is saved.',
    zh: '每一项都经您确认后才会保存。',
  },
  chooseDocuments: {en: 'Choose documents or photos', zh: '选择文件或照片'},
  addMoreDocuments: {en: 'Add more', zh: '继续添加'},
  limits: {
    en: 'Up to {{maxCount}} photos or PDFs, {{megabytes}} MB each',
    zh: '最多 {{maxCount}} 个照片或 PDF，每个不超过 {{megabytes}} MB',
  },
  'example.licence': {en: 'Business licence', zh: '营业执照'},
  'exampleHint.licence': {en: 'Legal name and city', zh: '企业名称和所在城市'},
  'example.certificate': {en: 'Certificates and audits', zh: '证书和验厂报告'},
  'exampleHint.certificate': {
    en: 'Name and expiry, with the file attached',
    zh: '证书名称和有效期，并附上文件',
  },
  'example.brochure': {en: 'Brochure or price list', zh: '宣传册或报价单'},
  'exampleHint.brochure': {
    en: 'Products, services, MOQ and dispatch time',
    zh: '产品、服务、起订量和发货时效',
  },
  'example.photo': {en: 'Product photos', zh: '产品照片'},
  'exampleHint.photo': {en: 'Offered for your photo grid', zh: '可加入企业资料的产品照片'},
  readDocuments: {en: 'Read documents', zh: '开始识别'},

  readingTitle: {en: 'Reading your documents', zh: '正在识别您的资料'},
  progress: {en: '{{doneCount}} of {{fileCount}} done', zh: '已完成 {{doneCount}} / {{fileCount}}'},
  canLeave: {
    en: 'You can leave and come back. Reading carries on.',
    zh: '您可以先离开，识别会继续进行，稍后回来查看即可。',
  },
  stopReading: {en: 'Stop reading', zh: '停止识别'},
  'fileStatus.waiting': {en: 'Waiting', zh: '等待中'},
  'fileStatus.reading': {en: 'Reading…', zh: '识别中…'},
  'fileStatus.read': {en: 'Read', zh: '已识别'},
  partlyRead: {
    en: 'Only the first {{maxCount}} of its {{pageCount}} pages were read.',
    zh: '共 {{pageCount}} 页，仅识别了前 {{maxCount}} 页。',
  },

  failedTitle: {en: 'Try again or fill by hand', zh: '请重试或手动填写'},
  failedMessage: {en: 'None of these files could be read.', zh: '这些文件均未能识别。'},
  fillByHand: {en: 'Fill by hand', zh: '手动填写'},
  nothingNewTitle: {en: 'Nothing new to add', zh: '没有可补充的内容'},
  nothingNewMessage: {
    en: 'We found nothing here that your profile lacks. Try other documents or fill it by hand.',
    zh: '未在这些文件中找到可补充的内容，请换其他资料或手动填写。',
  },

  review: {en: 'Review', zh: '核对识别结果'},
  proposalCount_one: {en: '{{count}} suggestion', zh: '{{count}} 条建议'},
  proposalCount_other: {en: '{{count}} suggestions', zh: '{{count}} 条建议'},
  reviewHint: {
    en: 'AI can misread. Only what you accept is saved.',
    zh: 'AI 可能识别有误，只有您采纳的内容才会保存。',
  },
  currentValue: {en: 'Now', zh: '当前'},
  proposedValue: {en: 'New', zh: '建议'},
  addedValue: {en: 'Add', zh: '新增'},
  emptyValue: {en: 'Not filled in', zh: '未填写'},
  accept: {en: 'Accept', zh: '采纳'},
  reject: {en: 'Reject', zh: '不采纳'},
  undo: {en: 'Undo', zh: '撤销'},
  accepted: {en: 'Accepted', zh: '已采纳'},
  rejected: {en: 'Rejected', zh: '未采纳'},
  missingTerms: {
    en: 'The document gives only one of MOQ and dispatch time. You will be asked for the other.',
    zh: '文件中起订量和发货时效不全，采纳时需补充。',
  },
  missingFile: {
    en: 'The document only mentions this certificate. You will be asked to attach it.',
    zh: '文件中仅提到该证书，采纳时需上传证书文件。',
  },
  ambiguousDate: {
    en: 'The expiry could be {{first, calendarDate}} or {{second, calendarDate}}. You will be asked which.',
    zh: '有效期可能是 {{first, calendarDate}} 或 {{second, calendarDate}}，采纳时需确认。',
  },
  editProposal: {en: 'Edit suggestion', zh: '修改建议'},
  saveAccepted_zero: {en: 'Save to profile', zh: '保存到企业资料'},
  saveAccepted_one: {en: 'Save {{count}} to profile', zh: '保存 {{count}} 项到企业资料'},
  saveAccepted_other: {en: 'Save {{count}} to profile', zh: '保存 {{count}} 项到企业资料'},
  undecidedTitle: {en: 'Save without the rest?', zh: '不处理其余建议，直接保存？'},
  undecidedMessage_one: {
    en: '{{count}} suggestion has no answer yet and will be dropped.',
    zh: '还有 {{count}} 条建议未处理，保存后将被丢弃。',
  },
  undecidedMessage_other: {
    en: '{{count}} suggestions have no answer yet and will be dropped.',
    zh: '还有 {{count}} 条建议未处理，保存后将被丢弃。',
  },

  startOver: {en: 'Start over', zh: '重新开始'},
  discardTitle: {en: 'Discard these documents?', zh: '放弃本次识别？'},
  discardMessage: {
    en: 'Their suggestions will be lost. Your profile stays as it is.',
    zh: '识别结果将被清除，企业资料不受影响。',
  },
});
