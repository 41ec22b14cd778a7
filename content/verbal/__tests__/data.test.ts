import { distinct, groupBy } from '@/services/collections';
import { picturesIn } from '@/services/figures/verbal/items';
import { readShipped } from '../../engine/files';
import { concepts } from '../concepts';
import { relationOf } from '../concepts/relations';
import { claims } from '../rivals';
import { catalogue } from '../things';
import { traitAssignments } from '../things/traits';

const names = catalogue.map(({ name }) => name);

describe('the catalogue', () => {
  it('has one plain name and one drawing for each thing', () => {
    expect(names.filter((name) => !/^[a-z]+$/.test(name))).toEqual([]);
    expect(distinct(names)).toHaveLength(catalogue.length);
    expect(distinct(catalogue.map(({ icon }) => icon))).toHaveLength(catalogue.length);
  });

  it('contains every thing that has a trait', () => {
    expect(traitAssignments.filter(({ name }) => !names.includes(name))).toEqual([]);
  });

  it('gives every Spanish name its article', () => {
    expect(catalogue.filter(({ nouns }) => !/^(el|la|los|las) \S/.test(nouns.es))).toEqual([]);
  });
});

describe('the concepts', () => {
  it('list only things in the catalogue', () => {
    const listed = distinct(claims.flatMap(({ item }) => picturesIn(item)));
    expect(listed.filter((name) => !names.includes(name))).toEqual([]);
  });

  it('never put a thing both inside and outside one idea', () => {
    const disputed = [...groupBy(claims, ({ item, idea }) => `${item} ${idea}`)].filter(
      ([, same]) => distinct(same.map(({ has }) => has)).length > 1
    );
    expect(disputed.map(([claim]) => claim)).toEqual([]);
  });

  it('take each odd pair from another relation', () => {
    for (const { ideas, outsiders } of concepts.filter(({ skill }) => skill === 'pairs')) {
      expect(outsiders.map(({ item }) => relationOf(item))).not.toContain(ideas[0]);
    }
  });

  it('each give a question', () => {
    const groups = distinct(readShipped('verbal').map(({ similarGroup }) => similarGroup));
    expect(groups.sort()).toEqual(concepts.map(({ name }) => name).sort());
  });
});
