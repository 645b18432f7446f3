import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Grid from '../../../components/Grid';
import Icon from '../../../components/Icon';
import useLayout from '../../../hooks/useLayout';
import { SPACING } from '../../../theme';

const LINKS = [
  { routeName: 'ClassOverview', icon: 'podium', label: 'Class overview' },
  { routeName: 'RosterImport', icon: 'people', label: 'Add several students' },
  { routeName: 'Worksheets', icon: 'documents', label: 'Worksheets' },
];

export default function ClassLinks() {
  const navigation = useNavigation();
  const { hasLargeText } = useLayout();
  return (
    <Grid columnCount={hasLargeText ? 1 : 3} gap={SPACING.sm}>
      {LINKS.map(({ routeName, icon, label }) => (
        <Card
          key={routeName}
          tone="primary"
          label={label}
          onPress={() => navigation.navigate(routeName)}
          style={styles.card}
        >
          <Icon name={icon} size={24} tone="primary" />
          <AppText variant="footnote" align="center">
            {label}
          </AppText>
        </Card>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
});
