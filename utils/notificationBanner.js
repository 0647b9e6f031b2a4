import { getCountry } from './countries';

function getUniqueValues(entries, payloadField) {
  return [...new Set(entries.map(({ payload }) => payload[payloadField]))];
}

function describeAsks(entries, { partnerName }) {
  const iso2s = getUniqueValues(entries, 'iso2');
  const names = iso2s.map((iso2) => getCountry(iso2).name);
  const isSingle = iso2s.length === 1;
  return {
    title: `${partnerName} asks you to scratch ${isSingle ? names[0] : `${names.length} countries`}`,
    detail: isSingle ? 'Tap to take a look.' : names.join(', '),
    href: `/countries/${iso2s[0]}`,
  };
}

function describeTurns(entries, { partnerName, myTurnCount }) {
  const iso2s = getUniqueValues(entries, 'iso2');
  // The notifications can arrive before the states that `myTurnCount` comes from.
  const waitingCount = Math.max(iso2s.length, myTurnCount);
  return iso2s.length > 1
    ? {
        title: `Your turn in ${waitingCount} countries`,
        detail: `${partnerName} has been scratching.`,
        href: '/countries?filter=myTurn',
      }
    : {
        title: `Your turn in ${getCountry(iso2s[0]).name}`,
        detail: `${partnerName} scratched it. You're next.`,
        href: `/countries/${iso2s[0]}`,
      };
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

function describeComments(entries, { partnerName }) {
  const { iso2, memoryId } = entries.at(-1).payload;
  const memoryCount = getUniqueValues(entries, 'memoryId').length;
  return {
    title: `${partnerName} commented on ${memoryCount > 1 ? `${memoryCount} memories` : 'a memory'}`,
    detail: `In your ${getCountry(iso2).name} album.`,
    href: `/memories/${memoryId}`,
  };
}

// In the order in which their banners show.
const DESCRIBERS_BY_TYPE = {
  askScratch: describeAsks,
  yourTurn: describeTurns,
  comment: describeComments,
  opened: describeOpenings,
};

/**
 * The next banner for a list of `{ type, payload }` notifications, or null. All notifications of
 * one `type` become one banner. `context` is `{ partnerName, myTurnCount }`.
 */
export function getNextBanner(entries, context) {
  for (const [type, describeEntries] of Object.entries(DESCRIBERS_BY_TYPE)) {
    const typeEntries = entries.filter((entry) => entry.type === type);
    if (typeEntries.length > 0) return { type, ...describeEntries(typeEntries, context) };
  }
  return null;
}

/** Whether the screen at `pathname` already shows what `banner` reports. */
export function isBannerRedundant({ type, href }, pathname) {
  if (type === 'opened') return pathname === '/opened' || pathname === `${href}/scratch`;
  // The end of a scratch offers the next country.
  if (type === 'yourTurn') return pathname.endsWith('/scratch');
  return type === 'comment' && pathname === href;
}
