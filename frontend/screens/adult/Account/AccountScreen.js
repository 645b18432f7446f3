import Card from '../../../components/Card';
import DeleteSection from '../../../components/DeleteSection';
import EmptyState from '../../../components/EmptyState';
import Header from '../../../components/Header';
import ListRow from '../../../components/ListRow';
import RequestErrorBanner from '../../../components/RequestErrorBanner';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import SignOutRow from '../../../components/SignOutRow';
import useDeleteConfirmation from '../../../hooks/useDeleteConfirmation';
import useRequest from '../../../hooks/useRequest';
import { useAccountStore, useOutboxStore } from '../../../stores';
import PasswordCard from './PasswordCard';

export default function AccountScreen({ navigation }) {
  const { session, deleteAccount } = useAccountStore();
  const removeMessages = useOutboxStore((state) => state.removeMessages);
  const confirmDeletion = useDeleteConfirmation();
  const { isPending, errorCode, runRequest } = useRequest();

  async function handleDelete() {
    const isConfirmed = await confirmDeletion({
      title: 'Delete your account?',
      message:
        "Your address and unsent emails will be deleted. Students and tests stay on this device. This can't be undone.",
    });
    if (isConfirmed && (await runRequest(deleteAccount))) {
      removeMessages(({ adultUserId }) => adultUserId === session.adultUserId);
    }
  }

  if (!session) {
    return (
      <Screen header={<Header title="Account" />}>
        <EmptyState
          title="You're signed out"
          message="You need an account only to email results."
          action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={<Header title="Account" />}
      footer={
        errorCode && errorCode !== 'unauthorized' && <RequestErrorBanner errorCode={errorCode} />
      }
    >
      <Card tone="primary">
        <ListRow
          icon="person"
          iconTone="surface"
          title={session.email}
          subtitle="Recipients see this address and can reply to it."
        />
      </Card>
      <PasswordCard />
      <Section>
        <SignOutRow />
      </Section>
      <DeleteSection title="Delete account" disabled={isPending} onPress={handleDelete} />
    </Screen>
  );
}
