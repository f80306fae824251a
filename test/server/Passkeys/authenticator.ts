import { generateKeyPairSync, hash, randomBytes, sign } from 'node:crypto';

import { isoCBOR } from '@simplewebauthn/server/helpers';

const [PRESENT, VERIFIED, HAS_CREDENTIAL] = [0x01, 0x04, 0x40];

const sha256 = (data) => hash('sha256', data, 'buffer');
const cbor = (entries) => isoCBOR.encode(new Map(entries));

/** One ES256 passkey in software, for the cases that a browser would never produce. */
export function createAuthenticator(usualOrigin) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const rawId = randomBytes(16);
  const id = rawId.toString('base64url');

  const clientData = (type, challenge, origin) =>
    Buffer.from(JSON.stringify({ type, challenge, origin }));
  const header = (rpId, flags) => Buffer.concat([sha256(rpId), Buffer.from([flags, 0, 0, 0, 0])]);
  const credential = (parts: Record<string, Uint8Array>) => ({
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
    create({ challenge, rp }) {
      const { x, y } = publicKey.export({ format: 'jwk' });
      const coseKey = cbor([
        [1, 2],
        [3, -7],
        [-1, 1],
        [-2, Buffer.from(x, 'base64url')],
        [-3, Buffer.from(y, 'base64url')],
      ]);
      const authData = Buffer.concat([
        header(rp.id, PRESENT | VERIFIED | HAS_CREDENTIAL),
        Buffer.alloc(16),
        Buffer.from([0, rawId.length]),
        rawId,
        coseKey,
      ]);
      return credential({
        clientDataJSON: clientData('webauthn.create', challenge, usualOrigin),
        attestationObject: cbor(Object.entries({ fmt: 'none', attStmt: new Map(), authData })),
      });
    },
    get({ challenge, rpId }, { origin = usualOrigin, verified = true } = {}) {
      const clientDataJSON = clientData('webauthn.get', challenge, origin);
      const authenticatorData = header(rpId, verified ? PRESENT | VERIFIED : PRESENT);
      const signature = sign(
        'sha256',
        Buffer.concat([authenticatorData, sha256(clientDataJSON)]),
        privateKey,
      );
      return credential({ clientDataJSON, authenticatorData, signature });
    },
  };
}
