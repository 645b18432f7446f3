import { useCallback, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Grid from '../../../components/Grid';
import Header from '../../../components/Header';
import LoadingState from '../../../components/LoadingState';
import PrintButton from '../../../components/PrintButton';
import Screen from '../../../components/Screen';
import SegmentedControl from '../../../components/SegmentedControl';
import {
  createOverviewRow,
  sortOverviewRows,
  TREND_TEST_COUNT,
} from '../../../domain/classOverview';
import { formatCount } from '../../../domain/formatting';
import { splitIntoChunks } from '../../../domain/range';
import { isScoredTest } from '../../../domain/scoring';
import useHistoryQuery from '../../../hooks/useHistoryQuery';
import useLayout from '../../../hooks/useLayout';
import useSortedStudents from '../../../hooks/useSortedStudents';
import { createClassOverviewPages } from '../../../print/classOverviewPages';
import { SPACING } from '../../../theme';
import OverviewCard from './OverviewCard';

const SORT_OPTIONS = [
  { value: 'name', label: 'Name', description: 'From A to Z.' },
  { value: 'lastPractice', label: 'Date', description: 'Longest without practice first.' },
  { value: 'score', label: 'Score', description: 'Lowest score first.' },
  { value: 'speed', label: 'Speed', description: 'Slowest first.' },
  { value: 'trend', label: 'Trend', description: 'Slipping first.' },
];

async function loadRow(history, { profile, historyIndex }) {
  const [{ summaries }, factsByOperation] = await Promise.all([
    history.loadSummaries(profile.id, { limit: TREND_TEST_COUNT, filter: isScoredTest }),
    history.loadRatedFacts(profile.id),
  ]);
  return createOverviewRow({ profile, stats: historyIndex.stats, summaries, factsByOperation });
}

export default function ClassOverviewScreen() {
  const students = useSortedStudents();
  const columnCount = useLayout().isTablet ? 2 : 1;
  const [sortKey, setSortKey] = useState('name');
  const loadedRows = useHistoryQuery(
    useCallback(
      (history) => Promise.all(students.map((student) => loadRow(history, student))),
      [students],
    ),
  );
  const rows = sortOverviewRows(loadedRows ?? [], sortKey);
  const { description } = SORT_OPTIONS.find(({ value }) => value === sortKey);

  const sortControl = (
    <View style={styles.sortControl}>
      <SegmentedControl
        label="Sort by"
        options={SORT_OPTIONS}
        value={sortKey}
        textVariant="caption"
        onChange={setSortKey}
      />
      <AppText variant="footnote" tone="neutral">
        {description} Based on recent tests of the operation shown.
      </AppText>
    </View>
  );

  return (
    <Screen
      header={<Header title="Class overview" subtitle={formatCount(students.length, 'student')} />}
      footer={
        <PrintButton
          disabled={!loadedRows}
          createPages={() => createClassOverviewPages(rows, Date.now())}
        />
      }
      contentType="list"
      isWide
    >
      <FlatList
        data={splitIntoChunks(rows, columnCount)}
        renderItem={({ item: chunk }) => (
          <Grid columnCount={columnCount}>
            {chunk.map((row) => (
              <OverviewCard key={row.profile.id} row={row} />
            ))}
          </Grid>
        )}
        ListHeaderComponent={sortControl}
        ListEmptyComponent={<LoadingState />}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  sortControl: { gap: SPACING.sm },
});
