import {drawGarment, renderPng, type GarmentKind} from './drawings';

// The marks of the fictional brand KALVIA. Letters are strokes, so they need no installed font.
const NAVY = '#1B2A41';
const ECRU = '#F4EFE6';
const RUST = '#C8643B';

const wrapSvg = (width, height, markup) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${width * 4}" height="${height * 4}" viewBox="0 0 ${width} ${height}">${markup}</svg>`;
const transformMarkup = (markup, x, y, scale) =>
  `<g transform="translate(${x} ${y}) scale(${scale})">${markup}</g>`;

/** 168 × 30 */
const drawWordmark = colour =>
  `<path d="M0 0v30M20 0L2 17M8 12l13 18M32 30L45 0l13 30M37 21h16M71 0v30h18M93 0l13 30L119 0M131 0v30M142 30L155 0l13 30M147 21h16" fill="none" stroke="${colour}" stroke-width="5" stroke-linecap="round" stroke-linejoin="round"/>`;
/** 120 × 80 */
const drawPeaks = colour =>
  `<circle cx="94" cy="17" r="13" fill="${RUST}"/><path d="M0 80L44 8l24 40 14-18 38 50ZM44 26L32 46l9-4 6 7 7-6Z" fill="${colour}" fill-rule="evenodd"/>`;
/** 200 × 200 */
const BADGE = `<circle cx="100" cy="100" r="96" fill="${NAVY}"/>
  <circle cx="100" cy="100" r="87" fill="none" stroke="${ECRU}" stroke-width="2" stroke-dasharray="5 4"/>
  ${transformMarkup(drawPeaks(ECRU), 49, 44, 0.85)}${transformMarkup(drawWordmark(ECRU), 50, 128, 0.6)}`;

const WOVEN_LABEL = `<rect width="240" height="120" fill="${NAVY}"/>
  ${transformMarkup(drawPeaks(ECRU), 87, 20, 0.55)}${transformMarkup(drawWordmark(ECRU), 61, 78, 0.7)}
  <path d="M120 0v120" stroke="#888" stroke-opacity=".2" stroke-width="240" stroke-dasharray=".6 1.2"/>
  <path d="M12 0v120M228 0v120" stroke="${ECRU}" stroke-dasharray="5 3"/>`;

const PEAKS_EPS = `%!PS-Adobe-3.0 EPSF-3.0
%%BoundingBox: 0 0 120 80
0.78 0.39 0.23 setrgbcolor 94 63 13 0 360 arc fill
0.11 0.16 0.25 setrgbcolor 0 0 moveto 44 72 lineto 68 32 lineto 82 50 lineto 120 0 lineto closepath fill
%%EOF
`;

async function createPngFile(name, width, height, markup) {
  return new File([await renderPng(wrapSvg(width, height, markup))], name);
}

export async function drawBrandFiles() {
  return {
    peaks: await createPngFile(
      'kalvia-peaks.png',
      140,
      100,
      transformMarkup(drawPeaks(NAVY), 10, 10, 1),
    ),
    wordmark: await createPngFile(
      'kalvia-wordmark.png',
      188,
      50,
      transformMarkup(drawWordmark(NAVY), 10, 10, 1),
    ),
    neckPrint: await createPngFile(
      'kalvia-neck-print.png',
      188,
      50,
      transformMarkup(drawWordmark(RUST), 10, 10, 1),
    ),
    badge: await createPngFile('kalvia-badge.png', 200, 200, BADGE),
    wovenLabel: await createPngFile('main-label.png', 240, 120, WOVEN_LABEL),
    vectorOriginal: new File([PEAKS_EPS], 'kalvia-peaks-master.eps'),
  };
}

/** Returns the garment with the chest logo in position and its distance from the shoulder. */
export async function drawPlacementMockUp(kind: GarmentKind, colour: string) {
  const overlay = `${transformMarkup(drawPeaks(ECRU), 224, 138, 0.28)}
    <path d="M218 132h46v34h-46ZM241 132V82M235 82h12" fill="none" stroke="#FF5A7A" stroke-dasharray="3 2"/>`;
  return new File([await drawGarment(kind, colour, overlay)], `${kind}-logo-placement.png`);
}
