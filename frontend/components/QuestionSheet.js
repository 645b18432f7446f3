import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { createStore, useStore } from 'zustand';

import { normalizeEntry, parseEntry } from '../domain/answerEntry';
import useLayout from '../hooks/useLayout';
import { SPACING } from '../theme';
import AnswerBox from './AnswerBox';
import Card from './Card';
import Equation from './Equation';
import Keypad from './Keypad';
import Sheet from './Sheet';

function createEntryStore() {
  return createStore((set) => ({
    entry: '',
    appendDigit: (digit) => set(({ entry }) => ({ entry: normalizeEntry(entry + digit) })),
    deleteDigit: () => set(({ entry }) => ({ entry: entry.slice(0, -1) })),
  }));
}

/** The only component that subscribes to the entry, so a digit renders nothing else. */
function QuestionAnswerBox({ entryStore, hasWrongAnswer, fontSize }) {
  const entry = useStore(entryStore, (state) => state.entry);
  return (
    <AnswerBox
      entry={entry}
      feedback={hasWrongAnswer && entry === '' ? 'wrong' : null}
      fontSize={fontSize}
    />
  );
}

/** A Sheet that asks `problem` with a keypad and passes each non-blank answer to `onAnswer`. */
export default function QuestionSheet({
  problem,
  wrongAnswerCount,
  onAnswer,
  children,
  ...sheetProps
}) {
  const { isShort } = useLayout();
  const [entryStore] = useState(createEntryStore);
  const { appendDigit, deleteDigit } = entryStore.getState();

  function handleSubmit() {
    const answer = parseEntry(entryStore.getState().entry);
    if (answer !== null) {
      entryStore.setState({ entry: '' });
      onAnswer(answer);
    }
  }

  return (
    <Sheet
      {...sheetProps}
      footer={
        <Keypad
          submitLabel="Check"
          onDigit={appendDigit}
          onDelete={deleteDigit}
          onSubmit={handleSubmit}
        />
      }
    >
      <Card style={isShort && styles.compactCard}>
        <Equation
          problem={problem}
          wrongAnswerCount={wrongAnswerCount}
          renderAnswer={(fontSize) => (
            <QuestionAnswerBox
              entryStore={entryStore}
              hasWrongAnswer={wrongAnswerCount > 0}
              fontSize={fontSize}
            />
          )}
        />
        {children}
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  compactCard: { gap: 6, paddingVertical: SPACING.sm },
});
