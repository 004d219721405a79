import type {Actor} from '../platform/auth/actor';
import type {Context} from '../platform/context';
import {writeDraft} from './draftService';
import {selectDraft} from './queries';

/** Starts the target order's draft from the source order's, if it has one. Nothing is published. */
export async function copyTechPack(
  transaction: Context,
  actor: Actor,
  sourceOrderId: string,
  targetOrderId: string,
): Promise<void> {
  const source = await selectDraft(transaction.database, sourceOrderId);
  if (source) {
    await writeDraft(transaction, actor, targetOrderId, source.content);
  }
}
