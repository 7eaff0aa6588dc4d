import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Marram',
  slug: 'marram',
  version: '1.0.0',
  scheme: 'marram',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  plugins: ['expo-router'],
  experiments: { reactCompiler: true },
};

export default config;
