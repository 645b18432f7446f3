import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import MascotIllustration from '../../../components/MascotIllustration';
import Screen from '../../../components/Screen';
import useLayout from '../../../hooks/useLayout';
import { SPACING } from '../../../theme';

export default function FirstLaunch({ onAddStudent }) {
  const { isNarrow } = useLayout();
  return (
    <Screen footer={<Button label="Add a student" icon="person-add" onPress={onAddStudent} />}>
      <View style={styles.logo}>
        <MascotIllustration size={isNarrow ? 190 : 228} />
        <AppText role="heading" variant="display" isCompact>
          SumTick
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  logo: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xl },
});
