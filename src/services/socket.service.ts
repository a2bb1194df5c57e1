import { onlineManager } from '@tanstack/react-query';
import { io, type Socket } from 'socket.io-client';
import { createStore } from 'zustand';

import type {
  Acknowledgement,
  AttemptUpdatedEvent,
  ChannelReference,
  MessageSubmission,
  NewMessageEvent,
  ReadEvent,
  ReadMark,
  SocketHandshake,
  TypingEvent,
} from '@/api';
import { createResponseError } from '@/lib/request-error';

import { RetryLoop } from './retry-loop';
import type { TokenService } from './token.service';

const REPLY_TIMEOUT_MS = 10_000;
const MAX_RECONNECT_JITTER_MS = 1_000;
const REFUSAL_STATUSES: Record<string, number> = { session_expired: 401, account_disabled: 403 };

/** The payload of each event that the app receives. */
export interface ServerEvents {
  'attempt:updated': AttemptUpdatedEvent;
  'message:new': NewMessageEvent;
  read: ReadEvent;
  typing: TypingEvent;
  /** Follows every handshake. Events that were sent before it are lost. */
  connect: void;
}

/** The payload of each event that the app sends. */
interface ClientEvents {
  'message:send': MessageSubmission;
  read: ReadMark;
  typing: ChannelReference;
}

/** The session's Socket.IO connection. It reconnects by itself until signal is aborted. */
export class SocketService {
  /** isUnreachable is true from a failed handshake until a successful one. */
  readonly store = createStore(() => ({ isUnreachable: false }));
  private readonly socket: Socket;
  private readonly retryLoop: RetryLoop;

  constructor(
    apiUrl: string,
    private readonly tokens: TokenService,
    private readonly signal: AbortSignal,
  ) {
    this.socket = io(apiUrl, {
      ackTimeout: REPLY_TIMEOUT_MS,
      auth: (send) => send({ token: tokens.getAccessToken() } satisfies SocketHandshake),
      autoConnect: false,
      forceNew: true,
      // The library's own reconnection stops at a refused handshake or a server-side disconnect.
      reconnection: false,
      transports: ['websocket'],
    });
    this.retryLoop = new RetryLoop(() => this.ensureConnection(), signal);
    this.socket.on('disconnect', () => this.scheduleReconnect());

    // A connection that loses its network looks open until a ping times out.
    const unsubscribe = onlineManager.subscribe((isOnline) => isOnline || this.socket.disconnect());
    signal.addEventListener('abort', () => {
      unsubscribe();
      this.socket.disconnect();
    });
  }

  /** Calls listener for each eventName event, until the returned function is called. */
  subscribe<Name extends keyof ServerEvents>(
    eventName: Name,
    listener: (payload: ServerEvents[Name]) => void,
  ): () => void {
    this.socket.on<string>(eventName, listener);
    return () => void this.socket.off<string>(eventName, listener);
  }

  /** Sends an event that may be lost. It is dropped if there is no connection. */
  sendEvent<Name extends keyof ClientEvents>(eventName: Name, payload: ClientEvents[Name]): void {
    if (this.socket.connected) this.socket.emit<string>(eventName, payload);
  }

  /** Connects if necessary, and resolves when the server accepts the event. It rejects as HTTP does. */
  async sendRequest<Name extends keyof ClientEvents>(
    eventName: Name,
    payload: ClientEvents[Name],
  ): Promise<Acknowledgement> {
    await this.retryLoop.runNow();
    return this.tokens.runAuthorized(async () => {
      const reply: Acknowledgement = await this.socket
        .emitWithAck<string>(eventName, payload)
        .catch((error: unknown) => this.dropConnection(error));
      if (reply.error) throw createResponseError(reply.status, reply.error);
      return reply;
    });
  }

  /** The random delay spreads the handshakes that follow a server restart. */
  private scheduleReconnect(): void {
    if (this.signal.aborted) return;
    setTimeout(() => this.retryLoop.requestRun(), Math.random() * MAX_RECONNECT_JITTER_MS);
  }

  private async ensureConnection(): Promise<void> {
    if (this.socket.connected) return;
    try {
      await this.tokens.runAuthorized(() =>
        this.sendHandshake().catch((error: Error) => this.dropConnection(convertRefusal(error))),
      );
    } finally {
      this.store.setState({ isUnreachable: !this.socket.connected });
    }
  }

  private async sendHandshake(): Promise<void> {
    if (this.signal.aborted) throw new Error('The session has ended.');
    const { socket } = this;
    return new Promise((resolve, reject) => {
      const settle = (error?: Error) => {
        clearTimeout(timer);
        unsubscribe();
        socket.off('connect', settle).off('connect_error', settle);
        return error ? reject(error) : resolve();
      };
      const timer = setTimeout(() => settle(new Error('Handshake timed out.')), REPLY_TIMEOUT_MS);
      const unsubscribe = onlineManager.subscribe(() => settle(new Error('Network changed.')));
      socket.on('connect', settle).on('connect_error', settle);
      socket.connect();
    });
  }

  /** Closes a connection that failed or did not reply, so that the next attempt opens a new one. */
  private dropConnection(cause: unknown): never {
    this.socket.disconnect();
    throw cause;
  }
}

/** The server refuses a handshake with an API error code as the error's message. */
function convertRefusal(error: Error): Error {
  const { message } = error;
  const status = REFUSAL_STATUSES[message];
  return status ? createResponseError(status, { code: message, message, fieldErrors: {} }) : error;
}
