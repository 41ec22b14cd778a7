import { wordsOf } from '../lists';

/** Pictures that a child could take for two of the same thing. */
const LOOK_ALIKES = [
  'orange peach mango',
  'apple tomato',
  'dolphin orca whale',
  'trumpet trombone',
  'bagel doughnut',
  'glasses sunglasses',
  'mountain peak',
  'airplane propplane',
  'book books',
  'racket badminton',
  'sunflower daisy',
  'sundae cone',
  'swan goose',
  'watch stopwatch compass',
  'handbag briefcase',
  'bison ox',
  'cake slice',
  'moon fullmoon',
  'lightning storm',
  'snow snowflake',
  'paper notepad',
  'fly mosquito',
  'baseball softball',
  'boy man',
  'girl woman',
].map(wordsOf);

const groupOf = new Map(LOOK_ALIKES.flatMap((group) => group.map((name) => [name, group])));

export const lookAlike = (a: string, b: string) => a === b || !!groupOf.get(a)?.includes(b);
