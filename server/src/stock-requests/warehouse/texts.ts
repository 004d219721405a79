import {createTranslator} from '../../platform/translator';

export const translatePageText = createTranslator({
  checkPrompt: {en: 'How many do you have today?', zh: '今天的实际库存是多少？'},
  checkHint: {
    en: 'Tap Same if the numbers are right. Otherwise correct them and tap Changed.',
    zh: '数量无误请点“数量不变”；如有出入，请修改后点“数量有变”。',
  },
  holdPrompt: {en: 'Can you hold this stock?', zh: '能否为以下商品留货？'},
  styleNumber: {en: 'Style', zh: '款号'},
  quantity: {en: 'Quantity', zh: '数量'},
  total: {
    en: '{{qty, quantity}} {{unit, label}} in all',
    zh: '共 {{qty, quantity}} {{unit, label}}',
  },
  same: {en: 'Same', zh: '数量不变'},
  changed: {en: 'Changed', zh: '数量有变'},
  out: {en: 'Out', zh: '断货'},
  confirmOut: {en: 'Yes, none left', zh: '确认全部断货'},
  holdUntil: {en: 'Hold until', zh: '留货至'},
  accept: {en: 'Accept', zh: '同意留货'},
  decline: {en: 'Decline', zh: '无法留货'},
  confirmDecline: {en: 'Yes, decline the hold', zh: '确认无法留货'},
  footer: {en: 'This link takes one answer.', zh: '此链接只能回复一次。'},
  thanksTitle: {en: 'Thank you', zh: '谢谢'},
  thanksMessage: {
    en: 'Your answer is saved. You can close this page.',
    zh: '回复已保存，可以关闭此页面。',
  },
  answeredTitle: {en: 'Already answered', zh: '已回复过'},
  answeredMessage: {
    en: 'This request has its answer. To correct it, tell the person who sent you the link.',
    zh: '该请求已有回复。如需更正，请联系发送链接的人。',
  },
  expiredTitle: {en: 'Link expired', zh: '链接已过期'},
  expiredMessage: {
    en: 'Ask the person who sent it for a new link.',
    zh: '请联系发送链接的人重新分享。',
  },
  failedTitle: {en: 'That did not work', zh: '操作未成功'},
  failedMessage: {en: 'Open the link again and have another try.', zh: '请重新打开链接再试一次。'},
});

export type PageTextKey = Parameters<typeof translatePageText>[1];
