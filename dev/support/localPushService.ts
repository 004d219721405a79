import type {PushMessage} from '@seamlane/contract/notifications';
import type {PushHandler, PushService} from '../../models/push';

export const LOCAL_PUSH_TOKEN = 'local-push-token';

const TEST_MESSAGE: PushMessage = {
  title: 'Test notification',
  body: 'Sent by the local push service.',
  path: '/notifications',
};

function createEmitter() {
  const handlers = new Set<PushHandler>();
  return {
    subscribe(handler: PushHandler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    emit(overrides?: Partial<PushMessage>) {
      handlers.forEach(handler => handler({...TEST_MESSAGE, ...overrides}));
    },
  };
}

/** A `PushService` with a fixed token, whose events come from `emitMessage` and `emitOpen`. */
export function createLocalPushService() {
  const messageEmitter = createEmitter();
  const openEmitter = createEmitter();
  const service: PushService = {
    register: async () => LOCAL_PUSH_TOKEN,
    onMessage: messageEmitter.subscribe,
    onOpen: openEmitter.subscribe,
  };
  return {...service, emitMessage: messageEmitter.emit, emitOpen: openEmitter.emit};
}
