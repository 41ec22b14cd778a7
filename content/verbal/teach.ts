import type { Bilingual, Language } from '@/i18n/language';
import type { Step } from '@/services/bank/question';
import { highlight } from '@/services/figures/highlights';
import { tileOf } from '@/services/figures/verbal/items';
import { wordSentence } from '@/services/wording';
import { writePhrase, type PhraseWriter } from '@/services/wording/phrase';
import type { sentences, slips } from '@/services/wording/verbal/sentences';
import { skillId } from '@/services/wording/verbal/skills';
import type { PlacedDraft } from '../engine/types';
import { relationOf } from './concepts/relations';
import { difficultyOf } from './difficulty';
import type { PictureSet } from './pictureSet';

const say: PhraseWriter<typeof sentences> = writePhrase;
const slip: PhraseWriter<typeof slips> = writePhrase;

/** The phrases of one question. `shared` and `differs` also make up its explanation. */
interface Lesson {
  prompt: Bilingual;
  opening: Step[];
  shared: string;
  differs: string;
  slipFor(member: string): string;
}

function pictureLesson({ concept, members, odd }: PictureSet): Lesson {
  const { item, resembles, keeps } = odd;
  const lacked = concept.ideas.find((idea) => idea !== keeps)!;
  const differs = () => {
    if (resembles) return say('lure', item, lacked, resembles);
    return keeps ? say('half', item, keeps, lacked) : say('odd', item, lacked);
  };
  return {
    prompt: {
      en: 'Which picture does not belong with the others?',
      es: '¿Qué dibujo no va con los demás?',
    },
    opening: [{ say: say('look'), show: highlight.scan() }],
    shared: say('four', members.join(' '), ...concept.ideas),
    differs: differs(),
    slipFor: (member) => slip('fits', member, ...concept.ideas),
  };
}

function pairLesson({ concept, members, odd }: PictureSet): Lesson {
  const [relation, example] = [concept.ideas[0]!, members[0]!];
  return {
    prompt: {
      en: 'Which pair does not belong with the others?',
      es: '¿Qué pareja no va con las demás?',
    },
    opening: [
      { say: say('lookAtPairs'), show: highlight.scan() },
      { say: say('example', example, relation), show: highlight.ring(tileOf(example)) },
    ],
    shared: say('link', relation),
    differs:
      concept.skill === 'direction'
        ? say('backward', odd.item)
        : say('otherLink', odd.item, relationOf(odd.item)),
    slipFor: (member) => slip('pairFits', member, relation),
  };
}

/** Gives a set its words, its walk-through and its difficulty. */
export function draftOf(set: PictureSet): PlacedDraft {
  const { concept, grade, members, odd } = set;
  const inPairs = concept.skill === 'pairs' || concept.skill === 'direction';
  const { prompt, opening, shared, differs, slipFor } = (inPairs ? pairLesson : pictureLesson)(set);
  const explained = (language: Language) =>
    [shared, differs].map((phrase) => wordSentence('verbal', phrase, language)).join(' ');
  return {
    grade,
    pool: 'daily',
    skill: skillId(concept.skill),
    similarGroup: concept.name,
    difficulty: difficultyOf(set),
    prompt,
    stem: null,
    key: tileOf(odd.item),
    wrong: members.map((member) => ({ image: tileOf(member), slip: slipFor(member) })),
    explanation: { en: explained('en'), es: explained('es') },
    steps: [
      ...opening,
      // The rings show which four are meant, so the spoken step need not list them.
      { say: inPairs ? shared : say('these', ...concept.ideas), show: highlight.ring() },
      { say: differs, show: highlight.answer() },
    ],
    hint: { say: say('hint', concept.skill), show: highlight.scan() },
  };
}
