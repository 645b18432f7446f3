import { useState } from 'react';
import { StyleSheet } from 'react-native';

import Avatar from '../../../components/Avatar';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Header from '../../../components/Header';
import ListRow from '../../../components/ListRow';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import TextField from '../../../components/TextField';
import { formatCount } from '../../../domain/formatting';
import { getNameError } from '../../../domain/profile';
import { assignColors, getRosterError, MAX_ROSTER_SIZE, parseRoster } from '../../../domain/roster';
import useSortedStudents from '../../../hooks/useSortedStudents';
import useUnsavedChangesGuard from '../../../hooks/useUnsavedChangesGuard';
import { useStudentStore } from '../../../stores';

export default function RosterImportScreen({ navigation }) {
  const profiles = useSortedStudents().map((student) => student.profile);
  const addProfiles = useStudentStore((state) => state.addProfiles);
  const [text, setText] = useState('');
  const { saveAndClose } = useUnsavedChangesGuard(text !== '');
  const names = parseRoster(text);
  const error = getRosterError(names);
  const drafts = assignColors(names.slice(0, MAX_ROSTER_SIZE), profiles);

  function getNameNote(name) {
    const isExisting = profiles.some((profile) => profile.name === name);
    return getNameError(name) ?? (isExisting && 'A student with this name is already here');
  }

  const footer = (
    <Button
      label={names.length > 0 ? `Add ${formatCount(names.length, 'student')}` : 'Add students'}
      disabled={names.length === 0 || error !== null}
      onPress={() => saveAndClose(() => addProfiles(drafts), navigation.popToTop)}
    />
  );

  return (
    <Screen header={<Header title="Add several students" />} footer={footer}>
      <Card>
        <TextField
          label="Names"
          placeholder={'For example:\nMia\nNoah B.\nRivera, Ana'}
          hint="Paste one name on each line, or all on one line with commas."
          error={error}
          multiline
          autoCapitalize="words"
          autoCorrect={false}
          value={text}
          onChangeText={setText}
          style={styles.input}
        />
      </Card>
      {drafts.length > 0 && (
        <Section title="Preview">
          {drafts.map((draft, index) => (
            <ListRow
              key={index}
              leading={<Avatar profile={draft} size={40} />}
              title={draft.name}
              titleTone={getNameError(draft.name) ? 'wrong' : 'surface'}
              subtitle={getNameNote(draft.name)}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { height: 144 },
});
