import { usePreventRemove } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AppState, StyleSheet, View } from 'react-native';

import Keypad from '../../../components/Keypad';
import Screen from '../../../components/Screen';
import useLayout from '../../../hooks/useLayout';
import { useConfirmationStore, useStudentStore, useTestRunStore } from '../../../stores';
import { SPACING } from '../../../theme';
import ProblemCard from './ProblemCard';
import TestRunHeader from './TestRunHeader';

/** Tells the store when the test is on screen, which is what an untimed test's clock counts. */
function useVisibilityTracking() {
  const showTest = useTestRunStore((state) => state.showTest);
  const hideTest = useTestRunStore((state) => state.hideTest);

  useEffect(() => {
    showTest();
    const subscription = AppState.addEventListener('change', (appState) =>
      appState === 'background' ? hideTest() : showTest(),
    );
    return () => {
      subscription.remove();
      hideTest();
    };
  }, [showTest, hideTest]);
}

export default function TestRunScreen({ navigation, route }) {
  const { profileId } = route.params;
  const profile = useStudentStore((state) => state.students[profileId].profile);
  const isResultReady = useTestRunStore((state) => Boolean(state.outcome) && !state.feedback);
  const appendDigit = useTestRunStore((state) => state.appendDigit);
  const deleteDigit = useTestRunStore((state) => state.deleteDigit);
  const submitEntry = useTestRunStore((state) => state.submitEntry);
  const finishTest = useTestRunStore((state) => state.finishTest);
  const requestConfirmation = useConfirmationStore((state) => state.requestConfirmation);
  const resolveConfirmation = useConfirmationStore((state) => state.resolveConfirmation);
  const { isLandscape, isTablet } = useLayout();

  async function handleFinish() {
    const isConfirmed = await requestConfirmation({
      icon: 'flag',
      title: 'Finish now?',
      message: "Problems you haven't answered will stay blank.",
      confirmLabel: 'Finish test',
      cancelLabel: 'Keep going',
    });
    if (isConfirmed) {
      finishTest();
    }
  }

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useVisibilityTracking();
  usePreventRemove(!isResultReady, handleFinish);

  useEffect(() => {
    if (isResultReady) {
      resolveConfirmation(false);
      navigation.replace('Results', { profileId });
    }
  }, [isResultReady, navigation, profileId, resolveConfirmation]);

  return (
    <Screen
      header={<TestRunHeader onFinish={handleFinish} />}
      contentType="keypad"
      isWide={isLandscape}
    >
      <View style={[styles.content, isLandscape && styles.landscapeContent]}>
        <ProblemCard profile={profile} />
        <View style={isLandscape && styles.landscapeKeypad}>
          <Keypad
            submitLabel="Next"
            keyHeight={isTablet ? 92 : 68}
            onDigit={appendDigit}
            onDelete={deleteDigit}
            onSubmit={submitEntry}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.md },
  landscapeContent: { flexDirection: 'row', gap: SPACING.xxl },
  landscapeKeypad: { justifyContent: 'center', width: '42%' },
});
