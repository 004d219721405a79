import {defineTexts} from '@seamlane/contract';

export const commonTexts = defineTexts({
  back: {en: 'Back', zh: '返回'},
  backToStart: {en: 'Back to the start', zh: '返回首页'},
  cancel: {en: 'Cancel', zh: '取消'},
  clear: {en: 'Clear', zh: '清除'},
  close: {en: 'Close', zh: '关闭'},
  edit: {en: 'Edit', zh: '编辑'},
  loading: {en: 'Loading', zh: '加载中'},
  moreActions: {en: 'More actions', zh: '更多操作'},
  noMatches: {en: 'Nothing matches. Try other words.', zh: '没有匹配的结果，请换个关键词。'},
  remove: {en: 'Remove', zh: '移除'},
  save: {en: 'Save', zh: '保存'},
  search: {en: 'Search', zh: '搜索'},
  tryAgain: {en: 'Try again', zh: '重试'},
  discard: {en: 'Discard', zh: '放弃'},
  discardTitle: {en: 'Discard changes?', zh: '放弃修改？'},
  discardMessage: {en: 'What you entered has not been saved.', zh: '您填写的内容尚未保存。'},
  signOut: {en: 'Sign out', zh: '退出登录'},
});
