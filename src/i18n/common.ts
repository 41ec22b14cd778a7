import { catalogue } from './catalogue';
import type { Language } from './language';

export const commonStrings = catalogue(
  {
    back: 'Back',
    cancel: 'Cancel',
    ok: 'OK',
    loading: 'Loading',
    listen: 'Listen',
    noVoice: 'Voice not available on this device',
    parentArea: 'Parent Area',
    practice: 'Practice',
    unofficial: 'Practice result only — not an official score.',
    outOf: (count: number, total: number) => `${count} of ${total}`,
    form: (form: string) => `Form ${form}`,
    grade: (grade: string): string => (grade === 'K' ? 'Kindergarten' : `Grade ${grade}`),
    allThree: 'All three',
    areas: { verbal: 'Verbal', nonverbal: 'Nonverbal', quantitative: 'Quantitative' },
    sessionTypes: {
      practice: 'Practice',
      quick: 'Quick Mix',
      rehearsal: 'Rehearsal',
      retry: 'Retry Mistakes',
    },
  },
  {
    back: 'Atrás',
    cancel: 'Cancelar',
    ok: 'Entendido',
    loading: 'Cargando',
    listen: 'Escuchar',
    noVoice: 'Voz no disponible en este dispositivo',
    parentArea: 'Área de padres',
    practice: 'Practicar',
    unofficial: 'Solo es un resultado de práctica, no un puntaje oficial.',
    outOf: (count, total) => `${count} de ${total}`,
    form: (form) => `Versión ${form}`,
    grade: (grade) => (grade === 'K' ? 'Kínder' : `Grado ${grade}`),
    allThree: 'Las tres áreas',
    areas: { verbal: 'Verbal', nonverbal: 'No verbal', quantitative: 'Cuantitativa' },
    sessionTypes: {
      practice: 'Práctica',
      quick: 'Mezcla rápida',
      rehearsal: 'Ensayo',
      retry: 'Repasar errores',
    },
  }
);

/** Each language goes by its own name, so that a family can always find theirs. */
export const LANGUAGE_CHOICES: { value: Language; label: string }[] = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
];
