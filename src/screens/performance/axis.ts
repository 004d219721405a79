import type {Language} from '@seamlane/contract';

/** Hermes on iOS has no compact notation in `Intl.NumberFormat`. Largest unit first. */
const COMPACT_UNITS: Record<Language, {size: number; suffix: string}[]> = {
  en: [
    {size: 1e9, suffix: 'B'},
    {size: 1e6, suffix: 'M'},
    {size: 1e3, suffix: 'K'},
  ],
  zh: [
    {size: 1e8, suffix: '亿'},
    {size: 1e4, suffix: '万'},
  ],
};

/** Returns the smallest axis maximum that holds `largestValue` and whose half has one significant digit. */
export function calculateAxisMaximum(largestValue: number): number {
  const half = Math.max(1, largestValue / 2);
  const magnitude = 10 ** Math.floor(Math.log10(half));
  return 2 * Math.ceil(half / magnitude) * magnitude;
}

export function formatTick(value: number, language: Language): string {
  const unit = COMPACT_UNITS[language].find(({size}) => value >= size);
  return unit ? `${value / unit.size}${unit.suffix}` : String(value);
}
