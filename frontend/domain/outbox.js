/** State transitions of an OutboxEmail. */
import { listDraftAddresses, normalizeNote } from './emailDraft';
import { getErrorMessage } from './errorMessages';
import { formatResultTitle } from './formatting';

const RETRY_DELAYS_MS = [1, 5, 30, 30].map((minutes) => minutes * 60 * 1000);
const MAX_ATTEMPT_COUNT = RETRY_DELAYS_MS.length + 1;

// These keep the stored outbox under 1 MB.
const MAX_UNDELIVERED_COUNT = 100;
const MAX_DELIVERED_COUNT = 100;

export function createMessage({ draft, summary, adult, nowMs, createId }) {
  return {
    id: createId(),
    testId: draft.testId,
    profileId: draft.profileId,
    adultUserId: adult.adultUserId,
    adultEmail: adult.email,
    createdAt: new Date(nowMs).toISOString(),
    title: formatResultTitle(summary),
    to: listDraftAddresses(draft),
    note: normalizeNote(draft.note),
    summary,
    hasAttachment: draft.hasAttachment,
    status: 'queued',
    attempts: 0,
    lastAttemptAtMs: null,
    wasOffline: false,
    lastError: null,
    idempotencyKey: createId(),
    emailId: null,
    /** @type {'pending' | 'delivered' | 'refused' | 'unknown' | null} The result after a 200. */
    delivery: null,
  };
}

/** Returns how long a queued message waits for its next attempt. */
export function getRetryDelayMs({ attempts, lastAttemptAtMs, wasOffline }, { nowMs, isOnline }) {
  if (lastAttemptAtMs === null || nowMs < lastAttemptAtMs || (wasOffline && isOnline)) {
    return 0;
  }
  return Math.max(0, lastAttemptAtMs + RETRY_DELAYS_MS[attempts - 1] - nowMs);
}

export function markAccepted(message, emailId) {
  const attempts = message.attempts + 1;
  return { ...message, status: 'sent', attempts, lastError: null, emailId, delivery: 'pending' };
}

/** @param {{ status: number | null, code: string }} error */
export function markAttemptFailed(message, error, { nowMs, wasOffline }) {
  if (error.status === 401) {
    return { ...message, status: 'queued', lastAttemptAtMs: null };
  }
  const attempts = message.attempts + 1;
  const isTemporary = error.code === 'no_response' || error.status >= 500;
  return {
    ...message,
    status: isTemporary && attempts < MAX_ATTEMPT_COUNT ? 'queued' : 'failed',
    attempts,
    lastAttemptAtMs: nowMs,
    wasOffline,
    lastError: getErrorMessage(error.code),
  };
}

/** Applies the server's delivery status. After a refusal, `to` holds the refused addresses. */
export function applyDeliveryStatus(message, { emailId, status, failedRecipients }) {
  if (message.emailId !== emailId || message.delivery !== 'pending' || status === 'pending') {
    return message;
  }
  if (status === 'failed') {
    const othersText = failedRecipients.length < message.to.length ? ' Everyone else got it.' : '';
    const lastError = `Couldn't deliver to ${failedRecipients.join(', ')}.${othersText}`;
    return { ...message, status: 'failed', delivery: 'refused', to: failedRecipients, lastError };
  }
  return { ...message, delivery: status, note: '', summary: null };
}

/** Keeps the idempotency key unless the server confirmed that delivery failed. */
export function requeueMessage(message, createId) {
  if (message.status !== 'failed' && message.status !== 'queued') {
    return message;
  }
  return {
    ...message,
    status: 'queued',
    attempts: 0,
    lastAttemptAtMs: null,
    lastError: null,
    idempotencyKey: message.delivery === 'refused' ? createId() : message.idempotencyKey,
    emailId: null,
    delivery: null,
  };
}

const isDelivered = (message) => ['delivered', 'unknown'].includes(message.delivery);

export function isOutboxFull(messages) {
  return messages.filter((message) => !isDelivered(message)).length >= MAX_UNDELIVERED_COUNT;
}

/** Drops the oldest delivered messages beyond the limit. */
export function pruneMessages(messages) {
  const expiredMessages = new Set(messages.filter(isDelivered).slice(0, -MAX_DELIVERED_COUNT));
  return messages.filter((message) => !expiredMessages.has(message));
}
