import { useState } from 'react';

import ActionRow from '../../../components/ActionRow';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Header from '../../../components/Header';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import TextField from '../../../components/TextField';
import { getRecipientName, SEARCH_THRESHOLD, searchRecipients } from '../../../domain/recipients';
import { useRecipientStore } from '../../../stores';

const NO_MATCH_TEXT = { title: 'No match', message: 'Try another name or address.' };
const NO_RECIPIENTS_TEXT = {
  title: 'No saved recipients',
  message: 'Save a teacher or a relative, then email results to them with one tap.',
};

export default function RecipientsScreen({ navigation }) {
  const recipients = useRecipientStore((state) => state.recipients);
  const [query, setQuery] = useState('');
  const matches = searchRecipients(recipients, query);

  return (
    <Screen
      header={<Header title="Saved recipients" />}
      footer={
        <Button
          label="Add a recipient"
          icon="person-add"
          onPress={() => navigation.navigate('RecipientEditor')}
        />
      }
    >
      {(recipients.length > SEARCH_THRESHOLD || query !== '') && (
        <TextField
          label="Search"
          placeholder="Name or address"
          autoCorrect={false}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {matches.length === 0 ? (
        <EmptyState {...(recipients.length === 0 ? NO_RECIPIENTS_TEXT : NO_MATCH_TEXT)} />
      ) : (
        <Section>
          {matches.map((recipient) => (
            <ActionRow
              key={recipient.id}
              icon="person"
              title={getRecipientName(recipient)}
              subtitle={recipient.label && recipient.email}
              onPress={() => navigation.navigate('RecipientEditor', { recipient })}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}
