import {randomUUID} from 'node:crypto';
import {applicationRoutes} from '@seamlane/contract/applications';
import {integrationRoutes} from '@seamlane/contract/integrations';
import {offerRoutes} from '@seamlane/contract/offers';
import {sampleRoutes} from '@seamlane/contract/samples';
import {staffRoutes} from '@seamlane/contract/staff';
import {teamRoutes} from '@seamlane/contract/team';
import {once} from 'es-toolkit';
import {
  createApplicant,
  createMember,
  createOwner,
  createStaff,
} from '../../../dev/support/accounts';
import {createApiClient} from '../../../dev/support/apiClient';
import {buildApplicationInput} from '../../../dev/support/applications';
import {sendMessage, sendQuote} from '../chat';
import {generateAddress} from '../codes';
import {createOrder, sendOffers} from '../orders';
import {createStockItem, requestCheck} from '../stock';
import {uploadSheet} from '../stockSheets';
import {publishTechPack} from '../techPacks';
import {uploadFile, uploadPhoto} from '../uploads';

export const STOCK_SHEET = 'Style,Colour,Size,Qty\nT-1,Navy,M,5\n';

/** The role of each caller that `createRouteRecords` can create. */
export const CALLER_ROLES = {
  anonymous: 'anonymous',
  applicant: 'applicant',
  owner: 'owner',
  assignedMember: 'member',
  unassignedMember: 'member',
  rivalOwner: 'owner',
  staff: 'staff',
  apiKey: 'integration',
} as const;

export type CallerName = keyof typeof CALLER_ROLES;

async function createApiKey(server, staff) {
  const {id, token} = await staff.call(integrationRoutes.createApiKey, {body: {name: 'ERP'}});
  return {...createApiClient(server.url, token), id, token};
}

function defineCallers(server) {
  const callers = {
    anonymous: async () => server.anonymous,
    applicant: once(() => createApplicant(server)),
    owner: once(() => createOwner(server)),
    assignedMember: once(async () => createMember(server, await callers.owner())),
    unassignedMember: once(async () => createMember(server, await callers.owner())),
    rivalOwner: once(() => createOwner(server)),
    staff: once(() => createStaff(server)),
    apiKey: once(async () => createApiKey(server, await callers.staff())),
  };
  return (name: CallerName) => callers[name]();
}

/**
 * Returns the callers and the records of one business, each created on first use. The order is
 * also offered to the rival, who therefore has a thread of their own beside the owner's.
 */
export async function createRouteRecords(server) {
  const getCaller = defineCallers(server);
  const [staff, owner] = await Promise.all([getCaller('staff'), getCaller('owner')]);
  const getOrderId = once(async () => (await createOrder(staff)).orderId);

  const getThreadId = once(async () => {
    const owners = [owner, await getCaller('rivalOwner')];
    const [threadId] = await sendOffers(staff, await getOrderId(), owners);
    const {memberId} = await getCaller('assignedMember');
    await owner.call(teamRoutes.setAssignment, {
      params: {threadId, memberId},
      body: {isAssigned: true},
    });
    return threadId;
  });

  return {
    server,
    staff,
    owner,
    getCaller,
    getOrderId,
    getThreadId,
    acceptOffer: once(async () =>
      owner.call(offerRoutes.acceptOffer, {params: {threadId: await getThreadId()}}),
    ),
    getTechPackVersion: once(
      async () => (await publishTechPack(staff, await getOrderId())).version,
    ),
    getPhotoId: once(async () => (await uploadPhoto(owner)).id),
    getStockItem: once(() => createStockItem(owner)),
    getStockImport: once(() => uploadSheet(owner, STOCK_SHEET)),
  };
}

export type RouteRecords = Awaited<ReturnType<typeof createRouteRecords>>;

export async function buildCurrentApplication(staff) {
  const {version} = await staff.call(applicationRoutes.getAgreement, {query: {}});
  return buildApplicationInput({agreementVersion: version});
}

/** Creates the record that a path parameter of this name refers to, and returns the parameter. */
export const PARAMETER_FACTORIES: Record<string, (records: RouteRecords) => unknown> = {
  orderId: records => records.getOrderId(),
  threadId: records => records.getThreadId(),
  version: records => records.getTechPackVersion(),
  stepKind: () => 'sample',
  variant: () => 'original',
  itemId: async records => (await records.getStockItem()).id,
  importId: async records => (await records.getStockImport()).id,
  memberId: async records => (await records.getCaller('assignedMember')).memberId,
  keyId: async records => (await records.getCaller('apiKey')).id,
  quoteId: async ({owner, getThreadId}) => sendQuote(owner, await getThreadId()),
  requestId: async ({staff, getStockItem}) => (await requestCheck(staff, await getStockItem())).id,

  async businessId({server, staff}) {
    const applicant = await createApplicant(server);
    const {business} = await applicant.call(applicationRoutes.submitApplication, {
      body: await buildCurrentApplication(staff),
    });
    return business.id;
  },
  async fileId({owner, getThreadId}) {
    const {id} = await uploadFile(owner, 'document', 'notes.txt', randomUUID());
    await sendMessage(owner, await getThreadId(), '', {fileIds: [id]});
    return id;
  },
  async roundId({owner, getThreadId}) {
    const {sampleRounds} = await owner.call(sampleRoutes.submitSample, {
      params: {threadId: await getThreadId()},
      body: {},
    });
    return sampleRounds[0].id;
  },
  async staffId({staff}) {
    const {id} = await staff.call(staffRoutes.inviteStaff, {
      body: {name: 'Noor Haddad', email: generateAddress(), language: 'en'},
    });
    return id;
  },
};

/**
 * Brings the records to the state that each named route needs, and returns the parts of its input
 * that `PARAMETER_FACTORIES` does not supply.
 */
export type InputFactories = Record<
  string,
  (records: RouteRecords) => object | Promise<object | void>
>;
