import { LANGUAGES } from '@/i18n/language';
import { keyOf, type Question } from '@/services/bank/question';
import { distinct } from '@/services/collections';
import { labelFigure } from '@/services/wording/nonverbal/labels';
import { neatnessFaults } from './neatness';
import { sceneOf, see } from './sight';
import { isTrueSlip } from './slipTruth';
import { fittingOptions } from './solver';

export function nonverbalFaults(question: Question): string[] {
  const { options, stemImage } = question;
  const [stem, key] = [stemImage ?? '', keyOf(question).image];
  const images = options.map(({ image }) => image);
  const fitting = fittingOptions(stem, images);
  const anyAlike = (view: (image: string) => string) =>
    distinct(images.map(view)).length < images.length;
  const shown = sceneOf(stem, key)
    .rows.flat()
    .map(({ image }) => image);
  return [
    ...(fitting.includes(key) ? [] : ['the key follows no rule']),
    ...fitting.filter((image) => image !== key).map((image) => `${image} fits too`),
    ...(anyAlike((image) => see(image).image) ? ['two options look the same'] : []),
    ...LANGUAGES.filter((language) => anyAlike((image) => labelFigure(image, language))).map(
      (language) => `two options share a label (${language})`
    ),
    ...options
      .filter(({ image, slip }) => slip && !isTrueSlip(slip, stem, image, key))
      .map(({ image, slip }) => `"${slip}" is not true of ${image}`),
    ...distinct([...shown, ...images]).flatMap(neatnessFaults),
  ];
}
