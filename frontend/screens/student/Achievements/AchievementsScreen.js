import Chip from '../../../components/Chip';
import Grid from '../../../components/Grid';
import Header from '../../../components/Header';
import Screen from '../../../components/Screen';
import { ACHIEVEMENTS } from '../../../domain/achievements';
import useLayout from '../../../hooks/useLayout';
import useStudent from '../../../hooks/useStudent';
import AchievementCard from './AchievementCard';

export default function AchievementsScreen({ route }) {
  const { unlocks, historyIndex } = useStudent(route.params.profileId);
  const { isTablet } = useLayout();
  const findUnlock = (achievement) => unlocks.find((unlock) => unlock.code === achievement.code);
  const achievements = [
    ...ACHIEVEMENTS.filter(findUnlock),
    ...ACHIEVEMENTS.filter((achievement) => !findUnlock(achievement)),
  ];

  const header = (
    <Header title="Achievements">
      <Chip tone="secondary" label={`${unlocks.length} of ${ACHIEVEMENTS.length}`} />
    </Header>
  );

  return (
    <Screen header={header} isWide>
      <Grid columnCount={isTablet ? 4 : 2}>
        {achievements.map((achievement) => (
          <AchievementCard
            key={achievement.code}
            achievement={achievement}
            unlock={findUnlock(achievement)}
            stats={historyIndex.stats}
          />
        ))}
      </Grid>
    </Screen>
  );
}
