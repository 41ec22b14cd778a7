import { conceptsOf, oneWay } from './define';
import { related } from './relations';

/** Each outsider is a sure pair of some other relation, which its explanation names. */
export const pairs = conceptsOf('pairs', {
  eats: {
    grades: '3-4',
    members: related.eats,
    outsiders: `
      cow+milk sheep+yarn duck+egg spider+web songbird+nest owl+oak chick+rooster
      caterpillar+butterfly goose+feather`,
  },
  gives: {
    grades: '3-4',
    members: related.gives,
    outsiders: `
      rabbit+carrot monkey+banana mouse+cheese chipmunk+peanut horse+apple rooster+corn
      turtle+lettuce tiger+steak pig+corn giraffe+leaves`,
  },
  becomes: {
    grades: '3-4',
    members: related.becomes,
    outsiders: `
      songbird+worm owl+oak spider+fly cat+fish lizard+cricket sheep+clover dog+cat rose+tulip
      owl+mouse`,
  },
  madeInto: {
    grades: '3-5',
    members: related.madeInto,
    outsiders: `
      spoon+soup knife+bread chopsticks+sushi axe+log cookie+jar apple+basket scissors+paper
      apple+banana carrot+broccoli tshirt+suitcase saw+log`,
  },
  partOf: {
    grades: '3-5',
    members: related.partOf,
    outsiders: `
      coin+purse letter+mailbox car+bus toothbrush+tooth chair+bed guitar+drum books+backpack
      wrench+bolt axe+log dog+cat umbrella+rain`,
  },
  wornOn: {
    grades: '3',
    members: related.wornOn,
    outsiders: `
      tooth+mouth scarf+coat cap+sunhat tshirt+suitcase coat+snowflake sunhat+sun scarf+wind`,
  },
  shields: {
    grades: '3-5',
    members: related.shields,
    outsiders: `
      sailboat+wave telescope+planet axe+log ski+peak telescope+star pickaxe+rock sled+snow`,
  },
  uses: {
    grades: '3-5',
    members: related.uses,
    outsiders: `
      teacher+school doctor+hospital cook+stew artist+painting builder+house cook+pizza
      singer+stadium`,
  },
  drives: {
    grades: '3',
    members: related.drives,
    outsiders: `
      teacher+school cook+knife artist+paints mechanic+wrench scientist+microscope
      singer+microphone builder+house builder+hammer singer+stadium teacher+books`,
  },
  livesIn: {
    grades: '3-4',
    members: related.livesIn,
    outsiders: `
      rabbit+carrot cow+milk bee+honey mouse+cheese sheep+yarn penguin+fish goose+feather
      horse+apple caterpillar+butterfly duck+egg seal+fish`,
  },
  travels: {
    grades: '3-4',
    members: related.travels,
    outsiders: `
      umbrella+rain car+bus tent+rain canoe+speedboat bicycle+motorcycle house+storm scooter+moped
      telescope+planet gloves+snow`,
  },
  usedOn: {
    grades: '4-5',
    members: related.usedOn,
    outsiders: `
      hammer+saw pencil+crayon wrench+screwdriver spoon+knife guitar+drum pen+brush gem+ring
      log+chair`,
  },
  keptIn: {
    grades: '3-5',
    members: related.keptIn,
    outsiders: `
      scissors+paper wrench+bolt pencil+crayon hammer+saw yarn+scarf sponge+plate log+chair
      thread+dress`,
  },
  sameKind: {
    grades: '3-5',
    members: related.sameKind,
    outsiders: `
      rabbit+carrot monkey+banana socks+foot axe+log songbird+nest cow+milk umbrella+rain
      toothbrush+tooth knife+bread cookie+jar spider+web bouquet+vase`,
  },
  opposite: {
    grades: '5',
    members: related.opposite,
    outsiders: 'songbird+nest spider+web axe+log bee+ladybug rose+tulip owl+parrot',
  },
  replaced: {
    grades: '4-5',
    members: related.replaced,
    outsiders: `
      battery+flashlight tire+car plug+tv letter+mailbox anchor+ship gas+motorcycle pencil+notepad
      seat+bus key+lock`,
  },
  makes: {
    grades: '4-5',
    members: related.makes,
    outsiders: `
      doctor+stethoscope mechanic+wrench rabbit+carrot mouse+cheese key+lock socks+foot
      pilot+airplane umbrella+rain teacher+books letter+mailbox`,
  },
  runs: {
    grades: '4-5',
    members: related.runs,
    outsiders: 'anchor+ship seat+bus siren+ambulance candle+bulb letter+phone door+house',
  },
  sameShape: {
    grades: '4-5',
    members: related.sameShape,
    outsiders: `
      cookie+jar grapes+juice apple+banana key+lock corn+popcorn carrot+broccoli potato+fries`,
  },
});

const ONE_WAY = [
  'eats',
  'gives',
  'becomes',
  'madeInto',
  'partOf',
  'shields',
  'livesIn',
  'travels',
  'usedOn',
  'keptIn',
  'replaced',
  'bigger',
  'makes',
  'senses',
  'runs',
] as const;

export const directions = ONE_WAY.map((relation) => oneWay(relation, related[relation]));
