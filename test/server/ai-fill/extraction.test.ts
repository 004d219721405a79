import {describe, expect, test} from 'vitest';
import {CERTIFICATE, extractValues, LICENCE} from './extractValues';

describe('categories', () => {
  test.each([
    ['主营：Ｔ恤、POLO衫、牛仔裤、瑜伽裤', ['t_shirts', 'polos', 'denim', 'activewear']],
    ['不做童装、内衣，专做羽绒服', ['outerwear']],
    ['主营卫衣，童装暂不承接。', ['hoodies']],
    ['主营无缝内衣', ['underwear']],
    ['We make not only T-shirts but also sweatshirts.', ['t_shirts', 'hoodies']],
    ["We don't make jeans, socks or hats, only dresses.", ['dresses']],
    ['We do not produce:\nswimwear, lingerie', []],
    ['What we do not make\n• Swimwear\n• Lingerie\nProducts\n• Jackets', ['outerwear']],
    ['Ningbo Reed Knitwear Co., Ltd.\nsales@reed-denim.example', []],
    ['主营T恤，采用优质面料。', ['t_shirts']],
    ['Products: hoodies with zippers and woven labels', ['hoodies']],
    ['主营：卫衣、针织面料', ['hoodies', 'fabric']],
    ['We supply denim fabric for jeans and jackets.', ['fabric']],
    ['Products: hang tags, poly bags', ['trims', 'packaging']],
    ['Services: fabric sourcing, custom packaging', []],
    ['Linen shirt dress\tDenim blue', ['dresses']],
    ['Resin shirt button\nMetal zipper for jackets', ['trims']],
    ['品类：☑ 外套 ☐ 毛衣 ☐ 牛仔 ☑ 童装', ['outerwear', 'kidswear']],
    [`${CERTIFICATE}Products: shirts\nWorkers are given gloves.`, ['shirts']],
    [`${LICENCE}经营范围 服装制造，箱包销售，面料纺织加工`, ['fabric']],
    ['专业服装加工，选用优质面料。', []],
    [`${LICENCE}经营范围 服装制造；服装辅料销售；箱包销售`, []],
    [`${LICENCE}经营范围 面料纺织加工；服装辅料制造`, ['fabric', 'trims']],
  ])('%j gives %j', (text, expected) => {
    expect(extractValues(text).categories).toEqual(expected);
  });
});

describe('services', () => {
  test.each([
    ['提供0EM/ODM、丝网印花、水洗', ['oem', 'odm', 'washing', 'printing']],
    ['绣花：无\n印花：有', ['printing']],
    ['Screen printing is available. Embroidery is not offered.', ['printing']],
    ['绣花\t无\t印花\t有', ['printing']],
    ['现货印花T恤', []],
    ['本产品可水洗', []],
  ])('%j gives %j', (text, expected) => {
    expect(extractValues(text).services).toEqual(expected);
  });
});

describe('work modes', () => {
  test.each([
    ['定制：起订量300-500件，交期25~30天', ['custom 300 30']],
    ['来样定做五百件起，两周交货', ['custom 500 14']],
    ['OEM订单1万件起订，打样7天，大货45个工作日', ['custom 10000 45']],
    [
      '现货一件起批，当天发货；现货可印logo，30件起，3天出货',
      ['ready_stock 1 0', 'branded_ready_stock 30 3'],
    ],
    ['现货：不设起订量，24小时内发货', ['ready_stock 1 1']],
    ['最小起订量：1,000件/款\n交货期：确认样品后35天\n付款：月结60天', ['custom 1000 35']],
    ['不做现货。起订量800件，交期40天', ['custom 800 40']],
    [
      '面料供应：1000米起订，10天发货\n成衣定制：500件起订',
      ['materials 1000 10', 'custom 500 null'],
    ],
    ['主营织唛、吊牌\n起订量5000个，交期7天', ['materials 5000 7']],
    [
      '合作方式 起订量 交期\n定制生产 300件 25天\n现货贴牌 100件 7天',
      ['custom 300 25', 'branded_ready_stock 100 7'],
    ],
    [
      '项目 定制生产 现货\n起订量 1000件 100件\n交期 30天 5天',
      ['custom 1000 30', 'ready_stock 100 5'],
    ],
    ['Type Price MOQ Lead time (weeks)\nMade to order 6.40 1,000 5-6', ['custom 1000 42']],
    ['现货库存50万件，3天内发货', ['ready_stock null 3']],
    ['定制生产\n面料：100%棉\n起订量：600件\n交期：一个月', ['custom 600 30']],
    ['MOQ: 500 pcs per style, 200 pcs per colour\nLead time: 5 to 6 weeks', ['custom 500 42']],
    [
      'Custom orders\nMinimum order quantity: 1.000 pieces\nSample lead time: 7 days\nBulk lead time: 30 days',
      ['custom 1000 30'],
    ],
    ['Ready stock: no minimum, same-day dispatch.', ['ready_stock 1 0']],
    [
      'Custom logo on stock styles: 100 pcs minimum, 7-day turnaround',
      ['branded_ready_stock 100 7'],
    ],
    ['MOQ: 300 pcs (custom), 20 pcs (stock)', ['custom 300 null', 'ready_stock 20 null']],
    ['We keep no ready stock. Min. order 2,000 units, delivery in 60 days.', ['custom 2000 60']],
    [
      'OEM production - MOQ 800 pcs - 35 days\nReady-to-ship - MOQ 12 pcs - 2 days',
      ['custom 800 35', 'ready_stock 12 2'],
    ],
    ['Wholesale price list\nItem MOQ Price\nCap 100 $1.20\nHat 50 $1.50', ['ready_stock 50 null']],
    ['Lead time is 30 days from order confirmation.', ['custom null 30']],
    ['500 pcs\nminimum order\n45 days\nlead time', ['custom 500 45']],
    ['Q: What is your MOQ?\nA: Usually 80 pieces.', ['custom 80 null']],
    ['How long does production take?\nAbout 35 days.', ['custom null 35']],
    ['Stock orders leave our warehouse in 2 days.', ['ready_stock null 2']],
    ['MOQ\t1500\nLead time (days)\t75', ['custom 1500 75']],
    ['打样周期\t5天\t大货周期\t18天', ['custom null 18']],
    ['沟通（1天）→ 大货生产（25天）→ 包装（2天）', ['custom null 25']],
    [
      'Blanks\tBlanks + your logo\nMinimum\t10 pcs\t50 pcs',
      ['ready_stock 10 null', 'branded_ready_stock 50 null'],
    ],
    ['MOQ\n300 pcs\nLead time\n25 days', ['custom 300 25']],
    [
      'Custom production since 1998. Capacity: from 200,000 pcs per month. We reply within 24 hours.',
      [],
    ],
    ['自2010年起专注定制，月产能15万件，全年365天生产。', []],
  ])('%j gives %j', (text, expected) => {
    const workModes = extractValues(text).workModes.map(
      ({kind, moq, dispatchDays}) => `${kind} ${moq} ${dispatchDays}`,
    );

    expect(workModes).toEqual(expected);
  });
});

describe('certificates', () => {
  test.each([
    ['valid until 31.08.2027.', '2027-08-31'],
    ['Expiry date: 3rd March 2028', '2028-03-03'],
    ['Expires: 14-Oct-27', '2027-10-14'],
    ['Validity: 2026/05/01 - 2027/04/30', '2027-04-30'],
    ['有效期：2025.06.01-2028.05.31', '2028-05-31'],
    ['本证书有效期自2025年3月2日至\n2028年3月1日', '2028-03-01'],
    ['有效期至：2027 年 12 月 9 日', '2027-12-09'],
    ['Valid until:\nJune 5, 2027', '2027-06-05'],
    ['Issued on 06/25/2026\nValid through 06/05/2027', '2027-06-05'],
    ['Expiry date (DD/MM/YYYY): 06/05/2027', '2027-05-06'],
    ['Valid until 07/07/2027', '2027-07-07'],
    ['本证书于2027年10月31日前有效', '2027-10-31'],
    ['Issue date\tExpiry date\tNext audit\n15.02.2026\t14.02.2027\t20.08.2027', '2027-02-14'],
    ['Valid from 2026-05-01', null],
    ['Date of issue: 2026-05-01', null],
    ['Valid until 31.02.2027', null],
  ])('%j expires on %s', (text, expected) => {
    expect(extractValues(CERTIFICATE + text).certificates).toMatchObject([
      {name: 'GRS', expiresOn: expected},
    ]);
  });

  test('a date that can be read two ways is flagged', () => {
    expect(extractValues(`${CERTIFICATE}Valid until 06/05/2027`).certificates).toMatchObject([
      {expiresOn: null, ambiguousDates: ['2027-05-06', '2027-06-05']},
    ]);
  });

  test('an expiry on the second page belongs to the certificate on the first', () => {
    expect(extractValues(CERTIFICATE, 'Valid until 2027-04-30').certificates).toMatchObject([
      {expiresOn: '2027-04-30'},
    ]);
  });

  test('each certificate of a bundle has its own expiry', () => {
    const {certificates} = extractValues(
      `${CERTIFICATE}Valid until 2027-04-30`,
      'IS0 14001 Certificate\nValid until 2029-01-15',
    );

    expect(certificates).toMatchObject([
      {name: 'GRS', expiresOn: '2027-04-30'},
      {name: 'ISO 14001', expiresOn: '2029-01-15'},
    ]);
  });

  test("a brochure's table gives each certificate its expiry", () => {
    const {certificates} = extractValues(
      'About us\nWe hold GOTS.\nStandard\tExpiry\tIssued\nGOTS\t2027-03-14\t2026-03-15\nSedex\tN/A\t2026-01-20',
    );

    expect(certificates).toMatchObject([
      {name: 'GOTS', expiresOn: '2027-03-14'},
      {name: 'SMETA', expiresOn: null},
    ]);
  });

  test.each([
    ['已通过ISO9001/14001认证', ['ISO 9001', 'ISO 14001']],
    ['尚未取得GOTS认证，已通过BSCI验厂', ['BSCI']],
    ['We hold OEKO-TEX and are working towards GOTS.', ['OEKO-TEX']],
    ['About us\nOur GRS certificate is valid until 2027-04-30.', ['GRS']],
    ['Our yarn comes from RWS certified spinners.', []],
    ['We wrap each garment in tissue.', []],
  ])('the brochure text %j mentions %j', (text, expected) => {
    expect(extractValues(text).certificates).toMatchObject(
      expected.map(name => ({name, isOriginal: false})),
    );
  });
});

describe('description', () => {
  test('wrapped lines under a heading are joined up to the next heading', () => {
    const text = '公司简介\n工厂成立于2012年，现有员工160\n人，月产能12万件。\n主营产品\nT恤';

    expect(extractValues(text).description).toEqual({
      zh: '工厂成立于2012年，现有员工160人，月产能12万件。',
    });
  });

  test('a table below the introduction is not part of it', () => {
    const introduction = 'Reed makes yoga wear for brands in Europe and Australia.';

    expect(extractValues(`About us\n${introduction}\nType\tMaker, trader`).description).toEqual({
      en: introduction,
    });
  });
});
