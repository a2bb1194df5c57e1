import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';

const config: ExpoConfig = {
  name: 'Bandstep',
  slug: 'bandstep-preview',
  version,
  platforms: ['web'],
};

export default config;
