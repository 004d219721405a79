// The server names countries and time zones for the app, because Hermes has no `Intl.DisplayNames`.
import {timeZoneSchema, type Language} from '@seamlane/contract';
import type {OptionList} from '@seamlane/contract/accounts';
import {rawTimeZones} from '@vvo/tzdb';
import {countBy, groupBy, memoize, sortBy, union} from 'es-toolkit';

/** Major apparel exporters, which are listed first. */
const COMMON_COUNTRIES = ['CN', 'BD', 'VN', 'IN', 'TR', 'PK', 'KH', 'ID'];

const zonesByCountry = groupBy(rawTimeZones, zone => zone.countryCode);

export function isCountryCode(code: string): boolean {
  return Object.hasOwn(zonesByCountry, code);
}

/** Maps an alias that a device reports, such as `Asia/Calcutta`, to the name in `listTimeZones`. */
export function canonicalizeTimeZone(timeZone: string): string {
  const listedZone =
    rawTimeZones.find(zone => zone.name === timeZone) ??
    rawTimeZones.find(zone => zone.group.includes(timeZone));
  return listedZone?.name ?? timeZone;
}

export const listCountries = memoize((language: Language): OptionList => {
  const displayNames = new Intl.DisplayNames(language, {type: 'region'});
  const getName = (code: string) => displayNames.of(code) ?? code;
  const sortedCodes = Object.keys(zonesByCountry).sort((first, second) =>
    getName(first).localeCompare(getName(second), language),
  );
  return {
    items: union(COMMON_COUNTRIES, sortedCodes).map(code => ({value: code, label: getName(code)})),
  };
});

function getTimeZoneName(timeZone: string, language: Language): string {
  const parts = new Intl.DateTimeFormat(language, {
    timeZone,
    timeZoneName: 'longGeneric',
  }).formatToParts();
  return parts.find(part => part.type === 'timeZoneName')?.value ?? timeZone;
}

/** Two zones of a country that have the same name are told apart by their largest city. */
function listCountryTimeZones(country: OptionList['items'][number], language: Language) {
  const zones = sortBy(zonesByCountry[country.value] ?? [], ['name'])
    // The package can list a zone that is newer than this Node version's ICU data.
    .filter(zone => timeZoneSchema.safeParse(zone.name).success)
    .map(zone => ({...zone, label: `${country.label} · ${getTimeZoneName(zone.name, language)}`}));
  const labelCounts = countBy(zones, zone => zone.label);
  return zones.map(({name, label, mainCities}) => ({
    value: name,
    label: labelCounts[label] === 1 ? label : `${label} (${mainCities[0]})`,
  }));
}

export const listTimeZones = memoize((language: Language): OptionList => ({
  items: listCountries(language).items.flatMap(country => listCountryTimeZones(country, language)),
}));
