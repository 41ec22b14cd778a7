import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindow } from '@/hooks/useWindow';
import { LANGUAGES, type Language } from '@/i18n/language';
import { playerStrings } from '@/i18n/player';
import type { Option, Question } from '@/services/bank/question';
import { inChunks } from '@/services/collections';
import { captionTile, layOutStem } from '@/services/figures';
import {
  BESIDE_GAP,
  BOARD_GAP,
  fitBoard,
  OPTION_GAP,
  type CaptionSize,
  type Room,
} from '@/services/figures/fit';
import { readHighlights } from '@/services/figures/highlights';
import { maxFontScales, space, typeScale } from '@/theme';
import { OptionTile } from './OptionTile';
import { StemView } from './StemView';

const CAPTION_LINE_LETTERS = 12;

// Upper bounds in dp at a font scale of 1: a wide letter, and the longest word of any caption.
const CAPTION_LETTER_WIDTH = 8.5;
const CAPTION_WORD_WIDTH = 90;

const NO_CAPTION: CaptionSize = { width: 0, height: 0 };

function countCaptionLines(caption: string): number {
  let lineCount = 0;
  let lineLength = Infinity;
  for (const word of caption.split(' ')) {
    lineLength += 1 + word.length;
    if (lineLength > CAPTION_LINE_LETTERS) {
      lineCount += 1;
      lineLength = word.length;
    }
  }
  return lineCount;
}

/** Enough for either language, so that neither an answer nor the toggle moves anything. */
function getCaptionSize({ options }: Question, fontScale: number): CaptionSize {
  const captions = options.flatMap(({ image }) =>
    LANGUAGES.map((language) => captionTile(image, language) ?? '')
  );
  const letterCount = Math.max(...captions.map(({ length }) => length));
  if (letterCount === 0) return NO_CAPTION;
  const scale = Math.min(fontScale, maxFontScales.caption);
  const lineCount = Math.max(...captions.map(countCaptionLines));
  return {
    width: Math.min(letterCount * CAPTION_LETTER_WIDTH, CAPTION_WORD_WIDTH) * scale + space.xs,
    height: lineCount * typeScale.caption.lineHeight * scale + space.sm,
  };
}

function ringOf({ stemImage, correctOptionId }: Question, option: Option, show: string | null) {
  const isKey = option.id === correctOptionId;
  for (const mark of show ? readHighlights(show) : []) {
    if (mark.kind === 'answer' && isKey && !stemImage) return 'apart';
    if (mark.kind === 'scan') return 'together';
    if (mark.kind !== 'ring') continue;
    if (mark.images.length > 0 ? mark.images.includes(option.image) : !isKey) return 'together';
  }
  return null;
}

interface QuestionBoardProps {
  question: Question;
  room: Room;
  language: Language;
  chosenId: string | null;
  /** Marks the key and a wrong choice, and names the pictures. */
  revealed: boolean;
  /** Marks the chosen option alone, which is quicker to render than `revealed`. */
  choiceRevealed?: boolean;
  /** No room is kept for the pictures' names. */
  neverRevealed?: boolean;
  /** The highlights of the step or hint that is showing. */
  show: string | null;
  /** A hand points at the chosen option. */
  pointing?: boolean;
  onChoose?: (optionId: string) => void;
}

/** A question's stem and options, as large as the room allows. */
export function QuestionBoard(props: QuestionBoardProps) {
  const { question, language, chosenId, show, neverRevealed } = props;
  const { width, height, beside } = props.room;
  const { fontScale } = useWindow();
  const { layout, captionHeight, fit } = useMemo(() => {
    const layout = question.stemImage ? layOutStem(question.stemImage) : null;
    const caption = neverRevealed ? NO_CAPTION : getCaptionSize(question, fontScale);
    const fit = fitBoard(layout, question.options.length, { width, height, beside }, caption);
    return { layout, captionHeight: caption.height, fit };
  }, [question, width, height, beside, fontScale, neverRevealed]);

  const rows = inChunks(question.options, fit.columns);
  const getRing = (option: Option) => ringOf(question, option, show);
  const isRevealed = ({ id }: Option) =>
    props.revealed || (props.choiceRevealed && id === chosenId);
  const showsGroup = question.options.some((option) => getRing(option) === 'together');

  return (
    <View style={[styles.board, beside && styles.beside]}>
      {layout && (
        <StemView
          question={question}
          layout={layout}
          scale={fit.stemScale}
          language={language}
          show={show}
        />
      )}
      <View role="radiogroup" aria-label={playerStrings[language].answers} style={styles.options}>
        {rows.map((row, at) => (
          // Earlier rows lie over later ones, so that the pointing hand is never covered.
          <View key={at} style={[styles.row, { zIndex: props.pointing ? rows.length - at : 0 }]}>
            {row.map((option) => (
              <OptionTile
                key={option.id}
                option={option}
                area={question.area}
                language={language}
                fit={fit}
                captionHeight={captionHeight}
                chosen={option.id === chosenId}
                isKey={isRevealed(option) ? option.id === question.correctOptionId : null}
                ring={getRing(option)}
                excluded={showsGroup && getRing(option) === null}
                pointedAt={!!props.pointing && option.id === chosenId}
                onChoose={props.onChoose}
              />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: BOARD_GAP },
  beside: { flexDirection: 'row', justifyContent: 'space-evenly', gap: BESIDE_GAP },
  options: { alignItems: 'center', gap: OPTION_GAP },
  row: { flexDirection: 'row', gap: OPTION_GAP },
});
