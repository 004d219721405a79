import * as z from 'zod';
import {personNameSchema} from '../accounts/schemas';
import {languageSchema} from '../i18n/texts';
import {userSchema} from '../sessions/schemas';
import {emailSchema} from '../values/strings';

/** The URL fragment that opens the back office's sign-in page on its set-password form. */
export const SET_PASSWORD_HASH = '#set-password';

export const staffInvitationSchema = z.object({
  name: personNameSchema,
  email: emailSchema,
  language: languageSchema,
});
export type StaffInvitation = z.infer<typeof staffInvitationSchema>;

export const staffUserSchema = userSchema.extend({
  hasPassword: z.boolean().describe('False until the invited person sets one'),
});
export type StaffUser = z.infer<typeof staffUserSchema>;
