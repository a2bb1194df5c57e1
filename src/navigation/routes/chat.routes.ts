import { ChatThreadScreen } from '@/screens/chat/ChatThreadScreen';

import type { RouteTable } from '../types';

export type ChatParams = {
  ChatThread: { channelId: string; quotedText?: string };
  ChatWithUser: { userId: string; quotedText?: string };
};

export const chatRoutes: RouteTable<keyof ChatParams> = {
  ChatThread: { component: ChatThreadScreen, path: 'chat/:channelId' },
  ChatWithUser: { component: ChatThreadScreen, path: 'chat/with/:userId' },
};
