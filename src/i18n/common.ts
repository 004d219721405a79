import {commonTexts} from '@seamlane/client';
import {defineTexts} from '@seamlane/contract';

export const common = defineTexts({
  ...commonTexts,
  screenCrashed: {
    en: 'This screen ran into a problem. Your orders and unsent messages are safe.',
    zh: '页面出现问题。您的订单和未发送的消息不受影响。',
  },
  openInOtherTab: {en: 'Seamlane is open in another tab.', zh: 'Seamlane 已在另一个标签页中打开。'},
  useThisTab: {en: 'Use it here', zh: '在此页使用'},
  choose: {en: 'Choose', zh: '请选择'},
  chooseDate: {en: 'Choose a date', zh: '选择日期'},
  done: {en: 'Done', zh: '完成'},
  hideCharacters: {en: 'Hide characters', zh: '隐藏字符'},
  showCharacters: {en: 'Show characters', zh: '显示字符'},
  next: {en: 'Next', zh: '下一个'},
  previous: {en: 'Previous', zh: '上一个'},
  currentStep: {
    en: 'Step {{number}} of {{total}}: {{name}}',
    zh: '第 {{number}} 步，共 {{total}} 步：{{name}}',
  },
  searchForMore: {en: 'Search to find more.', zh: '搜索可查看更多选项。'},

  'connectivity.online': {en: 'Online', zh: '在线'},
  'connectivity.offline': {en: 'Offline', zh: '离线'},
  'connectivity.unreachable': {en: 'Reconnecting', zh: '正在重连'},
  'connectivityBar.offline': {
    en: 'You are offline. Showing what was saved.',
    zh: '当前离线，显示的是已保存的内容。',
  },
  'connectivityBar.unreachable': {
    en: 'Reconnecting. Showing what was saved.',
    zh: '正在重新连接，显示的是已保存的内容。',
  },
  needsConnection: {en: 'This needs a connection.', zh: '此操作需要联网。'},

  openMenu: {en: 'Open menu', zh: '打开菜单'},
  closeMenu: {en: 'Close menu', zh: '关闭菜单'},
  orders: {en: 'Orders', zh: '订单'},
  stock: {en: 'Stock', zh: '现货'},
  team: {en: 'Team', zh: '团队'},
  settings: {en: 'Settings', zh: '设置'},
  home: {en: 'Home', zh: '首页'},
  profile: {en: 'Business profile', zh: '企业资料'},
  performance: {en: 'Performance', zh: '经营表现'},
  notifications: {en: 'Notifications', zh: '通知'},
  signOutTitle: {en: 'Sign out?', zh: '退出登录？'},
  signOutMessage: {
    en: 'Drafts and unsent messages on this device will be deleted.',
    zh: '此设备上的草稿和未发送的消息将被删除。',
  },

  addPhotos: {en: 'Add photos', zh: '添加照片'},
  takePhoto: {en: 'Take a photo', zh: '拍照'},
  choosePhotos: {en: 'Choose photos', zh: '从相册选择'},
  chooseFiles: {en: 'Choose files', zh: '选择文件'},
  cameraDenied: {
    en: 'Seamlane cannot use the camera. Allow it in your phone’s settings to photograph samples and documents, or choose a file instead.',
    zh: 'Seamlane 无法使用相机。请在手机设置中开启权限以拍摄样品和文件，或改为选择文件。',
  },
  libraryDenied: {
    en: 'Seamlane cannot open your photos. Allow it in your phone’s settings to attach them, or choose a file instead.',
    zh: 'Seamlane 无法访问相册。请在手机设置中开启权限，或改为选择文件。',
  },
  pickFailed: {
    en: 'That could not be opened. Try again or choose another file.',
    zh: '无法打开，请重试或选择其他文件。',
  },
  tooManyFiles: {en: 'Choose at most {{maxCount}}.', zh: '最多可选择 {{maxCount}} 个。'},
  photoLimit: {
    en: 'You can have at most {{maxCount}} photos. Remove one to add another.',
    zh: '最多 {{maxCount}} 张照片，请先移除一张再添加。',
  },
  photo: {en: 'Photo {{number}}', zh: '照片 {{number}}'},
  viewPhoto: {en: 'View photo {{number}}', zh: '查看照片 {{number}}'},
  removePhoto: {en: 'Remove photo {{number}}', zh: '移除照片 {{number}}'},
  movePhotoEarlier: {en: 'Move photo {{number}} earlier', zh: '将照片 {{number}} 前移'},
  saveOrShare: {en: 'Save or share', zh: '保存或分享'},
  uploading: {en: 'Uploading', zh: '上传中'},
});
