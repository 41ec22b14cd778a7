import * as Speech from 'expo-speech';
import { systemSpeech } from '@/device/native/speech';
import { createNarrator } from '@/services/narration';

jest.mock('expo-speech', () => ({
  VoiceQuality: { Default: 'Default', Enhanced: 'Enhanced' },
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));
jest.useFakeTimers();

const createVoice = (identifier, language, quality = 'Default') => ({
  identifier,
  language,
  quality,
});

const PAULINA = createVoice('com.apple.voice.compact.es-MX.Paulina', 'es-MX');
const PAULINA_ENHANCED = createVoice('com.apple.voice.enhanced.es-MX.Paulina', 'es-MX', 'Enhanced');
const MONICA = createVoice('com.apple.voice.compact.es-ES.Monica', 'es-ES');
const GRANDPA = createVoice('com.apple.eloquence.es-MX.Grandpa', 'es-MX');
const SAMANTHA = createVoice('com.apple.voice.compact.en-US.Samantha', 'en-US');
const ANDROID_NETWORK = createVoice('es-us-x-sfb-network', 'es-US', 'Enhanced');
const ANDROID_LOCAL = createVoice('es-es-x-eea-local', 'es-ES');

let narrator;
beforeEach(() => {
  jest.resetAllMocks();
  narrator = createNarrator(systemSpeech);
});

/** The mock never calls `onDone`, so each call also relies on the narrator's timeout. */
async function speakSpanish() {
  const outcome = narrator.say('Hola', 'es', 0.7);
  await jest.runAllTimersAsync();
  return outcome;
}

test("passes the bare language code, the voice's identifier and the rate", async () => {
  Speech.getAvailableVoicesAsync.mockResolvedValue([SAMANTHA, PAULINA]);
  expect(await speakSpanish()).toBe('spoken');
  expect(Speech.speak.mock.calls).toMatchObject([
    ['Hola', { language: 'es', voice: PAULINA.identifier, rate: 0.7 }],
  ]);
});

test.each([
  ['a Latin American voice to a European one', PAULINA, MONICA],
  ['an enhanced voice to a compact one', PAULINA_ENHANCED, PAULINA],
  ['a European voice to a novelty one', MONICA, GRANDPA],
  ['an offline voice to a network one', ANDROID_LOCAL, ANDROID_NETWORK],
])('prefers %s', async (_name, expectedVoice, otherVoice) => {
  Speech.getAvailableVoicesAsync.mockResolvedValue([otherVoice, expectedVoice]);
  await speakSpanish();
  expect(Speech.speak.mock.calls).toMatchObject([['Hola', { voice: expectedVoice.identifier }]]);
});

test.each([
  ['has only another language', Promise.resolve([SAMANTHA])],
  ['has only a network voice', Promise.resolve([ANDROID_NETWORK])],
  ['never arrives', new Promise(() => {})],
])('reports noVoice when the voice list %s', async (_name, voiceList) => {
  Speech.getAvailableVoicesAsync.mockReturnValue(voiceList);
  expect(await speakSpanish()).toBe('noVoice');
  expect(Speech.speak).not.toHaveBeenCalled();
});

test('retries when the first voice list is empty', async () => {
  Speech.getAvailableVoicesAsync.mockResolvedValueOnce([]).mockResolvedValue([PAULINA]);
  expect(await speakSpanish()).toBe('spoken');
});

test('finds a voice that is installed after a noVoice result', async () => {
  Speech.getAvailableVoicesAsync.mockResolvedValue([]);
  expect(await speakSpanish()).toBe('noVoice');
  Speech.getAvailableVoicesAsync.mockResolvedValue([PAULINA]);
  expect(await speakSpanish()).toBe('spoken');
});
