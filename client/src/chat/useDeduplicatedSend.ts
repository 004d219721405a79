import {isEqual} from 'es-toolkit';
import {useRef} from 'react';
import {v4 as generateUuid} from 'uuid';

/** Wraps `send` to add a `clientId`, which a retry of the same input after a failure reuses. */
export function useDeduplicatedSend<Input extends {clientId: string}>(
  send: (input: Input) => Promise<unknown>,
) {
  const lastAttempt = useRef<{content: object; clientId: string}>(undefined);
  return async (content: Omit<Input, 'clientId'>) => {
    if (!lastAttempt.current || !isEqual(lastAttempt.current.content, content)) {
      lastAttempt.current = {content, clientId: generateUuid()};
    }
    await send({...content, clientId: lastAttempt.current.clientId} as Input);
    lastAttempt.current = undefined;
  };
}
