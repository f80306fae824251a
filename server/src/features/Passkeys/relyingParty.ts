import type { ServerOptions } from '~server/common/settings';

/** An Android app names itself by its signing certificate, where a browser would give a URL. */
const androidOrigin = (fingerprint: string) =>
  `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`;

export const relyingPartyId = ({ publicUrl }: ServerOptions) => new URL(publicUrl).hostname;

export const expectedParty = (options: ServerOptions) => ({
  expectedRPID: relyingPartyId(options),
  expectedOrigin: [
    options.publicUrl,
    ...options.corsOrigins,
    ...options.androidCertFingerprints.map(androidOrigin),
  ],
});
