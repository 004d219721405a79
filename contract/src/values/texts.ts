import {defineAreaTexts} from '../i18n/areaTexts';

export const valueTexts = defineAreaTexts({
  errors: {
    required: {status: 422, en: 'This is required.', zh: '此项必填。'},
    invalid_value: {status: 422, en: 'This value is not valid.', zh: '该内容无效。'},
    invalid_characters: {
      status: 422,
      en: 'This text has characters that cannot be saved.',
      zh: '内容含有无法保存的字符。',
    },
    invalid_email: {
      status: 422,
      en: 'Enter an e-mail address, like name@example.com.',
      zh: '请输入邮箱地址，例如 name@example.com。',
    },
    invalid_date: {
      status: 422,
      en: 'Enter a real date between 2000 and 2099.',
      zh: '请输入 2000 至 2099 年之间的有效日期。',
    },
    invalid_time_zone: {
      status: 422,
      en: 'Choose a time zone from the list.',
      zh: '请从列表中选择时区。',
    },
    invalid_integer: {
      status: 422,
      en: 'Enter a whole number, like 1200.',
      zh: '请输入整数，例如 1200。',
    },
    ambiguous_integer: {
      status: 422,
      en: '“{{value}}” could be a decimal or thousands. Type it without the point.',
      zh: '“{{value}}”可能是小数也可能是千位分隔，请去掉小数点后输入。',
    },
    invalid_price: {status: 422, en: 'Enter a price, like 4.20.', zh: '请输入价格，例如 4.20。'},
    ambiguous_price: {
      status: 422,
      en: '“{{value}}” could be a decimal or thousands. Type it like 1200 or 1.20.',
      zh: '“{{value}}”可能是小数也可能是千位分隔，请按 1200 或 1.20 的格式输入。',
    },
    price_not_positive: {status: 422, en: 'The price must be more than 0.', zh: '价格必须大于 0。'},
    price_too_precise: {status: 422, en: 'Use at most 2 decimals.', zh: '最多保留 2 位小数。'},
    text_too_short: {
      status: 422,
      en: 'Use at least {{minimum}} characters.',
      zh: '至少需要 {{minimum}} 个字符。',
    },
    text_too_long: {
      status: 422,
      en: 'Use at most {{maximum, quantity}} characters.',
      zh: '最多 {{maximum, quantity}} 个字符。',
    },
    number_too_small: {
      status: 422,
      en: 'Enter {{minimum, quantity}} or more.',
      zh: '不能小于 {{minimum, quantity}}。',
    },
    number_too_large: {
      status: 422,
      en: 'Enter {{maximum, quantity}} or less.',
      zh: '不能大于 {{maximum, quantity}}。',
    },
    too_few_items: {
      status: 422,
      en: 'Choose at least {{minimum}}.',
      zh: '请至少选择 {{minimum}} 项。',
    },
    too_many_items: {
      status: 422,
      en: 'At most {{maximum, quantity}} are allowed.',
      zh: '最多 {{maximum, quantity}} 项。',
    },
    duplicate_value: {status: 422, en: 'This appears more than once.', zh: '该内容重复。'},
  },
  labels: {
    'unit.pcs': {en: 'pcs', zh: '件'},
    'unit.sets': {en: 'sets', zh: '套'},
    'unit.pairs': {en: 'pairs', zh: '双'},
    'unit.m': {en: 'm', zh: '米'},
    'unit.yd': {en: 'yd', zh: '码'},
    'unit.kg': {en: 'kg', zh: '公斤'},
    'unit.rolls': {en: 'rolls', zh: '卷'},
    'priceBasis.1': {en: 'per unit', zh: '每单位'},
    'priceBasis.100': {en: 'per 100', zh: '每 100'},
    'priceBasis.1000': {en: 'per 1,000', zh: '每 1,000'},
    'language.en': {en: 'English', zh: 'English'},
    'language.zh': {en: '中文', zh: '中文'},
  },
});
