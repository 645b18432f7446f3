const MAX_ADDRESS_LENGTH = 254;
const MAX_LOCAL_PART_LENGTH = 64;

// The server applies the same rule: ASCII, an unquoted local part and a dotted domain.
const ATOM = "[a-z0-9!#$%&'*+/=?^_`{|}~-]+";
const DOMAIN_LABEL = '[a-z0-9](?:[a-z0-9-]{0,61}[a-z0-9])?';
const TOP_LEVEL_LABEL = '[a-z][a-z0-9-]{0,61}[a-z0-9]';
const ADDRESS_PATTERN = new RegExp(
  `^${ATOM}(?:\\.${ATOM})*@(?:${DOMAIN_LABEL}\\.)+${TOP_LEVEL_LABEL}$`,
);
// Mail software would decode a local part that contains this to a different address.
const ENCODED_WORD_START = '=?';
// An entry as mail programs copy it: Ana Rivera <ana@example.com>
const NAMED_ADDRESS_PATTERN = /(?:^|[\s,;])(?:"[^"]*" *|[^<>@,;\n"]*)<([^<>]*)>/g;

export const INVALID_ADDRESS_MESSAGE = 'Enter a valid email address, like name@example.com';

export function normalizeAddress(text) {
  return text.trim().toLowerCase();
}

/** @param address A normalized address. */
export function isValidAddress(address) {
  return (
    address.length <= MAX_ADDRESS_LENGTH &&
    address.indexOf('@') <= MAX_LOCAL_PART_LENGTH &&
    !address.includes(ENCODED_WORD_START) &&
    ADDRESS_PATTERN.test(address)
  );
}

/** Returns the distinct normalized entries of a typed or pasted list, valid or not. */
export function parseAddressList(text) {
  const entries = text.replace(NAMED_ADDRESS_PATTERN, ' $1 ').split(/[\s,;]+/);
  return [...new Set(entries.filter(Boolean).map(normalizeAddress))];
}
