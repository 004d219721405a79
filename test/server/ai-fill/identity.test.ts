import {describe, expect, test} from 'vitest';
import {CERTIFICATE, extractValues} from './extractValues';

describe('legal name', () => {
  test.each([
    ['名 称 绍兴芦岸纺织有限公司\n类 型 其他有限责任公司', '绍兴芦岸纺织有限公司'],
    ['类型 一人有限责任公司\n名\t称绍兴芦岸纺织有限公司', '绍兴芦岸纺织有限公司'],
    ['字号名称 海珠区阿芳服装加工厂', '海珠区阿芳服装加工厂'],
    ['名称 义乌市朵米服饰商行 组成形式 个人经营', '义乌市朵米服饰商行'],
    ['名称 普宁市流沙东好又多内衣店', '普宁市流沙东好又多内衣店'],
    ['名称 浙江芦岸纺织服装进出口集团股份有\n限公司', '浙江芦岸纺织服装进出口集团股份有限公司'],
    ['名称 芦岸(上海)服饰有限公司松江分公司', '芦岸（上海）服饰有限公司松江分公司'],
    ['欢迎来到杭州致远服饰有限公司！', '杭州致远服饰有限公司'],
    ['本厂是宁波云杉制衣有限公司的生产基地', '宁波云杉制衣有限公司'],
    ['致：上海远汀贸易有限公司\n苏州青禾丝绸有限公司 报价单', '苏州青禾丝绸有限公司'],
    ['方圆恒准认证集团有限公司\n兹证明青岛岱川针织有限公司', '青岛岱川针织有限公司'],
    ['Issued by Northmark Ltd.\nFuzhou Reed Garments Co.,Ltd.', 'Fuzhou Reed Garments Co., Ltd.'],
    [
      'Northmark Asia Ltd.\nThis is to certify that\nReed (Xiamen) Import & Export Co., Ltd.',
      'Reed (Xiamen) Import & Export Co., Ltd.',
    ],
    ['Welcome to Tirupur Loom Exports Pvt. Ltd.', 'Tirupur Loom Exports Pvt. Ltd.'],
    [
      'Founded in 2005, Saigon Needle Company Limited makes shirts.',
      'Saigon Needle Company Limited',
    ],
    ['Malhas do Ave, Lda.', 'Malhas do Ave, Lda.'],
    ['Halden Textile Institute\nReed Garments Ltd.', 'Reed Garments Ltd.'],
    ['Shantou Mingfa Garment Factory', 'Shantou Mingfa Garment Factory'],
    ['Price List - Fuzhou Reed Garments Co., Ltd.', 'Fuzhou Reed Garments Co., Ltd.'],
    ['Indus Loom Mills (Pvt.) Ltd.', 'Indus Loom Mills (Pvt.) Ltd.'],
    ['PT. Benang Mas Jaya', 'PT. Benang Mas Jaya'],
    ['CÔNG TY TNHH MAY LAU SẬY', 'CÔNG TY TNHH MAY LAU SẬY'],
    ['SAZ GİYİM SANAYİ VE TİCARET LİMİTED ŞİRKETİ', 'SAZ GİYİM SANAYİ VE TİCARET LİMİTED ŞİRKETİ'],
    ['1.\tLegal Name\tNOYYAL KNIT EXPORTS', 'NOYYAL KNIT EXPORTS'],
    ['Gazipur City Corporation\nName of Business: M/S Reed Fashion', 'Reed Fashion'],
    ['深圳市南山区芦岸服装设计工作室', '深圳市南山区芦岸服装设计工作室'],
    ['厦\u2ed4\u2ed8禾服饰有限公司', '厦门青禾服饰有限公司'],
    ['我们是一家专业的服装加工厂。', null],
    ['Summer Stock Limited Offer', null],
  ])('%j gives %s', (text, expected) => {
    expect(extractValues(text).legalName).toBe(expected);
  });
});

describe('city', () => {
  test.each([
    ['上海青禾服饰有限公司\n地址：浙江省嘉兴市南京路8号', '嘉兴'],
    ['地址：中山大道西100号（广州）', '广州'],
    ['地址：广东省中山市沙溪镇', '中山'],
    ['地址：福建省泉州市晋江市英林镇', '泉州'],
    ['晋江市海帆服装有限公司\n地址：福建省泉州市晋江市英林镇', '晋江'],
    ['地址：江西省于都县工业园', '于都'],
    ['地址：北京市朝阳区安定路3号', '北京'],
    ['地址：吉林省辽源市袜业园', '辽源'],
    ['Address: 8 Nanjing East Road, Baoshan District, Shanghai', 'Shanghai'],
    ["Our factory is located in Xi'an, Shaanxi.", "Xi'an"],
    ['ADDRESS: HUMEN TOWN, DONGGUAN CITY, GUANGDONG', 'Dongguan'],
    ['Address: 14 Avinashi Road, Tirupur 641602, Tamil Nadu, India', 'Tirupur'],
    ['Address: Lot 5, Tan Binh, Ho Chi Minh City, Viet Nam', 'Ho Chi Minh City'],
    ['We are based in Porto, Portugal.', 'Porto'],
    ['Factory: Plot 4, Konabari, Gazipur-1751', 'Gazipur'],
    ['Address: Fatih Cad. 42, Güngören / İstanbul', 'Istanbul'],
    ['Address: 8 Wang Chiu Road, Kowloon Bay, Hong Kong', 'Hong Kong'],
    ['Address: 40 Hong Kong Middle Road, Qingdao', 'Qingdao'],
    ['Our clients are based in London, United Kingdom.', null],
    ['To: Harrow Clothing Ltd\nAddress: 5 King Street, Leeds, United Kingdom', null],
    [`${CERTIFICATE}恒准认证中心有限公司\n地址：北京市海淀区学院路3号`, null],
    ['Prices are FOB Shanghai.', null],
    [`${CERTIFICATE}Reed Garments Ltd.\nIssued by Halden Institute, Shanghai`, null],
  ])('%j gives %s', (text, expected) => {
    expect(extractValues(text).city).toBe(expected);
  });
});

describe('sites', () => {
  test.each([
    ['总部位于宁波，在安徽阜阳设有分厂。', ['总部 宁波', '分厂 阜阳']],
    [
      'Factory 1: Humen, Dongguan\nFactory 2: Ganzhou, Jiangxi',
      ['Factory 1 Dongguan', 'Factory 2 Ganzhou'],
    ],
    ['We have factories in Ningbo and Anqing.', ['Factory Ningbo', 'Factory Anqing']],
    ['Our factory in Dongguan is an hour from Shenzhen and Guangzhou.', []],
    ['Our partner factories in Foshan and Ningbo make jeans.', []],
    ['Showroom: 98 Mill Road, Guangzhou', []],
    ['工厂位于福建省泉州市。', []],
  ])('%j gives %j', (text, expected) => {
    expect(extractValues(text).sites.map(({name, city}) => `${name} ${city}`)).toEqual(expected);
  });
});
