import { io } from 'socket.io-client';

export function createStatusSocket(apiUrl) {
  return {
    /**
     * Opens a socket that receives the adult's delivery results. Returns a function that closes it.
     *
     * @param {(status: import('./api/client').Schemas['EmailStatus']) => void} options.onStatus
     */
    connect({ token, onConnect, onStatus }) {
      // Long polling would need sticky sessions across the API's processes.
      const socket = io(apiUrl, { auth: { token }, transports: ['websocket'], forceNew: true });
      socket.on('connect', onConnect);
      socket.on('email:status', onStatus);
      return () => socket.disconnect();
    },
  };
}
