import { useNavigation } from '@react-navigation/native';

import ActionRow from '../../../components/ActionRow';
import Section from '../../../components/Section';
import SignOutRow from '../../../components/SignOutRow';
import { formatShortList } from '../../../domain/formatting';
import { getRecipientName } from '../../../domain/recipients';
import { useAccountStore, useOutboxStore, useRecipientStore } from '../../../stores';

/** "1 queued, 2 failed" */
function formatOutboxCounts(messages) {
  return ['queued', 'sending', 'failed']
    .map((status) => ({
      status,
      count: messages.filter((message) => message.status === status).length,
    }))
    .filter(({ count }) => count > 0)
    .map(({ status, count }) => `${count} ${status}`)
    .join(', ');
}

export default function EmailSection() {
  const navigation = useNavigation();
  const recipients = useRecipientStore((state) => state.recipients);
  const messages = useOutboxStore((state) => state.messages);
  const session = useAccountStore((state) => state.session);

  return (
    <Section title="Email">
      <ActionRow
        icon="people"
        title="Saved recipients"
        subtitle={formatShortList(recipients.map(getRecipientName)) || 'None yet'}
        onPress={() => navigation.navigate('Recipients')}
      />
      <ActionRow
        icon="paper-plane"
        title="Outbox"
        subtitle={formatOutboxCounts(messages) || 'Nothing waiting'}
        onPress={() => navigation.navigate('Outbox')}
      />
      <ActionRow
        icon="person"
        title={session ? 'Account' : 'Sign in'}
        subtitle={session?.email ?? 'Needed only to email results'}
        onPress={() => navigation.navigate(session ? 'Account' : 'SignIn')}
      />
      {session && <SignOutRow />}
    </Section>
  );
}
