import { View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import { listWeekDays } from '../../../domain/calendar';
import { createStylesHook, RADIUS, SPACING, useColors } from '../../../theme';

export default function WeekStrip({ practiceDays }) {
  const styles = useStyles();
  const { onFill } = useColors();
  const days = listWeekDays(practiceDays);
  const practicedNames = days.filter((day) => day.isPracticed).map((day) => day.name);

  return (
    <Card
      accessible
      aria-label={`Practiced this week: ${practicedNames.join(', ') || 'not yet'}`}
      style={styles.card}
    >
      {days.map(({ name, isToday, isPracticed }) => (
        <View key={name} style={styles.day}>
          <AppText variant="label" tone={isToday ? 'primary' : 'neutral'} isCompact>
            {name[0]}
          </AppText>
          <View
            style={[
              styles.circle,
              isToday && styles.todayCircle,
              isPracticed && styles.practicedCircle,
            ]}
          >
            {isPracticed && <Icon name="checkmark-sharp" size={18} color={onFill} />}
          </View>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexDirection: 'row',
    gap: 0,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  day: { flex: 1, alignItems: 'center', gap: 6 },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 32,
    height: 32,
    borderRadius: RADIUS.round,
    backgroundColor: colors.background,
  },
  todayCircle: {
    outlineWidth: 2,
    outlineOffset: 1,
    outlineStyle: 'solid',
    outlineColor: colors.primary,
  },
  practicedCircle: { backgroundColor: colors.primary },
}));
