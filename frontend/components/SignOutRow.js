import { useAccountStore } from '../stores';
import ActionRow from './ActionRow';

export default function SignOutRow() {
  const signOut = useAccountStore((state) => state.signOut);
  return (
    <ActionRow
      icon="log-out"
      iconTone="neutral"
      title="Sign out"
      hasChevron={false}
      onPress={signOut}
    />
  );
}
