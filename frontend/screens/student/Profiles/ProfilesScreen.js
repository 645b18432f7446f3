import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Grid from '../../../components/Grid';
import Mascot from '../../../components/Mascot';
import ResumeCard from '../../../components/ResumeCard';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import useAdultNavigation from '../../../hooks/useAdultNavigation';
import useLayout from '../../../hooks/useLayout';
import useSortedStudents from '../../../hooks/useSortedStudents';
import { SPACING } from '../../../theme';
import FirstLaunch from './FirstLaunch';
import ProfileCard from './ProfileCard';

export default function ProfilesScreen({ navigation }) {
  const students = useSortedStudents();
  const openAdultScreen = useAdultNavigation();
  const { isTablet } = useLayout();

  const openEditor = () => openAdultScreen('ProfileEditor');
  const openHome = useCallback(
    (profileId) => navigation.navigate('Home', { profileId }),
    [navigation],
  );

  if (students.length === 0) {
    return <FirstLaunch onAddStudent={openEditor} />;
  }

  const header = (
    <Row gap={SPACING.sm}>
      <Mascot size={40} />
      <AppText variant="heading" isCompact style={styles.appName}>
        SumTick
      </AppText>
      <Button label="Manage" icon="lock-closed" variant="secondary" isSmall onPress={openEditor} />
    </Row>
  );

  return (
    <Screen header={header} isWide>
      {students
        .filter((student) => student.interruptedTest)
        .map((student) => (
          <ResumeCard key={student.profile.id} student={student} />
        ))}
      <View style={styles.titles}>
        <AppText role="heading" variant="title" isCompact>
          {"Who's practicing?"}
        </AppText>
        <AppText tone="neutral">Tap your name to start.</AppText>
      </View>
      <Grid columnCount={isTablet ? 4 : 2}>
        {students.map(({ profile, historyIndex }) => (
          <ProfileCard
            key={profile.id}
            profile={profile}
            lastScore={historyIndex.stats.lastScore}
            onOpen={openHome}
          />
        ))}
      </Grid>
    </Screen>
  );
}

const styles = StyleSheet.create({
  appName: { flex: 1 },
  titles: { marginTop: SPACING.sm, marginBottom: SPACING.xs },
});
