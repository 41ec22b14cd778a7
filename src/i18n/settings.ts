import { catalogue } from './catalogue';

export const settingsStrings = catalogue(
  {
    language: 'App language',
    sessions: 'Sessions',
    timer: 'Time rehearsals',
    timerDetail: 'The starting choice for each rehearsal',
    haptics: 'Haptics',
    hapticsDetail: 'A small vibration after a practice answer',
    voice: 'Voice',
    rate: (percent: number) => `Speech rate: ${percent}%`,
    slower: 'Slower',
    faster: 'Faster',
    testVoice: 'Test the voice',
    sample: 'Hello! Which picture comes next?',
    silentHelp:
      'No sound? Turn the volume up, and check that the silent switch or silent mode is off.',
  },
  {
    language: 'Idioma de la app',
    sessions: 'Sesiones',
    timer: 'Ensayos con tiempo',
    timerDetail: 'La opción inicial de cada ensayo',
    haptics: 'Vibración',
    hapticsDetail: 'Un toque suave al responder en la práctica',
    voice: 'Voz',
    rate: (percent) => `Velocidad de la voz: ${percent}%`,
    slower: 'Más lenta',
    faster: 'Más rápida',
    testVoice: 'Probar la voz',
    sample: '¡Hola! ¿Qué dibujo sigue?',
    silentHelp: '¿No se oye? Sube el volumen y revisa que el modo silencio esté apagado.',
  }
);
