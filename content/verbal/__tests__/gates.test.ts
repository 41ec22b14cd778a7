import { readShipped } from '../../engine/files';
import { verbalContent } from '..';
import { setFaults } from '../gates';
import { overlapFaults } from '../survey';

/** Judges a set as if a concept listed its members, so that only the other gates can object. */
function faults(members, odd, grade = '3') {
  const [item, resembles] = odd.split('~');
  const listed = members.split(' ');
  return setFaults({
    concept: { members: listed },
    grade,
    members: listed,
    odd: { item, resembles },
  });
}

describe('a fair set', () => {
  it.each([
    ['apple orange grapes strawberry', 'broccoli'],
    ['chipmunk+peanut owl+mouse rooster+corn songbird+worm', 'cow+milk'],
    ['alarm clock hourglass watch', 'trophy~hourglass'],
  ])('passes: %s and %s', (members, odd) => {
    expect(faults(members, odd)).toEqual([]);
  });
});

describe('the rival gate', () => {
  it('rejects a member that alone has a striking feature', () => {
    expect(faults('bat dolphin seal horse', 'shark')).toContain('rival: only bat has "flies"');
  });

  it('rejects a member that alone lacks a feature', () => {
    expect(faults('axe knife saw scissors', 'hammer')).toContain(
      'rival: only scissors lacks "long"'
    );
  });

  it('rejects a member that another concept leaves out', () => {
    expect(faults('carrot potato onion broccoli', 'garlic')).toContain(
      'rival: only broccoli is outside "belowGround"'
    );
  });

  it('rejects a member that another concept alone takes in', () => {
    expect(faults('carrot peas corn broccoli', 'pepper')).toContain(
      'rival: only carrot is inside "belowGround"'
    );
  });

  it('checks each column of pairs', () => {
    expect(faults('cow+milk bee+honey duck+egg sheep+yarn', 'rabbit+carrot')).toEqual(
      expect.arrayContaining(['rival: only bee has "bug"', 'rival: only yarn lacks "food"'])
    );
  });
});

describe('the trait gate', () => {
  it('rejects a member that alone lacks a trait', () => {
    expect(faults('monkey raccoon cat orangutan', 'cow')).toContain(
      'rival: only orangutan lacks "tail"'
    );
  });

  it.each([
    ['soccer', 'straightHandled', 'racket paddle soccer hockey', 'magnifier'],
    ['snowflake', 'conical', 'snowflake cone snowcone peak', 'volcano'],
    ['ladder', 'usedAtDesk', 'pencil newspaper chair ladder', 'magnifier'],
  ])('rejects %s as the only option without the trait %s', (member, trait, members, odd) => {
    expect(faults(members, odd)).toContain(`rival: only ${member} lacks "${trait}"`);
  });

  it('rejects a member that alone has a distinctive trait', () => {
    expect(faults('flamingo duck penguin goose', 'peacock')).toContain(
      'rival: only penguin has "flightless"'
    );
  });

  it('rejects a pair that alone lacks a feature in both of its pictures', () => {
    expect(faults('apple+pie thread+dress lettuce+salad wheat+bread', 'knife+steak')).toContain(
      'rival: only thread+dress lacks "food"'
    );
  });

  it('counts the traits of a reversed pair', () => {
    expect(faults('knife+bread key+lock scissors+paper pickaxe+rock', 'log+saw')).toContain(
      'rival: only key+lock lacks "cutting"'
    );
  });
});

describe('the split gate', () => {
  const splitFault = 'split: three are "bird" and two are "mammal"';

  it('rejects three of one kind beside two of another', () => {
    expect(faults('duck goose flamingo beaver', 'camel')).toContain(splitFault);
  });

  it('exempts a lure, which is paired with a member on purpose', () => {
    expect(faults('duck goose flamingo beaver', 'camel~beaver')).not.toContain(splitFault);
  });
});

describe('the visual-cue gate', () => {
  it.each([
    ['lion tiger leopard zebra', 'cow', 'the framing differs'],
    ['car+road ship+wave sled+snow ski+peak', 'scooter+moped', 'the framing differs'],
    ['orange peach pear grapes', 'carrot', 'orange and peach look alike'],
    ['cat+fish seal+fish pig+corn horse+apple', 'cow+milk', 'fish and fish look alike'],
    ['broccoli lettuce peas pepper', 'apple', 'all but one are green'],
    ['broccoli lettuce peas carrot', 'pear', 'all but one are green'],
  ])('rejects %s with %s', (members, odd, fault) => {
    expect(faults(members, odd)).toContain(`visual cue: ${fault}`);
  });
});

describe('the distance gate', () => {
  const tooFar = (item) => `distance: ${item} has too little in common with the others`;

  it('rejects an unrelated odd one above K, and only there', () => {
    expect(faults('drum flute guitar trumpet', 'cactus', '1')).toContain(tooFar('cactus'));
    expect(faults('drum flute guitar trumpet', 'cactus', 'K')).not.toContain(tooFar('cactus'));
  });

  it('rejects a lure without the member that it resembles', () => {
    expect(faults('alarm clock hourglass calendar', 'compass~stopwatch')).toContain(
      tooFar('compass')
    );
  });
});

describe('a finished question', () => {
  const question = readShipped('verbal').find(
    ({ similarGroup }) => similarGroup === 'category/fruit'
  );
  const member = question.options.find(({ slip }) => slip);
  const withPicture = (name) => ({
    ...question,
    options: question.options.map((option) =>
      option === member ? { ...option, image: `pic:${name}` } : option
    ),
  });

  it('needs a sure outsider as its key', () => {
    expect(verbalContent.faultsOf({ ...question, correctOptionId: member.id })).toEqual([
      expect.stringContaining('is not a sure outsider'),
    ]);
  });

  it('needs sure members that its grade knows', () => {
    expect(verbalContent.faultsOf(withPicture('tomato'))).toContain('tomato is not a sure member');
    expect(verbalContent.faultsOf(withPicture('mango'))).toContain('mango is not known in grade K');
  });

  it('may share four options with a question of another grade only', () => {
    expect(overlapFaults([question, withPicture('mango')])).toHaveLength(1);
    expect(overlapFaults([question, { ...withPicture('mango'), grade: '1' }])).toEqual([]);
  });
});
