import { useState } from 'react';

import ActionRow from '../../../components/ActionRow';
import Button from '../../../components/Button';
import DeleteSection from '../../../components/DeleteSection';
import Header from '../../../components/Header';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import { getNameError, normalizeName, suggestProfileColor } from '../../../domain/profile';
import useDeleteConfirmation from '../../../hooks/useDeleteConfirmation';
import useSortedStudents from '../../../hooks/useSortedStudents';
import useUnsavedChangesGuard from '../../../hooks/useUnsavedChangesGuard';
import { useStudentStore } from '../../../stores';
import ClassLinks from './ClassLinks';
import ProfileForm from './ProfileForm';
import ProfilePicker from './ProfilePicker';

export default function ProfileEditorScreen({ navigation }) {
  const profiles = useSortedStudents().map((student) => student.profile);
  const addProfiles = useStudentStore((state) => state.addProfiles);
  const updateProfiles = useStudentStore((state) => state.updateProfiles);
  const deleteProfile = useStudentStore((state) => state.deleteProfile);
  const confirmDeletion = useDeleteConfirmation();
  const [selectedId, setSelectedId] = useState(profiles[0]?.id ?? null);
  const [editedDraft, setEditedDraft] = useState(null);
  const { confirmDiscard, saveAndClose } = useUnsavedChangesGuard(editedDraft !== null);
  const selectedProfile = profiles.find((profile) => profile.id === selectedId);
  const draft = editedDraft ??
    selectedProfile ?? { name: '', color: suggestProfileColor(profiles) };

  async function handleSelect(profileId) {
    if (profileId !== selectedId && (await confirmDiscard())) {
      setSelectedId(profileId);
      setEditedDraft(null);
    }
  }

  function saveDraft() {
    const fields = { name: normalizeName(draft.name), color: draft.color };
    if (selectedProfile) {
      updateProfiles([selectedId], fields);
    } else {
      addProfiles([fields]);
    }
  }

  async function handleDelete() {
    const isConfirmed = await confirmDeletion({
      title: `Delete ${selectedProfile.name}?`,
      message:
        "All of this student's tests and achievements will be deleted. This can't be undone.",
    });
    if (isConfirmed) {
      saveAndClose(() => deleteProfile(selectedId));
    }
  }

  return (
    <Screen
      header={<Header title={selectedId ? 'Manage students' : 'Add a student'} />}
      footer={
        <Button
          label="Save"
          disabled={getNameError(draft.name) !== null}
          onPress={() => saveAndClose(saveDraft)}
        />
      }
    >
      {profiles.length > 0 && (
        <>
          <ClassLinks />
          <ProfilePicker profiles={profiles} selectedId={selectedId} onSelect={handleSelect} />
        </>
      )}
      <ProfileForm draft={draft} onChange={setEditedDraft} />
      {selectedProfile && (
        <DeleteSection title={`Delete ${selectedProfile.name}`} onPress={handleDelete} />
      )}
      {profiles.length === 0 && (
        <Section>
          <ActionRow
            icon="people"
            title="Add several students"
            subtitle="Paste your class list"
            onPress={() => navigation.navigate('RosterImport')}
          />
        </Section>
      )}
    </Screen>
  );
}
