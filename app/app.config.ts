import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const navy = '#1F2540';
const appId = process.env.APP_ID ?? 'app.pennyfrost';
const serverUrl = process.env.EXPO_PUBLIC_API_URL;

// Reached through the parent folder, so that a sibling workspace can reuse this file as it is.
const asset = (name: string) => `../app/assets/${name}.png`;

const config: ExpoConfig = {
  name: 'Pennyfrost',
  slug: 'pennyfrost',
  scheme: 'pennyfrost',
  description: 'What each fridge and freezer costs to run, and a warning when one is failing',
  version,
  icon: asset('icon'),
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    associatedDomains: serverUrl ? [`webcredentials:${new URL(serverUrl).hostname}`] : [],
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: asset('adaptive-icon'),
      monochromeImage: asset('adaptive-icon'),
      backgroundColor: navy,
    },
  },
  web: { output: 'single', lang: 'en-GB', favicon: asset('favicon'), themeColor: navy },
  experiments: { baseUrl: '/app', reactCompiler: true },
  plugins: [
    'expo-font',
    'expo-secure-store',
    ['expo-splash-screen', { image: asset('splash'), imageWidth: 160, backgroundColor: navy }],
    [
      'expo-notifications',
      { icon: asset('notification-icon'), color: navy, defaultChannel: 'alerts' },
    ],
  ],
};

export default config;
