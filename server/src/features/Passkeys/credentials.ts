import { BaseError } from 'sequelize';
import { z } from 'zod';

const bytes = z.string().regex(/^[\w-]+=*$/, 'A passkey is sent as base64url text.');

const credentialWith = <Response extends z.ZodRawShape>(response: Response) =>
  z.object({
    id: bytes.max(1400),
    rawId: bytes,
    type: z.literal('public-key'),
    response: z.object(response),
    clientExtensionResults: z.object({}).catch({}),
  });

export const attestationSchema = credentialWith({
  clientDataJSON: bytes,
  attestationObject: bytes,
});
export type Attestation = z.infer<typeof attestationSchema>;

export const assertionSchema = credentialWith({
  clientDataJSON: bytes,
  authenticatorData: bytes,
  signature: bytes,
});

/** The library throws for a bad credential, but a database that is away is not the caller's fault. */
export function asUnverified(error: unknown): null {
  if (error instanceof BaseError) throw error;
  return null;
}
