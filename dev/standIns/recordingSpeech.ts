import type { SpeechEngine, Utterance, Voice } from '@/device/speech';

const VOICES: Voice[] = [
  { id: 'recorder-en', tag: 'en-US', offline: true, quality: 'plain' },
  { id: 'recorder-es', tag: 'es-MX', offline: true, quality: 'plain' },
];

/** Makes no sound: it notes the text, language and rate of all that it is asked to say. */
export function recordingSpeech(voices = VOICES) {
  const recording = { spoken: [] as Utterance[], stops: 0 };
  const engine: SpeechEngine = {
    voices: async () => voices,
    speak(utterance, onEnd) {
      recording.spoken.push(utterance);
      onEnd();
    },
    stop: () => void recording.stops++,
  };
  return { engine, recording };
}
