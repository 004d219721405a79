import {defineTexts} from '@seamlane/contract';

export const stockRequests = defineTexts({
  'section.open': {en: 'To answer', zh: '待回复'},
  'section.held': {en: 'Held', zh: '留货中'},
  'section.answered': {en: 'Answered', zh: '已处理'},
  'empty.open': {
    en: 'Nothing to answer. Stock checks and holds from head office arrive here.',
    zh: '暂无待回复的请求。总部的库存核对和留货请求会显示在这里。',
  },
  'empty.held': {
    en: 'The holds you accept stay here until they end.',
    zh: '您同意的留货在结束前会显示在这里。',
  },
  'empty.answered': {
    en: 'The requests you answer are kept here.',
    zh: '回复过的请求会保存在这里。',
  },
  holdIsShort: {en: 'The last count is below what is held.', zh: '最近一次盘点少于留货数量。'},
  'action.same': {en: 'Same', zh: '数量不变'},
  'action.changed': {en: 'Changed', zh: '数量有变'},
  'action.out': {en: 'Out', zh: '断货'},
  'action.accept': {en: 'Accept', zh: '同意留货'},
  'action.decline': {en: 'Decline', zh: '无法留货'},
  sendAnswer: {en: 'Send answer', zh: '发送回复'},
  answerSent: {en: 'Answer sent', zh: '回复已发送'},
  'out.title': {en: 'None left?', zh: '确认断货？'},
  'out.message': {
    en: 'Every quantity in this check becomes 0.',
    zh: '本次核对的所有数量将变为 0。',
  },
  'out.confirm': {en: 'Mark as out', zh: '确认断货'},
  'decline.title': {en: 'Decline this hold?', zh: '确认无法留货？'},
  'decline.message': {
    en: 'Head office is told that you cannot keep this stock. The answer is final.',
    zh: '将告知总部无法留货，回复后不能更改。',
  },
  'decline.confirm': {en: 'Decline hold', zh: '确认无法留货'},
  holdTitle: {en: 'Hold {{amount}}', zh: '留货 {{amount}}'},
  holdUntil: {en: 'Hold until', zh: '留货至'},
  holdUntilHint: {
    en: 'After this day the stock is available again.',
    zh: '过了这一天，库存将自动恢复可用。',
  },
  acceptHold: {en: 'Accept hold', zh: '确认留货'},

  shareLink: {en: 'Share link', zh: '分享链接'},
  linkActive: {en: 'Link shared, valid until {{time}}', zh: '链接已分享，{{time}} 前有效'},
  askWarehouse: {en: 'Or let the warehouse answer', zh: '也可以请仓库直接回复'},
  replaceLinkMessage: {
    en: 'The link you shared before will stop working.',
    zh: '之前分享的链接将失效。',
  },
  createLink: {en: 'Make a new link', zh: '生成新链接'},
  linkTitle: {en: 'Warehouse link', zh: '仓库链接'},
  linkExplanation: {
    en: 'Whoever opens it can answer this one request, once, within {{hourCount}} hours. They need no account and see no prices.',
    zh: '打开链接即可回复这条请求，{{hourCount}} 小时内有效，只能回复一次。无需账号，也看不到价格。',
  },
  'shareMessage.check': {
    en: 'Please confirm the stock of {{styleNumber}}: {{url}}',
    zh: '请核对 {{styleNumber}} 的库存： {{url}}',
  },
  'shareMessage.hold': {
    en: 'Can we hold stock of {{styleNumber}}? {{url}}',
    zh: '请确认 {{styleNumber}} 能否留货： {{url}}',
  },
  share: {en: 'Share', zh: '分享'},
  copy: {en: 'Copy', zh: '复制'},
  linkCopied: {en: 'Link copied. Paste it into a chat.', zh: '链接已复制，可粘贴到聊天中发送。'},
  copyFailed: {en: 'Press and hold the link to copy it.', zh: '请长按链接手动复制。'},
});
