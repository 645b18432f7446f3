import { INVALID_ADDRESS_MESSAGE, isValidAddress } from './emailAddress';

export const MAX_LABEL_LENGTH = 40;

/** A list of more recipients than this gets a search field. */
export const SEARCH_THRESHOLD = 8;

export function getRecipientName({ label, email }) {
  return label || email;
}

/** Returns the message that explains why `recipient.email` cannot be saved, or null. */
export function getRecipientError({ id, email }, savedRecipients) {
  if (!isValidAddress(email)) {
    return INVALID_ADDRESS_MESSAGE;
  }
  if (savedRecipients.some((saved) => saved.email === email && saved.id !== id)) {
    return 'This address is already saved';
  }
  return null;
}

export function searchRecipients(recipients, query) {
  const term = query.trim().toLowerCase();
  return recipients.filter(({ label, email }) => `${label} ${email}`.toLowerCase().includes(term));
}
