import { useNavigation } from '@react-navigation/native';

import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Header from '../../../components/Header';
import ListRow from '../../../components/ListRow';
import OutboxMessageCard from '../../../components/OutboxMessageCard';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import useMessageStatus from '../../../hooks/useMessageStatus';
import { useRecipientStore } from '../../../stores';

const TITLES = {
  queued: 'Waiting in the Outbox',
  sending: 'Just a moment',
  sent: 'On its way!',
  failed: 'This email needs you',
};

/** What Email Results shows after Send. */
export default function EmailStatus({ message }) {
  const navigation = useNavigation();
  const { recipients, addRecipient } = useRecipientStore();
  const { chip } = useMessageStatus(message);
  const newAddresses = message.to.filter(
    (address) => !recipients.some(({ email }) => email === address),
  );

  return (
    <Screen
      header={<Header title="Email Results" />}
      footer={<Button label="Done" onPress={() => navigation.goBack()} />}
    >
      <Banner
        tone={chip.tone}
        icon={chip.icon}
        title={TITLES[message.status]}
        message="Find it later in Settings, under Outbox."
      />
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
    </Screen>
  );
}
