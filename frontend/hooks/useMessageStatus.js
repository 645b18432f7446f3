import { useAccountStore } from '../stores';

const STATUS_CHIPS = {
  queued: { label: 'Queued', icon: 'time', tone: 'primary' },
  sending: { label: 'Sending', icon: 'paper-plane', tone: 'primary' },
  sent: { label: 'Sent', icon: 'checkmark-circle', tone: 'correct' },
  failed: { label: 'Failed', icon: 'alert-circle', tone: 'wrong' },
};
const SIGN_IN_CHIP = { label: 'Sign in to send', icon: 'person', tone: 'warning' };

/** Returns the Chip props for an OutboxEmail, and whether its adult must sign in to send it. */
export default function useMessageStatus(message) {
  const adultUserId = useAccountStore((state) => state.session?.adultUserId);
  const needsSignIn = message.status === 'queued' && message.adultUserId !== adultUserId;
  return { needsSignIn, chip: needsSignIn ? SIGN_IN_CHIP : STATUS_CHIPS[message.status] };
}
