import { memo, useCallback, useDeferredValue, useEffect, useState } from 'react';
import { useReadsAloud } from '@/hooks/useLearner';
import { useLesson } from '@/hooks/useLesson';
import { usePageTurn } from '@/hooks/usePageTurn';
import { usePlayedItem } from '@/hooks/usePlayedItem';
import { useReadAloud, useVoice } from '@/hooks/useVoice';
import { promptOf } from '@/services/bank/question';
import { isAnswered } from '@/services/session/reading';
import { wordSentence } from '@/services/wording';
import { QuestionBoard } from '../figures';
import { AnswerFeedback } from './AnswerFeedback';
import { HintPanel } from './HintPanel';
import { LessonPanel } from './LessonPanel';
import { BAR, usePageMetrics } from './metrics';
import { PageFrame } from './PageFrame';
import { PromptRow } from './PromptRow';

export const PracticePage = memo(function PracticePage({ order }: { order: number }) {
  const { item, inView, language, choose, setLanguage } = usePlayedItem(order);
  const { question, selectedOptionId } = item;
  const metrics = usePageMetrics(question, BAR.top, true);
  const lesson = useLesson(question, selectedOptionId, language);
  const turnTo = usePageTurn();
  const readsAloud = useReadsAloud();
  const { say } = useVoice(language);
  const [hinted, setHinted] = useState(false);
  const hint = wordSentence(question.area, question.hint.say, language);

  const answered = isAnswered(item);
  const [answeredEarlier] = useState(answered);
  // The chosen option is marked at once; the other options and the lesson follow a frame later.
  const teaching = useDeferredValue(answered) && answered;

  const { showStep } = lesson;
  useEffect(() => (inView ? () => showStep(null) : undefined), [inView, showStep]);
  useReadAloud(inView && !answered ? promptOf(question, language) : null, language);

  const askForHint = useCallback(() => {
    setHinted(true);
    if (readsAloud) void say(hint);
  }, [readsAloud, say, hint]);

  return (
    <>
      {answered && !answeredEarlier && <AnswerFeedback correct={!!item.correct} lesson={lesson} />}
      <PageFrame
        questionId={question.id}
        metrics={metrics}
        prompt={<PromptRow question={question} language={language} onLanguage={setLanguage} />}
        board={
          <QuestionBoard
            question={question}
            room={metrics.room}
            language={language}
            chosenId={selectedOptionId}
            revealed={teaching}
            choiceRevealed={answered}
            show={teaching ? lesson.show : hinted ? question.hint.show : null}
            onChoose={teaching ? undefined : choose}
          />
        }
        panel={
          teaching ? (
            <LessonPanel
              lesson={lesson}
              wide={metrics.room.beside}
              onNext={() => turnTo(order + 1)}
            />
          ) : (
            <HintPanel hint={hinted ? hint : null} onAsk={askForHint} />
          )
        }
      />
    </>
  );
});
