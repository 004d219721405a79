import {PALETTES} from './palettes';

/** The Seamlane mark: an S-shaped lane with a running stitch along its centre line. */
export const MARK = {
  size: 96,
  cornerRadius: 24,
  path: 'M67 26H41a11 11 0 0 0 0 22h14a11 11 0 0 1 0 22H29',
  laneWidth: 14,
  stitchWidth: 2.5,
  stitchDashes: '5 5.85',
};

export function renderMarkSvg(): string {
  const {primary, onPrimary} = PALETTES.light;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${MARK.size} ${MARK.size}" fill="none" stroke-linecap="round">
<rect width="${MARK.size}" height="${MARK.size}" rx="${MARK.cornerRadius}" fill="${primary}"/>
<path d="${MARK.path}" stroke="${onPrimary}" stroke-width="${MARK.laneWidth}"/>
<path d="${MARK.path}" stroke="${primary}" stroke-width="${MARK.stitchWidth}" stroke-dasharray="${MARK.stitchDashes}"/>
</svg>`;
}
