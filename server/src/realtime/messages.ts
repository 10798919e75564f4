import type { SocketRequestHandler } from './socketRequests';

export const messageHandlers: SocketRequestHandler[] = [];
