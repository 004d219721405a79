import {randomUUID} from 'node:crypto';
import type {Context} from '../context';
import {deleteDeadProcesses, deleteProcess, upsertHeartbeat} from './queries';

const HEARTBEAT_INTERVAL_MS = 3_000;
const HEARTBEAT_TIMEOUT_SECONDS = 20;

/**
 * Announces this process and recovers from the death of others. The job queue would otherwise keep
 * a killed worker's jobs locked for four hours.
 */
export async function startHeartbeat(
  {database, logger}: Context,
  getWorkerPoolId: () => string | undefined,
  onProcessDeath: () => void,
) {
  const processId = randomUUID();

  async function sendHeartbeat() {
    try {
      await upsertHeartbeat(database, processId, getWorkerPoolId());
      const deadCount = await deleteDeadProcesses(database, HEARTBEAT_TIMEOUT_SECONDS);
      if (deadCount > 0) {
        logger.warn({deadCount}, 'Recovered from dead processes');
        onProcessDeath();
      }
    } catch (error) {
      logger.warn({err: error}, 'Heartbeat failed');
    }
  }

  await sendHeartbeat();
  const timer = setInterval(() => void sendHeartbeat(), HEARTBEAT_INTERVAL_MS);
  return {
    async stop() {
      clearInterval(timer);
      await deleteProcess(database, processId).catch((error: unknown) =>
        logger.warn({err: error}, 'Process deregistration failed'),
      );
    },
  };
}
