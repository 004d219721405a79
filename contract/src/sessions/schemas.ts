import * as z from 'zod';
import {languageSchema} from '../i18n/texts';
import {emailSchema, idSchema} from '../values/strings';
import {businessStatusSchema} from '../vocabulary/codes';

const MAX_PASSWORD_LENGTH = 200;

export const newPasswordSchema = z.string().min(8).max(MAX_PASSWORD_LENGTH);

export const credentialsSchema = z.object({
  email: emailSchema,
  password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  name: z.string(),
  language: languageSchema,
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({
  user: userSchema,
  role: z.enum(['applicant', 'owner', 'member']),
  business: z
    .object({
      id: idSchema,
      name: z.string(),
      status: businessStatusSchema,
      rejectReason: z.string().nullable(),
      timeZone: z.string(),
    })
    .nullable(),
});
export type Session = z.infer<typeof sessionSchema>;

export const signInResultSchema = z.object({token: z.string(), session: sessionSchema});
export type SignInResult = z.infer<typeof signInResultSchema>;

export const staffSignInResultSchema = z.object({token: z.string(), user: userSchema});
export type StaffSignInResult = z.infer<typeof staffSignInResultSchema>;
