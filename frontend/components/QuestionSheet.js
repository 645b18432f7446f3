import { useState } from 'react';

import { normalizeEntry, parseEntry } from '../domain/answerEntry';
import Card from './Card';
import EquationEntry from './EquationEntry';
import Keypad from './Keypad';
import Sheet from './Sheet';

/** A Sheet that asks `problem` with a keypad and passes each non-blank answer to `onAnswer`. */
export default function QuestionSheet({
  problem,
  wrongAnswerCount,
  onAnswer,
  children,
  ...sheetProps
}) {
  const [entry, setEntry] = useState('');

  function handleSubmit() {
    if (entry !== '') {
      setEntry('');
      onAnswer(parseEntry(entry));
    }
  }

  const keypad = (
    <Keypad
      submitLabel="Check"
      onDigit={(digit) => setEntry((current) => normalizeEntry(current + digit))}
      onDelete={() => setEntry((current) => current.slice(0, -1))}
      onSubmit={handleSubmit}
    />
  );

  return (
    <Sheet {...sheetProps} footer={keypad}>
      <Card>
        <EquationEntry
          problem={problem}
          wrongAnswerCount={wrongAnswerCount}
          entry={entry}
          feedback={wrongAnswerCount > 0 && entry === '' ? 'wrong' : null}
        />
        {children}
      </Card>
    </Sheet>
  );
}
