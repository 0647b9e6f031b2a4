// A client for a dev server's public API, shared by couple.html and the end-to-end tests.

async function sendRequest(url, { method, body, token }) {
  const response = await fetch(url, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${url} answered ${response.status}: ${text}`);
  return text ? JSON.parse(text) : null;
}

export async function fetchPasscode(apiUrl, email) {
  const url = `${apiUrl}/dev/passcode?${new URLSearchParams({ email })}`;
  return (await sendRequest(url, { method: 'GET' })).passcode;
}

/** Signs in and resolves to an account whose `request(method, path, body)` acts as that user. */
export async function signIn(apiUrl, { email, displayName }) {
  await sendRequest(`${apiUrl}/auth/code`, { method: 'POST', body: { email } });
  const body = { email, code: await fetchPasscode(apiUrl, email) };
  const { token } = await sendRequest(`${apiUrl}/auth/verify`, { method: 'POST', body });
  const request = (method, path, body) => sendRequest(apiUrl + path, { method, body, token });

  let me = await request('GET', '/me');
  if (displayName && !me.user.hasChosenName) me = await request('PATCH', '/me', { displayName });
  return { id: me.user.id, email, token, request, coupleId: me.partner && me.couple.id };
}

export async function pairAccounts(inviter, joiner) {
  const { code } = await inviter.request('POST', '/couples/code');
  const { couple } = await joiner.request('POST', '/couples/join', { code });
  inviter.coupleId = couple.id;
  joiner.coupleId = couple.id;
}

export async function finishCountries(account, iso2s) {
  for (const iso2 of iso2s) {
    await account.request('PUT', `/scratch/${iso2}`, { coupleId: account.coupleId, progress: 1 });
  }
}

export async function readAllNotifications(account) {
  const { notifications } = await account.request('GET', '/notifications');
  await account.request('POST', '/notifications/read', { ids: notifications.map(({ id }) => id) });
}

/** Opens countries as if long ago, leaving no celebration or notification to show. */
export async function openCountries(accounts, iso2s) {
  for (const account of accounts) await finishCountries(account, iso2s);
  for (const account of accounts) {
    await account.request('POST', '/states/celebrated', { coupleId: account.coupleId, iso2s });
    await readAllNotifications(account);
  }
}
