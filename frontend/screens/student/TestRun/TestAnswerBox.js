import AnswerBox from '../../../components/AnswerBox';
import { useTestRunStore } from '../../../stores';

/** The only component that subscribes to the entry, so a digit renders nothing else. */
export default function TestAnswerBox({ fontSize }) {
  const entry = useTestRunStore((state) => state.entry);
  const feedback = useTestRunStore((state) => state.feedback);
  return <AnswerBox entry={entry} feedback={feedback} fontSize={fontSize} align="right" />;
}
