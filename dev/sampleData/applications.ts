import {applicationRoutes} from '@seamlane/contract/applications';
import {sessionRoutes} from '@seamlane/contract/sessions';
import {subDays, subHours} from 'date-fns';
import {createApplicant} from '../support/accounts';
import {buildApplicationInput} from '../support/applications';

const APPLICANTS = [
  {
    hoursAgo: 96,
    user: {email: 'owner@meghdoot.example', name: 'Farhana Akter'},
    answers: {
      name: 'Meghdoot Denim',
      types: ['factory'],
      country: 'BD',
      city: 'Gazipur',
      timeZone: 'Asia/Dhaka',
      contactRole: 'merchandiser',
    },
    rejectReason: 'Please give the full legal name, as it is written on your trade licence.',
  },
  {
    hoursAgo: 30,
    user: {email: 'owner@caiyun.example', name: '陈丽娟', language: 'zh'},
    answers: {
      name: '绍兴彩纭印绣有限公司',
      types: ['printing_workshop', 'embroidery_workshop'],
      city: '绍兴',
      contactRole: 'general_manager',
    },
  },
  {
    hoursAgo: 3,
    user: {email: 'owner@songlam.example', name: 'Trần Minh Anh'},
    answers: {
      name: 'Sóng Lam Activewear Co., Ltd',
      types: ['factory', 'sample_room'],
      country: 'VN',
      city: 'Da Nang',
      timeZone: 'Asia/Ho_Chi_Minh',
      contactRole: 'sales',
    },
  },
];

async function submitApplication(applicant, answers) {
  const {user} = await applicant.call(sessionRoutes.getSession);
  const {business} = await applicant.call(applicationRoutes.submitApplication, {
    body: buildApplicationInput({
      ...answers,
      signerName: user.name,
      agreementLanguage: user.language,
    }),
  });
  return {businessId: business.id};
}

/** The sample suppliers are inserted already approved, so each reapplies to get a signature and a decision. */
async function recordApproval(server, staff, owner) {
  const {submitted} = await owner.call(applicationRoutes.getApplicationForm);
  await server.context.database.execute(`UPDATE businesses SET status = 'draft' WHERE id = $1`, [
    owner.businessId,
  ]);
  const params = await submitApplication(owner, {...submitted, contactRole: 'proprietor'});
  server.clock.advance({hours: 21});
  await staff.call(applicationRoutes.approveApplication, {params});
}

export async function loadApplicationSampleData(server, {staff, owners}) {
  server.clock.setTime(subDays(Date.now(), 110));
  await server.context.database.execute('UPDATE agreements SET published_at = $1', [
    server.clock.now(),
  ]);
  for (const owner of Object.values(owners)) {
    await recordApproval(server, staff, owner);
  }

  for (const {hoursAgo, user, answers, rejectReason: reason} of APPLICANTS) {
    server.clock.setTime(subHours(Date.now(), hoursAgo));
    const params = await submitApplication(await createApplicant(server, user), answers);
    if (reason) {
      await staff.call(applicationRoutes.rejectApplication, {params, body: {reason}});
    }
  }
}
