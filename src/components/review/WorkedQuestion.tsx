import { useLesson } from '@/hooks/useLesson';
import { useLanguage } from '@/hooks/useStrings';
import { useWindow } from '@/hooks/useWindow';
import { promptOf, type Question } from '@/services/bank/question';
import { columnWidth, space } from '@/theme';
import { QuestionBoard } from '../figures';
import { LessonControls, LessonHeading, LessonText } from '../player';
import { Copy } from '../primitives';

const BOARD_HEIGHT = 310;

interface WorkedQuestionProps {
  question: Question;
  chosenId: string | null;
  /** Whether its page is a wide one. */
  wide?: boolean;
}

/** A question with its key, the child's choice and its lesson, to go in a full-width Panel. */
export function WorkedQuestion({ question, chosenId, wide }: WorkedQuestionProps) {
  const language = useLanguage();
  const lesson = useLesson(question, chosenId, language);
  const window = useWindow();
  const beside = !!wide && window.tablet;
  const width = Math.min(window.width, columnWidth[beside ? 'wide' : 'narrow']) - 3 * space.md;
  return (
    <>
      <Copy>{promptOf(question, language)}</Copy>
      <QuestionBoard
        question={question}
        room={{ width, height: BOARD_HEIGHT, beside }}
        language={language}
        chosenId={chosenId}
        revealed
        show={lesson.show}
      />
      <LessonHeading lesson={lesson}>
        <LessonControls lesson={lesson} />
      </LessonHeading>
      <LessonText lesson={lesson} roomy />
    </>
  );
}
