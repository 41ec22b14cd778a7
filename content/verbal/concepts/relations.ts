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
    chick+rooster caterpillar+butterfly sprout+oak sprout+sunflower boy+man girl+woman sprout+palm
    baby+grandpa`,
  madeInto: `
    milk+cheese potato+fries corn+popcorn wheat+bread yarn+scarf log+chair grapes+juice apple+pie
    thread+dress milk+butter steak+burger log+door lettuce+salad snowflake+snowman rice+sushi
    yarn+socks log+canoe oak+paper`,
  partOf: `
    tire+car door+house window+school feather+parrot leaf+oak tooth+mouth keyboard+laptop
    seat+airplane wing+dove anchor+ship gem+ring paper+book bulb+flashlight tire+tractor
    siren+ambulance feather+peacock gear+clock seat+bus rose+bouquet foot+leg`,
  wornOn: `
    socks+foot gloves+hand glasses+eye headphones+ear jeans+leg ring+hand sneaker+foot watch+arm
    boot+foot sunglasses+eye boxing+hand goggles+eye`,
  shields: `
    umbrella+rain sunglasses+sun coat+snowflake sunhat+sun scarf+wind extinguisher+fire
    gloves+snow house+storm parasol+sun tent+rain helmet+rock soap+germ`,
  uses: `
    cook+knife firefighter+extinguisher doctor+stethoscope artist+paints mechanic+wrench
    scientist+microscope singer+microphone builder+hammer teacher+books farmer+shovel
    doctor+thermometer artist+brush builder+saw scientist+testtube firefighter+ladder`,
  drives: `
    farmer+tractor pilot+airplane astronaut+rocket firefighter+firetruck officer+policecar
    doctor+ambulance pilot+helicopter`,
  livesIn: `
    songbird+nest spider+web fish+wave monkey+palm owl+oak chipmunk+pine angelfish+coral
    whale+wave eagle+nest dog+house sloth+oak octopus+wave parrot+palm cat+house dolphin+wave`,
  travels: `
    car+road train+track ship+wave sled+snow bus+road sailboat+wave iceskate+ice ski+peak
    canoe+water motorcycle+road truck+road`,
  usedOn: `
    axe+log saw+log scissors+paper key+lock toothbrush+tooth wrench+bolt knife+bread
    pencil+notepad plunger+toilet spoon+soup chopsticks+sushi pickaxe+rock sponge+plate
    knife+steak soap+hand`,
  keptIn: `
    letter+mailbox coin+purse hammer+toolbox books+backpack folder+cabinet tshirt+suitcase
    bouquet+vase gem+chest cookie+jar apple+basket water+bucket wrench+toolbox paper+folder
    jeans+suitcase bills+handbag`,
  sameKind: `
    apple+banana guitar+drum car+bus hammer+saw dog+cat rose+tulip carrot+broccoli chair+bed
    pencil+crayon wrench+screwdriver spoon+knife pen+brush scarf+coat cap+sunhat soccer+basketball
    bee+ladybug pine+palm sneaker+boot owl+parrot trumpet+violin grapes+pear`,
  opposite: `
    fire+ice sun+moon elephant+mouse feather+rock turtle+rabbit snail+leopard volcano+snowflake`,
  replaced: `
    candle+bulb bicycle+motorcycle canoe+speedboat abacus+laptop letter+phone scooter+moped
    paints+camera newspaper+tv sailboat+ship candle+flashlight pencil+keyboard`,
  bigger: `
    cat+tiger mouse+elephant fish+shark canoe+ship car+bus lizard+crocodile monkey+gorilla
    hut+castle songbird+eagle rock+mountain purse+suitcase baseball+basketball cupcake+cake
    phone+tv`,
  makes: `
    spider+web bee+honey cook+stew artist+painting builder+house cook+pizza soap+bubbles
    camera+painting printer+paper dog+pawprints foot+footprints cloud+snowflake factory+car`,
  senses: `
    eye+rainbow ear+bell nose+rose tongue+lollipop hand+teddy ear+radio eye+painting tongue+cone
    nose+bouquet ear+drum hand+feather eye+star tongue+lemon`,
  runs: `
    battery+flashlight gas+car wind+sailboat plug+tv wind+kite leg+bicycle battery+camera
    gas+motorcycle plug+computer arm+canoe gas+tractor battery+radio foot+scooter`,
  sameShape: `
    orange+basketball doughnut+lifering pizza+setsquare cookie+coin ice+die waffle+window
    banana+moon bagel+tire earth+soccer melon+volleyball chocolate+door tent+mountain`,
  viewed: 'telescope+planet telescope+star',
  worksAt: 'teacher+school doctor+hospital singer+stadium',
};

/** The first relation that lists a pair. */
export function relationOf(pair: string): string {
  const found = Object.entries(related).find(([, pairs]) => wordsOf(pairs).includes(pair));
  if (!found) throw new Error(`No relation lists the pair "${pair}"`);
  return found[0];
}
