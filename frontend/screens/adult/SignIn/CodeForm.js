import { useState } from 'react';
import { StyleSheet } from 'react-native';

import ActionRow from '../../../components/ActionRow';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Header from '../../../components/Header';
import ListRow from '../../../components/ListRow';
import RequestErrorBanner from '../../../components/RequestErrorBanner';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import TextField from '../../../components/TextField';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  getCodeError,
  normalizeCode,
} from '../../../domain/credentials';
import useRequest from '../../../hooks/useRequest';
import { useAccountStore } from '../../../stores';

export default function CodeForm({ email }) {
  const { cancelMagicLink, requestMagicLink, signInWithCode } = useAccountStore();
  const { isPending, errorCode, runRequest } = useRequest();
  const [codeText, setCodeText] = useState('');
  const [lastAction, setLastAction] = useState(null);
  const codeError = getCodeError(codeText);

  function handleSubmit() {
    setLastAction('submit');
    if (!codeError) {
      runRequest(() => signInWithCode(normalizeCode(codeText)));
    }
  }

  async function handleResend() {
    setLastAction(null);
    if (await runRequest(() => requestMagicLink(email))) {
      setCodeText('');
      setLastAction('resend');
    }
  }

  const footer = (
    <>
      {errorCode && <RequestErrorBanner errorCode={errorCode} />}
      {lastAction === 'resend' && (
        <Banner
          tone="correct"
          icon="checkmark-circle"
          message="We sent a new email. Use that one."
        />
      )}
      <Button label="Sign in" isBusy={isPending} onPress={handleSubmit} />
    </>
  );

  return (
    <Screen header={<Header title="Adult Sign-in" />} footer={footer}>
      <Card tone="primary">
        <ListRow
          icon="mail-unread"
          iconTone="surface"
          title="Check your email"
          subtitle={`We sent a link and a code to ${email}. They work for ${CODE_LIFETIME_MINUTES} minutes.`}
        />
      </Card>
      <Card>
        <TextField
          label={`${CODE_LENGTH}-digit code`}
          inputMode="numeric"
          autoComplete="one-time-code"
          hint="Or open the email's link on this device."
          error={lastAction === 'submit' && codeError}
          value={codeText}
          onChangeText={setCodeText}
          onSubmitEditing={handleSubmit}
          style={styles.codeInput}
        />
      </Card>
      <Section>
        <ActionRow
          icon="refresh"
          title="Send a new email"
          hasChevron={false}
          disabled={isPending}
          onPress={handleResend}
        />
        <ActionRow
          icon="swap-horizontal"
          title="Sign in another way"
          hasChevron={false}
          disabled={isPending}
          onPress={cancelMagicLink}
        />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  codeInput: { fontSize: 26, letterSpacing: 4, textAlign: 'center' },
});
