import type { ExpoConfig } from 'expo/config';

export default {
  name: 'Pesantren',
  slug: 'pesantren',
  version: '0.1.0',
  scheme: 'pesantren',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  web: { output: 'single', lang: 'id' },
  experiments: { baseUrl: '/app' },
  extra: { serverUrl: process.env.SERVER_URL },
} satisfies ExpoConfig;
