import useAdultNavigation from '../hooks/useAdultNavigation';
import useMessageStatus from '../hooks/useMessageStatus';
import { useOutboxStore } from '../stores';
import ActionRow from './ActionRow';
import Section from './Section';

function StatusRow({ message }) {
  const openAdultScreen = useAdultNavigation();
  const { chip } = useMessageStatus(message);
  return (
    <ActionRow
      icon={chip.icon}
      iconTone={chip.tone}
      title="Results email"
      subtitle={chip.label}
      onPress={() => openAdultScreen('Outbox')}
    />
  );
}

/** The status of a test's latest email. It shows no address, as students see it too. */
export default function TestEmailStatus({ testId }) {
  const latestMessage = useOutboxStore((state) =>
    state.messages.findLast((message) => message.testId === testId),
  );
  if (!latestMessage) {
    return null;
  }
  return (
    <Section>
      <StatusRow message={latestMessage} />
    </Section>
  );
}
