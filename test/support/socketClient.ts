import {SOCKET_PATH} from '@seamlane/contract';
import {io} from 'socket.io-client';
import {waitUntil} from './waitUntil';

/** Connects as `user` and records each received event as `{name, payload}`. */
export async function connectSocket(server, user) {
  const socket = io(server.url, {
    path: SOCKET_PATH,
    transports: ['websocket'],
    auth: {token: user.token},
    reconnection: false,
    forceNew: true,
  });
  const events = [];
  socket.onAny((name, payload) => events.push({name, payload}));
  await new Promise((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));

  return {
    socket,
    events,
    /** Returns the payload of the first matching event, whether it has arrived or is yet to. */
    async waitForEvent(name, isMatch = _payload => true) {
      const event = await waitUntil(() =>
        events.find(entry => entry.name === name && isMatch(entry.payload)),
      );
      return event.payload;
    },
  };
}
