import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Header from '../../../components/Header';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import SwitchRow from '../../../components/SwitchRow';
import TextField from '../../../components/TextField';
import {
  createEmailDraft,
  getNoteError,
  isDraftValid,
  listDraftAddresses,
  MAX_NOTE_LENGTH,
} from '../../../domain/emailDraft';
import { isOutboxFull } from '../../../domain/outbox';
import { createResultSummary } from '../../../domain/resultSummary';
import { countCodePoints } from '../../../domain/text';
import useRequest from '../../../hooks/useRequest';
import useUnsavedChangesGuard from '../../../hooks/useUnsavedChangesGuard';
import {
  useAccountStore,
  useAdultGateStore,
  useNetworkStore,
  useOutboxStore,
  useStudentStore,
} from '../../../stores';
import RecipientsField from './RecipientsField';
import SummaryPreview from './SummaryPreview';

export default function EmailForm({ test, profile, onQueued }) {
  const navigation = useNavigation();
  const session = useAccountStore((state) => state.session);
  const isOffline = useNetworkStore((state) => state.isConnected === false);
  const requestAdultAccess = useAdultGateStore((state) => state.requestAdultAccess);
  const updateProfiles = useStudentStore((state) => state.updateProfiles);
  const { messages, draft: savedDraft, saveDraft, enqueueMessage } = useOutboxStore();
  const [draft, setDraft] = useState(
    savedDraft?.testId === test.id ? savedDraft : createEmailDraft(test, profile),
  );
  const { runRequest } = useRequest();
  const summary = createResultSummary(test, profile);
  const isFull = isOutboxFull(messages);
  useUnsavedChangesGuard(draft.note !== '' || draft.typedAddresses !== '');

  // The stored draft only has to survive a kill while the adult is in the mail app.
  useEffect(() => () => saveDraft(null), [saveDraft]);

  const updateDraft = (fields) => setDraft({ ...draft, ...fields });

  function handleSignIn() {
    saveDraft(draft);
    navigation.navigate('SignIn');
  }

  async function sendDraft() {
    if (await requestAdultAccess()) {
      updateProfiles([profile.id], { lastRecipients: listDraftAddresses(draft) });
      onQueued(enqueueMessage({ draft, summary, adult: session }));
    }
  }

  const footer = (
    <Button
      label={session ? 'Send' : 'Sign in to send'}
      icon="paper-plane"
      disabled={!isDraftValid(draft) || isFull}
      onPress={session ? () => runRequest(sendDraft) : handleSignIn}
    />
  );

  return (
    <Screen
      header={<Header title="Email Results" subtitle={session && `From ${session.email}`} />}
      footer={footer}
    >
      {isOffline && (
        <Banner
          icon="cloud-offline"
          message={
            session
              ? "You're offline. This email will wait in the Outbox."
              : "You're offline. Connect to sign in."
          }
        />
      )}
      {isFull && (
        <Banner
          tone="warning"
          message="The Outbox is full. Remove an unsent email first."
          action={{ label: 'Outbox', onPress: () => navigation.navigate('Outbox') }}
        />
      )}
      <Card>
        <RecipientsField draft={draft} onChange={updateDraft} />
        <TextField
          label="Note (optional)"
          counter={`${countCodePoints(draft.note.trim())}/${MAX_NOTE_LENGTH}`}
          error={getNoteError(draft)}
          multiline
          value={draft.note}
          onChangeText={(note) => updateDraft({ note })}
        />
      </Card>
      <Section>
        <SwitchRow
          icon="document-attach"
          title="Attach printable page"
          subtitle="The same results as a PDF"
          value={draft.hasAttachment}
          onChange={(hasAttachment) => updateDraft({ hasAttachment })}
        />
      </Section>
      <SummaryPreview summary={summary} profile={profile} />
    </Screen>
  );
}
