import * as Speech from 'expo-speech';
import type { SpeechEngine, Voice } from '../speech';

/** iOS lists its joke and robot voices among the ordinary ones. */
const NOVELTY = /^com\.apple\.(speech\.synthesis|eloquence)\./;

function describeVoice(voice: Speech.Voice | Speech.WebVoice): Voice {
  const enhanced = voice.quality === Speech.VoiceQuality.Enhanced;
  return {
    id: voice.identifier,
    tag: voice.language,
    // Android tells an online voice only by its name.
    offline: 'localService' in voice ? voice.localService : !/network/i.test(voice.identifier),
    quality: NOVELTY.test(voice.identifier) ? 'novelty' : enhanced ? 'enhanced' : 'plain',
  };
}

export const systemSpeech: SpeechEngine = {
  voices: async () => (await Speech.getAvailableVoicesAsync()).map(describeVoice),
  // Android misreads a tag such as es-MX, so the language goes bare and the voice sets the region.
  speak: ({ text, language, voiceId, rate }, onEnd) =>
    Speech.speak(text, { language, voice: voiceId, rate, onDone: onEnd, onError: onEnd }),
  stop: () => void Speech.stop(),
};
