import { io, type Socket } from 'socket.io-client';

import type { SocketHandshake } from '@/api';

import type { TokenService } from './token.service';

export type AppSocket = Socket;

export function connectSocket(
  apiUrl: string,
  tokens: TokenService,
  signal: AbortSignal,
): AppSocket {
  const socket = io(apiUrl, {
    transports: ['websocket'],
    forceNew: true,
    auth: (send) => send({ token: tokens.getAccessToken() } satisfies SocketHandshake),
  });
  signal.addEventListener('abort', () => socket.disconnect());
  return socket;
}
