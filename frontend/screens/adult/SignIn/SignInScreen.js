import { useEffect, useState } from 'react';

import { isCodeUsable } from '../../../domain/credentials';
import { useAccountStore } from '../../../stores';
import CodeForm from './CodeForm';
import CredentialsForm from './CredentialsForm';

export default function SignInScreen({ navigation }) {
  const { session, pendingSignIn, dismissLinkResult } = useAccountStore();
  const [initialSession] = useState(session);
  const hasNewSession = session !== null && session !== initialSession;

  useEffect(() => {
    if (hasNewSession) {
      navigation.goBack();
    }
  }, [hasNewSession, navigation]);

  // Returning to the previous screen already tells the adult how the link went.
  useEffect(() => dismissLinkResult, [dismissLinkResult]);

  return pendingSignIn && isCodeUsable(pendingSignIn) ? (
    <CodeForm email={pendingSignIn.email} />
  ) : (
    <CredentialsForm />
  );
}
