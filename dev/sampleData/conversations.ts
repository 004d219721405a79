/**
 * The chat of each sample order, as `[hours ago, sender, action, content]`. A sender is a key of the
 * sample accounts, or `owner` for the order's supplier. A photo is the arguments of `drawGarment`.
 */
export const CONVERSATIONS = {
  closedSocks: [
    [1790, 'owner', 'quote', {unitPrice: '0.84', moq: 5000, leadDays: 40, terms: 'FOB Shenzhen'}],
    [1780, 'staff', 'approve'],
  ],
  shippedCap: [
    [1050, 'owner', 'quote', {unitPrice: '3.10', moq: 600, leadDays: 35, terms: 'FOB Shenzhen'}],
    [1040, 'staff', 'approve'],
    [200, 'staff', 'message', {body: 'Please pack 50 to a carton, with the peaks nested.'}],
    [199, 'owner', 'message', {body: 'Will do. That makes 24 cartons.'}],
  ],
  activeSweater: [
    [
      715,
      'owner',
      'quote',
      {
        unitPrice: '116.50',
        currency: 'CNY',
        moq: 800,
        leadDays: 45,
        terms: '含税出厂价，30% 定金，余款发货前付清。',
      },
    ],
    [700, 'staff', 'approve'],
    [
      410,
      'owner',
      'message',
      {
        body: '产前样已下机，请看驼色和罗纹。',
        photos: [
          ['sweater', '#B98B5A'],
          ['fabric', '#B98B5A'],
        ],
      },
    ],
    [405, 'staff', 'message', {body: '颜色很好。领口罗纹请再紧一点。'}],
    [404, 'owner', 'message', {body: '收到，大货会加一根氨纶丝。'}],
    [3, 'staff', 'requestPrice', {quantity: 600, note: '客户想追加 600 件藏青色，请报价。'}],
  ],
  activeHoodie: [
    [500, 'staff', 'requestPrice', {note: 'Your best price with the embroidered logo, please.'}],
    [
      498,
      'owner',
      'replyWithPrice',
      {unitPrice: '13.10', leadDays: 45, note: 'With metal cord tips.'},
    ],
    [
      497,
      'owner',
      'quote',
      {unitPrice: '13.10', moq: 1200, leadDays: 45, terms: 'FOB Shenzhen, 30% deposit.'},
    ],
    [
      480,
      'staff',
      'reject',
      {reason: 'Over budget. Could dipped cord ends replace the metal tips?'},
    ],
    [
      476,
      'owner',
      'quote',
      {
        unitPrice: '12.35',
        moq: 1200,
        leadDays: 42,
        terms: 'FOB Shenzhen, 30% deposit. Dipped cord ends.',
      },
    ],
    [474, 'staff', 'approve'],
    [
      27,
      'owner',
      'message',
      {
        body: 'The bulk fleece is in. Here it is beside the approved sample, in daylight.',
        photos: [
          ['hoodie', '#2F5D4A'],
          ['fabric', '#2F5D4A'],
        ],
      },
    ],
    [26, 'staff', 'message', {body: 'A good match, thank you Mei.'}],
    [
      25.9,
      'staff',
      'message',
      {
        document: {
          name: 'Carton marks 箱唛.csv',
          content: 'Line,Text\n1,Fleece hoodie\n2,Forest green\n3,Made in China\n',
        },
      },
    ],
    [
      1,
      'staff',
      'message',
      {body: 'The forwarder needs the carton count today to hold our space.', urgent: true},
    ],
  ],
  lateShirt: [
    [280, 'owner', 'quote', {unitPrice: '8.75', moq: 1000, leadDays: 45, terms: 'FOB Shenzhen'}],
    [270, 'staff', 'approve'],
    [
      2,
      'owner',
      'message',
      {
        body: 'Another mill has the same oxford in stock, at 0.30 more a shirt. Shall we switch?',
        urgent: true,
      },
    ],
    [
      1.9,
      'owner',
      'quote',
      {unitPrice: '9.05', moq: 1000, leadDays: 36, terms: 'FOB Shenzhen, with stock oxford.'},
    ],
  ],
  acceptedLabels: [
    [40, 'secondStaff', 'requestPrice', {note: '请按每千个报价，含剪折。'}],
    [
      38,
      'owner',
      'replyWithPrice',
      {unitPrice: '13.20', priceBasis: 1000, leadDays: 12, note: '含剪折，不含运费。'},
    ],
    [
      5,
      'owner',
      'quote',
      {
        unitPrice: '13.20',
        priceBasis: 1000,
        moq: 50_000,
        leadDays: 12,
        terms: '义乌出厂价，款到发货。',
      },
    ],
  ],
};
