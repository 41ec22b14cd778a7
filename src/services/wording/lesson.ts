import type { Language } from '@/i18n/language';
import { explanationOf, optionOf, type Question } from '../bank/question';
import { wordSentence, wordSlip } from './index';

/** Everything that is said about a question once it has been answered, or left blank. */
export function lessonOf(question: Question, chosenId: string | null, language: Language) {
  const slip = optionOf(question, chosenId)?.slip;
  return {
    slip: slip ? wordSlip(question.area, slip, language) : null,
    explanation: explanationOf(question, language),
    steps: question.steps.map(({ say }, step) => ({
      step,
      text: wordSentence(question.area, say, language),
    })),
  };
}
