import type { RelationKey } from '@/services/wording/verbal/relations';
import { wordsOf } from '../lists';

/** The sure pairs of each relation. */
export const related: Record<RelationKey, string> = {
  eats: `
    rabbit+carrot monkey+banana mouse+cheese chipmunk+peanut horse+apple rooster+corn pig+corn
    gorilla+banana turtle+lettuce giraffe+leaves caterpillar+leaf goat+leaves sheep+clover
    songbird+worm cat+fish penguin+fish seal+fish spider+fly owl+mouse lizard+cricket tiger+steak
    whale+shrimp`,
  gives: `
    cow+milk bee+honey sheep+yarn goat+milk duck+egg goose+feather llama+yarn oak+apple
    palm+coconut pine+log peacock+feather oak+cherries`,
  becomes: `
    chick+rooster caterpillar+butterfly sprout+oak sprout+sunflower sprout+palm baby+grandpa
    boy+grandpa girl+grandma baby+woman baby+man`,
  madeInto: `
    milk+cheese potato+fries corn+popcorn wheat+bread yarn+scarf log+chair grapes+juice apple+pie
    thread+dress milk+butter steak+burger log+door lettuce+salad snowflake+snowman rice+sushi
    yarn+socks log+canoe oak+paper`,
  partOf: `
    tire+car door+house window+school feather+parrot leaf+oak tooth+mouth keyboard+laptop
    seat+airplane wing+dove anchor+ship gem+ring paper+book tire+tractor siren+ambulance
    feather+peacock seat+bus foot+leg`,
  wornOn: `
    socks+foot gloves+hand glasses+eye headphones+ear jeans+leg ring+hand sneaker+foot watch+arm
    boot+foot sunglasses+eye boxing+hand goggles+eye`,
  shields: `
    umbrella+rain sunglasses+sun sunhat+sun gloves+snow house+storm parasol+sun tent+rain cap+sun
    boot+snow scarf+wind coat+wind coat+snow scarf+snow`,
  uses: `
    cook+knife firefighter+extinguisher doctor+stethoscope artist+paints mechanic+wrench
    scientist+microscope singer+microphone builder+hammer farmer+shovel doctor+thermometer
    artist+brush builder+saw scientist+testtube firefighter+ladder`,
  drives: `
    farmer+tractor pilot+airplane astronaut+rocket firefighter+firetruck officer+policecar
    doctor+ambulance pilot+helicopter`,
  livesIn: `
    songbird+nest spider+web fish+wave monkey+palm owl+oak chipmunk+pine angelfish+coral
    whale+wave eagle+nest dog+house sloth+oak octopus+wave parrot+palm cat+house dolphin+wave`,
  travels: `
    car+road train+track ship+wave sled+snow bus+road sailboat+wave ski+peak canoe+water
    motorcycle+road truck+road`,
  usedOn: `
    axe+log saw+log scissors+paper key+lock toothbrush+tooth wrench+bolt knife+bread
    pencil+notepad plunger+toilet chopsticks+sushi pickaxe+rock knife+steak`,
  keptIn: `
    letter+mailbox coin+purse hammer+toolbox books+backpack folder+cabinet tshirt+suitcase
    bouquet+vase gem+chest cookie+jar apple+basket water+bucket wrench+toolbox paper+folder
    jeans+suitcase bills+handbag`,
  sameKind: `
    apple+banana guitar+drum car+bus hammer+saw dog+cat rose+tulip carrot+broccoli chair+bed
    pencil+crayon wrench+screwdriver spoon+knife pen+brush scarf+coat cap+sunhat
    soccer+basketball bee+ladybug pine+palm sneaker+boot owl+parrot trumpet+violin grapes+pear
    hand+foot zebra+giraffe cow+sheep cookie+cupcake`,
  opposite: `
    fire+ice sun+moon elephant+mouse feather+rock turtle+rabbit snail+leopard volcano+snowflake`,
  replaced: `
    candle+bulb bicycle+motorcycle canoe+speedboat letter+phone scooter+moped newspaper+tv
    sailboat+ship candle+flashlight pencil+keyboard`,
  bigger: `
    cat+tiger fish+shark canoe+ship car+bus lizard+crocodile monkey+gorilla hut+castle
    songbird+eagle purse+suitcase baseball+basketball cupcake+cake`,
  makes: `
    spider+web bee+honey artist+painting builder+house cook+pizza soap+bubbles printer+paper
    factory+car songbird+nest`,
  senses: `
    eye+rainbow ear+bell nose+rose tongue+lollipop hand+teddy ear+radio eye+painting tongue+cone
    nose+bouquet ear+drum hand+feather eye+star tongue+lemon`,
  runs: `
    battery+flashlight gas+car wind+sailboat plug+tv wind+kite leg+bicycle battery+camera
    gas+motorcycle plug+computer arm+canoe gas+tractor battery+radio foot+scooter`,
  sameShape: `
    orange+basketball doughnut+lifering pizza+setsquare cookie+coin ice+die waffle+window
    bagel+tire earth+soccer melon+volleyball chocolate+door`,
  viewed: `
    telescope+planet telescope+star microscope+germ magnifier+ant glasses+newspaper
    magnifier+ladybug glasses+book telescope+moon xray+bone`,
  worksAt: 'teacher+school doctor+hospital singer+stadium',
  wearsOut: 'rose+wiltedrose oak+baretree house+ruin battery+lowbattery chain+brokenchain',
  opensInto: `
    lock+openlock closedbook+book closedumbrella+umbrella folder+openfolder mailbox+openmailbox
    fist+hand`,
  oneOfMany: `
    closedbook+books tulip+bouquet house+houses star+stars paperclip+paperclips leaf+fallenleaves
    eye+eyes`,
  cuts: `
    axe+log saw+log scissors+paper knife+bread scissors+thread axe+oak knife+steak knife+carrot
    saw+pine scissors+yarn`,
  cookedInto: 'egg+friedegg potato+fries corn+popcorn steak+burger wheat+bread apple+pie',
  sameJob: `
    candle+flashlight watch+hourglass pen+pencil knife+scissors backpack+suitcase
    spoon+chopsticks coin+card axe+saw magnifier+microscope bulb+candle`,
};

/** The first relation that lists a pair. */
export function relationOf(pair: string): string {
  const found = Object.entries(related).find(([, pairs]) => wordsOf(pairs).includes(pair));
  if (!found) throw new Error(`No relation lists the pair "${pair}"`);
  return found[0];
}
