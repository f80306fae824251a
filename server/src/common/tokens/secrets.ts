import { hash, randomBytes } from 'node:crypto';

export const randomSecret = (): string => randomBytes(32).toString('base64url');

/** A fast hash is enough: there is no guessing 256 random bits. */
export const hashSecret = (secret: string): string => hash('sha256', secret);
