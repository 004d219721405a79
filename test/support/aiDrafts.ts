import {aiFillRoutes} from '@seamlane/contract/ai-fill';
import {uploadFile} from './uploads';
import {waitUntil} from './waitUntil';

export const READING_TIMEOUT_MS = 240_000;

/** Uploads each `name: content` entry and starts a draft of them. */
export async function startDraft(owner, contentsByName) {
  const files = await Promise.all(
    Object.entries(contentsByName).map(([name, content]) =>
      uploadFile(owner, name.endsWith('.pdf') ? 'document' : 'photo', name, content),
    ),
  );
  return owner.call(aiFillRoutes.startAiDraft, {body: {fileIds: files.map(file => file.id)}});
}

export async function getDraft(owner) {
  const {draft} = await owner.call(aiFillRoutes.getAiDraft);
  return draft;
}

/** Starts a draft and returns it once it is ready or failed. */
export async function readDocuments(owner, contentsByName) {
  await startDraft(owner, contentsByName);
  await waitUntil(async () => (await getDraft(owner)).status !== 'running', READING_TIMEOUT_MS);
  return getDraft(owner);
}

export function listProposedValues(draft, field) {
  return draft.proposals
    .filter(proposal => proposal.field === field)
    .map(proposal => proposal.value);
}
