import sharp from 'sharp';

const CANVAS_SIZE = 400;
const OUTPUT_PIXELS = 800;

const drawPanel = path => `<path d="${path}" class="panel"/><path d="${path}" fill="url(#light)"/>`;
const drawShade = path => `<path d="${path}" fill="#000" opacity=".2"/>`;
const drawSeam = path => `<path d="${path}" class="seam"/>`;
const drawStitch = path => `<path d="${path}" class="stitch"/>`;
const drawButtons = (x, yValues) =>
  yValues
    .map(
      y => `<circle cx="${x}" cy="${y}" r="2.8" fill="#F4EFE6" stroke="#0005" stroke-width=".6"/>`,
    )
    .join('');
/** Adds the mirror image of `markup` across the vertical centre line. */
const mirrorMarkup = markup =>
  `${markup}<g transform="translate(${CANVAS_SIZE}) scale(-1 1)">${markup}</g>`;
const drawRib = (left, right, top, bottom) =>
  `<path d="M${left} ${(top + bottom) / 2}H${right}" stroke="#000" opacity=".16" stroke-width="${bottom - top}" stroke-dasharray="1 2.6"/>`;

const SHORT_SLEEVE_BODY =
  drawPanel(
    'M166 66Q200 76 234 66L290 86Q318 112 346 158L304 184 282 156Q279 250 285 338Q200 346 115 338Q121 250 118 156L96 184 54 158Q82 112 110 86Z',
  ) +
  mirrorMarkup(drawSeam('M110 86Q124 120 118 156') + drawStitch('M59 151L100 177')) +
  drawStitch('M116 329Q200 337 284 329');
const LONG_SLEEVE_BODY =
  mirrorMarkup(
    drawPanel('M116 96Q88 112 76 170L52 312 84 320 124 180Z') + drawSeam('M55 294L89 302'),
  ) +
  drawPanel(
    'M168 76Q200 86 232 76L284 96Q274 140 280 178L277 340Q200 346 123 340L120 178Q126 140 116 96Z',
  );
const RIB_HEM = drawSeam('M123 320Q200 326 277 320') + drawRib(125, 276, 324, 341);
const drawCrewNeck = top =>
  drawShade(`M168 ${top}q32 10 64 0q-4 30-32 30t-32-30Z`) +
  drawSeam(`M168 ${top}q4 30 32 30t32-30M160 ${top + 3}q6 36 40 36t40-36`) +
  `<rect x="192" y="${top + 9}" width="16" height="9" fill="#F4EFE6"/>`;
const drawCollar = top =>
  drawPanel(`M170 ${top}q30-7 60 0l-30 40Z`) +
  drawShade(`M174 ${top + 4}q26 2 52 0l-26 36Z`) +
  mirrorMarkup(drawPanel(`M170 ${top}q8 24 30 40l-24 20q-16-22-17-46Z`));
const SOCK =
  drawPanel('M176 60h62v178q8 34-18 52l-84 54q-30 12-40-12q-6-20 14-34l56-44q10-10 10-30Z') +
  drawRib(178, 237, 61, 96) +
  '<path d="M177 108h60M177 122h60" stroke="#F4EFE6" stroke-width="6"/>' +
  drawShade('M238 238q8 34-18 52q-18-30 18-52ZM136 344q-30 12-40-12q-6-20 14-34q28 14 26 46Z');

const GARMENTS = {
  tee: SHORT_SLEEVE_BODY + drawCrewNeck(66),
  polo:
    SHORT_SLEEVE_BODY +
    drawSeam('M191 96v66h18V96') +
    drawCollar(56) +
    drawButtons(200, [110, 128, 146]),
  hoodie:
    LONG_SLEEVE_BODY +
    RIB_HEM +
    drawSeam('M164 240h72q6 32 24 44v26H140v-26q18-12 24-44Z') +
    drawPanel('M200 128Q150 112 148 74Q154 32 200 30T252 74Q250 112 200 128Z') +
    drawShade('M200 122Q168 102 168 74Q176 54 200 54T232 74Q232 102 200 122Z') +
    mirrorMarkup(
      '<path d="M186 120q-5 30-1 62" fill="none" stroke="#F4EFE6" stroke-width="3.4" stroke-linecap="round"/>',
    ),
  shirt:
    LONG_SLEEVE_BODY +
    drawSeam('M192 106v237M208 106v237M226 152h36v36l-18 7-18-7Z') +
    drawStitch('M226 160h36M123 334Q200 340 277 334') +
    drawCollar(64) +
    drawButtons(200, [122, 160, 198, 236, 274, 312]),
  jacket:
    LONG_SLEEVE_BODY +
    drawSeam([142, 182, 222, 262, 302].map(y => `M122 ${y}q78 10 156 0`).join('')) +
    mirrorMarkup(drawSeam('M80 152l42 10M72 196l44 11M64 244l38 10M152 246l-10 48')) +
    drawPanel('M166 54q34 8 68 0l4 36q-38 20-76 0Z') +
    '<path d="M200 58v285" stroke="#D7D9DC" stroke-width="4" stroke-dasharray="1.6 1"/><rect x="196" y="70" width="8" height="18" rx="3" fill="#D7D9DC"/>',
  trousers:
    drawPanel('M142 42h116q16 50 16 100l4 220h-56L200 150 178 362h-56l4-220q0-50 16-100Z') +
    drawSeam('M137 60h126M200 60v90') +
    drawStitch('M214 60v52q0 12-14 16') +
    mirrorMarkup(drawSeam('M166 60q-4 32-36 38M160 42v20') + drawStitch('M123 352h55')) +
    drawButtons(200, [51]),
  dress:
    drawPanel(
      'M160 42l18-4q22 50 44 0l18 4q-2 40 12 58l-14 62q42 90 66 186q-104 30-208 0q24-96 66-186l-14-62q14-18 12-58Z',
    ) +
    drawShade('M161 156q39 7 78 0l3 14q-42 8-84 0Z') +
    mirrorMarkup(drawSeam('M178 176q-20 90-34 180M193 178l-8 182')) +
    drawStitch('M98 340q102 30 204 0'),
  sweater:
    LONG_SLEEVE_BODY +
    RIB_HEM +
    drawCrewNeck(76) +
    drawSeam(
      [156, 200, 244]
        .map(x => `M${x} 126${'q12 12 0 24'.repeat(8)}M${x} 126${'q-12 12 0 24'.repeat(8)}`)
        .join(''),
    ),
  cap:
    drawPanel('M96 232Q92 108 200 104T304 232Q200 206 96 232Z') +
    drawPanel('M96 232Q200 196 304 232Q326 274 312 298Q200 256 88 298Q74 274 96 232Z') +
    drawSeam('M200 104v110') +
    mirrorMarkup(drawSeam('M200 104Q136 128 134 221')) +
    drawStitch('M90 284Q200 244 310 284M90 270Q200 232 310 270') +
    drawPanel('M188 104a12 7 0 0 1 24 0Z'),
  tote:
    drawPanel('M148 156Q146 46 200 46T252 156H238Q240 60 200 60T162 156Z') +
    drawPanel('M102 148h196l-6 204H108Z') +
    drawStitch('M103 168h194M108 344h184') +
    mirrorMarkup(drawStitch('M148 150v34h14v-34M148 168l14 16M162 168l-14 16')),
  socks: `<g transform="translate(-14 -8)">${SOCK}</g><g transform="translate(72 8)">${SOCK}</g>`,
  label:
    drawPanel('M60 132h280v136H60Z') +
    drawStitch('M74 134v132M326 134v132') +
    '<g fill="none" stroke="#F4EFE6" stroke-width="6" stroke-linejoin="round"><path d="M156 208l30-46 18 26 12-16 28 36Z"/><path d="M136 230h128" stroke-dasharray="22 6"/><path d="M168 246h64" stroke-width="3"/></g>',
  fabric:
    drawPanel(`M92 92h226v224${'l-7 9-7-9'.repeat(16)}Z`) +
    drawRib(120, 318, 93, 315) +
    drawShade('M116 92h22v224h-22Z') +
    drawPanel('M68 86q28-16 56 0v236q-28 16-56 0Z') +
    '<ellipse cx="96" cy="86" rx="11" ry="4" fill="#C9B08A"/>',
};

export type GarmentKind = keyof typeof GARMENTS;

export function renderPng(svg: string): Promise<Buffer> {
  return sharp(Buffer.from(svg)).png().toBuffer();
}

/** Returns a flat-lay PNG in the CSS colour `colour`. `overlay` is SVG markup on a 400 × 400 canvas. */
export function drawGarment(kind: GarmentKind, colour: string, overlay = ''): Promise<Buffer> {
  return renderPng(`<svg xmlns="http://www.w3.org/2000/svg" width="${OUTPUT_PIXELS}" height="${OUTPUT_PIXELS}" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">
    <style>
      .panel {fill: ${colour}; stroke: #000; stroke-opacity: .32; stroke-linejoin: round}
      .seam {fill: none; stroke: #000; stroke-opacity: .3; stroke-width: 1.2}
      .stitch {fill: none; stroke: #999; stroke-opacity: .8; stroke-width: .9; stroke-dasharray: 3 2}
    </style>
    <linearGradient id="light" x2="1" y2=".6">
      <stop stop-color="#FFF" stop-opacity=".16"/><stop offset=".5" stop-color="#FFF" stop-opacity="0"/>
      <stop offset=".5" stop-opacity="0"/><stop offset="1" stop-opacity=".12"/>
    </linearGradient>
    <filter id="shadow"><feDropShadow dy="4" stdDeviation="4" flood-opacity=".2"/></filter>
    <rect width="100%" height="100%" fill="#F1EFEA"/>
    <g filter="url(#shadow)">${GARMENTS[kind]}</g>${overlay}
  </svg>`);
}
