/** A phrase is a template's key and its values, stored as `key|value|value`. */
export type PhraseWriter<Templates> = (
  key: keyof Templates & string,
  ...values: (string | number)[]
) => string;

export const writePhrase = (key: string, ...values: (string | number)[]) =>
  [key, ...values].join('|');

export function readPhrase(phrase: string) {
  const [key = '', ...values] = phrase.split('|');
  return { key, values };
}
