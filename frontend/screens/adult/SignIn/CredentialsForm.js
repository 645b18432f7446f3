import { useState } from 'react';

import Button from '../../../components/Button';
import Card from '../../../components/Card';
import EmailField from '../../../components/EmailField';
import Header from '../../../components/Header';
import ListRow from '../../../components/ListRow';
import Mascot from '../../../components/Mascot';
import RequestErrorBanner from '../../../components/RequestErrorBanner';
import Screen from '../../../components/Screen';
import SegmentedControl from '../../../components/SegmentedControl';
import TextField from '../../../components/TextField';
import {
  INVALID_ADDRESS_MESSAGE,
  isValidAddress,
  normalizeAddress,
} from '../../../domain/emailAddress';
import useLayout from '../../../hooks/useLayout';
import useRequest from '../../../hooks/useRequest';
import { useAccountStore } from '../../../stores';

const METHODS = [
  { value: 'link', label: 'Email link' },
  { value: 'password', label: 'Password', spokenLabel: 'Use a password' },
];

const NEW_ADULT_TEXT = {
  title: 'New here? Start with your email.',
  subtitle: 'Your first link creates your account. You need it only to email results.',
};
const RETURNING_ADULT_TEXT = {
  title: 'Please sign in again',
  subtitle: 'It keeps your account safe. Any unsent emails wait in the Outbox.',
};

export default function CredentialsForm() {
  const { lastEmail, requestMagicLink, signInWithPassword } = useAccountStore();
  const { isPending, errorCode, runRequest } = useRequest();
  const { isShort } = useLayout();
  const [method, setMethod] = useState('link');
  const [emailText, setEmailText] = useState(lastEmail);
  const [password, setPassword] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const email = normalizeAddress(emailText);
  const usesPassword = method === 'password';
  const emailError = isValidAddress(email) ? null : INVALID_ADDRESS_MESSAGE;
  const passwordError = usesPassword && password === '' ? 'Enter your password' : null;

  function handleSubmit() {
    setIsSubmitted(true);
    if (!emailError && !passwordError) {
      runRequest(() =>
        usesPassword ? signInWithPassword({ email, password }) : requestMagicLink(email),
      );
    }
  }

  const footer = (
    <>
      {errorCode && <RequestErrorBanner errorCode={errorCode} />}
      <Button
        label={usesPassword ? 'Sign in' : 'Email me a link'}
        isBusy={isPending}
        onPress={handleSubmit}
      />
    </>
  );

  return (
    <Screen header={<Header title="Adult Sign-in" />} footer={footer}>
      {!(isShort && usesPassword) && (
        <Card tone="primary">
          <ListRow
            leading={<Mascot size={64} />}
            {...(lastEmail ? RETURNING_ADULT_TEXT : NEW_ADULT_TEXT)}
          />
        </Card>
      )}
      <SegmentedControl
        label="Sign-in method"
        options={METHODS}
        value={method}
        onChange={setMethod}
      />
      <Card>
        <EmailField
          autoComplete="email"
          hint={usesPassword ? null : "We'll send a link and a code. No password needed."}
          error={isSubmitted && emailError}
          value={emailText}
          onChangeText={setEmailText}
          onSubmitEditing={handleSubmit}
        />
        {usesPassword && (
          <TextField
            label="Password"
            secureTextEntry
            autoCapitalize="none"
            autoComplete="current-password"
            hint="Forgot it, or never set one? Use an email link."
            error={isSubmitted && passwordError}
            value={password}
            onChangeText={setPassword}
            onSubmitEditing={handleSubmit}
          />
        )}
      </Card>
    </Screen>
  );
}
