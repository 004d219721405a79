import {accountRoutes} from '@seamlane/contract/accounts';
import {applicationRoutes} from '@seamlane/contract/applications';
import {teamRoutes} from '@seamlane/contract/team';
import {TEST_PASSWORD} from '../../../dev/support/accounts';
import {generateAddress, receiveCode, requestCode} from '../codes';
import {buildCurrentApplication, type InputFactories, type RouteRecords} from './records';

const language = 'en';
const NEW_PASSWORD = 'another-long-password';
const IDENTITY_PROOF = {proofKind: 'password', proof: TEST_PASSWORD};

async function inviteApplicant({owner, getCaller}: RouteRecords) {
  const {email} = await getCaller('applicant');
  const member = await owner.call(teamRoutes.inviteMember, {
    body: {email, language, seesAllOrders: false},
  });
  return {params: {memberId: member.id}};
}

export const accountInputs: InputFactories = {
  signIn: ({owner}) => ({body: {email: owner.email, password: TEST_PASSWORD}}),
  signInStaff: ({staff}) => ({body: {email: staff.email, password: TEST_PASSWORD}}),
  requestCode: ({owner}) => ({body: {email: owner.email, purpose: 'sign_in', language}}),
  requestStaffCode: ({staff}) => ({body: {email: staff.email, language}}),
  async signUp({server}) {
    const email = generateAddress();
    const code = await requestCode(server, email, 'sign_up');
    return {body: {name: 'Lin Wei', email, password: TEST_PASSWORD, code, language}};
  },
  async signInWithCode({server, owner: {email}}) {
    return {body: {email, code: await requestCode(server, email, 'sign_in'), language}};
  },
  async resetPassword({server, owner: {email}}) {
    const code = await requestCode(server, email, 'reset_password');
    return {body: {email, code, newPassword: NEW_PASSWORD}};
  },
  async resetStaffPassword({server, staff: {email}}) {
    const code = await receiveCode(server, email, () =>
      server.anonymous.call(accountRoutes.requestStaffCode, {body: {email, language}}),
    );
    return {body: {email, code, newPassword: NEW_PASSWORD}};
  },
  updateAccount: () => ({body: {name: 'Lin Wei', language}}),
  updateStaffAccount: () => ({body: {name: 'Noor Haddad', language}}),
  changePassword: () => ({body: {...IDENTITY_PROOF, newPassword: NEW_PASSWORD}}),
  changeStaffPassword: () => ({body: {...IDENTITY_PROOF, newPassword: NEW_PASSWORD}}),
  deleteAccount: () => ({body: {...IDENTITY_PROOF, businessOutcome: {kind: 'close'}}}),
  updateTimeZone: () => ({body: {timeZone: 'Asia/Dhaka'}}),
  listCountries: () => ({query: {language}}),
  listTimeZones: () => ({query: {language}}),

  submitApplication: async ({staff}) => ({body: await buildCurrentApplication(staff)}),
  rejectApplication: () => ({body: {reason: 'Use the full legal name.'}}),
  async publishAgreement({staff}) {
    const {version} = await staff.call(applicationRoutes.getAgreement, {query: {}});
    return {body: {baseVersion: version, text: {en: `Terms ${version}`, zh: `条款 ${version}`}}};
  },

  createApiKey: () => ({body: {name: 'ERP'}}),
  inviteStaff: () => ({body: {name: 'Noor Haddad', email: generateAddress(), language}}),
  inviteMember: () => ({body: {email: generateAddress(), seesAllOrders: false, language}}),
  resendInvitation: inviteApplicant,
  acceptInvitation: inviteApplicant,
  declineInvitation: inviteApplicant,
  updateMember: () => ({body: {seesAllOrders: true}}),
  setAssignment: () => ({body: {isAssigned: false}}),

  updateProfile: () => ({
    body: {
      description: {en: 'Circular knits', zh: '圆机针织'},
      categories: ['t_shirts'],
      workModes: [{kind: 'custom', moq: 300, dispatchDays: 30}],
      sites: [{name: 'Main plant', city: 'Ningbo'}],
    },
  }),
  addProfilePhoto: async ({getPhotoId}) => ({body: {id: await getPhotoId()}}),
  startAiDraft: async ({getPhotoId}) => ({body: {fileIds: [await getPhotoId()]}}),

  readNotifications: () => ({body: {path: '/orders'}}),
  setNotificationToggle: () => ({body: {toggle: 'mail', isEnabled: false}}),
  registerDevice: () => ({body: {pushToken: 'push-token'}}),
};
