import { conceptsOf } from './define';

export const properties = conceptsOf('property', {
  melts: {
    grades: '4-5',
    members: 'ice snowman cone butter chocolate candle snowcone cheese',
    outsiders: 'rice book basket popcorn drumstick broom baguette bagel newspaper peas',
  },
  usedUp: {
    grades: '4-5',
    members: 'candle soap pencil crayon eraser tissue thread lotion',
    outsiders: `
      ruler key spoon mirror hammer paperclip needle hourglass backpack testtube microscope purse`,
  },
  airFilled: {
    grades: '4',
    members: 'balloon tire soccer basketball volleyball football bubbles',
    outsiders: 'yoyo die coin yarn pawn anchor puzzle paddle hockey chain',
  },
  muscle: {
    grades: '4-5',
    members: 'bicycle scooter skateboard wheelchair canoe rollerskate iceskate',
    outsiders: 'motorcycle moped car speedboat tractor bus racecar van policecar pickup ambulance',
  },
  electric: {
    grades: '4',
    members: `
      bulb flashlight tv radio laptop printer phone microphone stoplight camcorder controller
      computer telephone keyboard headphones megaphone siren`,
    outsiders: `
      candle book hourglass abacus magnifier bell broom mirror scissors pencil newspaper map
      calendar backpack testtube saxophone suitcase folder`,
  },
  unplugged: {
    grades: '5',
    members: `
      candle book hourglass abacus magnifier bell broom scissors compass drum hammer violin`,
    outsiders: `
      flashlight tv radio laptop printer phone microphone camcorder bulb computer keyboard siren
      controller clicker`,
  },
  seeThrough: {
    grades: '4-5',
    members: 'window jar magnifier ice bubbles testtube hourglass glasses goggles',
    outsiders: 'box teapot book bucket vase spoon helmet newspaper basketball suitcase boot sunhat',
  },
  pointed: {
    grades: '5',
    members: 'needle pushpin cactus hedgehog puffer safetypin hook knife scissors rose',
    outsiders: `
      spoon sponge eraser rabbit yarn tulip coin soap worm lotion baseball balloon testtube purse
      volleyball`,
  },
  hot: {
    grades: '4-5',
    members: 'sun fire candle volcano coffee stew soup lightning',
    outsiders: 'moon milk cloud vase juice soda bowl',
  },
  cold: {
    grades: '4-5',
    members: 'ice snowman snowflake cone snowcone sundae peak',
    outsiders: 'cupcake candle rock pie salt lollipop volcano cookie cake',
  },
  soft: {
    grades: '4',
    members: 'teddy yarn sponge scarf socks tissue bow gloves',
    outsiders: `
      key die hammer helmet jar lock bolt spoon bowl testtube alarm stopwatch chain microscope
      telephone`,
  },
  hard: {
    grades: '4',
    members: 'key die hammer helmet jar coin lock bolt gem crown vase',
    outsiders: 'teddy yarn scarf socks tissue bow gloves cap',
  },
  alive: {
    grades: '4',
    members: `
      oak cactus tulip sprout snail worm butterfly fish jellyfish palm turtle sunflower owl`,
    outsiders: 'rock cloud fire snowflake volcano sun tornado moon water lightning',
  },
  opens: {
    grades: '4-5',
    members: 'door window umbrella book scissors lock fan safetypin suitcase jar purse',
    outsiders: `
      ruler candle chair pencil bell basketball soccer baseball paddle thermometer pickaxe
      setsquare volleyball`,
  },
  twos: {
    grades: '4-5',
    members: 'socks gloves slippers chopsticks maracas boot sneaker iceskate',
    outsiders: 'scarf cap tshirt spoon trumpet sunhat saxophone',
  },
  bodyTwos: {
    grades: '4-5',
    members: 'eye ear foot leg hand arm lungs',
    outsiders: 'nose mouth tongue heart brain',
  },
  spins: {
    grades: '5',
    members: 'tire ferriswheel gear yoyo carousel discoball',
    outsiders: 'slide ladder magnet teddy barrier tent pawn circus hut paddle hockey chest',
  },
  floats: {
    grades: '4',
    members: 'sailboat canoe lifering log leaf feather soccer basketball',
    outsiders: 'anchor rock key coin bolt hammer wrench chain',
  },
  sinks: {
    grades: '5',
    members: 'anchor rock key coin bolt hammer gem spoon seashell lock',
    outsiders: 'lifering log balloon volleyball pencil soccer',
  },
  fragile: {
    grades: '4-5',
    members: 'vase jar mirror teapot hourglass testtube plate',
    outsiders: `
      sponge basket key spoon bucket broom teddy rope newspaper backpack handbag soccer cap sunhat`,
  },
  absorbs: {
    grades: '4-5',
    members: 'sponge tissue socks tshirt newspaper scarf teddy yarn',
    outsiders: `
      spoon key jar coin umbrella helmet comb glasses testtube goggles hourglass safetypin balloon
      chain`,
  },
  bends: {
    grades: '4',
    members: 'rope scarf paper bow socks newspaper bills thread',
    outsiders: 'key coin jar helmet bolt vase hourglass testtube pickaxe alarm microscope',
  },
  fuel: {
    grades: '5',
    members: 'car bus motorcycle airplane helicopter speedboat ship tractor rocket moped truck',
    outsiders: 'bicycle sailboat canoe scooter sled parachute wheelchair',
  },
  sphere: {
    grades: '4-5',
    members: 'orange basketball baseball earth fullmoon yarn discoball melon soccer',
    outsiders: 'coin cookie disc plate pancakes compass',
  },
  hole: {
    grades: '4-5',
    members: 'doughnut bagel lifering ring gear tissue pretzel',
    outsiders: `
      cookie baseball pancakes plate discoball pie basketball volleyball soccer cake burger`,
  },
  folds: {
    grades: '4-5',
    members: 'umbrella fan map tent newspaper tshirt letter jeans',
    outsiders: 'vase hammer bucket helmet bell jar trophy teapot bowl testtube lotion alarm radio',
  },
  burns: {
    grades: '4-5',
    members: 'log candle newspaper leaf box paper pencil broom',
    outsiders: 'rock key anchor jar bolt coin testtube safetypin chain needle',
  },
  hollow: {
    grades: '5',
    members: 'drum bell vase jar basketball flute bucket balloon box',
    outsiders: 'hammer die eraser crayon coin soap candle magnet pickaxe paddle hockey',
  },
  staysPut: {
    grades: '4',
    members: 'mountain oak house lighthouse statue castle cactus volcano pine factory',
    outsiders: `
      cloud ship train tornado bus tractor sailboat truck ambulance van helicopter pickup`,
  },
});
