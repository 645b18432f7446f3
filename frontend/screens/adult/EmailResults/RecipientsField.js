import { useState } from 'react';

import EmailField from '../../../components/EmailField';
import Row from '../../../components/Row';
import TextField from '../../../components/TextField';
import {
  getAddressesError,
  listDraftAddresses,
  MAX_RECIPIENT_COUNT,
} from '../../../domain/emailDraft';
import { getRecipientName, SEARCH_THRESHOLD, searchRecipients } from '../../../domain/recipients';
import { useRecipientStore } from '../../../stores';
import { SPACING } from '../../../theme';
import RecipientChip from './RecipientChip';

const MAX_INPUT_LENGTH = 2000;
const MAX_SEARCH_RESULT_COUNT = 4;

export default function RecipientsField({ draft, onChange }) {
  const savedRecipients = useRecipientStore((state) => state.recipients);
  const [query, setQuery] = useState('');
  const { selectedAddresses } = draft;
  const addresses = listDraftAddresses(draft);
  const error = getAddressesError(draft);
  const isSearchable = savedRecipients.length > SEARCH_THRESHOLD;

  const isSelected = ({ email }) => selectedAddresses.includes(email);
  const selectedRecipients = selectedAddresses.map(
    (email) => savedRecipients.find((saved) => saved.email === email) ?? { email },
  );
  const matches = searchRecipients(savedRecipients, query).filter((saved) => !isSelected(saved));
  const listedRecipients = isSearchable ? selectedRecipients : [...selectedRecipients, ...matches];

  function toggleRecipient(recipient) {
    const otherAddresses = selectedAddresses.filter((address) => address !== recipient.email);
    onChange({
      selectedAddresses: isSelected(recipient)
        ? otherAddresses
        : [...otherAddresses, recipient.email],
    });
  }

  function selectTypedAddresses() {
    if (!error) {
      onChange({ selectedAddresses: addresses, typedAddresses: '' });
    }
  }

  function renderChips(recipients) {
    return (
      recipients.length > 0 && (
        <Row gap={SPACING.sm} isWrapping>
          {recipients.map((recipient) => (
            <RecipientChip
              key={recipient.email}
              label={getRecipientName(recipient)}
              isSelected={isSelected(recipient)}
              onPress={() => toggleRecipient(recipient)}
            />
          ))}
        </Row>
      )
    );
  }

  return (
    <>
      <EmailField
        label="To"
        placeholder="Add an email address"
        counter={`${addresses.length} of ${MAX_RECIPIENT_COUNT}`}
        error={error}
        maxLength={MAX_INPUT_LENGTH}
        value={draft.typedAddresses}
        onChangeText={(typedAddresses) => onChange({ typedAddresses })}
        onSubmitEditing={selectTypedAddresses}
      >
        {renderChips(listedRecipients)}
      </EmailField>
      {isSearchable && (
        <>
          <TextField
            label="Saved recipients"
            placeholder="Search by name or address"
            hint={matches.length === 0 ? 'No match. Try another name.' : null}
            autoCorrect={false}
            value={query}
            onChangeText={setQuery}
          />
          {renderChips(matches.slice(0, MAX_SEARCH_RESULT_COUNT))}
        </>
      )}
    </>
  );
}
