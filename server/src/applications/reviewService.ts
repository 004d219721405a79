import {buildAppPath, type Page} from '@seamlane/contract';
import type {
  ApplicationListQuery,
  ApplicationSummary,
  OfficeApplication,
} from '@seamlane/contract/applications';
import {notifyBusiness} from '../notifications/notifyService';
import type {OfficeActor} from '../platform/auth/actor';
import {runTransaction, type Context} from '../platform/context';
import {buildPage, parseCursor, timestampSortKeySchema} from '../platform/database/cursor';
import {ApiError, requireFound} from '../platform/errors';
import {enqueueMail} from '../platform/mail/service';
import {emitToBusiness} from '../threads/events';
import {buildReviewMail} from './reviewMail';
import * as queries from './reviewQueries';

export async function listApplications(
  {database}: Context,
  {status, cursor, limit}: ApplicationListQuery,
): Promise<Page<ApplicationSummary>> {
  const after = parseCursor(timestampSortKeySchema, cursor);
  const rows = await queries.selectApplications(database, {status, after, limit: limit + 1});
  return buildPage(rows, limit, row => [row.submittedAt, row.businessId]);
}

export async function getOfficeApplication(
  {database}: Context,
  businessId: string,
): Promise<OfficeApplication> {
  const summary = requireFound(await queries.selectApplication(database, businessId));
  return {...summary, submissions: await queries.selectSubmissions(database, businessId)};
}

async function notifyOwner(
  transaction: Context,
  {businessId, name}: ApplicationSummary,
  review: queries.Review,
) {
  const path = buildAppPath(review.decision === 'approved' ? 'Profile' : 'Application');
  await notifyBusiness(transaction, businessId, {
    code: `application_${review.decision}`,
    values: review.decision === 'rejected' ? {reason: review.reason} : {},
    path,
    permission: 'application.edit',
  });
  const owner = await queries.selectOwnerContact(transaction.database, businessId);
  const url = transaction.settings.PUBLIC_URL + path;
  await enqueueMail(transaction, buildReviewMail(owner, review, {businessName: name, url}));
}

export function reviewApplication(
  context: Context,
  actor: OfficeActor,
  businessId: string,
  review: queries.Review,
): Promise<void> {
  return runTransaction(context, async transaction => {
    const {database, clock} = transaction;
    const application = requireFound(await queries.selectApplication(database, businessId));
    const updatedCount = await queries.updatePendingApplication(
      database,
      businessId,
      {...review, reviewerId: actor.userId},
      clock.now(),
    );
    if (updatedCount === 0) {
      throw new ApiError('application_not_pending');
    }
    await notifyOwner(transaction, application, review);
    await emitToBusiness(transaction, businessId, 'business.updated', {businessId});
  });
}
