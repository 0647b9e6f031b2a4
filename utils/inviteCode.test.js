import { createInvitationMessage, normalizeInviteCode } from './inviteCode';

test.each(['kmrtbewz', ' KMRT bewz ', 'kmrt-bewz', createInvitationMessage('KMRTBEWZ')])(
  'reads the code from "%s"',
  (text) => {
    expect(normalizeInviteCode(text)).toBe('KMRTBEWZ');
  },
);
