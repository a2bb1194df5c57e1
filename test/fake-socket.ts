// Replaces socket.io-client.
import { EventEmitter } from 'node:events';

class FakeSocket {
  connected = true;
  private readonly serverEvents = new EventEmitter();

  on = (eventName, listener) => this.serverEvents.on(eventName, listener);
  off = (eventName, listener) => this.serverEvents.off(eventName, listener);

  disconnect() {
    this.connected = false;
  }

  /** Delivers an event from the server. */
  receiveEvent(eventName, payload?) {
    this.serverEvents.emit(eventName, payload);
  }
}

let latestSocket: FakeSocket;

export function io() {
  latestSocket = new FakeSocket();
  return latestSocket;
}

export function getFakeSocket() {
  return latestSocket;
}
