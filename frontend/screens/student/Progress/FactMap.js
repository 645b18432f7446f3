import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Row from '../../../components/Row';
import SegmentedControl from '../../../components/SegmentedControl';
import { createRange } from '../../../domain/range';
import useLayout from '../../../hooks/useLayout';
import FactGrid from './FactGrid';

const FIRST_PAGE_MAX_OPERAND = 10;

/** Splits a range that has more than `maxCount` operands, whose cells would be too small to tap. */
function listOperandPages(operands, maxCount) {
  const [min, max] = [Math.min(...operands), Math.max(...operands)];
  if (max - min < maxCount) {
    return [createRange(min, max)];
  }
  return [createRange(min, FIRST_PAGE_MAX_OPERAND), createRange(FIRST_PAGE_MAX_OPERAND + 1, max)];
}

function PagePicker({ label, pages, pageIndex, onChange }) {
  if (pages.length === 1) {
    return null;
  }
  const options = pages.map((operands, index) => {
    const rangeText =
      operands.length > 1 ? `${operands[0]} to ${operands.at(-1)}` : `${operands[0]}`;
    return { value: index, label: rangeText, spokenLabel: `${label} ${rangeText}` };
  });
  return (
    <Row>
      <AppText variant="caption" tone="neutral" isCompact style={styles.pickerLabel}>
        {label}
      </AppText>
      <View style={styles.picker}>
        <SegmentedControl label={label} options={options} value={pageIndex} onChange={onChange} />
      </View>
    </Row>
  );
}

/** One operation's facts over the range that the student has practiced. */
export default function FactMap({ operation, ratedFacts, onSelect }) {
  const [rowPageIndex, setRowPageIndex] = useState(0);
  const [columnPageIndex, setColumnPageIndex] = useState(0);
  const maxCount = useLayout().isNarrow ? 11 : 13;
  const rowPages = listOperandPages(
    ratedFacts.map((fact) => fact.first),
    maxCount,
  );
  const columnPages = listOperandPages(
    ratedFacts.map((fact) => fact.second),
    maxCount,
  );

  return (
    <>
      <PagePicker
        label="Down"
        pages={rowPages}
        pageIndex={rowPageIndex}
        onChange={setRowPageIndex}
      />
      <PagePicker
        label="Across"
        pages={columnPages}
        pageIndex={columnPageIndex}
        onChange={setColumnPageIndex}
      />
      <FactGrid
        operation={operation}
        ratedFacts={ratedFacts}
        firstOperands={rowPages[rowPageIndex]}
        secondOperands={columnPages[columnPageIndex]}
        onSelect={onSelect}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pickerLabel: { flex: 1 },
  picker: { flex: 3 },
});
