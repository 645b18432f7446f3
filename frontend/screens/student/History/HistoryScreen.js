import { useCallback, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Header from '../../../components/Header';
import LoadingState from '../../../components/LoadingState';
import NoTestsState from '../../../components/NoTestsState';
import Screen from '../../../components/Screen';
import { formatDay } from '../../../domain/calendar';
import { getTestDate } from '../../../domain/testLifecycle';
import useDeleteConfirmation from '../../../hooks/useDeleteConfirmation';
import useHistoryQuery from '../../../hooks/useHistoryQuery';
import { useHistoryStore } from '../../../stores';
import { SPACING } from '../../../theme';
import HistoryRow from './HistoryRow';

const INITIAL_ROW_LIMIT = 30;

const getDayTitle = (summary) => summary && formatDay(getTestDate(summary));

export default function HistoryScreen({ navigation, route }) {
  const { profileId } = route.params;
  const deleteTest = useHistoryStore((state) => state.deleteTest);
  const confirmDeletion = useDeleteConfirmation();
  const [limit, setLimit] = useState(INITIAL_ROW_LIMIT);
  const result = useHistoryQuery(
    useCallback((history) => history.loadSummaries(profileId, { limit }), [profileId, limit]),
  );

  const handleOpen = useCallback(
    (summary) => navigation.navigate('Review', { profileId, testId: summary.id }),
    [navigation, profileId],
  );

  const handleDelete = useCallback(
    async (summary) => {
      const message =
        "Its score and answers will be deleted. Achievements stay. This can't be undone.";
      if (await confirmDeletion({ title: 'Delete this test?', message })) {
        deleteTest(summary);
      }
    },
    [confirmDeletion, deleteTest],
  );

  function handleEndReached() {
    if (result.hasMore) {
      setLimit(2 * result.summaries.length);
    }
  }

  function renderRow({ item: summary, index }) {
    const dayTitle = getDayTitle(summary);
    return (
      <View style={styles.row}>
        {dayTitle !== getDayTitle(result.summaries[index - 1]) && (
          <AppText role="heading" variant="label" tone="neutral">
            {dayTitle}
          </AppText>
        )}
        <HistoryRow summary={summary} onOpen={handleOpen} onDelete={handleDelete} />
      </View>
    );
  }

  return (
    <Screen header={<Header title="History" />} contentType="list">
      {result ? (
        <FlatList
          testID="history-list"
          data={result.summaries}
          renderItem={renderRow}
          onEndReached={handleEndReached}
          windowSize={7}
          ListEmptyComponent={
            <NoTestsState
              title="No tests yet — take your first one"
              message="Every test you finish will show up here."
              isUnreadable={result.hasUnreadablePage}
            />
          }
          contentContainerStyle={styles.list}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
  row: { gap: SPACING.sm, paddingBottom: SPACING.md },
});
