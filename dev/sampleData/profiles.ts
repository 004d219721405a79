import {addCalendarDays, formatCalendarDate, getCalendarDate} from '@seamlane/contract';
import {fileRoutes} from '@seamlane/contract/files';
import {profileRoutes} from '@seamlane/contract/profiles';
import {drawGarment, renderPng} from './drawings';

const PROFILES = {
  harbour: {
    language: 'en',
    description: {
      en: 'Family-run cut-and-sew factory with 180 people and its own sample room. We make heavyweight jersey and fleece for independent brands, about 90,000 pieces a month.',
      zh: '家族经营的针织成衣厂，员工 180 人，自有板房。专做重磅汗布和卫衣，服务独立品牌，月产约 9 万件。',
    },
    categories: ['t_shirts', 'polos', 'hoodies', 'shirts', 'outerwear', 'activewear'],
    services: ['oem', 'odm', 'pattern_making', 'sampling', 'printing', 'embroidery'],
    qualityLevel: 'premium',
    workModes: [
      {kind: 'custom', moq: 300, dispatchDays: 30},
      {kind: 'branded_ready_stock', moq: 100, dispatchDays: 7},
      {kind: 'ready_stock', moq: 50, dispatchDays: 3},
    ],
    sites: [
      {name: 'Main factory', city: 'Dongguan'},
      {name: 'Sewing plant', city: 'Ganzhou'},
    ],
    certificates: [
      {name: 'OEKO-TEX', remainingDays: 235},
      {name: 'BSCI', remainingDays: 21},
    ],
    garments: {
      hoodie: '#3F5A4C',
      tee: '#E8E2D4',
      polo: '#27364F',
      jacket: '#8A5A3B',
      shirt: '#A9C2DB',
      trousers: '#4A4A4F',
    },
  },
  yunsuo: {
    language: 'zh',
    description: {
      en: '',
      zh: '集织布、染色、成衣于一体的针织工厂，拥有大圆机 60 台、电脑横机 120 台，月产能 20 万件。',
    },
    categories: ['t_shirts', 'polos', 'hoodies', 'knitwear', 'kidswear', 'fabric'],
    services: ['oem', 'sampling', 'dyeing', 'cut_and_sew', 'export'],
    qualityLevel: 'mid',
    workModes: [
      {kind: 'custom', moq: 800, dispatchDays: 35},
      {kind: 'materials', moq: 300, dispatchDays: 12},
    ],
    sites: [
      {name: '成衣厂', city: '宁波'},
      {name: '织染厂', city: '绍兴'},
    ],
    certificates: [
      {name: 'GRS', remainingDays: 160},
      {name: 'ISO 9001', remainingDays: 610},
    ],
    garments: {sweater: '#B5673F', tee: '#5C7A99', fabric: '#7C8B6F', polo: '#F2F0EA'},
  },
  jinyi: {
    language: 'zh',
    description: {
      en: 'Blank tees, hoodies, caps and totes in stock all year, with printing and relabelling in house.',
      zh: '常年备有空白 T 恤、卫衣、帽子和帆布袋现货，可印花、换标。',
    },
    categories: ['t_shirts', 'hoodies', 'headwear', 'bags', 'socks'],
    services: ['printing', 'private_label', 'custom_packaging', 'dropshipping'],
    qualityLevel: 'basic',
    workModes: [
      {kind: 'ready_stock', moq: 10, dispatchDays: 1},
      {kind: 'branded_ready_stock', moq: 50, dispatchDays: 5},
    ],
    sites: [{name: '白云仓库', city: '广州'}],
    certificates: [],
    garments: {
      tee: '#22252B',
      hoodie: '#C9A7A0',
      cap: '#2F4858',
      tote: '#DDD2B8',
      socks: '#C8523C',
    },
  },
  ilmek: {
    language: 'en',
    description: {
      en: 'Organic cotton and linen wovens, cut, sewn and washed within 40 km of İzmir. Trucks reach the EU in a week.',
      zh: '',
    },
    categories: ['shirts', 'dresses', 'trousers', 'denim', 't_shirts'],
    services: ['odm', 'sampling', 'fabric_sourcing', 'washing', 'export'],
    qualityLevel: 'premium',
    workModes: [{kind: 'custom', moq: 200, dispatchDays: 28}],
    sites: [{name: 'Atelier', city: 'İzmir'}],
    certificates: [
      {name: 'GOTS', remainingDays: 300},
      {name: 'SMETA', remainingDays: -12},
    ],
    garments: {dress: '#9C4F4A', shirt: '#EFE9DC', trousers: '#3B5170'},
  },
  xibiao: {
    language: 'zh',
    description: {en: '', zh: '专业生产织唛、洗水唛、吊牌和包装袋，三天出样。'},
    categories: ['trims', 'packaging'],
    services: ['sampling', 'custom_packaging'],
    qualityLevel: 'mid',
    workModes: [{kind: 'materials', moq: 1000, dispatchDays: 7}],
    sites: [],
    certificates: [{name: 'OEKO-TEX', remainingDays: 95}],
    garments: {label: '#27364F'},
  },
};

function drawCertificate(name: string, holder: string, expiresOn: string) {
  return renderPng(`<svg xmlns="http://www.w3.org/2000/svg" width="600" height="840" font-family="sans-serif" text-anchor="middle">
    <rect width="600" height="840" fill="#FDFCF7"/>
    <rect x="24" y="24" width="552" height="792" fill="none" stroke="#2F6B57" stroke-width="6"/>
    <text x="300" y="170" font-size="44" font-weight="bold" fill="#2F6B57">CERTIFICATE</text>
    <text x="300" y="260" font-size="34" font-weight="bold">${name}</text>
    <text x="300" y="390" font-size="28">${holder}</text>
    <text x="300" y="470" font-size="20">Valid until ${formatCalendarDate(expiresOn, 'en')}</text>
    <circle cx="300" cy="620" r="56" fill="none" stroke="#B8923A" stroke-width="10" stroke-dasharray="6 3"/>
    <text x="300" y="770" font-size="16" fill="#666">Fictional specimen</text>
  </svg>`);
}

function uploadImage(owner, name: string, content: Buffer) {
  return owner.call(fileRoutes.uploadFile, {
    query: {kind: 'photo'},
    file: new File([content], `${name}.png`),
  });
}

async function uploadCertificate(owner, {name, remainingDays}, today: string) {
  const expiresOn = addCalendarDays(today, remainingDays);
  const image = await drawCertificate(name, owner.businessName, expiresOn);
  return {name, expiresOn, file: await uploadImage(owner, name, image)};
}

export async function loadProfileSampleData(server, sample) {
  const today = getCalendarDate(server.clock.now());
  for (const [key, {garments, ...profile}] of Object.entries(PROFILES)) {
    const owner = sample.owners[key];
    const photos = await Promise.all(
      Object.entries(garments).map(async ([kind, colour]) =>
        uploadImage(owner, kind, await drawGarment(kind, colour)),
      ),
    );
    const certificates = await Promise.all(
      profile.certificates.map(certificate => uploadCertificate(owner, certificate, today)),
    );
    await owner.call(profileRoutes.updateProfile, {body: {...profile, photos, certificates}});
  }
}
