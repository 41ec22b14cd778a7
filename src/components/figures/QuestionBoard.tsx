import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindow } from '@/hooks/useWindow';
import { LANGUAGES, type Language } from '@/i18n/language';
import { playerStrings } from '@/i18n/player';
import type { Option, Question } from '@/services/bank/question';
import { inChunks } from '@/services/collections';
import { captionTile, layOutStem } from '@/services/figures';
import { BOARD_GAP, fitBoard, OPTION_GAP, type Room } from '@/services/figures/fit';
import { readHighlights } from '@/services/figures/highlights';
import { space, typeScale } from '@/theme';
import { OptionTile } from './OptionTile';
import { StemView } from './StemView';

const CAPTION_LINE_LETTERS = 14;

/** Enough for either language, so that neither an answer nor the toggle moves anything. */
function captionLines({ options }: Question): number {
  const lengths = options.flatMap(({ image }) =>
    LANGUAGES.map((language) => captionTile(image, language)?.length ?? 0)
  );
  return Math.ceil(Math.max(...lengths) / CAPTION_LINE_LETTERS);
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
    const lines = neverRevealed ? 0 : captionLines(question);
    const captionHeight = lines && lines * typeScale.caption.lineHeight * fontScale + space.sm;
    const fit = fitBoard(layout, question.options.length, { width, height, beside }, captionHeight);
    return { layout, captionHeight, fit };
  }, [question, width, height, beside, fontScale, neverRevealed]);

  const rows = inChunks(question.options, fit.columns);
  const getRing = (option: Option) => ringOf(question, option, show);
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
                isKey={props.revealed ? option.id === question.correctOptionId : null}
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
  beside: { flexDirection: 'row', justifyContent: 'space-evenly' },
  options: { alignItems: 'center', gap: OPTION_GAP },
  row: { flexDirection: 'row', gap: OPTION_GAP },
});
