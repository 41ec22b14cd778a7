import { catalogue } from './catalogue';

export const parentAreaStrings = catalogue(
  {
    profiles: 'Profiles',
    profilesDetail: 'Add, edit or delete a learner',
    settings: 'Settings',
    settingsDetail: 'Language, timer, voice and vibration',
    reports: 'Reports',
    reportsDetail: 'Strengths, next steps and progress',
    history: 'Session History',
    historyDetail: 'Review any completed session',
    about: 'About',
    aboutDetail: 'What Ponderoo is, privacy and credits',
  },
  {
    profiles: 'Perfiles',
    profilesDetail: 'Agrega, edita o elimina estudiantes',
    settings: 'Ajustes',
    settingsDetail: 'Idioma, tiempo, voz y vibración',
    reports: 'Informes',
    reportsDetail: 'Fortalezas, próximos pasos y progreso',
    history: 'Historial de sesiones',
    historyDetail: 'Revisa cualquier sesión terminada',
    about: 'Acerca de',
    aboutDetail: 'Qué es Ponderoo, privacidad y créditos',
  }
);
