import { groupBy } from '@/services/collections';
import { wordsOf } from '../lists';

/** A member that is the only option with one of these traits, or without it, is a second answer. */
const DISTINCTIVE_TRAITS = {
  flightless: 'penguin',
  internal: 'heart lungs brain bone',
  twoWheeled: 'bicycle scooter motorcycle moped',
  winterSport: 'iceskate ski sled',
};

/**
 * A member that is the only option without one of these traits is a second answer. Each list
 * includes doubtful cases, because traits are used only to reject sets.
 */
const SHARED_TRAITS = {
  tail: `
    dog cat raccoon tiger leopard horse zebra deer bison ox cow goat camel llama giraffe mouse
    rabbit chipmunk beaver skunk pig elephant rhino hippo monkey kangaroo turkey rooster songbird
    dove eagle duck peacock parrot crow crocodile turtle lizard snake whale dolphin orca seal
    fish angelfish puffer shark scorpion ram sheep`,
  winged: `
    bat turkey rooster chick songbird penguin dove eagle duck swan owl flamingo peacock parrot goose
    crow butterfly bee beetle ladybug cricket cockroach mosquito fly`,
  farm: `
    dog cat horse ox cow sheep ram goat llama rabbit pig turkey rooster chick duck goose swan owl`,
  livestock: 'horse ox cow sheep ram goat llama pig turkey rooster chick duck goose',
  zoo: `
    tiger leopard zebra bison camel llama giraffe elephant rhino hippo monkey gorilla orangutan
    sloth kangaroo penguin flamingo peacock parrot crocodile snake seal`,
  pet: 'dog cat rabbit mouse parrot songbird fish angelfish turtle lizard',
  backyard: `
    dog cat raccoon deer mouse rabbit chipmunk hedgehog skunk songbird dove crow owl lizard snake
    turtle snail butterfly caterpillar ant bee beetle ladybug cricket spider mosquito fly worm`,
  foliage: `
    grapes orange lemon pineapple mango apple peach cherries strawberry tomato eggplant carrot corn
    pepper cucumber lettuce broccoli peas radish rose hibiscus sunflower tulip hyacinth pine oak
    palm sprout fern leaves clover`,
  edible: `
    ice cone snowcone sundae chocolate lollipop cake cupcake cookie pie baguette bagel salt peas`,
  peeled: 'banana orange onion potato egg corn coconut peanut carrot kiwi',
  dough: `
    bread croissant baguette pretzel bagel pancakes waffle doughnut cookie cake slice cupcake pie
    burger pizza hotdog sandwich taco burrito spaghetti`,
  rounded: `
    clock timer watch alarm stopwatch compass magnifier coin medal gear tire ferriswheel lifering
    paddle yoyo yarn plate soccer baseball basketball volleyball softball poolball discoball disc
    orange melon cookie doughnut bagel lollipop`,
  elongated: `
    pencil pen fountainpen brush crayon paperclip safetypin needle ruler scissors candle broom bolt
    key spoon knife cutlery toothbrush flute screwdriver wrench hammer testtube thermometer syringe
    hockey`,
  metallic: `
    pushpin paperclip safetypin needle bolt chain lock key bell coin spoon knife cutlery plate
    scissors saw axe pickaxe hammer wrench screwdriver shovel razor saxophone microscope pen
    trombone trumpet`,
  handled: `
    umbrella fan suitcase briefcase handbag bags backpack basket bucket toolbox teapot vase lock
    radio paddle racket spoon knife scissors pickaxe axe saw hammer shovel net`,
  straightHandled: 'racket paddle badminton hockey magnifier banjo broom net',
  ballShaped: `
    soccer baseball basketball volleyball softball poolball football discoball yarn orange melon
    potato balloon`,
  conical: 'cone snowcone volcano peak mountain pine tent',
  container: `
    bucket basket jar vase teapot bowl testtube hourglass box bags backpack handbag suitcase`,
  headPart: 'eye ear nose mouth tongue tooth brain',
  aquatic: `
    turtle crocodile beaver hippo seal penguin duck swan goose flamingo whale dolphin orca fish
    angelfish puffer shark`,
  keyed: 'piano keyboard laptop accordion saxophone trumpet',
  wheeled: `
    airplane propplane car bus truck tractor train racecar motorcycle moped bicycle scooter
    skateboard wheelchair`,
  cutting: 'axe saw knife scissors pickaxe razor',
  weather: 'sun rain snow storm wind cloud snowflake lightning tornado rainbow',
  office: `
    laptop computer printer keyboard clicker phone telephone folder calendar notebook notepad
    paper letter pen pencil paperclip scissors ruler pushpin`,
  usedAtDesk: 'chair book newspaper paper pencil magnifier',
  indoor: `
    bulb candle flashlight tv radio laptop computer phone telephone jar window mirror newspaper bowl
    teapot vase bucket backpack basket chair door plate hourglass`,
};

export const traitAssignments = Object.entries({ ...DISTINCTIVE_TRAITS, ...SHARED_TRAITS }).flatMap(
  ([trait, names]) => wordsOf(names).map((name) => ({ name, trait }))
);

const assignmentsByName = groupBy(traitAssignments, ({ name }) => name);

/** Unlike features, traits affect neither the distance gate nor difficulty. */
export const getTraits = (name: string) =>
  (assignmentsByName.get(name) ?? []).map(({ trait }) => trait);

export const isDistinctiveTrait = (trait: string) => trait in DISTINCTIVE_TRAITS;
