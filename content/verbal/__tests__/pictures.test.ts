import { statSync } from 'node:fs';
import { pictureFiles } from '@assets/pictures';
import manifest from '@assets/pictures/manifest.json';
import names from '@assets/pictures/names.json';
import { sumOf } from '@/services/collections';
import { itemOf } from '@/services/figures/verbal/items';
import { picturePath, readShipped } from '../../engine/files';
import { drawnPictures, picturesToShip } from '../pictures';
import { catalogue } from '../things';

describe('the shipped pictures', () => {
  const needed = picturesToShip(
    readShipped('verbal').flatMap(({ options }) => options.map(({ image }) => itemOf(image)))
  );

  it('are just those that the bank uses, on disk and in the index', () => {
    expect(drawnPictures()).toEqual(needed);
    expect(Object.keys(pictureFiles)).toEqual(needed);
  });

  it('match the manifest that start-up validation reads', () => {
    expect(manifest).toEqual(Object.keys(pictureFiles));
  });

  it('have the names that the catalogue gives them', () => {
    expect(names).toEqual(Object.fromEntries(catalogue.map(({ name, nouns }) => [name, nouns])));
  });

  it('weigh 6 MB at most', () => {
    expect(sumOf(needed, (name) => statSync(picturePath(name)).size)).toBeLessThanOrEqual(6e6);
  });
});
