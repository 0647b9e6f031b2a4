import countries from '../../assets/countries/countries.json';
import {
  finishCountries,
  openCountries,
  readAllNotifications,
} from '../../dev/public/apiClient.mjs';
import { test } from '../support/fixtures';
import { openMap } from '../support/map';
import { captureScreen } from './captureScreen';

const THIRTY_CODES =
  'FR IT GB NL GR MA EG ES PT DE AT CH CZ HR MT IE NO TR US MX CU DO JM BB LC AW BS JP TH IN';
const FORTY_CODES = `${THIRTY_CODES} BE DK SE PL HU SI PR MQ GP TT`;

const VIEWS = {
  europe: {},
  caribbean: { centerIso2: 'VI', scale: 10 },
  world: { centerIso2: 'TD', scale: 0.3 },
};

const openAll = ({ alex, sam }, codes) => openCountries([alex, sam], codes);

const STATES = {
  empty: async () => {},
  '30-open': (couple) => openAll(couple, THIRTY_CODES.split(' ')),
  '245-open': (couple) =>
    openAll(
      couple,
      countries.map(({ iso2 }) => iso2),
    ),
  '40-half': async ({ alex, sam }) => {
    for (const [index, iso2] of FORTY_CODES.split(' ').entries()) {
      await finishCountries(index % 2 === 0 ? sam : alex, [iso2]);
    }
    await readAllNotifications(alex);
  },
};

for (const [stateName, setUpState] of Object.entries(STATES)) {
  test(`world map: ${stateName}`, async ({ couple, openPhone }) => {
    test.slow();
    await setUpState(couple);
    for (const [viewName, view] of Object.entries(VIEWS)) {
      const page = await openMap(openPhone, couple.alex, view);
      await page.waitForLoadState('networkidle');
      await captureScreen(page, `world-map-${viewName}-${stateName}`);
      await page.close();
    }
  });
}
