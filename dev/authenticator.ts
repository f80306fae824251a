import { generateKeyPairSync, hash, randomBytes, sign } from 'node:crypto';

import { isoCBOR } from '@simplewebauthn/server/helpers';

const [PRESENT, VERIFIED, HAS_CREDENTIAL] = [0x01, 0x04, 0x40];

const sha256 = (data: string | Buffer) => hash('sha256', data, 'buffer');
type CborValue = Parameters<typeof isoCBOR.encode>[0];
const encodeCborMap = (entries: [string | number, CborValue][]) => isoCBOR.encode(new Map(entries));

export interface CreationOptions {
  challenge: string;
  rp: { id: string };
}

/** One ES256 passkey in software, for callers that have no browser. */
export function createAuthenticator(defaultOrigin: string) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const rawId = randomBytes(16);
  const id = rawId.toString('base64url');

  const encodeClientData = (type: string, challenge: string, origin: string) =>
    Buffer.from(JSON.stringify({ type, challenge, origin }));
  const encodeHeader = (rpId: string, flags: number) =>
    Buffer.concat([sha256(rpId), Buffer.from([flags, 0, 0, 0, 0])]);
  const createCredential = (parts: Record<string, Uint8Array>) => ({
    id,
    rawId: id,
    type: 'public-key',
    response: Object.fromEntries(
      Object.entries(parts).map(([name, bytes]) => [
        name,
        Buffer.from(bytes).toString('base64url'),
      ]),
    ),
  });

  return {
    create({ challenge, rp }: CreationOptions) {
      const { x = '', y = '' } = publicKey.export({ format: 'jwk' });
      const coseKey = encodeCborMap([
        [1, 2],
        [3, -7],
        [-1, 1],
        [-2, Buffer.from(x, 'base64url')],
        [-3, Buffer.from(y, 'base64url')],
      ]);
      const authData = Buffer.concat([
        encodeHeader(rp.id, PRESENT | VERIFIED | HAS_CREDENTIAL),
        Buffer.alloc(16),
        Buffer.from([0, rawId.length]),
        rawId,
        coseKey,
      ]);
      return createCredential({
        clientDataJSON: encodeClientData('webauthn.create', challenge, defaultOrigin),
        attestationObject: encodeCborMap(
          Object.entries({ fmt: 'none', attStmt: new Map(), authData }),
        ),
      });
    },
    get(
      { challenge, rpId }: { challenge: string; rpId: string },
      { origin = defaultOrigin, verified = true } = {},
    ) {
      const clientDataJSON = encodeClientData('webauthn.get', challenge, origin);
      const authenticatorData = encodeHeader(rpId, verified ? PRESENT | VERIFIED : PRESENT);
      const signature = sign(
        'sha256',
        Buffer.concat([authenticatorData, sha256(clientDataJSON)]),
        privateKey,
      );
      return createCredential({ clientDataJSON, authenticatorData, signature });
    },
  };
}
