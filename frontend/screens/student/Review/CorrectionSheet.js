import { useState } from 'react';

import Button from '../../../components/Button';
import QuestionSheet from '../../../components/QuestionSheet';
import useAnnouncement from '../../../hooks/useAnnouncement';
import PictureHint from './PictureHint';

function formatSubtitle(problem, wrongAnswers) {
  if (wrongAnswers.length > 0) {
    return `Not ${wrongAnswers.at(-1)}. You can do it!`;
  }
  return problem.given === null ? 'You left this one blank' : `You answered ${problem.given}`;
}

export default function CorrectionSheet({ problem, onCorrect, onClose }) {
  const [wrongAnswers, setWrongAnswers] = useState([]);
  const [isHintRequested, setIsHintRequested] = useState(false);
  const subtitle = formatSubtitle(problem, wrongAnswers);
  useAnnouncement(subtitle);

  function handleAnswer(answer) {
    if (answer === problem.answer) {
      onCorrect(answer);
    } else {
      setWrongAnswers([...wrongAnswers, answer]);
    }
  }

  return (
    <QuestionSheet
      title="Try it again"
      subtitle={subtitle}
      problem={problem}
      wrongAnswerCount={wrongAnswers.length}
      onAnswer={handleAnswer}
      onClose={onClose}
    >
      {isHintRequested || wrongAnswers.length > 0 ? (
        <PictureHint problem={problem} />
      ) : (
        <Button
          label="Show a hint"
          icon="bulb"
          variant="secondary"
          isSmall
          onPress={() => setIsHintRequested(true)}
        />
      )}
    </QuestionSheet>
  );
}
