import { familyOf } from '../maker/family';
import { ROW_OF_5, ROW_OF_6 } from '../maker/layouts';
import { fixed, repeating, steady } from '../rules/arrangements';
import {
  BIG,
  BOLD_FILL,
  counts,
  FILL,
  FLAT_FILL,
  HEADING,
  INNER,
  PAINT,
  PLAIN,
  ROOMY,
  SHARP_POINTERS,
  SIMPLE,
  SOLID,
  TRIM,
  TWO_SIZES,
} from '../rules/pools';

export const repeatingRowFamily = familyOf({
  name: 'repeating-row',
  skill: 'pattern:repeat',
  daily: { K: 3, 1: 3 },
  formSlots: { K: [1, 1, 1, 1, 1, 2, 2, 2, 3, 3, 3], 1: [1, 1, 1, 2, 2, 3] },
  puzzles: {
    'two-shapes': { layout: ROW_OF_5, rules: [repeating(PLAIN, '01'), steady(FLAT_FILL)] },
    'two-fills': { layout: ROW_OF_5, rules: [repeating(FILL, '01'), steady(PLAIN)] },
    'two-sizes': {
      layout: ROW_OF_5,
      rules: [repeating(TWO_SIZES, '01'), steady(SIMPLE), fixed(SOLID)],
    },
    'two-decorations': {
      layout: ROW_OF_5,
      rules: [repeating(TRIM, '01'), steady(SIMPLE), fixed(SOLID)],
    },
    'two-counts': {
      layout: ROW_OF_5,
      rules: [repeating(counts(1, 3), '01'), steady(SIMPLE), fixed(BIG), fixed(PAINT)],
    },
    'two-headings': {
      layout: ROW_OF_5,
      rules: [repeating(HEADING, '01'), steady(SHARP_POINTERS), fixed(PAINT)],
      twist: repeating(FLAT_FILL, '01'),
    },
    'shape-with-fill': { layout: ROW_OF_5, rules: [repeating(PLAIN, '01'), repeating(FILL, '01')] },
    'three-shapes': { layout: ROW_OF_6, rules: [repeating(PLAIN, '012'), steady(BOLD_FILL)] },
    'three-fills': { layout: ROW_OF_6, rules: [repeating(FILL, '012'), steady(PLAIN)] },
    'three-centers': {
      layout: ROW_OF_6,
      rules: [repeating(INNER, '012'), steady(ROOMY), fixed(PAINT)],
    },
    'doubled-shape': {
      layout: ROW_OF_6,
      rules: [repeating(PLAIN, '001', '011'), steady(BOLD_FILL)],
    },
    'doubled-count': {
      layout: ROW_OF_6,
      rules: [repeating(counts(1, 3), '001', '011'), steady(SIMPLE), fixed(BIG), fixed(PAINT)],
    },
    'three-headings': {
      layout: ROW_OF_6,
      rules: [repeating(HEADING, '012'), steady(SHARP_POINTERS), fixed(PAINT)],
      from: '1',
    },
    'two-rhythms': {
      layout: ROW_OF_6,
      rules: [repeating(PLAIN, '012'), repeating(BOLD_FILL, '01')],
      from: '1',
    },
  },
});
