import { View } from 'react-native';

import { getAnswerBoxInset } from '../../../components/AnswerBox';
import Numeral from '../../../components/Numeral';
import Row from '../../../components/Row';
import { formatSpokenProblem } from '../../../domain/formatting';
import { OPERATIONS } from '../../../domain/operations';
import useAnnouncement from '../../../hooks/useAnnouncement';
import { useTestRunStore } from '../../../stores';
import { useColors } from '../../../theme';

/** The current problem's operands, aligned by place value with the answer box below. */
export default function VerticalProblem({ fontSize }) {
  const { primary } = useColors();
  const problem = useTestRunStore((state) => state.problem);
  const label = formatSpokenProblem(problem);
  useAnnouncement(label);

  return (
    <View accessible aria-label={label} style={{ paddingHorizontal: getAnswerBoxInset(fontSize) }}>
      <Numeral fontSize={fontSize} align="right">
        {problem.a}
      </Numeral>
      <Row gap={0} justify="space-between">
        <Numeral fontSize={fontSize} color={primary}>
          {OPERATIONS[problem.op].symbol}
        </Numeral>
        <Numeral fontSize={fontSize}>{problem.b}</Numeral>
      </Row>
    </View>
  );
}
