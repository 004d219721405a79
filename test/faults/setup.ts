import {staffRoutes} from '@seamlane/contract/staff';
import {onTestFinished} from 'vitest';
import {createStaff} from '../../dev/support/accounts';
import {generateAddress} from '../support/codes';
import {createDeployment} from '../support/productionServer';

/** Covers the 20 s after which a silent process counts as dead, and a job's first retries. */
export const RECOVERY_TIMEOUT = {timeout: 60_000};

/** Returns a deployment that is destroyed when the calling test finishes. */
export async function setUpDeployment() {
  const deployment = await createDeployment();
  onTestFinished(deployment.destroy);
  return deployment;
}

/** Queues one mail through the API, and returns its recipient. */
export async function queueMail(server) {
  const staff = await createStaff(server);
  const email = generateAddress();
  await staff.call(staffRoutes.inviteStaff, {body: {name: 'Noor Haddad', email, language: 'en'}});
  return email;
}
