import { io } from 'socket.io-client';
import type { SocketFactory } from './socket';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

export const createSocketIoSocket: SocketFactory = (serverUrl, credentials, listener) => {
  const socket = io(serverUrl, {
    auth: credentials,
    transports: ['websocket'],
    forceNew: true,
    // The random factor spreads out the phones that reconnect after a server restart.
    reconnectionDelay: 1500,
    reconnectionDelayMax: 10_000,
    randomizationFactor: 0.8,
  });
  socket.on('connect', listener.onConnect).on('disconnect', listener.onDisconnect).onAny(listener.onEvent);
  return {
    sendRequest: (event, payload) => socket.timeout(ACKNOWLEDGEMENT_TIMEOUT_MS).emitWithAck(event, payload),
    close: () => void socket.off().offAny().close(),
  };
};
