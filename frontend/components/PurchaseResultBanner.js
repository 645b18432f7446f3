import Banner from './Banner';

const SUCCESS = { tone: 'correct', icon: 'checkmark-circle' };
const INFORMATION = { tone: 'primary', icon: 'information-circle' };
const WARNING = { tone: 'warning', icon: 'warning' };

const BANNERS = {
  purchased: { ...SUCCESS, message: 'Thank you! The full version is unlocked.' },
  restored: { ...SUCCESS, message: 'Your purchase is restored.' },
  cancelled: { ...INFORMATION, message: "Purchase cancelled. You weren't charged." },
  pending: {
    ...INFORMATION,
    message: 'The purchase is waiting for approval. It unlocks once it is approved.',
  },
  notFound: {
    ...INFORMATION,
    message:
      'No purchase to restore. Check that this device uses the store account that bought it.',
  },
  unavailable: {
    ...INFORMATION,
    message:
      "The store isn't available in this version of SumTick. You weren't charged, and addition stays free.",
  },
  failed: { ...WARNING, message: "That didn't go through. Check your connection and try again." },
};

export default function PurchaseResultBanner({ result }) {
  return <Banner {...BANNERS[result]} />;
}
