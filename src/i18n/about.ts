import { catalogue } from './catalogue';

export const aboutStrings = catalogue(
  {
    tagline: 'Verbal, nonverbal and quantitative reasoning practice for kindergarten to grade 5.',
    version: (version: string) => `Version ${version}`,
    statements: {
      independence: {
        title: 'An independent app',
        body: 'Ponderoo is not affiliated with or endorsed by the publisher or authors of any test. Its questions are its own, and it does not give an official test.',
      },
      results: {
        title: 'Practice, not a prediction',
        body: 'Results describe practice in this app only. They are not an official score, and they do not predict test results or placement in any program.',
      },
      school: {
        title: 'Check with your school',
        body: 'Tests, dates and rules differ from school to school. Confirm with yours which test it gives, when, and in which language.',
      },
      privacy: {
        title: 'Privacy',
        body: 'Ponderoo collects no data. It has no account, ads or tracking, and works offline. Names and answers stay on this device and are left out of backups. Deleting a learner erases everything saved about them.',
      },
    },
    credits: 'Credits',
    creditEntries: [
      { title: 'Pictures', body: 'Noto Emoji by Google, under the Apache License 2.0.' },
      {
        title: 'Typeface',
        body: 'Lexend by the Lexend Project Authors, under the SIL Open Font License 1.1.',
      },
      { title: 'Icons', body: 'Lucide by its contributors, under the ISC License.' },
    ],
  },
  {
    tagline: 'Práctica de razonamiento verbal, no verbal y cuantitativo, de kínder a quinto grado.',
    version: (version) => `Versión ${version}`,
    statements: {
      independence: {
        title: 'Una app independiente',
        body: 'Ponderoo no tiene afiliación ni respaldo de la editorial o los autores de ninguna prueba. Sus preguntas son propias y no aplica ninguna prueba oficial.',
      },
      results: {
        title: 'Práctica, no predicción',
        body: 'Los resultados solo describen la práctica en esta app. No son un puntaje oficial y no predicen el resultado de una prueba ni el ingreso a ningún programa.',
      },
      school: {
        title: 'Consulta a tu escuela',
        body: 'Las pruebas, las fechas y las reglas cambian de una escuela a otra. Confirma con la tuya qué prueba aplica, cuándo y en qué idioma.',
      },
      privacy: {
        title: 'Privacidad',
        body: 'Ponderoo no recopila datos. No tiene cuentas, anuncios ni rastreo, y funciona sin conexión. Los nombres y las respuestas se quedan en este dispositivo y no entran en las copias de seguridad. Al eliminar un perfil se borra todo lo que tenía guardado.',
      },
    },
    credits: 'Créditos',
    creditEntries: [
      { title: 'Dibujos', body: 'Noto Emoji, de Google, con la licencia Apache 2.0.' },
      {
        title: 'Tipografía',
        body: 'Lexend, de los autores del proyecto Lexend, con la licencia SIL Open Font 1.1.',
      },
      { title: 'Íconos', body: 'Lucide, de sus colaboradores, con la licencia ISC.' },
    ],
  }
);
