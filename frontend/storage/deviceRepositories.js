import { APP_SETTINGS_KEY, ENTITLEMENT_KEY, OUTBOX_KEY, RECIPIENTS_KEY } from './keys';
import { createSetChange } from './writeQueue';

/** A repository for a record of which the device holds one. */
function createSingletonRepository(database, { key, isValid, initialValue }) {
  return {
    read: async () => (await database.readRecord(key, isValid)) ?? initialValue,
    isUnreadable: () => database.isUnreadable(key),
    save: (value) => database.commit([createSetChange(key, value)]),
  };
}

export function createAppSettingsRepository(database) {
  return createSingletonRepository(database, {
    key: APP_SETTINGS_KEY,
    isValid: (value) => typeof value.soundOn === 'boolean',
    initialValue: { soundOn: true, adultUserId: null, pendingSignIn: null },
  });
}

export function createEntitlementRepository(database) {
  return createSingletonRepository(database, {
    key: ENTITLEMENT_KEY,
    isValid: (value) => typeof value.fullVersion === 'boolean',
    initialValue: { fullVersion: false, verifiedAt: null },
  });
}

export function createRecipientRepository(database) {
  return createSingletonRepository(database, {
    key: RECIPIENTS_KEY,
    isValid: (value) => value.every((recipient) => typeof recipient.email === 'string'),
    initialValue: [],
  });
}

export function createOutboxRepository(database) {
  return createSingletonRepository(database, {
    key: OUTBOX_KEY,
    isValid: (value) => value.messages.every((message) => Array.isArray(message.to)),
    initialValue: { messages: [], draft: null },
  });
}
