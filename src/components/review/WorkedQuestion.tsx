import { StyleSheet, View } from 'react-native';
import { useLesson } from '@/hooks/useLesson';
import { useLanguage } from '@/hooks/useStrings';
import { useWindow } from '@/hooks/useWindow';
import { promptOf, type Question } from '@/services/bank/question';
import { columnWidth, space } from '@/theme';
import { QuestionBoard } from '../figures';
import { LessonControls, LessonHeading, LessonText } from '../player';
import { Copy, Row } from '../primitives';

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
  const controls = <LessonControls lesson={lesson} />;
  return (
    <>
      <Copy>{promptOf(question, language)}</Copy>
      <View style={styles.board}>
        <QuestionBoard
          question={question}
          room={{ width, height: BOARD_HEIGHT, beside }}
          language={language}
          chosenId={chosenId}
          revealed
          show={lesson.show}
        />
      </View>
      <LessonHeading lesson={lesson}>{!window.isNarrow && controls}</LessonHeading>
      {window.isNarrow && <Row>{controls}</Row>}
      <LessonText lesson={lesson} roomy />
    </>
  );
}

// The board extends into half of the Panel's padding.
const styles = StyleSheet.create({ board: { marginHorizontal: -space.md / 2 } });
