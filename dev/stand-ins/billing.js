import { createUnavailableBilling } from '../../frontend/services/billing';
import { createFakeBilling } from '../../frontend/test/fakes/billing';

const OPTIONS_BY_MODE = {
  owned: { isOwned: true },
  cancelled: { buyResult: 'cancelled' },
  pending: { buyResult: 'pending' },
  offline: { isOffline: true },
};

export function createDevBilling(mode) {
  return mode === 'unavailable'
    ? createUnavailableBilling()
    : createFakeBilling(OPTIONS_BY_MODE[mode]);
}
