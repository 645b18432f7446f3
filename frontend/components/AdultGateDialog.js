import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { generateGateQuestion } from '../domain/adultGate';
import { useAdultGateStore } from '../stores';
import { SPACING } from '../theme';
import AppText from './AppText';
import Card from './Card';
import LongPressLock from './LongPressLock';
import QuestionSheet from './QuestionSheet';
import Sheet from './Sheet';

const TITLE = 'Ask a grown-up';

export default function AdultGateDialog() {
  const grantAccess = useAdultGateStore((state) => state.grantAccess);
  const cancelRequest = useAdultGateStore((state) => state.cancelRequest);
  const [question, setQuestion] = useState(null);
  const [wrongAnswerCount, setWrongAnswerCount] = useState(0);

  function handleAnswer(answer) {
    if (answer === question.answer) {
      grantAccess();
      return;
    }
    setQuestion(generateGateQuestion(question));
    setWrongAnswerCount(wrongAnswerCount + 1);
  }

  if (!question) {
    return (
      <Sheet title={TITLE} subtitle="Step 1 of 2" onClose={cancelRequest}>
        <Card style={styles.lockCard}>
          <LongPressLock onComplete={() => setQuestion(generateGateQuestion())} />
          <AppText variant="rowTitle" align="center">
            Press and hold the lock
          </AppText>
          <AppText variant="caption" tone="neutral" align="center">
            Then answer one question.
          </AppText>
        </Card>
      </Sheet>
    );
  }

  const hasWrongAnswer = wrongAnswerCount > 0;
  return (
    <QuestionSheet
      title={TITLE}
      subtitle="Step 2 of 2"
      isAnimated={false}
      problem={question}
      wrongAnswerCount={wrongAnswerCount}
      onAnswer={handleAnswer}
      onClose={cancelRequest}
    >
      <AppText variant="caption" tone={hasWrongAnswer ? 'wrong' : 'neutral'} align="center">
        {hasWrongAnswer ? "Not quite. Here's another one." : 'Answer this to continue.'}
      </AppText>
    </QuestionSheet>
  );
}

const styles = StyleSheet.create({
  lockCard: { alignItems: 'center', gap: SPACING.sm, paddingVertical: 28 },
});
