import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import { normalizeEntry, parseEntry } from '../domain/answerEntry';
import {
  advanceClock,
  answerCurrentProblem,
  createTest,
  findCurrentProblem,
  finishTestEarly,
  isInProgress,
} from '../domain/testLifecycle';

const FEEDBACK_DURATION_MS = 600;
const DOUBLE_TAP_WINDOW_MS = 300;

/** The test that Test Run shows: its input, feedback and timer. */
export function createTestRunStore({ audio, appSettingsStore, historyStore }) {
  const { addActiveTest, archiveTest, markTestResumed, saveActiveTest } = historyStore.getState();
  let tickTimer = null;
  let feedbackTimer = null;

  return createStore((set, get) => {
    function getDisplayState() {
      if (!get().isVisible) {
        return 'hidden';
      }
      return get().feedback ? 'feedback' : 'problem';
    }

    const getCurrentTest = () => advanceClock(get().test, Date.now(), getDisplayState());
    const isAcceptingInput = () => isInProgress(get().test) && get().feedback === null;

    async function saveTest(test) {
      set({ test });
      saveActiveTest(test);
      if (!isInProgress(test)) {
        set({ outcome: await archiveTest(test) });
      }
    }

    function syncClock() {
      if (!isInProgress(get().test)) {
        return;
      }
      const test = getCurrentTest();
      if (isInProgress(test)) {
        set({ test });
      } else {
        saveTest(test);
      }
    }

    function handleTick() {
      syncClock();
      const { test } = get();
      if (isInProgress(test) && test.settings.timerSeconds !== null) {
        tickTimer = setTimeout(handleTick, 1000 - (test.clock.elapsedMs % 1000));
      }
    }

    function showNextProblem() {
      syncClock();
      const { test } = get();
      if (isInProgress(test)) {
        set({ problem: findCurrentProblem(test), entry: '', feedback: null });
      } else {
        set({ feedback: null });
      }
    }

    function showFeedback(feedback) {
      set({ feedback });
      feedbackTimer = setTimeout(showNextProblem, FEEDBACK_DURATION_MS);
      if (appSettingsStore.getState().appSettings.soundOn) {
        audio.playSound(feedback);
      }
    }

    function recordAnswer(given) {
      syncClock();
      if (!isAcceptingInput()) {
        return;
      }
      const test = answerCurrentProblem(get().test, given);
      saveTest(test);
      if (test.settings.instantFeedback && given !== null) {
        showFeedback(test.problems[get().problem.index].state);
      } else {
        showNextProblem();
      }
    }

    function openTest(test) {
      set({ test, problem: findCurrentProblem(test), entry: '', feedback: null, outcome: null });
    }

    return {
      test: null,
      /** The problem on screen, which during feedback is the one just answered. */
      problem: null,
      entry: '',
      /** @type {'correct' | 'wrong' | null} */
      feedback: null,
      isVisible: false,
      /** What Results announces; set once the ended test is archived. */
      outcome: null,

      /** Does nothing while a test is open, so that a double tap on Start creates one test. */
      startTest(definition) {
        if (get().test && isInProgress(get().test)) {
          return;
        }
        const test = createTest({ ...definition, nowMs: Date.now(), createId: randomUUID });
        addActiveTest(test);
        openTest(test);
      },

      resumeTest(test) {
        markTestResumed(test);
        openTest(test);
      },

      closeTest() {
        clearTimeout(feedbackTimer);
        set({ test: null });
      },

      showTest() {
        clearTimeout(tickTimer);
        handleTick();
        set({ isVisible: true });
      },

      hideTest() {
        clearTimeout(tickTimer);
        if (isInProgress(get().test)) {
          saveTest(getCurrentTest());
        }
        set({ isVisible: false });
      },

      setEntry(text) {
        if (isAcceptingInput()) {
          set({ entry: normalizeEntry(text) });
        }
      },

      appendDigit: (digit) => get().setEntry(get().entry + digit),
      deleteDigit: () => get().setEntry(get().entry.slice(0, -1)),
      skipProblem: () => recordAnswer(null),

      submitEntry() {
        const given = parseEntry(get().entry);
        const isDoubleTap =
          given === null && getCurrentTest().clock.responseTimeMs < DOUBLE_TAP_WINDOW_MS;
        if (!isDoubleTap) {
          recordAnswer(given);
        }
      },

      finishTest() {
        if (isInProgress(get().test)) {
          saveTest(finishTestEarly(getCurrentTest()));
        }
      },
    };
  });
}
