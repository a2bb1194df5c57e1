import { ChatThreadScreen } from '@/screens/chat/ChatThreadScreen';
import { NotificationsScreen } from '@/screens/notifications/NotificationsScreen';

import type { RouteTable } from '../types';

export type ChatParams = {
  ChatThread: { channelId: string; quotedText?: string };
  Notifications: undefined;
};

export const chatRoutes: RouteTable<keyof ChatParams> = {
  ChatThread: { component: ChatThreadScreen, path: 'chat/:channelId' },
  Notifications: { component: NotificationsScreen, path: 'menu/notifications' },
};
