import { wordsOf } from '../lists';

/** So noticeable that a child may choose the only picture that has one. */
export const STRIKING = new Set(
  wordsOf(`
    animal plant food person body natural vehicle building worn instrument
    mammal reptile bird bug flies water legs wheels electric huge tame fierce
    drink sweet cut frozen`)
);

/** Noticed when four pictures share one, so that the fifth is left out. */
const QUIET = wordsOf(`
  sealife flower tree greenery fruit vegetable produce dish bakery meat dairy
  clothes shoe hat accessory bag tool kitchen bath furniture household stationery device
  toy sport ball party ride boat street sky land trace treasure science sewing clock
  fur hoofs horns fins shell wings quadruped legless big small held play sound light
  metal wood paper cloth glass soft sharp hollow motor hot twin feet sense worker male female`);

export const COLOURS = new Set(
  wordsOf('red orange yellow green blue purple pink brown black white grey')
);

export const OUTLINES = new Set(wordsOf('round long boxy'));

/** A picture with none of these shows one whole thing. */
export const FRAMINGS = wordsOf('head bust scene');

export const FEATURES = new Set([...STRIKING, ...QUIET, ...COLOURS, ...OUTLINES, ...FRAMINGS]);
