import { useState } from 'react';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Row from '../../../components/Row';
import SegmentedControl from '../../../components/SegmentedControl';
import { OPERATIONS } from '../../../domain/operations';
import useLayout from '../../../hooks/useLayout';
import { SPACING } from '../../../theme';
import FactLevelMark from './FactLevelMark';
import { FACT_LEVELS } from './factLevels';
import FactMap from './FactMap';

export default function FactMapCard({ factsByOperation, initialOperation, onSelectFact }) {
  const { isNarrow } = useLayout();
  const [selectedOperation, setSelectedOperation] = useState(initialOperation);
  const options = Object.entries(OPERATIONS)
    .filter(([value]) => factsByOperation[value].length > 0)
    .map(([value, { symbol, title }]) => ({ value, label: symbol, spokenLabel: title }));

  if (options.length === 0) {
    return null;
  }
  const operation = (options.find(({ value }) => value === selectedOperation) ?? options[0]).value;
  const { title, isInverse } = OPERATIONS[operation];

  return (
    <Card style={[styles.card, isNarrow && styles.narrowCard]}>
      <Row justify="space-between" isWrapping>
        <AppText role="heading" variant="rowTitle">
          Fact map
        </AppText>
        <AppText variant="caption" tone="neutral">
          {title}
        </AppText>
      </Row>
      {options.length > 1 && (
        <SegmentedControl
          label="Operation"
          options={options}
          value={operation}
          textVariant="title"
          onChange={setSelectedOperation}
        />
      )}
      <FactMap
        key={operation}
        operation={operation}
        ratedFacts={factsByOperation[operation]}
        onSelect={onSelectFact}
      />
      <Row gap={SPACING.sm} justify="center" isWrapping>
        {Object.entries(FACT_LEVELS).map(([level, { label }]) => (
          <Row key={level} gap={SPACING.xs}>
            <FactLevelMark level={level} style={styles.legendMark} />
            <AppText variant="footnote" tone="neutral">
              {label}
            </AppText>
          </Row>
        ))}
      </Row>
      <AppText variant="footnote" tone="neutral" align="center">
        {isInverse && 'The answers run down the side. '}Tap a fact to see your tries.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
  narrowCard: { paddingHorizontal: 10 },
  legendMark: { width: 18, height: 18 },
});
