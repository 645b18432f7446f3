import { useState } from 'react';
import { View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import { formatShortDate, formatTime } from '../../../domain/calendar';
import { formatRate, formatScore, formatSettings } from '../../../domain/formatting';
import { calculateProblemsPerMinute, calculateScorePercent } from '../../../domain/scoring';
import { createStylesHook, SPACING, useColors } from '../../../theme';
import LineChart from './LineChart';

const METRICS = [
  {
    title: 'Score',
    tone: 'primary',
    unit: '%',
    calculateValue: calculateScorePercent,
    formatValue: (percent) => `${percent}%`,
    getMaxValue: () => 100,
  },
  {
    title: 'Problems per minute',
    tone: 'secondary',
    unit: '',
    calculateValue: calculateProblemsPerMinute,
    formatValue: formatRate,
    getMaxValue: (values) => 10 * Math.max(1, Math.ceil(Math.max(...values) / 10)),
  },
];

function formatSpokenSummary({ title, formatValue }, values) {
  if (values.length === 1) {
    return `${title} on your one test: ${formatValue(values[0])}`;
  }
  const [first, last, best] = [values[0], values.at(-1), Math.max(...values)].map(formatValue);
  return `${title} over ${values.length} tests: from ${first} to ${last}, best ${best}`;
}

/** @param summaries At least one test summary, oldest first. */
export default function ChartsCard({ summaries }) {
  const styles = useStyles();
  const colors = useColors();
  const lastIndex = summaries.length - 1;
  const [selectedIndex, setSelectedIndex] = useState(lastIndex);
  const selectedTest = summaries[selectedIndex];
  const edgeLabels = {
    first: formatShortDate(summaries[0].finishedAt),
    last: formatShortDate(summaries[lastIndex].finishedAt),
  };

  function renderChart(metric) {
    const values = summaries.map(metric.calculateValue);
    return (
      <View key={metric.title}>
        <Row accessible>
          <AppText variant="rowTitle" style={styles.text}>
            {metric.title}
          </AppText>
          <AppText variant="heading" tone={metric.tone}>
            {metric.formatValue(values[selectedIndex])}
          </AppText>
        </Row>
        <View accessible role="img" aria-label={formatSpokenSummary(metric, values)}>
          <LineChart
            values={values}
            maxValue={metric.getMaxValue(values)}
            unit={metric.unit}
            color={colors[metric.tone]}
            edgeLabels={edgeLabels}
            selectedIndex={selectedIndex}
            onSelect={setSelectedIndex}
          />
        </View>
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      {METRICS.map(renderChart)}
      <Row gap={SPACING.xs} style={styles.selection}>
        <IconButton
          icon="chevron-back"
          label="Earlier test"
          tone="neutral"
          disabled={selectedIndex === 0}
          onPress={() => setSelectedIndex(selectedIndex - 1)}
        />
        <View accessible aria-live="polite" style={styles.text}>
          <AppText variant="caption" align="center">
            {`${formatScore(selectedTest)} on ${formatShortDate(selectedTest.finishedAt)}, ${formatTime(selectedTest.finishedAt)}`}
          </AppText>
          <AppText variant="footnote" tone="neutral" align="center">
            {formatSettings(selectedTest.settings)}
          </AppText>
        </View>
        <IconButton
          icon="chevron-forward"
          label="Later test"
          tone="neutral"
          disabled={selectedIndex === lastIndex}
          onPress={() => setSelectedIndex(selectedIndex + 1)}
        />
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
  text: { flex: 1 },
  selection: { paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: colors.border },
}));
