import type {Language} from '../i18n/texts';
import type {TechPackLogo} from './schemas';

export function formatLogoSize({widthMm, heightMm}: TechPackLogo, language: Language): string {
  if (heightMm !== null) {
    return `${widthMm} × ${heightMm} mm`;
  }
  return {en: `${widthMm} mm wide`, zh: `宽 ${widthMm} mm`}[language];
}

/** Splits the Fit or Construction text into the lines that are compared and marked. */
export function splitTextLines(text: string): string[] {
  return text
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean);
}

export function getTechPackFileName(reference: string, version: number): string {
  return `${reference}-tech-pack-v${version}.pdf`;
}

/** Returns the upper-case extension that stands in for a file without a preview, such as `EPS`. */
export function getFileTypeLabel({name}: {name: string}): string {
  return /\.(\w{1,4})$/.exec(name)?.[1]?.toUpperCase() ?? '';
}
