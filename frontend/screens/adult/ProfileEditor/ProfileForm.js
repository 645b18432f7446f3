import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Avatar from '../../../components/Avatar';
import Card from '../../../components/Card';
import TextField from '../../../components/TextField';
import { getNameError, MAX_NAME_LENGTH, normalizeName } from '../../../domain/profile';
import { countCodePoints } from '../../../domain/text';
import ColorPicker from './ColorPicker';

export default function ProfileForm({ draft, onChange }) {
  const name = normalizeName(draft.name);
  return (
    <Card>
      <View style={styles.preview}>
        <Avatar profile={{ name, color: draft.color }} size={72} hasRing />
      </View>
      <TextField
        label="Name"
        placeholder="First name or nickname"
        counter={`${countCodePoints(name)}/${MAX_NAME_LENGTH}`}
        error={draft.name === '' ? null : getNameError(draft.name)}
        value={draft.name}
        onChangeText={(text) => onChange({ ...draft, name: text })}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <AppText variant="label" tone="neutral">
        Color
      </AppText>
      <ColorPicker value={draft.color} onChange={(color) => onChange({ ...draft, color })} />
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center' },
});
