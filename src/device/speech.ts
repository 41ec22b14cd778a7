import type { Language } from '@/i18n/language';

export interface Voice {
  id: string;
  /** A language tag, such as `es-MX`. */
  tag: string;
  offline: boolean;
  quality: 'enhanced' | 'plain' | 'novelty';
}

export interface Utterance {
  text: string;
  language: Language;
  voiceId: string;
  rate: number;
}

export interface SpeechEngine {
  /** May be empty at first, and may never settle. */
  voices(): Promise<Voice[]>;
  /** `onEnd` may never be called. */
  speak(utterance: Utterance, onEnd: () => void): void;
  stop(): void;
}
