import { AREAS, GRADES } from '@/services/bank/vocabulary';
import { drawTile, layOutStem } from '@/services/figures';
import { readHighlights } from '@/services/figures/highlights';
import { GAP } from '@/services/figures/types';
import { readPhrase } from '@/services/wording/phrase';
import { shippedBank } from '../support/shippedBank';

function listTiles({ stemImage, options }) {
  const cells = stemImage ? layOutStem(stemImage).cells : [];
  return [...cells, ...options].map(({ image }) => image).filter((image) => image && image !== GAP);
}

export function listPictures(question) {
  // Only verbal tiles use picture files, and drawing the others is slow.
  const shapes = question.area === 'verbal' ? listTiles(question).flatMap(drawTile) : [];
  return shapes.flatMap(({ picture }) => picture ?? []);
}

/** Lists each identifier in a stored question that the app's code or assets must still resolve. */
function listDependencies(question) {
  const { area, skill, stemImage, options, steps, hint } = question;
  const listPhraseKeys = (kind, phrase) => {
    const { key, values } = readPhrase(phrase);
    // A verbal phrase's values are identifiers too: they name ideas, relations and pictures.
    return [`${kind} ${area} ${key}`, ...(area === 'verbal' ? values : [])];
  };
  return [
    `skill ${area} ${skill}`,
    `stem ${stemImage?.split('|')[0]}`,
    ...listTiles(question).map((image) => `tile ${image.split(':')[0]}`),
    ...listPictures(question),
    ...options.flatMap(({ slip }) => (slip ? listPhraseKeys('slip', slip) : [])),
    ...[...steps, hint].flatMap(({ say, show }) => [
      ...listPhraseKeys('sentence', say),
      ...readHighlights(show).map(({ kind }) => `highlight ${kind}`),
    ]),
  ];
}

/** Returns a subset of the bank that has every dependency that the whole bank has. */
export function selectCoveringQuestions() {
  const covered = new Set();
  const selected = [];
  for (const question of GRADES.flatMap((grade) =>
    AREAS.flatMap((area) => shippedBank(grade, area))
  )) {
    const previousCount = covered.size;
    for (const dependency of listDependencies(question)) covered.add(dependency);
    if (covered.size > previousCount) selected.push(question);
  }
  return selected;
}
