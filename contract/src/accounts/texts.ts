import {defineAreaTexts} from '../i18n/areaTexts';

export const accountTexts = defineAreaTexts({
  errors: {
    malformed_code: {
      status: 422,
      en: 'Enter the {{length}} digits from the e-mail.',
      zh: '请输入邮件中的 {{length}} 位数字。',
    },
    invalid_code: {
      status: 422,
      en: 'This code is wrong or has expired. Check the latest e-mail, or send a new code.',
      zh: '验证码错误或已失效。请查看最新邮件，或重新获取。',
    },
    incorrect_password: {status: 422, en: 'This password is not right.', zh: '密码不正确。'},
    account_name_required: {
      status: 422,
      en: 'Enter your name to create your account.',
      zh: '请填写姓名以创建账号。',
    },
    business_outcome_required: {
      status: 409,
      en: 'Choose who takes over the business, or close it.',
      zh: '请选择接手企业的成员，或注销企业。',
    },
    successor_unavailable: {
      status: 409,
      en: 'This person is no longer on your team. Choose another.',
      zh: '该成员已不在团队中，请另选一位。',
    },
  },
});
