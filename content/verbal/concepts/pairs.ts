import { wordsOf } from '../lists';
import { conceptsOf, oneWay } from './define';
import { related } from './relations';

/** Each outsider is a sure pair of some other relation, which its explanation names. */
export const pairs = conceptsOf('pairs', {
  eats: {
    grades: '3-5',
    members: related.eats,
    outsiders: `
      cow+milk sheep+yarn duck+egg spider+web songbird+nest chick+rooster caterpillar+butterfly
      goose+feather`,
  },
  gives: {
    grades: '3-5',
    members: related.gives,
    outsiders: `
      rabbit+carrot monkey+banana mouse+cheese chipmunk+peanut horse+apple rooster+corn
      turtle+lettuce pig+corn giraffe+leaves`,
  },
  becomes: {
    grades: '3-5',
    members: related.becomes,
    outsiders: `
      songbird+worm owl+oak spider+fly cat+fish lizard+cricket sheep+clover dog+cat rose+tulip
      owl+mouse zebra+giraffe bee+ladybug rooster+corn`,
  },
  madeInto: {
    grades: '3-5',
    members: related.madeInto,
    outsiders: `
      knife+bread chopsticks+sushi axe+log cookie+jar apple+basket scissors+paper apple+banana
      carrot+broccoli tshirt+suitcase saw+log`,
  },
  partOf: {
    grades: '3-5',
    members: related.partOf,
    outsiders: `
      coin+purse letter+mailbox car+bus toothbrush+tooth chair+bed guitar+drum books+backpack
      dog+cat glasses+eye sun+moon zebra+giraffe wind+kite knife+bread`,
  },
  wornOn: {
    grades: '3-4',
    members: related.wornOn,
    outsiders: `
      tooth+mouth scarf+coat cap+sunhat tshirt+suitcase sunhat+sun hand+foot sunglasses+sun
      boot+snow sneaker+boot`,
  },
  shields: {
    grades: '3-5',
    members: related.shields,
    outsiders: `
      telescope+planet telescope+star pickaxe+rock telescope+moon sun+moon star+stars
      glasses+newspaper`,
  },
  uses: {
    grades: '3-5',
    members: related.uses,
    outsiders: `
      teacher+school doctor+hospital artist+painting builder+house cook+pizza singer+stadium`,
  },
  drives: {
    grades: '3-4',
    members: related.drives,
    outsiders: `
      cook+knife artist+paints mechanic+wrench scientist+microscope builder+house builder+hammer
      farmer+shovel firefighter+extinguisher doctor+stethoscope`,
  },
  livesIn: {
    grades: '3-5',
    members: related.livesIn,
    outsiders: `
      rabbit+carrot cow+milk mouse+cheese sheep+yarn penguin+fish goose+feather horse+apple
      caterpillar+butterfly duck+egg seal+fish zebra+giraffe bee+ladybug rooster+corn llama+yarn
      songbird+worm`,
  },
  travels: {
    grades: '3-5',
    members: related.travels,
    outsiders: `
      umbrella+rain car+bus tent+rain canoe+speedboat bicycle+motorcycle house+storm scooter+moped
      telescope+planet gloves+snow`,
  },
  usedOn: {
    grades: '3-5',
    members: related.usedOn,
    outsiders: `
      hammer+saw pencil+crayon wrench+screwdriver spoon+knife guitar+drum pen+brush gem+ring
      soccer+basketball sneaker+boot`,
  },
  keptIn: {
    grades: '3-5',
    members: related.keptIn,
    outsiders: `
      scissors+paper wrench+bolt pencil+crayon hammer+saw yarn+scarf log+chair thread+dress
      soccer+basketball plunger+toilet`,
  },
  sameKind: {
    grades: '3-5',
    members: related.sameKind,
    outsiders: `
      rabbit+carrot monkey+banana axe+log songbird+nest cow+milk umbrella+rain toothbrush+tooth
      knife+bread cookie+jar spider+web bouquet+vase glasses+eye jeans+leg car+road plug+computer
      parrot+palm octopus+wave gas+tractor`,
  },
  opposite: {
    grades: '4-5',
    members: related.opposite,
    outsiders: `
      songbird+nest spider+web bee+ladybug owl+parrot cow+milk glasses+eye owl+oak leaf+oak
      octopus+wave chipmunk+pine parrot+palm`,
  },
  replaced: {
    grades: '4-5',
    members: related.replaced,
    outsiders: `
      battery+flashlight letter+mailbox anchor+ship gas+motorcycle pencil+notepad plug+computer
      battery+camera`,
  },
  makes: {
    grades: '4-5',
    members: related.makes,
    outsiders: `
      doctor+stethoscope mechanic+wrench rabbit+carrot mouse+cheese key+lock socks+foot
      pilot+airplane umbrella+rain letter+mailbox`,
  },
  runs: {
    grades: '3-5',
    members: related.runs,
    outsiders: `
      seat+bus siren+ambulance candle+bulb letter+phone door+house keyboard+laptop hand+foot
      jeans+leg car+road`,
  },
  sameShape: {
    grades: '4-5',
    members: related.sameShape,
    outsiders: `
      cookie+jar grapes+juice apple+banana corn+popcorn carrot+broccoli potato+fries glasses+eye
      jeans+leg pencil+notepad bouquet+vase`,
  },
  senses: {
    grades: '4-5',
    members: related.senses,
    outsiders: 'tooth+mouth foot+leg hand+foot leg+bicycle arm+canoe foot+scooter',
  },
  viewed: {
    grades: '4-5',
    members: related.viewed,
    outsiders: `
      scissors+paper umbrella+rain knife+bread pickaxe+rock pencil+notepad keyboard+laptop
      plunger+toilet socks+foot battery+camera plug+computer`,
  },
  wearsOut: {
    grades: '3-5',
    members: related.wearsOut,
    outsiders: `
      sprout+sunflower pine+palm car+bus chair+bed caterpillar+butterfly guitar+drum star+stars
      tulip+bouquet keyboard+laptop tire+car soccer+basketball leaf+oak`,
  },
  opensInto: {
    grades: '3-5',
    members: related.opensInto,
    outsiders: `
      pencil+crayon hammer+saw cap+sunhat guitar+drum spoon+knife sneaker+boot
      paperclip+paperclips soccer+basketball pen+brush`,
  },
  oneOfMany: {
    grades: '3-5',
    members: related.oneOfMany,
    outsiders: `
      pencil+crayon pine+palm lock+openlock car+bus chair+bed oak+baretree hand+foot
      soccer+basketball sneaker+boot zebra+giraffe sun+moon letter+phone pencil+notepad`,
  },
  cuts: {
    grades: '3-5',
    members: related.cuts,
    outsiders: `
      key+lock pencil+notepad toothbrush+tooth wrench+bolt plunger+toilet hammer+toolbox
      chopsticks+sushi`,
  },
  cookedInto: {
    grades: '3-5',
    members: related.cookedInto,
    outsiders: `
      apple+banana carrot+broccoli grapes+pear cookie+cupcake cookie+jar apple+basket
      chopsticks+sushi`,
  },
  sameJob: {
    grades: '4-5',
    members: related.sameJob,
    outsiders: `
      letter+mailbox toothbrush+tooth battery+radio plug+tv pickaxe+rock plug+computer
      battery+camera plunger+toilet glasses+eye socks+foot tire+car`,
  },
});

/** Excludes `becomes`: each of its sets has a single plant pair among animals and people. */
const ONE_WAY = [
  'eats',
  'gives',
  'madeInto',
  'partOf',
  'livesIn',
  'travels',
  'usedOn',
  'keptIn',
  'replaced',
  'bigger',
  'makes',
  'senses',
  'runs',
  'oneOfMany',
  'viewed',
] as const;

/** These pairs also hold in reverse (an egg gives a duck), so they have no single direction. */
const REVERSIBLE_PAIRS = wordsOf('duck+egg oak+apple oak+cherries palm+coconut');

export const directions = ONE_WAY.map((relation) => {
  const directedPairs = wordsOf(related[relation]).filter(
    (pair) => !REVERSIBLE_PAIRS.includes(pair)
  );
  return oneWay(relation, directedPairs.join(' '));
});
