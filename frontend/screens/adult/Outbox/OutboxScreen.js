import { FlatList, StyleSheet } from 'react-native';

import EmptyState from '../../../components/EmptyState';
import Header from '../../../components/Header';
import OutboxMessageCard from '../../../components/OutboxMessageCard';
import Screen from '../../../components/Screen';
import { useOutboxStore } from '../../../stores';
import { SPACING } from '../../../theme';

export default function OutboxScreen() {
  const messages = useOutboxStore((state) => state.messages);
  return (
    <Screen header={<Header title="Outbox" />} contentType="list">
      <FlatList
        data={messages.toReversed()}
        renderItem={({ item }) => <OutboxMessageCard message={item} />}
        ListEmptyComponent={
          <EmptyState
            title="No emails yet"
            message="Open a test and tap Email to share its results. You can follow each email here."
          />
        }
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: SPACING.md, paddingBottom: SPACING.md },
});
