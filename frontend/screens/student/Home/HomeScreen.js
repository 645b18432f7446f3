import Avatar from '../../../components/Avatar';
import Grid from '../../../components/Grid';
import Header from '../../../components/Header';
import ResumeCard from '../../../components/ResumeCard';
import Screen from '../../../components/Screen';
import { ACHIEVEMENTS } from '../../../domain/achievements';
import { formatCount } from '../../../domain/formatting';
import { getFirstName } from '../../../domain/profile';
import { calculateAveragePercent } from '../../../domain/testStats';
import useAdultNavigation from '../../../hooks/useAdultNavigation';
import useLayout from '../../../hooks/useLayout';
import useStudent from '../../../hooks/useStudent';
import LinkCard from './LinkCard';
import NextTestCard from './NextTestCard';
import TargetedPracticeCard from './TargetedPracticeCard';
import WeekStrip from './WeekStrip';

const LONG_NAME_LENGTH = 7;

export default function HomeScreen({ navigation, route }) {
  const { profileId } = route.params;
  const student = useStudent(profileId);
  const openAdultScreen = useAdultNavigation();
  const { hasLargeText } = useLayout();
  const { profile, unlocks } = student;
  const { stats } = student.historyIndex;
  const firstName = getFirstName(profile.name);
  const averagePercent = calculateAveragePercent(stats);

  const openScreen = (routeName) => navigation.navigate(routeName, { profileId });

  const header = (
    <Header
      title={`Hi, ${firstName}!`}
      titleVariant={firstName.length > LONG_NAME_LENGTH ? 'heading' : 'title'}
    >
      <Avatar profile={profile} />
    </Header>
  );

  return (
    <Screen header={header}>
      {student.interruptedTest ? (
        <ResumeCard student={student} />
      ) : (
        <>
          <NextTestCard profile={profile} onStart={() => openScreen('TestSetup')} />
          <TargetedPracticeCard profile={profile} />
        </>
      )}
      <WeekStrip practiceDays={stats.practiceDays} />
      <Grid columnCount={hasLargeText ? 1 : 2}>
        <LinkCard
          icon="time"
          tone="primary"
          title="History"
          subtitle={formatCount(stats.testCount, 'test')}
          onPress={() => openScreen('History')}
        />
        <LinkCard
          icon="trophy"
          tone="corrected"
          title="Achievements"
          subtitle={`${unlocks.length} of ${ACHIEVEMENTS.length} unlocked`}
          onPress={() => openScreen('Achievements')}
        />
        <LinkCard
          icon="stats-chart"
          tone="correct"
          title="Progress"
          subtitle={averagePercent === null ? 'No scores yet' : `${averagePercent}% average`}
          onPress={() => openScreen('Progress')}
        />
        <LinkCard
          icon="settings"
          tone="neutral"
          title="Settings"
          subtitle="For grown-ups"
          onPress={() => openAdultScreen('Settings', { profileId })}
        />
      </Grid>
    </Screen>
  );
}
