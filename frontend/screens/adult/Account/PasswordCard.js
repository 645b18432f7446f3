import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import RequestErrorBanner from '../../../components/RequestErrorBanner';
import TextField from '../../../components/TextField';
import { getPasswordError, PASSWORD_LENGTH_LIMITS } from '../../../domain/credentials';
import useRequest from '../../../hooks/useRequest';
import { useAccountStore } from '../../../stores';

export default function PasswordCard() {
  const navigation = useNavigation();
  const setPassword = useAccountStore((state) => state.setPassword);
  const { isPending, errorCode, runRequest, clearError } = useRequest();
  const [passwordText, setPasswordText] = useState('');
  const [status, setStatus] = useState('editing');
  const passwordError = getPasswordError(passwordText);

  async function handleSubmit() {
    setStatus('submitted');
    if (!passwordError && (await runRequest(() => setPassword(passwordText)))) {
      setPasswordText('');
      setStatus('saved');
    }
  }

  function handleSignIn() {
    clearError();
    navigation.navigate('SignIn');
  }

  return (
    <Card>
      <TextField
        label="New password"
        secureTextEntry
        autoCapitalize="none"
        autoComplete="new-password"
        hint={`At least ${PASSWORD_LENGTH_LIMITS.min} characters. An email link always works too.`}
        error={status === 'submitted' && passwordError}
        value={passwordText}
        onChangeText={setPasswordText}
        onSubmitEditing={handleSubmit}
      />
      {errorCode && (
        <RequestErrorBanner
          errorCode={errorCode}
          action={
            errorCode === 'reauthentication_required' && { label: 'Sign in', onPress: handleSignIn }
          }
        />
      )}
      {status === 'saved' && (
        <Banner
          tone="correct"
          icon="checkmark-circle"
          message="Password saved. Other devices are signed out."
        />
      )}
      <Button label="Save password" isBusy={isPending} onPress={handleSubmit} />
    </Card>
  );
}
