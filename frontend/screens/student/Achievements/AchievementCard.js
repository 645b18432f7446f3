import { View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import ProgressRing from '../../../components/ProgressRing';
import { formatDate } from '../../../domain/calendar';
import useLayout from '../../../hooks/useLayout';
import { ACCENT_COLORS, createStylesHook, RADIUS, SPACING, useColors } from '../../../theme';

const BADGES = {
  first_test: { icon: 'flag', color: ACCENT_COLORS.blue },
  tests_10: { icon: 'ribbon', color: ACCENT_COLORS.violet },
  tests_50: { icon: 'medal', color: ACCENT_COLORS.teal },
  tests_100: { icon: 'trophy', color: ACCENT_COLORS.pink },
  perfect_score: { icon: 'star', color: ACCENT_COLORS.orange },
  rate_30: { icon: 'flash', color: ACCENT_COLORS.violet },
  all_corrected: { icon: 'pencil', color: ACCENT_COLORS.pink },
  days_5: { icon: 'calendar', color: ACCENT_COLORS.green },
};

function listDetails({ rule, target }, unlock, progress) {
  if (unlock) {
    return [formatDate(unlock.unlockedAt)];
  }
  return target ? [rule, `${progress} of ${target}`] : [rule];
}

export default function AchievementCard({ achievement, unlock, stats }) {
  const styles = useStyles();
  const colors = useColors();
  const { isTablet } = useLayout();
  const size = isTablet ? 132 : 76;
  const { code, title, target } = achievement;
  const { icon, color } = BADGES[code];
  const progress = target ? Math.min(target, achievement.getProgress(stats)) : 0;
  const details = listDetails(achievement, unlock, progress);

  return (
    <Card
      accessible
      aria-label={[title, unlock ? 'unlocked' : 'locked', ...details].join(', ')}
      style={[styles.card, isTablet && styles.tabletCard, !unlock && styles.lockedCard]}
    >
      <ProgressRing
        size={size}
        strokeWidth={size / 15}
        fraction={unlock ? 1 : progress / (target ?? 1)}
        color={unlock ? color : colors.outline}
      >
        <View style={[styles.badge, { backgroundColor: unlock ? color : colors.border }]}>
          <Icon name={icon} size={0.4 * size} color={unlock ? colors.onFill : colors.outline} />
        </View>
      </ProgressRing>
      <AppText
        variant={isTablet ? 'heading' : 'rowTitle'}
        tone={unlock ? 'surface' : 'neutral'}
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
      {details.map((detail) => (
        <AppText
          key={detail}
          variant={isTablet ? 'body' : 'footnote'}
          tone="neutral"
          align="center"
        >
          {detail}
        </AppText>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { flexGrow: 1, alignItems: 'center', gap: 0, padding: SPACING.md },
  tabletCard: { paddingVertical: 36 },
  lockedCard: { backgroundColor: colors.surfaceMuted },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: '76%',
    height: '76%',
    borderRadius: RADIUS.round,
  },
  title: { marginTop: SPACING.sm },
}));
