import {buildAppPath} from '@seamlane/contract';
import {notifyBusiness} from '../notifications/notifyService';
import {runTransaction, type Context} from '../platform/context';
import {markExpiringCertificates} from './certificateQueries';

/** Notifies the owner once for each certificate that is about to expire. */
export function notifyExpiringCertificates(context: Context): Promise<void> {
  return runTransaction(context, async transaction => {
    const certificates = await markExpiringCertificates(transaction.database, context.clock.now());
    for (const {businessId, ...values} of certificates) {
      await notifyBusiness(transaction, businessId, {
        code: 'certificate_expiring',
        values,
        path: buildAppPath('Profile'),
        permission: 'profile.edit',
      });
    }
  });
}
