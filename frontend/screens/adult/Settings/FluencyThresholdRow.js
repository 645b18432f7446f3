import { StyleSheet, View } from 'react-native';

import ListRow from '../../../components/ListRow';
import SegmentedControl from '../../../components/SegmentedControl';
import { FLUENCY_THRESHOLDS_SECONDS, getFluencyThresholdSeconds } from '../../../domain/facts';
import { getFirstName } from '../../../domain/profile';
import { useStudentStore } from '../../../stores';
import { SPACING } from '../../../theme';

const TITLE = 'What counts as fast';
const OPTIONS = FLUENCY_THRESHOLDS_SECONDS.map((value) => ({
  value,
  label: `${value} sec`,
  spokenLabel: `${value} seconds`,
}));

export default function FluencyThresholdRow({ profile }) {
  const updateProfiles = useStudentStore((state) => state.updateProfiles);
  return (
    <View style={styles.container}>
      <ListRow
        icon="speedometer"
        title={TITLE}
        subtitle={`On ${getFirstName(profile.name)}'s fact map`}
      />
      <SegmentedControl
        label={TITLE}
        options={OPTIONS}
        value={getFluencyThresholdSeconds(profile)}
        onChange={(fluencyThresholdSeconds) =>
          updateProfiles([profile.id], { fluencyThresholdSeconds })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
});
