import {EMPTY_TECH_PACK} from '@seamlane/contract/tech-packs';
import {round} from 'es-toolkit';

const LETTER_SIZES = ['S', 'M', 'L', 'XL'];
const CM_PER_INCH = 2.54;

/** Each row is `[point, value of the first size, increment per size, tolerance]`. */
function gradeMeasurements(rows, {sizes = LETTER_SIZES, cmPerUnit = 1} = {}) {
  return rows.flatMap(([point, firstValue, increment, tolerance]) =>
    sizes.map((size, index) => ({
      point,
      size,
      valueCm: round((firstValue + index * increment) * cmPerUnit, 6),
      tolCm: round(tolerance * cmPerUnit, 6),
    })),
  );
}

function buildComponents(...rows) {
  return rows.map(([name, specification, colour, placement]) => ({
    name,
    specification,
    colour,
    placement,
  }));
}

const LABELS = buildComponents(
  ['Main label', 'Damask woven, 50 × 25 mm, end fold', 'Navy and ecru', 'Centre back neck'],
  [
    'Care label',
    'Printed satin, 30 × 60 mm, with size and batch number',
    'White',
    'Left side seam, 10 cm above hem',
  ],
);

function buildBrandArtwork(fileIds) {
  return [
    {fileId: fileIds.wovenLabel, source: 'woven_label', caption: 'Main label, 50 × 25 mm'},
    {fileId: fileIds.vectorOriginal, source: 'original'},
  ];
}

function buildChestLogo(fileIds, method, widthMm) {
  return {
    fileId: fileIds.peaks,
    method,
    placement: 'Left chest',
    widthMm,
    heightMm: Math.round(widthMm / 1.5),
    colour: 'Ecru and rust',
  };
}

export function buildHoodiePack(fileIds) {
  return {
    fit: 'Relaxed, with dropped shoulders and a boxy body. Base size M.\nMeasure flat, after one wash.',
    measurements: gradeMeasurements([
      ['Chest', 56, 3, 1],
      ['Body length', 68, 2, 1],
      ['Shoulder', 54, 2.5, 1],
      ['Sleeve length', 58, 1.5, 1],
      ['Hem, relaxed', 46, 3, 1],
      ['Cuff opening', 9, 0.5, 0.5],
      ['Hood height', 36, 0.5, 1],
      ['Pocket width at lower edge', 35, 1, 0.5],
    ]),
    materials: buildComponents(
      [
        'Fleece',
        '80% cotton, 20% polyester, 420 gsm, brushed back',
        'Forest green, heather grey',
        'Body, sleeves, hood',
      ],
      ['Rib', '2×2, 97% cotton, 3% elastane, 450 gsm', 'To match', 'Cuffs and hem'],
    ),
    trims: buildComponents(
      ['Drawcord', 'Round cotton, 6 mm × 130 cm, dipped tips', 'Ecru', 'Hood'],
      ['Eyelets', 'Nickel-free brass, 10 mm', 'Silver', 'Hood front'],
    ),
    labels: LABELS,
    construction: [
      'Seams: four-thread overlock, 12 stitches to the inch.',
      'Armholes, cuffs and hem: twin-needle coverstitch.',
      'Hood: two layers of self fabric, crossed over by 2 cm at the front.',
    ].join('\n'),
    logos: [
      buildChestLogo(fileIds, 'embroidery', 60),
      {
        fileId: fileIds.wordmark,
        method: 'screen_print',
        placement: 'Centre back, 30 cm below neck',
        widthMm: 280,
        heightMm: 56,
        colour: 'Ecru',
      },
      {
        fileId: fileIds.badge,
        method: 'woven_patch',
        placement: 'Left upper sleeve',
        widthMm: 55,
        heightMm: 55,
      },
      {
        fileId: fileIds.neckPrint,
        method: 'heat_transfer',
        placement: 'Inside hood edge',
        widthMm: 45,
        colour: 'Rust',
      },
    ],
    artwork: [
      {
        fileId: fileIds.hoodieMockUp,
        source: 'generated',
        caption: 'Chest logo, 19 cm below shoulder',
      },
      ...buildBrandArtwork(fileIds),
    ],
  };
}

export function reviseHoodiePack(content) {
  return {
    ...content,
    measurements: content.measurements.map(entry =>
      entry.point === 'Chest' ? {...entry, valueCm: entry.valueCm + 2} : entry,
    ),
    trims: content.trims.map(trim =>
      trim.name === 'Eyelets' ? {...trim, colour: 'Matt black'} : trim,
    ),
    construction: `${content.construction}\nPocket: bartack all four corners of the openings.`,
  };
}

export function buildSweaterPack(fileIds) {
  return {
    ...EMPTY_TECH_PACK,
    fit: '合体版型，基码 M。洗水后平铺测量。\nRegular fit, base size M. Measure flat after washing.',
    measurements: gradeMeasurements([
      ['胸宽 Chest', 50, 2.5, 1],
      ['衣长 Length', 66, 2, 1],
      ['肩宽 Shoulder', 40, 1.5, 0.5],
      ['袖长 Sleeve', 62, 1, 1],
      ['领宽 Neck', 17, 0.5, 0.5],
    ]),
    materials: buildComponents([
      '羊毛纱 Merino yarn',
      '100% 美利奴羊毛，2/48 支，19.5 微米，防缩处理',
      '驼色、炭灰',
      '全身',
    ]),
    labels: LABELS,
    construction: '12 针平针，全成型收针，套口缝合。\n领口、袖口、下摆 1×1 罗纹，加氨纶丝。',
    logos: [
      {
        fileId: fileIds.peaks,
        method: 'embroidery',
        placement: '左袖口 Left cuff',
        widthMm: 18,
        heightMm: 12,
        colour: '配色线',
      },
    ],
    artwork: buildBrandArtwork(fileIds),
  };
}

export function buildShirtPack(fileIds) {
  return {
    ...EMPTY_TECH_PACK,
    fit: 'Classic fit with a box pleat and a curved hem. Specified in inches.',
    measurements: gradeMeasurements(
      [
        ['Chest', 21, 1.5, 0.375],
        ['Back length', 29.5, 0.75, 0.375],
        ['Yoke', 17.25, 0.75, 0.25],
        ['Sleeve from centre back', 33, 1, 0.375],
        ['Collar, buttoned', 15, 0.875, 0.125],
      ],
      {cmPerUnit: CM_PER_INCH},
    ),
    materials: buildComponents([
      'Oxford',
      '100% cotton, 140 gsm, yarn dyed',
      'Sky blue, white',
      'All panels',
    ]),
    trims: buildComponents([
      'Buttons',
      '18L four-hole, 11 and one spare',
      'Pearl',
      'Placket and cuffs',
    ]),
    labels: LABELS,
    construction: 'Single-needle side seams, 18 stitches to the inch.\nEnzyme wash after sewing.',
    artwork: buildBrandArtwork(fileIds),
  };
}

export function buildCapPack(fileIds) {
  return {
    ...EMPTY_TECH_PACK,
    fit: 'Unstructured, low profile, with a pre-curved peak.',
    measurements: gradeMeasurements(
      [
        ['Circumference', 58, 0, 1],
        ['Crown height', 11.5, 0, 0.5],
        ['Peak length', 7, 0, 0.3],
      ],
      {sizes: ['One size']},
    ),
    materials: buildComponents(['Twill', '100% cotton, 270 gsm, washed', 'Rust', 'Crown and peak']),
    trims: buildComponents(['Slider', 'Brass, 20 mm', 'Antique', 'Back strap']),
    logos: [
      {
        fileId: fileIds.peaks,
        method: 'embroidery',
        placement: 'Centre front',
        widthMm: 66,
        heightMm: 44,
        colour: 'Navy',
      },
    ],
  };
}

export function buildTeePack(fileIds) {
  return {
    ...EMPTY_TECH_PACK,
    fit: 'Regular fit with set-in sleeves. Measure after garment dyeing.',
    measurements: gradeMeasurements([
      ['Chest', 49, 3, 1],
      ['Body length', 70, 2, 1],
      ['Shoulder', 44, 2, 1],
      ['Sleeve length', 20, 1, 0.5],
      ['Neck width', 18, 0.5, 0.5],
    ]),
    materials: buildComponents([
      'Jersey',
      '100% organic combed cotton, 180 gsm',
      'Sage, ecru, washed black',
      'Body and sleeves',
    ]),
    labels: LABELS,
    construction: 'Shoulder-to-shoulder tape.\nHem and sleeves: 2 cm twin-needle coverstitch.',
    logos: [buildChestLogo(fileIds, 'screen_print', 75)],
    artwork: [
      {fileId: fileIds.badge, source: 'uploaded', caption: 'Polybag sticker, 40 mm'},
      ...buildBrandArtwork(fileIds),
    ],
  };
}

export function buildPoloPack(fileIds) {
  return {
    ...buildTeePack(fileIds),
    fit: 'Regular fit with 5 cm side vents.',
    materials: buildComponents([
      'Piqué',
      '100% cotton, 220 gsm',
      'Navy, white',
      'Body and sleeves',
    ]),
    trims: buildComponents(
      ['Collar', 'Flat knit with 3 mm tipping', 'Rust tipping', 'Neck'],
      ['Buttons', '18L two-hole, three', 'To match', 'Placket'],
    ),
    logos: [buildChestLogo(fileIds, 'embroidery', 30)],
  };
}
