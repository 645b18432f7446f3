import { memo } from 'react';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Avatar from '../../../components/Avatar';
import Card from '../../../components/Card';
import Chip from '../../../components/Chip';
import { EDGE_HEIGHT, SPACING, useColors } from '../../../theme';

const LONG_NAME_LENGTH = 11;

export default memo(function ProfileCard({ profile, lastScore, onOpen }) {
  const { borderStrong } = useColors();
  const scoreText = lastScore
    ? `Last score ${lastScore.correctCount}/${lastScore.problemCount}`
    : 'No tests yet';

  return (
    <Card
      label={`${profile.name}, ${scoreText}`}
      onPress={() => onOpen(profile.id)}
      style={[styles.card, { borderBottomColor: borderStrong }]}
    >
      <Avatar profile={profile} size={68} hasRing />
      <AppText
        variant={profile.name.length > LONG_NAME_LENGTH ? 'rowTitle' : 'heading'}
        align="center"
        isCompact
        style={styles.name}
      >
        {profile.name}
      </AppText>
      <Chip label={scoreText} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    borderBottomWidth: EDGE_HEIGHT,
  },
  name: { alignSelf: 'stretch', paddingHorizontal: SPACING.xs },
});
