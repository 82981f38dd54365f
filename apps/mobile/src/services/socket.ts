import { io, type Socket } from 'socket.io-client';

export function createSocket(serverUrl: string, token: string): Socket {
  return io(serverUrl, {
    auth: { token },
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
  });
}
