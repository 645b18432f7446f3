import { INVALID_ADDRESS_MESSAGE, isValidAddress, parseAddressList } from './emailAddress';
import { countCodePoints, hasControlCharacter } from './text';

export const MAX_RECIPIENT_COUNT = 5;
export const MAX_NOTE_LENGTH = 500;

export function createEmailDraft(test, profile) {
  return {
    profileId: profile.id,
    testId: test.id,
    selectedAddresses: profile.lastRecipients,
    typedAddresses: '',
    note: '',
    hasAttachment: false,
  };
}

export function listDraftAddresses({ selectedAddresses, typedAddresses }) {
  return [...new Set([...selectedAddresses, ...parseAddressList(typedAddresses)])];
}

/** Returns the message that explains what is wrong with the draft's addresses, or null. */
export function getAddressesError(draft) {
  const addresses = listDraftAddresses(draft);
  if (!addresses.every(isValidAddress)) {
    return INVALID_ADDRESS_MESSAGE;
  }
  if (addresses.length > MAX_RECIPIENT_COUNT) {
    return `You can send to ${MAX_RECIPIENT_COUNT} addresses at most`;
  }
  return null;
}

/** Trims the note and replaces control characters, other than line feeds, with spaces. */
export function normalizeNote(note) {
  return [...note.replaceAll('\r\n', '\n')]
    .map((character) => (character !== '\n' && hasControlCharacter(character) ? ' ' : character))
    .join('')
    .trim();
}

export function getNoteError({ note }) {
  return countCodePoints(note.trim()) > MAX_NOTE_LENGTH
    ? `Use ${MAX_NOTE_LENGTH} characters or fewer`
    : null;
}

export function isDraftValid(draft) {
  return listDraftAddresses(draft).length > 0 && !getAddressesError(draft) && !getNoteError(draft);
}
