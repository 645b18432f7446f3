import { ScrollView, View } from 'react-native';

import AppText from '../../../components/AppText';
import Avatar from '../../../components/Avatar';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { createStylesHook, RADIUS, SPACING } from '../../../theme';

function ProfileOption({ label, caption = label, isSelected, onPress, children }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>{children}</View>
      <AppText
        variant="footnote"
        tone={isSelected ? 'primary' : 'neutral'}
        numberOfLines={1}
        isCompact
      >
        {caption}
      </AppText>
    </Touchable>
  );
}

/** Selects the profile to edit; a `selectedId` of null means a new one. */
export default function ProfilePicker({ profiles, selectedId, onSelect }) {
  const styles = useStyles();
  return (
    <ScrollView
      role="radiogroup"
      aria-label="Student"
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.picker}
      contentContainerStyle={styles.content}
    >
      <ProfileOption
        label="Add a student"
        caption="Add"
        isSelected={selectedId === null}
        onPress={() => onSelect(null)}
      >
        <View style={styles.addCircle}>
          <Icon name="add" size={28} tone="primary" />
        </View>
      </ProfileOption>
      {profiles.map((profile) => (
        <ProfileOption
          key={profile.id}
          label={profile.name}
          isSelected={profile.id === selectedId}
          onPress={() => onSelect(profile.id)}
        >
          <Avatar profile={profile} />
        </ProfileOption>
      ))}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  picker: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  content: { gap: SPACING.xs, paddingHorizontal: SPACING.md },
  option: { alignItems: 'center', gap: 2, width: 66 },
  ring: { padding: 3, borderRadius: RADIUS.round, borderWidth: 3, borderColor: colors.background },
  selectedRing: { borderColor: colors.primary },
  addCircle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 48,
    height: 48,
    borderRadius: RADIUS.round,
    backgroundColor: colors.tones.primary.fill,
  },
}));
