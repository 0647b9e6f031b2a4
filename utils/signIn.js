import * as yup from 'yup';
import { getErrorCode, getErrorMessage } from './api/errors';
import { createTextSchema } from './validation';

export const PASSCODE_LENGTH = 6;

const DETAILS_BY_ERROR_CODE = {
  invalid_passcode: 'That passcode is wrong or has expired.',
  invalid_request: 'Check the e-mail address.',
};

export const emailFormSchema = yup.object({
  email: createTextSchema('EmailAddress')
    .required('Enter your e-mail address')
    .email("That doesn't look like an e-mail address"),
});

export const passcodeFormSchema = yup.object({
  code: yup.string().required('Enter the passcode').length(PASSCODE_LENGTH, 'Enter all 6 digits'),
});

/** The digits of a typed or pasted passcode. */
export function normalizePasscode(text) {
  return text.replace(/\D/g, '').slice(0, PASSCODE_LENGTH);
}

export function describeSignInFailure(error) {
  return {
    title: 'Sign-in failed, try again',
    message: DETAILS_BY_ERROR_CODE[getErrorCode(error)] ?? getErrorMessage(error),
  };
}
