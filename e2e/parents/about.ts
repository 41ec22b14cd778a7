import appConfig from '../../app.json';
import { test } from '../support/clock';
import { expect } from '../support/test';

const { version } = appConfig.expo;

const CASES = [
  {
    language: 'en',
    languageName: 'English',
    title: 'About',
    phrases: [
      'not affiliated with or endorsed by',
      'do not predict test results or placement',
      'Confirm with yours which test it gives',
      'collects no data',
      `Version ${version}`,
    ],
  },
  {
    language: 'es',
    languageName: 'Español',
    title: 'Acerca de',
    phrases: [
      'no tiene afiliación ni respaldo',
      'no predicen el resultado de una prueba ni el ingreso',
      'Confirma con la tuya qué prueba aplica',
      'no recopila datos',
      `Versión ${version}`,
    ],
  },
] as const;

const CREDITS = [/Noto Emoji.*Google.*Apache/, /Lexend.*Open Font/, /Lucide.*ISC/];

for (const { language, languageName, title, phrases } of CASES) {
  test(`About has the statements, credits and version in ${languageName}`, async ({ family }) => {
    await family.open();
    await family.tap(family.radio(languageName));
    family.language = language;
    await family.openParentArea(title);
    for (const phrase of [...phrases, ...CREDITS]) await expect(family.text(phrase)).toBeVisible();
  });
}
