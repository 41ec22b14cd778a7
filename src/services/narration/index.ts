import type { SpeechEngine, Voice } from '@/device/speech';
import type { Language } from '@/i18n/language';
import { pause, within } from '../waiting';

const VOICE_LIST_WAIT_MS = 1200;
const SECOND_ASK_MS = 300;

const HOME_REGIONS = { en: /US$/i, es: /(MX|US|419)$/i };
const QUALITY_MERIT = { novelty: -4, plain: 0, enhanced: 1 };

/** An online voice would send the text away, so it is never used. */
function bestVoice(voices: Voice[], language: Language): Voice | undefined {
  const merit = ({ tag, quality }: Voice) =>
    QUALITY_MERIT[quality] + (HOME_REGIONS[language].test(tag) ? 2 : 0);
  return voices
    .filter(({ tag, offline }) => offline && tag.toLowerCase().split(/[-_]/)[0] === language)
    .sort((a, b) => merit(b) - merit(a))[0];
}

/** Longer than any voice needs, for engines that never say that they have finished. */
const longestSpeech = (text: string, rate: number) => 1500 + (text.length * 90) / rate;

export type SpeechOutcome = 'spoken' | 'interrupted' | 'noVoice';

export function createNarrator(engine: SpeechEngine) {
  const chosen: Partial<Record<Language, Voice>> = {};
  let interrupt: (() => void) | null = null;
  let generation = 0;

  async function askForVoice(language: Language) {
    const voices = await within(VOICE_LIST_WAIT_MS, engine.voices()).catch(() => undefined);
    return bestVoice(voices ?? [], language);
  }

  // Android's first list can be empty while its engine starts.
  const voiceFor = async (language: Language) =>
    (chosen[language] ??=
      (await askForVoice(language)) ??
      (await pause(SECOND_ASK_MS).then(() => askForVoice(language))));

  function stop() {
    generation++;
    if (!interrupt) return;
    interrupt();
    interrupt = null;
    engine.stop();
  }

  function say(text: string, language: Language, rate: number) {
    stop();
    return new Promise<SpeechOutcome>((resolve) => {
      let giveUp: ReturnType<typeof setTimeout> | undefined;
      const end = (outcome: SpeechOutcome) => {
        clearTimeout(giveUp);
        resolve(outcome);
      };
      const mine = () => end('interrupted');
      interrupt = mine;

      void voiceFor(language).then((voice) => {
        if (interrupt !== mine) return;
        if (!voice) return end('noVoice');
        giveUp = setTimeout(end, longestSpeech(text, rate), 'spoken');
        engine.speak({ text, language, rate, voiceId: voice.id }, () => end('spoken'));
      });
    });
  }

  /** Increments on every `say` and `stop`, so a caller can detect one between its own utterances. */
  const getGeneration = () => generation;

  return { say, stop, getGeneration };
}

export type Narrator = ReturnType<typeof createNarrator>;
