import * as z from 'zod';
import {defineRoutes} from '../api/route';
import {aiDraftSchema, newAiDraftSchema} from './schemas';

export const aiFillRoutes = defineRoutes({
  startAiDraft: {
    method: 'POST',
    path: '/profile/ai-draft',
    summary: 'Start reading uploaded images and PDFs, replacing the previous draft',
    permission: 'profile.edit',
    body: newAiDraftSchema,
    response: aiDraftSchema,
  },
  getAiDraft: {
    method: 'GET',
    path: '/profile/ai-draft',
    summary: 'Read the progress and proposals of the current draft',
    permission: 'profile.edit',
    response: z.object({draft: aiDraftSchema.nullable()}),
  },
  discardAiDraft: {
    method: 'DELETE',
    path: '/profile/ai-draft',
    summary: 'Delete the current draft and stop its reading',
    permission: 'profile.edit',
  },
});
