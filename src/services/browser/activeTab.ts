/**
 * Tabs share one saved state, so two running tabs would overwrite each other's queued messages and
 * could mix two users' data. The newest tab therefore takes over, and the others stop until reloaded.
 */
const channel = new BroadcastChannel('seamlane.activeTab');
let isActive = true;

export function claimActiveTab(): void {
  channel.addEventListener('message', () => (isActive = false));
  channel.postMessage('claimed');
}

export const isActiveTab = () => isActive;

/** Returns a function that removes `listener`. */
export function subscribeToTakeover(listener: () => void): () => void {
  channel.addEventListener('message', listener);
  return () => channel.removeEventListener('message', listener);
}

/** Returns a version of `write` that does nothing once another tab has taken over. */
export function restrictToActiveTab<Arguments extends unknown[]>(
  write: (...parameters: Arguments) => Promise<void>,
) {
  return (...parameters: Arguments) => (isActive ? write(...parameters) : Promise.resolve());
}
