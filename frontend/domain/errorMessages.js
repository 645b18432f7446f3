const ERROR_MESSAGES = {
  daily_limit_reached: 'Daily email limit reached',
  invalid_code: "That code isn't right, or it has expired. Check it, or send a new email.",
  invalid_credentials:
    "That email and password don't match. Try again, or sign in with an email link.",
  invalid_link: 'That sign-in link has expired or was already used. Send a new email.',
  invalid_request: "SumTick's server couldn't accept this. Check what you entered.",
  no_response: "Couldn't reach SumTick. Check your connection and try again.",
  not_configured: "Email isn't available in this version of SumTick.",
  payload_too_large: 'The printable page is too large to attach.',
  pdf_failed: "Couldn't make the printable page. Free up some space and try again.",
  rate_limited: 'Too many tries. Please wait a while and try again.',
  reauthentication_required: 'For your security, sign in again before you set a password.',
  unauthorized: 'Your sign-in has ended. Please sign in again.',
};

/** Returns the user's text for the `code` of an ApiError. */
export function getErrorMessage(code) {
  return ERROR_MESSAGES[code] ?? 'SumTick is having trouble right now. Please try again later.';
}
