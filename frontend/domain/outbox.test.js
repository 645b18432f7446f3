import { createSequentialId } from '../test/builders';
import { getRetryDelayMs, pruneMessages, requeueMessage } from './outbox';
import { createRange } from './range';

test('keeps the 100 newest delivered messages and every undelivered one', () => {
  const queuedMessage = { id: 'queued', delivery: null };
  const deliveredMessages = createRange(1, 101).map((id) => ({ id, delivery: 'delivered' }));

  expect(pruneMessages([queuedMessage, ...deliveredMessages])).toEqual([
    queuedMessage,
    ...deliveredMessages.slice(1),
  ]);
});

test('retries at once when the device clock was set back', () => {
  expect(getRetryDelayMs({ attempts: 3, lastAttemptAtMs: 86_400_000 }, { nowMs: 0 })).toBe(0);
});

test('keeps the idempotency key on Retry when the server may have accepted the message', () => {
  const message = { status: 'failed', delivery: null, idempotencyKey: 'first-key' };

  expect(requeueMessage(message, createSequentialId).idempotencyKey).toBe('first-key');
});
