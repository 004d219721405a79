import {sharedChatTexts} from '@seamlane/client/chat';
import {defineTexts} from '@seamlane/contract';

export const chat = defineTexts({
  ...sharedChatTexts,
  empty: {
    en: 'No messages yet. Send head office an update, a photo or a question.',
    zh: '暂无消息。可以向总部发送进度、照片或问题。',
  },
  headOfficeSender: {en: '{{name}} · Head office', zh: '{{name}} · 总部'},
  writeUrgentMessage: {en: 'Write an urgent message', zh: '输入紧急消息'},
  attach: {en: 'Attach photos or files', zh: '添加照片或文件'},
  attachFailed: {
    en: 'This file could not be attached. Check the free space on your phone.',
    zh: '无法添加该文件，请检查手机的剩余空间。',
  },
  sending: {en: 'Sending', zh: '发送中'},
  sendingPercent: {en: 'Sending {{percent}}%', zh: '发送中 {{percent}}%'},
  failed: {en: 'Failed', zh: '发送失败'},
  retry: {en: 'Retry', zh: '重发'},
  discard: {en: 'Discard', zh: '删除'},
  discardTitle: {en: 'Discard this message?', zh: '删除这条消息？'},
  discardMessage: {
    en: 'Seamlane will stop trying to send it and delete it from this device.',
    zh: '将停止发送，并从此设备上删除。',
  },
});
