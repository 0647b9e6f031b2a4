import { continents, countries } from 'countries-list';

// AC and TA are reserved codes that ISO 3166-1 lists under SH. The others are uninhabited.
const EXCLUDED_CODES = ['AC', 'TA', 'BV', 'HM', 'IO', 'TF', 'UM'];

const NAME_OVERRIDES = {
  AX: 'Åland Islands',
  BL: 'Saint Barthélemy',
  BQ: 'Caribbean Netherlands',
  CC: 'Cocos Islands',
  CD: 'DR Congo',
  CI: "Côte d'Ivoire",
  CV: 'Cape Verde',
  CW: 'Curaçao',
  GS: 'South Georgia',
  RE: 'Réunion',
  ST: 'São Tomé and Príncipe',
  TL: 'Timor-Leste',
};

// The packages' aliases include colonial and contested names, so this table replaces them. It also
// has the destinations that travellers name instead of the country.
const ALIASES = {
  AE: ['UAE', 'Emirates', 'Dubai', 'Abu Dhabi'],
  AQ: ['South Pole'],
  BL: ['St Barts', 'St Barths'],
  BN: ['Brunei Darussalam'],
  BQ: ['Bonaire', 'Sint Eustatius', 'Saba'],
  CC: ['Keeling Islands'],
  CD: ['Democratic Republic of the Congo', 'DRC', 'Congo-Kinshasa'],
  CG: ['Congo', 'Congo-Brazzaville'],
  CI: ['Ivory Coast'],
  CL: ['Easter Island'],
  CN: ["People's Republic of China"],
  CV: ['Cabo Verde'],
  CZ: ['Czech Republic'],
  DE: ['Deutschland'],
  EC: ['Galápagos'],
  ES: ['España', 'Canary Islands', 'Mallorca', 'Ibiza'],
  FK: ['Malvinas'],
  FM: ['Federated States of Micronesia'],
  FR: ['Corsica'],
  GB: ['UK', 'Great Britain', 'England', 'Scotland', 'Wales', 'Northern Ireland'],
  GR: ['Crete', 'Santorini'],
  GS: ['South Sandwich Islands'],
  ID: ['Bali'],
  IE: ['Éire'],
  IT: ['Italia', 'Sicily', 'Sardinia'],
  KG: ['Kyrgyz Republic'],
  KP: ['DPRK'],
  KR: ['Korea', 'Republic of Korea'],
  LA: ['Lao PDR'],
  MM: ['Burma'],
  MO: ['Macau'],
  NL: ['Holland'],
  NZ: ['Aotearoa'],
  PF: ['Tahiti', 'Bora Bora'],
  PS: ['West Bank', 'Gaza'],
  PT: ['Madeira', 'Azores'],
  RU: ['Russian Federation'],
  SH: ['Ascension Island', 'Tristan da Cunha'],
  SZ: ['Swaziland'],
  TL: ['East Timor'],
  TR: ['Turkey'],
  TZ: ['Zanzibar'],
  US: ['USA', 'US', 'America', 'United States of America', 'Hawaii', 'Alaska'],
  VA: ['Holy See'],
  VG: ['BVI'],
  VI: ['USVI'],
};

/** Returns `{ iso2, name, aliases, continent }` for every entry, sorted by name. */
export function buildCountryList() {
  return Object.entries(countries)
    .filter(([iso2]) => !EXCLUDED_CODES.includes(iso2))
    .map(([iso2, country]) => ({
      iso2,
      name: NAME_OVERRIDES[iso2] ?? country.name,
      aliases: ALIASES[iso2] ?? [],
      continent: continents[country.continent],
    }))
    .sort((first, second) => first.name.localeCompare(second.name, 'en'));
}
