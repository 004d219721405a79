import {buildAppPath, defineTexts} from '@seamlane/contract';
import type {Mail} from '../platform/mail/render';
import {createTranslator} from '../platform/translator';
import type {InvitationDelivery} from './invitationQueries';

const translate = createTranslator(
  defineTexts({
    subject: {
      en: 'Join {{businessName}} on Seamlane',
      zh: '邀请您在 Seamlane 加入{{businessName}}',
    },
    introduction: {
      en: '{{ownerName}} ({{ownerEmail}}) invited you to follow orders, post updates and confirm stock for {{businessName}}.',
      zh: '{{ownerName}}（{{ownerEmail}}）邀请您加入{{businessName}}，一起跟进订单、更新进度、确认现货。',
    },
    instruction: {
      en: 'Sign in with a code sent to {{email}}, then choose Join.',
      zh: '请使用 {{email}} 获取验证码登录，然后点击“加入”。',
    },
    action: {en: 'Open Seamlane', zh: '打开 Seamlane'},
    footer: {
      en: 'An account belongs to one business at a time. If you do not know the sender, ignore this e-mail.',
      zh: '一个账号同一时间只能属于一家企业。如不认识邀请人，请忽略此邮件。',
    },
  }),
);

export function buildInvitationMail(
  {email, language, businessName, ownerName, ownerEmail}: InvitationDelivery,
  publicUrl: string,
): Mail {
  return {
    to: email,
    language,
    subject: translate(language, 'subject', {businessName}),
    paragraphs: [
      translate(language, 'introduction', {businessName, ownerName, ownerEmail}),
      translate(language, 'instruction', {email}),
    ],
    action: {label: translate(language, 'action'), url: publicUrl + buildAppPath('CodeSignIn')},
    footer: translate(language, 'footer'),
  };
}
