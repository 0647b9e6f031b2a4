import { getCountry } from './countries';

function getUniqueValues(entries, payloadField) {
  return [...new Set(entries.map(({ payload }) => payload[payloadField]))];
}

function describeTurns(entries, partnerName) {
  const iso2s = getUniqueValues(entries, 'iso2');
  const isOnlyAsking = entries.every(({ type }) => type === 'askScratch');
  if (iso2s.length > 1) {
    return isOnlyAsking
      ? {
          title: `${partnerName} asks you to scratch ${iso2s.length} countries`,
          detail: iso2s.map((iso2) => getCountry(iso2).name).join(', '),
          href: `/countries/${iso2s[0]}`,
        }
      : {
          title: `Your turn in ${iso2s.length} countries`,
          detail: `${partnerName} has been scratching.`,
          href: '/countries?filter=myTurn',
        };
  }
  const { name } = getCountry(iso2s[0]);
  const href = `/countries/${iso2s[0]}`;
  return isOnlyAsking
    ? { title: `${partnerName} asks you to scratch ${name}`, detail: 'Tap to take a look.', href }
    : { title: `Your turn in ${name}`, detail: `${partnerName} scratched it. You're next.`, href };
}

function describeOpenings(entries) {
  const iso2s = getUniqueValues(entries, 'iso2');
  return iso2s.length > 1
    ? {
        title: `${iso2s.length} countries are open!`,
        detail: "You've both scratched them.",
        href: '/countries?filter=open',
      }
    : {
        title: `${getCountry(iso2s[0]).name} is open!`,
        detail: "You've both scratched it.",
        href: `/countries/${iso2s[0]}`,
      };
}

function describeComments(entries, partnerName) {
  const { iso2, memoryId } = entries.at(-1).payload;
  const memoryCount = getUniqueValues(entries, 'memoryId').length;
  return {
    title: `${partnerName} commented on ${memoryCount > 1 ? `${memoryCount} memories` : 'a memory'}`,
    detail: `In your ${getCountry(iso2).name} album.`,
    href: `/memories/${memoryId}`,
  };
}

const BANNER_GROUPS = [
  { types: ['yourTurn', 'askScratch'], describe: describeTurns },
  { types: ['comment'], describe: describeComments },
  { types: ['opened'], describe: describeOpenings },
];

/**
 * The next banner for a list of `{ type, payload }` notifications, or null. All notifications of
 * a kind become one banner, and its `types` name the ones that it stands for.
 */
export function getNextBanner(entries, partnerName) {
  for (const { types, describe } of BANNER_GROUPS) {
    const groupEntries = entries.filter(({ type }) => types.includes(type));
    if (groupEntries.length > 0) return { types, ...describe(groupEntries, partnerName) };
  }
  return null;
}
