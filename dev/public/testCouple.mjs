import { finishCountries, openCountries, pairAccounts, signIn } from './apiClient.mjs';
import { postSampleMemories } from './sampleMemories.mjs';

const OPEN_ISO2S = ['FR', 'GB', 'NL', 'IT', 'GR', 'MA', 'EG', 'IN', 'JP'];

/** Signs in the two test logins. On first use it pairs them and gives them a map and an album. */
export async function seedTestCouple(apiUrl) {
  const alex = await signIn(apiUrl, { email: 'alex@example.com', displayName: 'Alex' });
  const sam = await signIn(apiUrl, { email: 'sam@example.com', displayName: 'Sam' });
  if (!alex.coupleId && !sam.coupleId) await pairAccounts(alex, sam);

  const { states } = await alex.request('GET', '/states');
  if (states.length === 0 && alex.coupleId === sam.coupleId) {
    await alex.request('PUT', '/couples/anniversary', { anniversary: '2023-09-25' });
    await openCountries([alex, sam], OPEN_ISO2S);
    await postSampleMemories({ alex, sam });
    await finishCountries(sam, ['ES']);
    await finishCountries(alex, ['NO']);
  }
  return [alex, sam];
}
