import {techPackRoutes} from '@seamlane/contract/tech-packs';
import type {Area} from '../platform/area';
import {requireFound} from '../platform/errors';
import {defineEndpoint} from '../platform/http/endpoint';
import {defineScheduledJob} from '../platform/jobs/jobs';
import {getDraft, saveDraft} from './draftService';
import {
  deleteExpiredPdfs,
  downloadThreadPdf,
  downloadVersionPdf,
  warmUpPdfRenderer,
} from './pdfService';
import {selectActiveTechPacks, selectOrdersWithDraft, selectVersion} from './queries';
import {getTechPackStatus, getThreadTechPack, requireTechPackThread} from './readService';
import {acknowledgeVersion, publishDraft} from './versionService';

export const techPackArea: Area = {
  endpoints: [
    defineEndpoint(techPackRoutes.listActiveTechPacks, async ({database}, {actor}) => ({
      items: await selectActiveTechPacks(database, actor.businessId, actor.userId),
    })),
    defineEndpoint(techPackRoutes.getTechPack, async (context, {actor, params}) => {
      const thread = await requireTechPackThread(context, actor, params.threadId);
      const techPack = await getThreadTechPack(context, thread);
      if (techPack) {
        warmUpPdfRenderer(context);
      }
      return {techPack};
    }),
    defineEndpoint(techPackRoutes.acknowledgeTechPack, (context, {actor, params, body}) =>
      acknowledgeVersion(context, actor, params.threadId, body.version),
    ),
    defineEndpoint(techPackRoutes.searchTechPacks, async ({database}, {query}) => ({
      items: await selectOrdersWithDraft(database, query.search, query.excludedOrderId),
    })),
    defineEndpoint(techPackRoutes.getTechPackStatus, async (context, {params}) => {
      const status = await getTechPackStatus(context, params.orderId);
      if (status.versions.length > 0) {
        warmUpPdfRenderer(context);
      }
      return status;
    }),
    defineEndpoint(techPackRoutes.getTechPackDraft, (context, {params}) =>
      getDraft(context, params.orderId),
    ),
    defineEndpoint(techPackRoutes.saveTechPackDraft, (context, {actor, params, body}) =>
      saveDraft(context, actor, params.orderId, body),
    ),
    defineEndpoint(techPackRoutes.publishTechPack, (context, {actor, params, body}) =>
      publishDraft(context, actor, params.orderId, body),
    ),
    defineEndpoint(techPackRoutes.getTechPackVersion, async ({database}, {params}) =>
      requireFound(await selectVersion(database, params.orderId, params.version)),
    ),
    defineEndpoint(techPackRoutes.downloadTechPack, (context, {actor, params, query}) =>
      downloadThreadPdf(context, actor, params.threadId, query),
    ),
    defineEndpoint(techPackRoutes.downloadTechPackVersion, (context, {actor, params, query}) =>
      downloadVersionPdf(context, actor, params, query),
    ),
  ],
  jobHandlers: [
    defineScheduledJob('delete_expired_tech_pack_pdfs', '40 * * * *', deleteExpiredPdfs),
  ],
};
