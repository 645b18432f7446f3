import { useState } from 'react';

import Button from '../../../components/Button';
import Card from '../../../components/Card';
import DeleteSection from '../../../components/DeleteSection';
import EmailField from '../../../components/EmailField';
import Header from '../../../components/Header';
import Screen from '../../../components/Screen';
import TextField from '../../../components/TextField';
import { normalizeAddress } from '../../../domain/emailAddress';
import { getRecipientError, getRecipientName, MAX_LABEL_LENGTH } from '../../../domain/recipients';
import { collapseWhitespace } from '../../../domain/text';
import useDeleteConfirmation from '../../../hooks/useDeleteConfirmation';
import useUnsavedChangesGuard from '../../../hooks/useUnsavedChangesGuard';
import { useRecipientStore } from '../../../stores';

const NEW_RECIPIENT = { id: null, email: '', label: '' };

export default function RecipientEditorScreen({ route }) {
  const { recipients, addRecipient, updateRecipient, removeRecipient } = useRecipientStore();
  const confirmDeletion = useDeleteConfirmation();
  const savedRecipient = route.params?.recipient ?? NEW_RECIPIENT;
  const [draft, setDraft] = useState(savedRecipient);
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const { saveAndClose } = useUnsavedChangesGuard(draft !== savedRecipient);
  const isNew = savedRecipient.id === null;
  const recipient = {
    id: draft.id,
    email: normalizeAddress(draft.email),
    label: collapseWhitespace(draft.label),
  };
  const error = getRecipientError(recipient, recipients);

  function handleSave() {
    setIsErrorVisible(error !== null);
    if (error === null) {
      saveAndClose(() => (isNew ? addRecipient(recipient) : updateRecipient(recipient)));
    }
  }

  async function handleRemove() {
    const isConfirmed = await confirmDeletion({
      title: `Remove ${getRecipientName(savedRecipient)}?`,
      message: 'You can still type this address when you email results.',
      confirmLabel: 'Remove',
    });
    if (isConfirmed) {
      saveAndClose(() => removeRecipient(savedRecipient.id));
    }
  }

  return (
    <Screen
      header={<Header title={isNew ? 'Add a recipient' : 'Edit recipient'} />}
      footer={<Button label="Save" onPress={handleSave} />}
    >
      <Card>
        <EmailField
          value={draft.email}
          error={isErrorVisible ? error : null}
          onChangeText={(email) => setDraft({ ...draft, email })}
        />
        <TextField
          label="Name (optional)"
          placeholder="Teacher, Grandma…"
          maxLength={MAX_LABEL_LENGTH}
          autoCapitalize="words"
          value={draft.label}
          onChangeText={(label) => setDraft({ ...draft, label })}
          onSubmitEditing={handleSave}
        />
      </Card>
      {!isNew && <DeleteSection title="Remove recipient" onPress={handleRemove} />}
    </Screen>
  );
}
