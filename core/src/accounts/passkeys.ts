import { z } from 'zod';
import { idSchema, timestampSchema } from '../common';

// WebAuthn limits a credential id to 1,023 bytes.
const credentialIdSchema = z.base64url().min(1).max(1364);
const binaryFieldSchema = z.base64url().max(20_000);

const credentialSchema = z.object({
  id: credentialIdSchema,
  rawId: credentialIdSchema,
  type: z.literal('public-key'),
});

/** The fields of WebAuthn's RegistrationResponseJSON that the server verifies. */
export const passkeyRegistrationSchema = credentialSchema.extend({
  response: z.object({ clientDataJSON: binaryFieldSchema, attestationObject: binaryFieldSchema }),
});
export type PasskeyRegistration = z.infer<typeof passkeyRegistrationSchema>;

/** The fields of WebAuthn's AuthenticationResponseJSON that the server verifies. */
export const passkeyAssertionSchema = credentialSchema.extend({
  response: z.object({
    clientDataJSON: binaryFieldSchema,
    authenticatorData: binaryFieldSchema,
    signature: binaryFieldSchema,
  }),
});
export type PasskeyAssertion = z.infer<typeof passkeyAssertionSchema>;

/** WebAuthn's creation or request options, which the client hands to the authenticator unchanged. */
export const passkeyOptionsSchema: z.ZodType<{ challenge: string }> = z.looseObject({
  challenge: z.string(),
});

export const passkeySchema = z.object({
  id: idSchema,
  createdAt: timestampSchema,
  lastUsedAt: timestampSchema.nullable(),
});
export type Passkey = z.infer<typeof passkeySchema>;

export const passkeyListSchema = z.object({ passkeys: z.array(passkeySchema) });
export type PasskeyList = z.infer<typeof passkeyListSchema>;
