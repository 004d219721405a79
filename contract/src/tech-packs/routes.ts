import * as z from 'zod';
import {defineRoutes} from '../api/route';
import {languageSchema} from '../i18n/texts';
import {orderParamsSchema, threadParamsSchema} from '../threads/rules';
import {idSchema, searchTermSchema} from '../values/strings';
import {lengthUnitSchema} from './lengths';
import {
  publishTechPackSchema,
  saveTechPackSchema,
  techPackDraftSchema,
  techPackStatusSchema,
  techPackVersionNumberSchema,
  techPackVersionSchema,
  threadTechPackSchema,
} from './schemas';

const versionParamsSchema = orderParamsSchema.extend({version: techPackVersionNumberSchema});

const pdfQuerySchema = z.object({
  language: languageSchema.optional().describe("Defaults to the caller's language"),
  unit: lengthUnitSchema.default('cm'),
});
export type TechPackPdfQuery = z.infer<typeof pdfQuerySchema>;

export const techPackRoutes = defineRoutes({
  listActiveTechPacks: {
    method: 'GET',
    path: '/tech-packs',
    summary: 'List the tech packs of the 50 newest active orders, to keep them for offline reading',
    permission: 'orders.read',
    response: z.object({items: z.array(z.object({threadId: idSchema, version: z.number()}))}),
  },
  getTechPack: {
    method: 'GET',
    path: '/threads/:threadId/tech-pack',
    summary: 'Read the latest published tech pack, which is null until there is one',
    permission: 'orders.read',
    params: threadParamsSchema,
    response: z.object({techPack: threadTechPackSchema.nullable()}),
  },
  acknowledgeTechPack: {
    method: 'POST',
    path: '/threads/:threadId/tech-pack/acknowledgements',
    summary: 'Acknowledge the latest version. An older version answers 409',
    permission: 'techPack.acknowledge',
    params: threadParamsSchema,
    body: z.object({version: techPackVersionNumberSchema}),
  },
  downloadTechPack: {
    method: 'GET',
    path: '/threads/:threadId/tech-pack/pdf',
    summary: 'Download the latest version as a PDF',
    permission: 'orders.read',
    params: threadParamsSchema,
    query: pdfQuerySchema,
    response: 'binary',
  },
  searchTechPacks: {
    method: 'GET',
    path: '/office/tech-packs',
    summary: 'Find the 10 newest orders that have a tech pack, by reference or title',
    permission: 'office.operate',
    query: z.object({search: searchTermSchema, excludedOrderId: idSchema.optional()}),
    response: z.object({
      items: z.array(z.object({orderId: idSchema, reference: z.string(), title: z.string()})),
    }),
  },
  getTechPackStatus: {
    method: 'GET',
    path: '/office/orders/:orderId/tech-pack',
    summary: "List an order's published versions and what each supplier has acknowledged",
    permission: 'office.operate',
    params: orderParamsSchema,
    response: techPackStatusSchema,
  },
  getTechPackDraft: {
    method: 'GET',
    path: '/office/orders/:orderId/tech-pack/draft',
    summary: 'Read the draft, which suppliers never see',
    permission: 'office.operate',
    params: orderParamsSchema,
    response: techPackDraftSchema,
  },
  saveTechPackDraft: {
    method: 'PUT',
    path: '/office/orders/:orderId/tech-pack/draft',
    summary: 'Save the draft. It answers 409 when someone else has saved since `revision`',
    permission: 'office.operate',
    params: orderParamsSchema,
    body: saveTechPackSchema,
    response: techPackDraftSchema,
  },
  publishTechPack: {
    method: 'POST',
    path: '/office/orders/:orderId/tech-pack/versions',
    summary: 'Publish the draft as an immutable version and notify the suppliers',
    permission: 'office.operate',
    params: orderParamsSchema,
    body: publishTechPackSchema,
    creates: true,
    response: z.object({version: z.number()}),
  },
  getTechPackVersion: {
    method: 'GET',
    path: '/office/orders/:orderId/tech-pack/versions/:version',
    summary: 'Read a published version',
    permission: 'office.operate',
    params: versionParamsSchema,
    response: techPackVersionSchema,
  },
  downloadTechPackVersion: {
    method: 'GET',
    path: '/office/orders/:orderId/tech-pack/versions/:version/pdf',
    summary: 'Download a published version as a PDF',
    permission: 'office.operate',
    params: versionParamsSchema,
    query: pdfQuerySchema,
    response: 'binary',
  },
});
