import { memo } from 'react';
import { usePlayedItem } from '@/hooks/usePlayedItem';
import { useReadAloud } from '@/hooks/useVoice';
import { promptOf } from '@/services/bank/question';
import { QuestionBoard } from '../figures';
import { BAR, usePageMetrics } from './metrics';
import { PageFrame } from './PageFrame';
import { PromptRow } from './PromptRow';

export const RehearsalPage = memo(function RehearsalPage({ order }: { order: number }) {
  const { item, inView, language, choose, setLanguage } = usePlayedItem(order);
  const { question } = item;
  const metrics = usePageMetrics(question, BAR.top + BAR.strip + BAR.bottom, false);
  useReadAloud(inView ? promptOf(question, language) : null, language);
  return (
    <PageFrame
      questionId={question.id}
      metrics={metrics}
      prompt={<PromptRow question={question} language={language} onLanguage={setLanguage} />}
      board={
        <QuestionBoard
          question={question}
          room={metrics.room}
          language={language}
          chosenId={item.selectedOptionId}
          revealed={false}
          neverRevealed
          show={null}
          onChoose={choose}
        />
      }
    />
  );
});
