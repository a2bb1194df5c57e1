import type { LinkingOptions } from '@react-navigation/native';

import type { Role } from '@/api';

import { listStackRoutes } from './routes';
import { TABS_BY_ROLE } from './tabs';
import type { StackParams } from './types';

export function createLinkingOptions(role: Role): LinkingOptions<StackParams> {
  return {
    prefixes: ['bandstep://'],
    config: {
      initialRouteName: 'Tabs',
      screens: {
        Tabs: { screens: mapNamesToPaths(TABS_BY_ROLE[role]) },
        ...mapNamesToPaths(listStackRoutes(role)),
      },
    },
  };
}

function mapNamesToPaths(routes: readonly { name: string; path: string }[]) {
  return Object.fromEntries(routes.map(({ name, path }) => [name, path]));
}
