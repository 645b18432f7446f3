import { useNavigation } from '@react-navigation/native';

import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Header from '../../../components/Header';
import ListRow from '../../../components/ListRow';
import OutboxMessageCard from '../../../components/OutboxMessageCard';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import { useRecipientStore } from '../../../stores';

const TITLES = {
  queued: 'Waiting in the Outbox',
  sending: 'Just a moment',
  sent: 'On its way!',
  failed: "It didn't go out",
};

/** What Email Results shows after Send. */
export default function EmailStatus({ message }) {
  const navigation = useNavigation();
  const { recipients, addRecipient } = useRecipientStore();
  const newAddresses = message.to.filter(
    (address) => !recipients.some(({ email }) => email === address),
  );

  return (
    <Screen
      header={<Header title="Email Results" />}
      footer={<Button label="Done" onPress={() => navigation.goBack()} />}
    >
      <OutboxMessageCard message={message} />
      {newAddresses.length > 0 && message.delivery !== 'refused' && (
        <Section title="Save for next time?">
          {newAddresses.map((email) => (
            <ListRow key={email} title={email}>
              <Button
                label="Save"
                accessibleLabel={`Save ${email}`}
                variant="secondary"
                isSmall
                onPress={() => addRecipient({ email, label: '' })}
              />
            </ListRow>
          ))}
        </Section>
      )}
      <EmptyState
        title={TITLES[message.status]}
        message="You can find this email later in Settings, under Outbox."
      />
    </Screen>
  );
}
