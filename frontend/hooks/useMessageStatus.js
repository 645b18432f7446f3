import { useAccountStore } from '../stores';

const STATUS_CHIPS = {
  queued: { label: 'Queued', icon: 'time', tone: 'primary' },
  sending: { label: 'Sending', icon: 'paper-plane', tone: 'primary' },
  sent: { label: 'Sent', icon: 'checkmark-circle', tone: 'correct' },
  failed: { label: 'Failed', icon: 'alert-circle', tone: 'wrong' },
};
const SIGN_IN_CHIP = { label: 'Sign in to send', icon: 'person', tone: 'warning' };

function describeMessage({ status, delivery, adultUserId, adultEmail }, session) {
  if (status !== 'queued') {
    return delivery === 'unknown' ? 'It is too old to check whether it arrived.' : null;
  }
  if (adultUserId === session?.adultUserId) {
    return 'It will send by itself when SumTick can connect.';
  }
  if (adultEmail === session?.email) {
    return 'The account that wrote it was deleted. Remove it and email the results again.';
  }
  return `It will send when ${adultEmail} signs in.`;
}

/** Returns an OutboxEmail's Chip props and description, and whether its adult must sign in. */
export default function useMessageStatus(message) {
  const session = useAccountStore((state) => state.session);
  const needsSignIn = message.status === 'queued' && message.adultUserId !== session?.adultUserId;
  return {
    needsSignIn,
    chip: needsSignIn ? SIGN_IN_CHIP : STATUS_CHIPS[message.status],
    description: describeMessage(message, session),
  };
}
