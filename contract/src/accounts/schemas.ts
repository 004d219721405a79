import * as z from 'zod';
import {languageSchema} from '../i18n/texts';
import {credentialsSchema, newPasswordSchema} from '../sessions/schemas';
import {addIssue} from '../values/issues';
import {
  allowBlank,
  createRequiredTextSchema,
  emailSchema,
  idSchema,
  normalizeTypedText,
} from '../values/strings';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;

/** Folds full-width digits, and drops the spaces and hyphens of a code typed in groups. */
export function normalizeCode(input: string): string {
  return normalizeTypedText(input).replace(/[\s-]/g, '');
}

const codeSchema = z
  .string()
  .max(40)
  .overwrite(normalizeCode)
  .superRefine((code, context) => {
    if (code.length !== CODE_LENGTH || /\D/.test(code)) {
      addIssue(context, {code: 'malformed_code', values: {length: CODE_LENGTH}});
    }
  });

export const personNameSchema = createRequiredTextSchema(80);

export const codeRecipientSchema = z.object({email: emailSchema});

export const codeRequestSchema = codeRecipientSchema.extend({
  purpose: z.enum(['sign_up', 'sign_in', 'reset_password']),
  language: languageSchema,
});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const signUpDetailsSchema = z.object({
  name: personNameSchema,
  email: emailSchema,
  password: allowBlank(newPasswordSchema).describe('Omit it to sign in with codes only'),
});
export type SignUpDetails = z.infer<typeof signUpDetailsSchema>;

export const signUpSchema = signUpDetailsSchema.extend({
  code: codeSchema,
  language: languageSchema,
});
export type SignUp = z.infer<typeof signUpSchema>;

export const codeSignInSchema = z.object({
  email: emailSchema,
  code: codeSchema,
  language: languageSchema,
  name: allowBlank(personNameSchema).describe('Required when the address has no account yet'),
});
export type CodeSignIn = z.infer<typeof codeSignInSchema>;

export const passwordResetSchema = z.object({
  email: emailSchema,
  code: codeSchema,
  newPassword: newPasswordSchema,
});
export type PasswordReset = z.infer<typeof passwordResetSchema>;

const identityProofSchema = z.object({
  proofKind: z.enum(['password', 'code']),
  proof: credentialsSchema.shape.password.describe('The current password, or a confirmation code'),
});
export type IdentityProof = z.infer<typeof identityProofSchema>;

export const passwordChangeSchema = identityProofSchema.extend({newPassword: newPasswordSchema});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const accountNameSchema = z.object({name: personNameSchema});

export const accountChangesSchema = accountNameSchema.extend({language: languageSchema}).partial();
export type AccountChanges = z.infer<typeof accountChangesSchema>;

const businessOutcomeSchema = z.discriminatedUnion('kind', [
  z.object({kind: z.literal('transfer'), memberId: idSchema}),
  z.object({kind: z.literal('close')}),
]);
export type BusinessOutcome = z.infer<typeof businessOutcomeSchema>;

export const accountDeletionSchema = identityProofSchema.extend({
  businessOutcome: businessOutcomeSchema.optional().describe('Required of an owner'),
});
export type AccountDeletion = z.infer<typeof accountDeletionSchema>;

export const optionListSchema = z.object({
  items: z.array(z.object({value: z.string(), label: z.string()})),
});
export type OptionList = z.infer<typeof optionListSchema>;
