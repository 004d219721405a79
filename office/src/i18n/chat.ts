import {sharedChatTexts} from '@seamlane/client/chat';
import {defineTexts} from '@seamlane/contract';

export const chat = defineTexts({
  ...sharedChatTexts,
  empty: {
    en: 'No messages yet. Only this supplier sees what you write here.',
    zh: '暂无消息。此处的内容仅该供应商可见。',
  },
  addPhotos: {en: 'Photos', zh: '照片'},
  addFiles: {en: 'Files', zh: '文件'},
  closeSearch: {en: 'Close search', zh: '关闭搜索'},
  showOlderResults: {en: 'Show older results', zh: '显示更早的结果'},
  urgentHint: {
    en: 'Also sent by e-mail if it is not seen within five minutes.',
    zh: '五分钟内未查看将同时发送邮件。',
  },
});
