/**
 * A store that charges nothing. Each option is also a field that can be changed later.
 *
 * @param {'purchased' | 'cancelled' | 'pending' | 'unavailable'} options.buyResult
 * @returns {import('../../services/billing').Billing}
 */
export function createFakeBilling({
  isOwned = false,
  isOffline = false,
  buyResult = 'purchased',
} = {}) {
  function assertOnline() {
    if (billing.isOffline) {
      throw new Error('The store is unreachable');
    }
  }

  const billing = {
    isOwned,
    isOffline,
    buyResult,

    async getEntitlement() {
      assertOnline();
      return { fullVersion: billing.isOwned };
    },

    async buy() {
      assertOnline();
      billing.isOwned ||= billing.buyResult === 'purchased';
      return billing.buyResult;
    },

    async restore() {
      assertOnline();
      return billing.isOwned ? 'restored' : 'notFound';
    },
  };
  return billing;
}
