import { AboutScreen } from '@/screens/account/AboutScreen';
import { MenuScreen } from '@/screens/account/MenuScreen';
import { ProfileScreen } from '@/screens/account/ProfileScreen';
import { NotificationsScreen } from '@/screens/notifications/NotificationsScreen';

import type { RouteTable } from '../types';

export type AccountParams = {
  Menu: undefined;
  Profile: undefined;
  Notifications: undefined;
  About: undefined;
};

export const accountRoutes: RouteTable<keyof AccountParams> = {
  Menu: { component: MenuScreen, path: 'menu' },
  Profile: { component: ProfileScreen, path: 'menu/profile' },
  Notifications: { component: NotificationsScreen, path: 'menu/notifications' },
  About: { component: AboutScreen, path: 'menu/about' },
};
