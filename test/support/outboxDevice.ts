import {randomUUID} from 'node:crypto';
import {createApiClient, createSocket} from '@seamlane/client';
import {sessionRoutes} from '@seamlane/contract/sessions';
import {signedIn} from '../../src/features/authSlice';
import {attachmentStaged, messageQueued} from '../../src/features/outboxSlice';
import {startOutboxSender} from '../../src/sync/outboxSender';
import {loadStore} from '../../store';
import {createMemoryCacheStore, createMemoryTokenStore} from './memoryStores';
import {createScriptedSocket} from './scriptedSocket';
import {waitUntil} from './waitUntil';

const UNREACHABLE = {error: {status: 0, code: 'server_unreachable'}};

/**
 * Runs the app's real store and outbox sender against `server`. Each upload or send takes the next
 * entry of `faults`: `drop` never reaches the server, and `loseAcknowledgement` never hears back.
 */
export function createOutboxDevice(server) {
  const savedItems = new Map();
  const savedFiles = new Map();
  const faults = [];
  const connection = createSocket(server.url);
  // The `uri` of a test file is its content.
  const http = createApiClient(server.url, ({uri, name}) => {
    const body = new FormData();
    body.append('file', new File([uri], name));
    return body;
  });
  let app;

  async function applyNextFault(request) {
    const fault = faults.shift();
    const result = fault === 'drop' ? UNREACHABLE : await request();
    return fault === 'loseAcknowledgement' ? UNREACHABLE : result;
  }

  async function startApp() {
    let isRunning = true;
    // A killed process neither writes nor sends, but its requests in flight still arrive.
    const guardEffect =
      effect =>
      async (...parameters) =>
        isRunning ? effect(...parameters) : new Promise(() => {});
    const socket = {
      ...createScriptedSocket(),
      send: guardEffect((...request) => applyNextFault(() => connection.send(...request))),
    };
    const store = await loadStore({
      socket,
      apiClient: {
        request: guardEffect((...request) => applyNextFault(() => http.request(...request))),
      },
      storage: {
        getItem: async key => savedItems.get(key),
        setItem: guardEffect((key, value) => savedItems.set(key, value)),
      },
      tokenStore: {
        read: async () => savedItems.get('token'),
        write: guardEffect(token => savedItems.set('token', token)),
        clear: guardEffect(() => savedItems.delete('token')),
      },
      signedOutTokenStore: createMemoryTokenStore(),
      cacheStore: createMemoryCacheStore(),
      clearUserData: async () => undefined,
      fileStore: {
        getUri: async key => savedFiles.get(key) ?? null,
        remove: guardEffect(key => savedFiles.delete(key)),
      },
    });
    const stopSender = startOutboxSender(store, socket);
    app = {
      store,
      socket,
      kill() {
        isRunning = false;
        stopSender();
      },
    };
  }

  return {
    faults,
    savedFiles,
    dispatch: action => app.store.dispatch(action),
    listQueuedMessages: () => app.store.getState().outbox.messages,
    reconnect: () => app.socket.emitEvent('connect'),

    async signIn(user) {
      if (!app) {
        await startApp();
      }
      connection.close();
      connection.open(user.token);
      await new Promise(resolve => connection.subscribe('connect', resolve));
      const session = await user.call(sessionRoutes.getSession);
      app.store.dispatch(signedIn({token: user.token, session}));
    },

    /** Resolves once the message is in storage or already delivered. */
    async queueMessage(threadId, body, fileNames = []) {
      const {store} = app;
      const chatKey = {threadId, senderId: store.getState().auth.session.user.id};
      for (const name of fileNames) {
        const key = randomUUID();
        savedFiles.set(key, `Content of ${name}`);
        store.dispatch(
          attachmentStaged({...chatKey, key, name, kind: 'document', mediaType: '', byteCount: 1}),
        );
      }
      const clientId = randomUUID();
      const createdAt = new Date().toISOString();
      store.dispatch(messageQueued({...chatKey, clientId, body, urgent: false, createdAt}));
      await waitUntil(
        () =>
          savedItems.get('persist:outbox')?.includes(clientId) ||
          store.getState().outbox.messages.every(message => message.clientId !== clientId),
      );
    },

    async restart() {
      app.kill();
      await startApp();
    },

    /** Reconnects until each of the signed-in user's messages is delivered or refused. */
    drainOutbox: () =>
      waitUntil(() => {
        app.socket.emitEvent('connect');
        const {auth, outbox} = app.store.getState();
        return outbox.messages.every(
          ({senderId, failure}) => failure || senderId !== auth.session.user.id,
        );
      }),

    stop() {
      app.kill();
      connection.close();
    },
  };
}
