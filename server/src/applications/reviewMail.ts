import {defineTexts} from '@seamlane/contract';
import {compact} from 'es-toolkit';
import type {Mail} from '../platform/mail/render';
import {createTranslator} from '../platform/translator';
import type {OwnerContact, Review} from './reviewQueries';

const translate = createTranslator(
  defineTexts({
    'subject.approved': {en: 'Your application is approved', zh: '您的入驻申请已通过'},
    'body.approved': {
      en: '{{businessName}} can now receive orders. Complete your business profile so that head office sends the ones that suit you.',
      zh: '{{businessName}}现在可以接单了。请完善企业资料，方便总部为您匹配合适的订单。',
    },
    'action.approved': {en: 'Complete your profile', zh: '完善企业资料'},
    'subject.rejected': {en: 'Your application was not approved', zh: '您的入驻申请未通过'},
    'body.rejected': {
      en: 'Head office did not approve {{businessName}}. You can edit the application and submit it again. The reason given is:',
      zh: '{{businessName}}的入驻申请未通过审核，您可以修改后重新提交。原因如下：',
    },
    'action.rejected': {en: 'Edit and resubmit', zh: '修改并重新提交'},
  }),
);

export function buildReviewMail(
  {email, language}: OwnerContact,
  {decision, reason}: Review,
  {businessName, url}: {businessName: string; url: string},
): Mail {
  return {
    to: email,
    language,
    subject: translate(language, `subject.${decision}`),
    paragraphs: compact([translate(language, `body.${decision}`, {businessName}), reason]),
    action: {label: translate(language, `action.${decision}`), url},
  };
}
