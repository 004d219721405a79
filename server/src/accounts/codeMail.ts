import {buildAppPath, defineTexts, type Language} from '@seamlane/contract';
import {CODE_LIFETIME_MINUTES} from '@seamlane/contract/accounts';
import type {Mail} from '../platform/mail/render';
import {createTranslator} from '../platform/translator';
import type {CodeKey} from './codeQueries';

export interface CodeDelivery extends CodeKey {
  language: Language;
}

const translate = createTranslator(
  defineTexts({
    subject: {en: 'Your Seamlane code', zh: '您的 Seamlane 验证码'},
    sign_up: {en: 'Enter this code to create your account.', zh: '请输入以下验证码以创建账号。'},
    sign_in: {en: 'Enter this code to sign in.', zh: '请输入以下验证码登录。'},
    reset_password: {
      en: 'Enter this code to set a new password.',
      zh: '请输入以下验证码以设置新密码。',
    },
    confirm_identity: {
      en: 'Enter this code to change your password or delete your account.',
      zh: '请输入以下验证码以修改密码或注销账号。',
    },
    repeatedSignUp: {
      en: 'You already have an account, and this code signs you in to it. If you chose a password just now, it replaces the old one.',
      zh: '该邮箱已注册，输入以下验证码即可登录。如果您刚才设置了密码，它将替换原密码。',
    },
    footer: {
      en: 'The code works once, for {{minutes}} minutes. Never share it. If you did not ask for it, ignore this e-mail.',
      zh: '验证码 {{minutes}} 分钟内有效，仅可使用一次，请勿告知他人。如非本人操作，请忽略此邮件。',
    },
    noAccountSubject: {en: 'This address has no Seamlane account', zh: '该邮箱尚未注册 Seamlane'},
    noAccount: {
      en: 'Someone asked to reset the password for this address, but it has no account. If that was you, try another address or create an account.',
      zh: '有人申请重置该邮箱的密码，但该邮箱尚未注册。如是您本人操作，请换一个邮箱重试，或创建账号。',
    },
    createAccount: {en: 'Create an account', zh: '创建账号'},
  }),
);

export function buildCodeMail(
  {email, language, purpose}: CodeDelivery,
  code: string,
  hasAccount: boolean,
): Mail {
  const instructionKey = purpose === 'sign_up' && hasAccount ? 'repeatedSignUp' : purpose;
  return {
    to: email,
    language,
    subject: translate(language, 'subject'),
    paragraphs: [translate(language, instructionKey)],
    code,
    footer: translate(language, 'footer', {minutes: CODE_LIFETIME_MINUTES}),
  };
}

export function buildNoAccountMail({email, language}: CodeDelivery, publicUrl: string): Mail {
  return {
    to: email,
    language,
    subject: translate(language, 'noAccountSubject'),
    paragraphs: [translate(language, 'noAccount')],
    action: {label: translate(language, 'createAccount'), url: publicUrl + buildAppPath('SignUp')},
  };
}
