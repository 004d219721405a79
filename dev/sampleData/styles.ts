const LETTER_SIZE_RATIOS = {S: 2, M: 3, L: 3, XL: 2};
const WAIST_SIZE_RATIOS = {28: 1, 30: 2, 32: 3, 34: 3, 36: 1};

/** Splits each colour's quantity by `sizeRatios`, which add up to 10. */
function buildBreakdown(quantitiesByColour, sizeRatios = LETTER_SIZE_RATIOS) {
  return Object.entries(quantitiesByColour).flatMap(([colour, quantity]) =>
    Object.entries(sizeRatios).map(([size, ratio]) => ({
      colour,
      size,
      qty: (quantity * ratio) / 10,
    })),
  );
}

/** The order fields of each style. `drawing` holds the arguments of `drawGarment`. */
export const STYLES = {
  crewTee: {
    title: 'Organic cotton crew tee',
    category: 't_shirts',
    brief:
      '180 gsm combed organic jersey, garment dyed, with a one-colour water-based chest print.\n\nWoven neck label and printed care label. Fold in recycled polybags, 50 to a carton. FOB Shenzhen or Ningbo.',
    quantity: 4800,
    breakdown: buildBreakdown({Sage: 2000, Ecru: 1600, 'Washed black': 1200}),
    targetPrice: '4.20',
    drawing: ['tee', '#8FA58A'],
  },
  piquePolo: {
    title: 'Tipped piqué polo',
    category: 'polos',
    brief:
      '220 gsm cotton piqué with a flat-knit tipped collar and a three-button placket. Tonal embroidery on the left chest. Shrinkage under 4% after three washes.',
    quantity: 3000,
    breakdown: buildBreakdown({Navy: 1800, White: 1200}),
    targetPrice: '6.80',
    drawing: ['polo', '#27365B'],
  },
  canvasTote: {
    title: 'Canvas tote 12 oz 帆布袋',
    kind: 'catalog',
    workMode: 'ready_stock',
    category: 'bags',
    brief:
      'Natural 12 oz canvas, 38 × 42 cm, from stock. No print. 100 to a carton.\n本白 12 安帆布，38 × 42 cm，现货不印花，每箱 100 个。',
    quantity: 2000,
    targetPrice: '9.80',
    currency: 'CNY',
    drawing: ['tote', '#D9C8A5'],
  },
  fleeceHoodie: {
    title: 'Heavyweight fleece hoodie',
    category: 'hoodies',
    brief:
      '420 gsm brushed-back fleece with a double-layer hood, kangaroo pocket and 2×2 rib. Embroidered chest logo and screen-printed back. Send a size M sample before cutting bulk.',
    quantity: 2400,
    breakdown: buildBreakdown({'Forest green': 1400, 'Heather grey': 1000}),
    targetPrice: '12.50',
    drawing: ['hoodie', '#2F5D4A'],
  },
  oxfordShirt: {
    title: 'Washed oxford button-down',
    category: 'shirts',
    brief:
      '140 gsm yarn-dyed oxford, enzyme washed. Single-needle side seams, 18 stitches to the inch.',
    quantity: 1800,
    breakdown: buildBreakdown({'Sky blue': 1000, White: 800}),
    targetPrice: '8.90',
    drawing: ['shirt', '#A9C4E4'],
  },
  merinoSweater: {
    title: '美利奴羊毛圆领毛衫 Merino crew',
    category: 'knitwear',
    brief:
      '12 针平针，100% 美利奴羊毛 2/48 支，全成型套口。抗起球 3–4 级。\n12-gauge jersey in 2/48 merino, fully fashioned. Pilling grade 3–4.',
    quantity: 1500,
    breakdown: buildBreakdown({'驼色 Camel': 900, '炭灰 Charcoal': 600}),
    targetPrice: '118.00',
    currency: 'CNY',
    drawing: ['sweater', '#B98B5A'],
  },
  wovenLabel: {
    title: '主唛织唛 Woven neck labels',
    workMode: 'materials',
    category: 'trims',
    brief:
      '高密度织唛，50 × 18 mm，两端折，再生涤纶。\nHigh-density damask, 50 × 18 mm, end fold, recycled polyester.',
    quantity: 200_000,
    targetPrice: '13.50',
    priceBasis: 1000,
    drawing: ['label', '#1F2937'],
  },
  twillCap: {
    title: 'Six-panel twill cap',
    category: 'headwear',
    brief: 'Unstructured washed twill with a brass slider and flat front embroidery.',
    quantity: 1200,
    targetPrice: '3.10',
    drawing: ['cap', '#B4533A'],
  },
  blankTee: {
    title: '纯棉空白T恤 Blank tee 200 gsm',
    kind: 'catalog',
    workMode: 'ready_stock',
    category: 't_shirts',
    brief: '现货，不换标，独立包装。\nFrom stock with the original labels, individually bagged.',
    quantity: 600,
    breakdown: buildBreakdown({Black: 400, White: 200}),
    targetPrice: '18.50',
    currency: 'CNY',
    drawing: ['tee', '#2B2D33'],
  },
  crewSocks: {
    title: 'Ribbed crew socks',
    category: 'socks',
    brief:
      '168-needle combed cotton rib with a terry sole and a hand-linked toe. One paper band per pair.',
    quantity: 10_000,
    unit: 'pairs',
    targetPrice: '0.85',
    drawing: ['socks', '#D6A53C'],
  },
  coachJacket: {
    title: 'Recycled nylon coach jacket',
    category: 'outerwear',
    brief:
      '70D recycled nylon with a PFC-free water-repellent finish, mesh lining and matt press studs.',
    quantity: 900,
    breakdown: buildBreakdown({Olive: 900}),
    targetPrice: '14.00',
    drawing: ['jacket', '#5C6340'],
  },
  linenDress: {
    title: 'Linen midi dress',
    category: 'dresses',
    brief: '165 gsm washed linen with French seams and side pockets.',
    quantity: 1100,
    targetPrice: '13.20',
    currency: 'EUR',
    drawing: ['dress', '#C9776B'],
  },
  stretchChino: {
    title: 'Tapered stretch chino',
    category: 'trousers',
    brief: '98/2 cotton twill, 260 gsm, garment dyed. Corozo buttons and bound inner seams.',
    quantity: 2000,
    breakdown: buildBreakdown({Stone: 1200, Navy: 800}, WAIST_SIZE_RATIOS),
    targetPrice: '10.40',
    drawing: ['trousers', '#B8A888'],
  },
};
