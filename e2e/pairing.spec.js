import { UNPAIRED_BANNER } from './support/countries';
import {
  createAccount,
  expect,
  getButton,
  getRecordedCalls,
  getText,
  test,
} from './support/fixtures';

async function enterCode(phone, code) {
  await phone.getByRole('tab', { name: 'Enter code' }).tap();
  await phone.getByLabel("Your partner's code").fill(code);
  await getButton(phone, 'Connect').tap();
}

async function readOwnCode(phone) {
  const label = await phone.getByLabel(/^Your code/).getAttribute('aria-label');
  return label.replace('Your code: ', '').replaceAll(' ', '');
}

test('acceptance check 1: Scratch opens Pairing for an unpaired user', async ({ openPhone }) => {
  const phone = await openPhone(await createAccount('Alex'));

  await getText(phone, /^Algeria$/i).tap({ force: true });
  await getButton(phone, 'Scratch').tap();

  await expect(getText(phone, 'One of you creates a code, the other enters it.')).toBeVisible();
});

test('acceptance check 2: a code in lowercase pairs both users', async ({ openPhone }) => {
  const alexPhone = await openPhone(await createAccount('Alex'));
  const samPhone = await openPhone(await createAccount('Sam'));
  await getText(alexPhone, UNPAIRED_BANNER).tap();
  await getText(samPhone, UNPAIRED_BANNER).tap();

  await enterCode(samPhone, (await readOwnCode(alexPhone)).toLowerCase());

  for (const phone of [alexPhone, samPhone]) {
    await expect(getText(phone, 'Where have you been together?')).toBeVisible();
    await expect(getText(phone, UNPAIRED_BANNER)).toBeHidden();
  }
});

test('acceptance check 3: an expired code and an own code are rejected', async ({ openPhone }) => {
  const sam = await createAccount('Sam');
  const { code: expiredCode } = await sam.request('POST', '/couples/code');
  await sam.request('POST', '/dev/expire-invite', { code: expiredCode });
  const phone = await openPhone(await createAccount('Alex'), { path: '/pairing' });
  const ownCode = await readOwnCode(phone);

  await enterCode(phone, expiredCode);
  await expect(getText(phone, 'Code not valid')).toBeVisible();

  await enterCode(phone, ownCode);
  await expect(getText(phone, 'This is your own code')).toBeVisible();
});

test('pairs when the whole shared message is pasted', async ({ openPhone }) => {
  const alexPhone = await openPhone(await createAccount('Alex'), { path: '/pairing' });
  const samPhone = await openPhone(await createAccount('Sam'), { path: '/pairing' });
  await getButton(alexPhone, 'Share code').tap();
  const [{ message }] = await getRecordedCalls(alexPhone, 'shareText');

  await enterCode(samPhone, message);

  await expect(getText(samPhone, 'You and Alex are connected')).toBeVisible();
});

test('explains notifications after pairing', async ({ openPhone }) => {
  const { code } = await (await createAccount('Sam')).request('POST', '/couples/code');
  const phone = await openPhone(await createAccount('Alex'), {
    path: '/pairing',
    preferences: { hasSeenNotificationPrompt: false },
  });

  await enterCode(phone, code);

  await expect(getButton(phone, 'Allow notifications')).toBeVisible();
});
