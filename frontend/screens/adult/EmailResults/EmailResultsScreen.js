import { useState } from 'react';

import TestLoader from '../../../components/TestLoader';
import { useOutboxStore } from '../../../stores';
import EmailForm from './EmailForm';
import EmailStatus from './EmailStatus';

function EmailResults({ test, profile }) {
  const [messageId, setMessageId] = useState(null);
  const message = useOutboxStore((state) => state.messages.find(({ id }) => id === messageId));

  if (message) {
    return <EmailStatus message={message} />;
  }
  return <EmailForm test={test} profile={profile} onQueued={setMessageId} />;
}

export default function EmailResultsScreen() {
  return <TestLoader title="Email Results" component={EmailResults} />;
}
