import useAdultNavigation from '../hooks/useAdultNavigation';
import { useAccountStore, useOutboxStore } from '../stores';
import Banner from './Banner';
import RequestErrorBanner from './RequestErrorBanner';

/** Reports a magic link that was opened while Sign-in was not on screen, as after a cold start. */
export default function SignInLinkBanner() {
  const linkResult = useAccountStore((state) => state.linkResult);
  const dismissLinkResult = useAccountStore((state) => state.dismissLinkResult);
  const draft = useOutboxStore((state) => state.draft);
  const openAdultScreen = useAdultNavigation();

  function handleOpenDraft() {
    dismissLinkResult();
    openAdultScreen('EmailResults', { profileId: draft.profileId, testId: draft.testId });
  }

  if (!linkResult) {
    return null;
  }
  const dismissAction = { label: 'OK', onPress: dismissLinkResult };
  if (linkResult.errorCode) {
    return <RequestErrorBanner errorCode={linkResult.errorCode} action={dismissAction} />;
  }
  return (
    <Banner
      tone="correct"
      icon="checkmark-circle"
      message="You're signed in."
      action={draft ? { label: 'Open draft', onPress: handleOpenDraft } : dismissAction}
    />
  );
}
