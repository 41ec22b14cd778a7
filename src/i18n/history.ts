import { catalogue } from './catalogue';

export const historyStrings = catalogue(
  {
    emptyTitle: 'No sessions yet',
    emptyDetail: (name: string) => `Each session that ${name} finishes will be listed here.`,
    retake: 'Retake',
    rehearsalDetail: 'Rehearsal detail',
  },
  {
    emptyTitle: 'Aún no hay sesiones',
    emptyDetail: (name) => `Cada sesión que ${name} termine aparecerá aquí.`,
    retake: 'Repetición',
    rehearsalDetail: 'Detalle del ensayo',
  }
);
