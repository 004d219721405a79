import type {PushService} from '../../models/push';
import {createLocalPushService} from './localPushService';

/** Returns the local push service, with the messages of `serverPush` relayed beside its test events. */
export function createDevPushService(serverPush: PushService) {
  const localPush = createLocalPushService();
  serverPush.onMessage(localPush.emitMessage);
  serverPush.onOpen(localPush.emitOpen);
  void serverPush.register();
  return localPush;
}
