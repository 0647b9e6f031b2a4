const UNREACHABLE_MESSAGE = "We can't reach Twofoil. Check your connection and try again.";
const DEFAULT_MESSAGE = 'Something went wrong. Try again.';

const MESSAGES_BY_CODE = {
  already_asked: 'Already asked',
  already_paired: "You're already connected with a partner",
  country_not_open: 'Open this country together first',
  country_open: 'This country is already open',
  couple_mismatch: "You're no longer connected with this partner",
  couple_required: 'Connect with your partner first',
  file_too_large: 'This file is too large',
  future_anniversary: "Your anniversary can't be in the future",
  invalid_code: 'Code not valid',
  not_found: "This isn't here any more",
  own_code: 'This is your own code',
  partner_finished: 'Your partner has already scratched it',
  quota_exceeded: 'Your album is full. Delete a few videos to make room.',
  rate_limited: 'Too many tries. Wait a while and try again.',
};

/** The `code` of an API error body, or undefined when the server sent none. */
export function getErrorCode(error) {
  return error?.data?.code;
}

/** The text that the user sees for a failed request. */
export function getErrorMessage(error) {
  if (error?.status === 'FETCH_ERROR' || error?.status === 'TIMEOUT_ERROR') {
    return UNREACHABLE_MESSAGE;
  }
  return MESSAGES_BY_CODE[getErrorCode(error)] ?? DEFAULT_MESSAGE;
}
