import { z } from 'zod';
import { countCharacters } from '../common';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .regex(z.regexes.html5Email, 'Expected an e-mail address')
  .regex(/@.+\./, 'Expected an e-mail address');

/** Accepts a code as it is pasted, with spaces in or around it. */
export const signInCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/\s/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), `Expected ${SIGN_IN_CODE_LENGTH} digits`);

export const passwordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);

export const newPasswordSchema = passwordSchema.refine(
  (password) => countCharacters(password) >= MIN_PASSWORD_LENGTH,
);

export const signInCodeRequestSchema = z.object({ email: emailSchema });

export const emailSignInSchema = z
  .object({
    email: emailSchema,
    code: signInCodeSchema.optional(),
    password: passwordSchema.optional().describe('With a code, this becomes the new password'),
  })
  .refine(({ code, password }) => code ?? password, 'Expected a code or a password')
  .refine(
    ({ code, password }) => !code || newPasswordSchema.optional().safeParse(password).success,
    {
      path: ['password'],
      error: `Expected at least ${MIN_PASSWORD_LENGTH} characters`,
    },
  );
export type EmailSignIn = z.infer<typeof emailSignInSchema>;

export const googleSignInSchema = z.object({ idToken: z.string().min(1).max(8192) });
