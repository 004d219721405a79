import {EventEmitter} from 'node:events';

const UNREACHABLE = {error: {status: 0, code: 'server_unreachable'}};

/** A `RealtimeSocket` whose events and acknowledgements come from the test. */
export function createScriptedSocket() {
  const emitter = new EventEmitter().setMaxListeners(0);
  let acknowledge = _payload => UNREACHABLE;
  let isOpen = false;

  return {
    open() {
      isOpen = true;
    },
    close() {
      isOpen = false;
    },
    subscribe(name, listener) {
      emitter.on(name, listener);
      return () => emitter.off(name, listener);
    },
    send: async (_event, payload) => (isOpen ? acknowledge(payload) : UNREACHABLE),

    emitEvent: (name, payload?) => void emitter.emit(name, payload),
    /** `getResult` receives each sent payload and returns `{data}` or `{error}`. */
    acknowledgeWith(getResult) {
      acknowledge = getResult;
    },
  };
}
