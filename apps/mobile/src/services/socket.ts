import { io, type Socket } from 'socket.io-client';

export type OpenSocket = (serverUrl: string, token: string) => Socket;

export const openSocket: OpenSocket = (serverUrl, token) =>
  io(serverUrl, { auth: { token }, transports: ['websocket'], autoConnect: false, forceNew: true });
