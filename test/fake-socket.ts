// Replaces socket.io-client.
import { EventEmitter } from 'node:events';

/** The server's side of every socket in a test. It outlives an app restart. */
class FakeSocketServer {
  isReachable = true;
  readonly handshakes = [];
  private readonly events = [];

  /** Returns an error code to refuse the handshake. */
  checkHandshake = (_handshake) => null;

  /** Returns an event's acknowledgement, or nothing to lose it. */
  acknowledgeEvent = (_eventName, _payload) => ({ status: 200 });

  /** Returns the payloads of eventName that reached the server. */
  getPayloads(eventName) {
    return this.events.filter(({ name }) => name === eventName).map(({ payload }) => payload);
  }

  handleEvent(name, payload) {
    this.events.push({ name, payload });
    return this.acknowledgeEvent(name, payload);
  }
}

class FakeSocket {
  connected = false;
  private readonly serverEvents = new EventEmitter();

  constructor(private readonly options) {}

  on = (eventName, listener) => this.serverEvents.on(eventName, listener);
  off = (eventName, listener) => this.serverEvents.off(eventName, listener);

  connect() {
    this.options.auth(async (handshake) => {
      server.handshakes.push(handshake);
      const refusal = await (server.isReachable
        ? server.checkHandshake(handshake)
        : 'websocket error');
      this.connected = !refusal;
      if (refusal) this.receiveEvent('connect_error', new Error(refusal));
      else this.receiveEvent('connect');
    });
  }

  /** Ends the connection, from either side. */
  disconnect() {
    if (!this.connected) return;
    this.connected = false;
    this.receiveEvent('disconnect');
  }

  emit(eventName, payload) {
    return this.connected && server.isReachable && server.handleEvent(eventName, payload);
  }

  emitWithAck(eventName, payload) {
    return new Promise((resolve, reject) => {
      const acknowledgement = this.emit(eventName, payload);
      if (acknowledgement) resolve(acknowledgement);
      else setTimeout(() => reject(new Error('operation has timed out')), this.options.ackTimeout);
    });
  }

  /** Delivers an event from the server. */
  receiveEvent(eventName, payload?) {
    this.serverEvents.emit(eventName, payload);
  }
}

let server: FakeSocketServer;
let latestSocket: FakeSocket;

beforeEach(() => {
  server = new FakeSocketServer();
});

export function io(_url, options) {
  latestSocket = new FakeSocket(options);
  return latestSocket;
}

export function getFakeSocket() {
  return latestSocket;
}

export function getFakeSocketServer() {
  return server;
}
