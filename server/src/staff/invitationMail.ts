import {defineTexts} from '@seamlane/contract';
import type {User} from '@seamlane/contract/sessions';
import {SET_PASSWORD_HASH} from '@seamlane/contract/staff';
import type {Mail} from '../platform/mail/render';
import {createTranslator} from '../platform/translator';

const translate = createTranslator(
  defineTexts({
    subject: {en: 'Your Seamlane back-office account', zh: '您的 Seamlane 总部后台账号'},
    body: {
      en: '{{inviterName}} added you to the Seamlane back office. Set your password with a code sent to {{email}}.',
      zh: '{{inviterName}} 已将您加入 Seamlane 总部后台。请使用 {{email}} 获取验证码并设置密码。',
    },
    action: {en: 'Set your password', zh: '设置密码'},
  }),
);

export function buildSetPasswordUrl(publicUrl: string): string {
  return `${publicUrl}/office/${SET_PASSWORD_HASH}`;
}

export function buildStaffInvitationMail(
  {email, language}: User,
  inviterName: string,
  publicUrl: string,
): Mail {
  return {
    to: email,
    language,
    subject: translate(language, 'subject'),
    paragraphs: [translate(language, 'body', {inviterName, email})],
    action: {label: translate(language, 'action'), url: buildSetPasswordUrl(publicUrl)},
  };
}
