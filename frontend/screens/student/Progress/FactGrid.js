import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import { getFactKey } from '../../../domain/facts';
import { formatSpokenProblem } from '../../../domain/formatting';
import { createEquation, OPERATIONS } from '../../../domain/operations';
import useLayout from '../../../hooks/useLayout';
import FactLevelMark from './FactLevelMark';
import { FACT_LEVELS } from './factLevels';

function AxisLabel({ style, children }) {
  return (
    <AppText
      aria-hidden
      variant="footnote"
      tone="neutral"
      align="center"
      allowFontScaling={false}
      style={style}
    >
      {children}
    </AppText>
  );
}

export default function FactGrid({
  operation,
  ratedFacts,
  firstOperands,
  secondOperands,
  onSelect,
}) {
  const { isTablet } = useLayout();
  const height = isTablet ? 40 : 28;
  const factsByKey = new Map(ratedFacts.map((fact) => [getFactKey(fact), fact]));

  function renderCell(first, second) {
    const key = getFactKey({ first, second });
    const fact = factsByKey.get(key) ?? {
      ...createEquation(operation, { first, second }),
      attempts: [],
      level: 'unseen',
    };
    return (
      <Touchable
        key={key}
        label={`${formatSpokenProblem(fact)}, ${FACT_LEVELS[fact.level].label}`}
        onPress={() => onSelect(fact)}
        style={[styles.cell, { height }]}
      >
        <FactLevelMark level={fact.level} iconScale={isTablet ? 1.5 : 1} style={styles.mark} />
      </Touchable>
    );
  }

  return (
    <View>
      <Row gap={0} justify="center">
        <AxisLabel style={styles.rowLabel}>{OPERATIONS[operation].symbol}</AxisLabel>
        {secondOperands.map((second) => (
          <AxisLabel key={second} style={styles.cell}>
            {second}
          </AxisLabel>
        ))}
      </Row>
      {firstOperands.map((first) => (
        <Row key={first} gap={0} justify="center">
          <AxisLabel style={styles.rowLabel}>{first}</AxisLabel>
          {secondOperands.map((second) => renderCell(first, second))}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rowLabel: { width: 20 },
  cell: { flex: 1, maxWidth: 56 },
  mark: { flex: 1, margin: 1.5 },
});
