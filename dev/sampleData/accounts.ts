import {createMember, createOwner, createStaff} from '../support/accounts';

/** Every business and person in the sample data is fictional. */
const SUPPLIERS = {
  harbour: {
    email: 'owner@harbour.example',
    name: 'Mei Chan',
    businessName: 'Harbour Loop Garments',
    city: 'Dongguan',
    types: ['factory', 'sample_room'],
  },
  yunsuo: {
    email: 'owner@yunsuo.example',
    name: '周建华',
    language: 'zh',
    businessName: '宁波云梭针织有限公司',
    city: '宁波',
    types: ['factory', 'mill'],
  },
  jinyi: {
    email: 'owner@jinyi.example',
    name: '林晓燕',
    language: 'zh',
    businessName: '广州锦亿现货服饰',
    city: '广州',
    types: ['wholesaler'],
  },
  ilmek: {
    email: 'owner@ilmek.example',
    name: 'Deniz Işık',
    businessName: 'İlmek Yolu Tekstil',
    country: 'TR',
    city: 'İzmir',
    timeZone: 'Europe/Istanbul',
  },
  xibiao: {
    email: 'owner@xibiao.example',
    name: '吴志强',
    language: 'zh',
    businessName: '义乌细标辅料厂',
    city: '义乌',
    types: ['trims_supplier', 'packaging_supplier'],
  },
};
const STAFF = {email: 'staff@seamlane.example', name: 'Alex Morgan'};
const SECOND_STAFF = {email: 'buyer@seamlane.example', name: 'Priya Nair'};
const MEMBER = {email: 'member@harbour.example', name: 'Leo Huang'};

export const SAMPLE_LOGINS = [
  {email: STAFF.email, description: 'Head office (back office)'},
  ...Object.values(SUPPLIERS).map(({email, businessName}) => ({
    email,
    description: `Owner, ${businessName}`,
  })),
  {email: MEMBER.email, description: `Team member, ${SUPPLIERS.harbour.businessName}`},
];

/** Returns a signed-in API client for each sample user. */
export async function createSampleAccounts(server) {
  const owners = {};
  for (const [key, supplier] of Object.entries(SUPPLIERS)) {
    owners[key] = await createOwner(server, supplier);
  }
  return {
    owners,
    staff: await createStaff(server, STAFF),
    secondStaff: await createStaff(server, SECOND_STAFF),
    member: await createMember(server, owners.harbour, MEMBER),
  };
}
