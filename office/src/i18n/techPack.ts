import {defineTexts} from '@seamlane/contract';

export const techPack = defineTexts({
  title: {en: 'Tech pack', zh: '工艺单'},
  version: {en: 'Version {{version}}', zh: '第 {{version}} 版'},
  versions: {en: 'Versions', zh: '版本'},
  notPublished: {
    en: 'Nothing is published yet, so suppliers see no tech pack.',
    zh: '尚未发布，供应商还看不到工艺单。',
  },
  unpublishedChanges: {en: 'Unpublished changes', zh: '有未发布的修改'},
  unsavedChanges: {en: 'Unsaved changes', zh: '有未保存的修改'},
  create: {en: 'Create tech pack', zh: '创建工艺单'},
  open: {en: 'Open tech pack', zh: '打开工艺单'},
  downloadPdf: {en: 'Download version {{version}} as PDF', zh: '下载第 {{version}} 版 PDF'},
  pdfInUnit: {en: 'Measurements in {{unit, label}}', zh: '尺寸单位：{{unit, label}}'},
  acknowledgements: {en: 'Acknowledgements', zh: '供应商确认'},
  acknowledged: {en: 'Acknowledged', zh: '已确认'},
  notAcknowledged: {en: 'Not acknowledged', zh: '未确认'},
  lastAcknowledged: {
    en: 'Last acknowledged version {{version}}',
    zh: '上次确认的是第 {{version}} 版',
  },

  saveDraft: {en: 'Save draft', zh: '保存草稿'},
  draftSaved: {
    en: 'Draft saved. Suppliers see it once you publish.',
    zh: '草稿已保存，发布后供应商才能看到。',
  },
  savedBy: {en: 'Saved by {{name}}, {{time}}', zh: '{{name}} 保存于 {{time}}'},
  reviewAndPublish: {en: 'Review and publish', zh: '检查并发布'},
  publishVersion: {en: 'Publish version {{version}}', zh: '发布第 {{version}} 版'},
  publish: {en: 'Publish', zh: '发布'},
  publishHint: {
    en: 'A published version cannot be edited. Suppliers with a live offer or the order are asked to acknowledge it.',
    zh: '版本发布后不可修改。待接单和已接单的供应商会收到通知并需确认。',
  },
  note: {en: 'Note to suppliers (optional)', zh: '给供应商的说明（选填）'},
  published: {en: 'Version {{version}} published', zh: '第 {{version}} 版已发布'},

  fitPlaceholder: {
    en: 'Relaxed fit with dropped shoulders. Base size M.',
    zh: '宽松落肩版型，基码 M。',
  },
  constructionPlaceholder: {
    en: 'One instruction a line, such as: Hem: 2.5 cm twin-needle coverstitch.',
    zh: '每行一条工艺要求，例如：下摆 2.5 cm 双针绷缝。',
  },
  'add.materials': {en: 'Add material', zh: '添加面料'},
  'add.trims': {en: 'Add trim', zh: '添加辅料'},
  'add.labels': {en: 'Add label', zh: '添加唛头'},
  addLogo: {en: 'Add logo', zh: '添加 Logo'},
  addArtwork: {en: 'Add files', zh: '添加文件'},
  replaceFile: {en: 'Replace', zh: '更换'},
  logosHint: {en: 'One entry for each place where a logo goes.', zh: '每个 Logo 位置填写一条。'},
  artworkHint: {
    en: 'Originals (AI, EPS, PDF), the woven label and mock-ups. Files reach the supplier unchanged.',
    zh: '源文件（AI、EPS、PDF）、织唛和效果图。文件会原样发给供应商。',
  },
  widthMm: {en: 'Width (mm)', zh: '宽（mm）'},
  heightMm: {en: 'Height (mm)', zh: '高（mm）'},
  rowField: {en: '{{field}}, row {{row}}', zh: '第 {{row}} 行{{field}}'},
  removeRow: {en: 'Remove row {{row}}', zh: '移除第 {{row}} 行'},

  numbersAreIn: {en: 'The numbers are in', zh: '数值单位'},
  addPoint: {en: 'Add point', zh: '添加部位'},
  addSize: {en: 'Add size', zh: '添加尺码'},
  sizeColumn: {en: 'Size {{column}}', zh: '第 {{column}} 个尺码'},
  removeSize: {en: 'Remove size {{size}}', zh: '移除尺码 {{size}}'},
  noMeasurements: {
    en: 'Copy the table in Excel and paste it here, or add points by hand.',
    zh: '从 Excel 复制尺寸表后粘贴，或手动添加部位。',
  },
  invalidCells_one: {en: '1 cell needs fixing', zh: '有 1 个单元格需要修改'},
  invalidCells_other: {en: '{{count}} cells need fixing', zh: '有 {{count}} 个单元格需要修改'},
  paste: {en: 'Paste from Excel', zh: '从 Excel 粘贴'},
  pasteLabel: {en: 'Copied cells', zh: '复制的单元格'},
  pasteHint: {
    en: 'Include the row of sizes. Titles, codes and a tolerance column are fine.',
    zh: '请包含尺码行。可以带标题、编号和公差列。',
  },
  pasteResult: {
    en: 'Points: {{pointCount}}. Sizes: {{sizes}}.',
    zh: '共 {{pointCount}} 个部位。尺码：{{sizes}}。',
  },
  pasteOmitted: {en: 'Left out: {{names}}.', zh: '未导入：{{names}}。'},
  useTable: {en: 'Use this table', zh: '使用此表'},
  replaceTable: {en: 'Replace the table', zh: '替换尺寸表'},

  copy: {en: 'Start from another order', zh: '从其他订单复制'},
  copySearch: {en: 'Search by order number or title', zh: '按订单号或名称搜索'},
  copyWarning: {
    en: 'Its tech pack replaces everything in this editor. Nothing changes until you save.',
    zh: '所选订单的工艺单会替换编辑器中的全部内容，保存后才会生效。',
  },
  copyConfirm: {en: 'Use its tech pack', zh: '使用该工艺单'},
  copySource: {en: 'Orders with a tech pack', zh: '有工艺单的订单'},
  copyEmpty: {en: 'No other order with a tech pack was found.', zh: '未找到其他有工艺单的订单。'},

  concurrentSave: {
    en: '{{name}} saved changes while you were editing. You will review them when you save.',
    zh: '{{name}} 在您编辑期间保存了修改，您保存时可查看并合并。',
  },
  conflictTitle: {en: '{{name}} saved first', zh: '{{name}} 已先保存'},
  conflictHint: {
    en: 'These are their changes. Merging keeps yours as well.',
    zh: '以下是对方的修改。合并后您的修改也会保留。',
  },
  conflictSection: {
    en: 'You both changed {{section}}. Your changes:',
    zh: '你们都修改了“{{section}}”。您的修改：',
  },
  keepMine: {en: 'Keep mine', zh: '保留我的'},
  keepTheirs: {en: 'Keep theirs', zh: '保留对方的'},
  merge: {en: 'Merge and save', zh: '合并并保存'},
});
