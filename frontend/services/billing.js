/**
 * The interface that a store adapter implements.
 *
 * @typedef {object} Billing
 * @property {() => Promise<{ fullVersion: boolean }>} getEntitlement Rejects when the store cannot
 *   be asked.
 * @property {() => Promise<'purchased' | 'cancelled' | 'pending' | 'unavailable'>} buy Rejects when
 *   the purchase fails.
 * @property {() => Promise<'restored' | 'notFound' | 'unavailable'>} restore Rejects when the
 *   lookup fails.
 */

/** @returns {Billing} The adapter of a build that is connected to no store. */
export function createUnavailableBilling() {
  return {
    getEntitlement: () => Promise.reject(new Error('No store adapter is configured')),
    buy: async () => 'unavailable',
    restore: async () => 'unavailable',
  };
}
