import {defineAreaTexts} from '../i18n/areaTexts';

export const techPackTexts = defineAreaTexts({
  errors: {
    tech_pack_unavailable: {
      status: 403,
      en: 'The tech pack closed when this offer ended.',
      zh: '该接单邀请已结束，工艺单不再开放。',
    },
    tech_pack_outdated: {
      status: 409,
      en: 'A newer version has arrived. Read its changes first.',
      zh: '工艺单已有新版本，请先查看变更。',
    },
    tech_pack_conflict: {
      status: 409,
      en: 'Someone else has just saved this tech pack. Review their changes first.',
      zh: '其他人刚刚保存了此工艺单，请先查看对方的修改。',
    },
    tech_pack_unchanged: {
      status: 409,
      en: 'There is nothing new to publish.',
      zh: '没有可发布的新内容。',
    },
    invalid_length: {
      status: 422,
      en: 'Enter a length, like 52.5 or 21 1/2.',
      zh: '请输入长度，例如 52.5 或 21 1/2。',
    },
    invalid_tolerance: {
      status: 422,
      en: 'Enter one tolerance, like ±1 or 1/4.',
      zh: '请输入一个公差值，例如 ±1 或 1/4。',
    },
    tolerance_inconsistent: {
      status: 422,
      en: 'Use the same tolerance for every size of a point.',
      zh: '同一部位各尺码的公差必须相同。',
    },
    measurement_values_missing: {
      status: 422,
      en: 'Enter at least one measurement, or remove this.',
      zh: '请至少填写一个尺寸，或将其移除。',
    },
    measurement_table_too_large: {
      status: 422,
      en: 'A table holds at most {{points}} points and {{sizes}} sizes.',
      zh: '尺寸表最多 {{points}} 个部位、{{sizes}} 个尺码。',
    },
    measurement_header_missing: {
      status: 422,
      en: 'No sizes were found. Copy the table with its row of sizes and its column of points.',
      zh: '未找到尺码。请连同尺码行和部位列一起复制。',
    },
  },
  labels: {
    'lengthUnit.cm': {en: 'cm', zh: '厘米'},
    'lengthUnit.in': {en: 'inch', zh: '英寸'},

    'techPackSection.fit': {en: 'Fit', zh: '版型'},
    'techPackSection.measurements': {en: 'Measurements', zh: '尺寸表'},
    'techPackSection.materials': {en: 'Materials', zh: '面料'},
    'techPackSection.trims': {en: 'Trims', zh: '辅料'},
    'techPackSection.labels': {en: 'Labels', zh: '唛头与吊牌'},
    'techPackSection.construction': {en: 'Construction', zh: '缝制工艺'},
    'techPackSection.logos': {en: 'Branding', zh: 'Logo 工艺'},
    'techPackSection.artwork': {en: 'Artwork', zh: '图稿'},

    'techPackField.point': {en: 'Point', zh: '部位'},
    'techPackField.tolerance': {en: 'Tol.', zh: '公差'},
    'techPackField.name': {en: 'Item', zh: '名称'},
    'techPackField.specification': {en: 'Specification', zh: '规格'},
    'techPackField.colour': {en: 'Colour', zh: '颜色'},
    'techPackField.placement': {en: 'Placement', zh: '位置'},
    'techPackField.method': {en: 'Method', zh: '工艺'},
    'techPackField.logoSize': {en: 'Size', zh: '尺寸'},
    'techPackField.file': {en: 'File', zh: '文件'},
    'techPackField.source': {en: 'Type', zh: '类型'},
    'techPackField.caption': {en: 'Caption', zh: '说明'},

    'techPackChange.added': {en: 'New', zh: '新增'},
    'techPackChange.changed': {en: 'Changed', zh: '已修改'},
    'techPackChange.removed': {en: 'Removed', zh: '已删除'},
    'techPackChange.size': {en: 'Size', zh: '尺码'},
    'techPackChange.newFile': {en: 'new file', zh: '新文件'},

    'logoMethod.screen_print': {en: 'Screen print', zh: '丝网印花'},
    'logoMethod.digital_print': {en: 'Digital print', zh: '数码印花'},
    'logoMethod.heat_transfer': {en: 'Heat transfer', zh: '烫画'},
    'logoMethod.sublimation': {en: 'Sublimation', zh: '热升华'},
    'logoMethod.embroidery': {en: 'Embroidery', zh: '绣花'},
    'logoMethod.applique': {en: 'Appliqué', zh: '贴布绣'},
    'logoMethod.woven_patch': {en: 'Woven patch', zh: '织章'},
    'logoMethod.rubber_patch': {en: 'Rubber patch', zh: '胶章'},
    'logoMethod.jacquard': {en: 'Jacquard', zh: '提花'},
    'logoMethod.embossing': {en: 'Embossing', zh: '压花'},
    'logoMethod.laser': {en: 'Laser', zh: '激光'},

    'artworkSource.original': {en: 'Original file', zh: '源文件'},
    'artworkSource.woven_label': {en: 'Woven label', zh: '织唛'},
    'artworkSource.uploaded': {en: 'Uploaded artwork', zh: '上传图稿'},
    'artworkSource.generated': {en: 'Generated artwork', zh: '生成图稿'},
  },
  systemMessages: {
    tech_pack_published: {
      en: 'Tech pack version {{version}} published',
      zh: '工艺单第 {{version}} 版已发布',
    },
    tech_pack_acknowledged: {
      en: 'Tech pack version {{version}} acknowledged',
      zh: '工艺单第 {{version}} 版已确认',
    },
  },
  notifications: {
    tech_pack_published: {
      topic: 'production',
      en: 'Tech pack version {{version}} is ready. Read and acknowledge it.',
      zh: '工艺单第 {{version}} 版已发布，请查看并确认。',
    },
  },
  orderEvents: {
    'tech_pack.published': {
      en: 'Published tech pack version {{version}}',
      zh: '发布了工艺单第 {{version}} 版',
    },
    'tech_pack.acknowledged': {
      en: 'Acknowledged tech pack version {{version}}',
      zh: '确认了工艺单第 {{version}} 版',
    },
  },
});
