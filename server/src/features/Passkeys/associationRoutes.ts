import { z } from 'zod';

import { anyone } from '~server/common/guards';
import { route } from '~server/common/http';

const ANDROID_RELATIONS = [
  'delegate_permission/common.handle_all_urls',
  'delegate_permission/common.get_login_creds',
];

/** A phone lets an app use this domain's passkeys only if these files name the app. */
export const associationRoutes = [
  route({
    method: 'get',
    path: '/.well-known/apple-app-site-association',
    summary: 'The iOS apps that may use passkeys here',
    access: anyone,
    answer: z.object({ webcredentials: z.object({ apps: z.array(z.string()) }) }),
    handle: ({ services }) => ({ webcredentials: { apps: services.options.appleAppIds } }),
  }),
  route({
    method: 'get',
    path: '/.well-known/assetlinks.json',
    summary: 'The Android app that may use passkeys here',
    access: anyone,
    answer: z.array(z.object({ relation: z.array(z.string()), target: z.looseObject({}) })),
    handle({ services }) {
      const { androidPackage, androidCertFingerprints } = services.options;
      const target = {
        namespace: 'android_app',
        package_name: androidPackage,
        sha256_cert_fingerprints: androidCertFingerprints.map((text) => text.toUpperCase()),
      };
      return androidPackage ? [{ relation: ANDROID_RELATIONS, target }] : [];
    },
  }),
];
