import * as yup from 'yup';

export const INVITE_CODE_LENGTH = 8;

const CODE_IN_MESSAGE_PATTERN = /\b[A-Z]{4}-[A-Z]{4}\b/;

export const inviteCodeFormSchema = yup.object({
  code: yup
    .string()
    .required('Enter the code from your partner')
    .length(INVITE_CODE_LENGTH, 'Enter all 8 letters'),
});

/** The letters of a typed code, or of the code inside a pasted invitation message. */
export function normalizeInviteCode(text) {
  const codeText = text.match(CODE_IN_MESSAGE_PATTERN)?.[0] ?? text;
  return codeText
    .toUpperCase()
    .replace(/[^A-Z]/g, '')
    .slice(0, INVITE_CODE_LENGTH);
}

export function createInvitationMessage(code) {
  const groupedCode = `${code.slice(0, 4)}-${code.slice(4)}`;
  return `Let's scratch off the world together on Twofoil. Sign in and enter my code: ${groupedCode}`;
}
