import { conceptsOf } from './define';

export const properties = conceptsOf('property', {
  melts: {
    grades: '4-5',
    members: 'ice snowman cone chocolate snowcone snowflake sundae',
    outsiders: 'backpack oak basket book baguette bagel bucket volleyball peas',
  },
  usedUp: {
    grades: '4-5',
    members: 'candle soap pencil crayon eraser tissue',
    outsiders: 'key hammer wrench lock bell magnifier telescope stethoscope',
  },
  airFilled: {
    grades: '4-5',
    members: 'balloon tire soccer basketball volleyball football',
    outsiders: 'coin anchor paddle hockey chain camera magnifier pushpin phone poolball',
  },
  muscle: {
    grades: '4-5',
    members: 'bicycle scooter skateboard wheelchair canoe rollerskate iceskate',
    outsiders: 'motorcycle moped car speedboat tractor bus racecar van policecar pickup ambulance',
  },
  electric: {
    grades: '4-5',
    members: `
      bulb flashlight tv radio laptop printer phone microphone camcorder controller computer
      telephone keyboard headphones megaphone`,
    outsiders: `
      book hourglass abacus map calendar backpack testtube suitcase folder axe bucket bell`,
  },
  seeThrough: {
    grades: '4-5',
    members: 'window jar magnifier ice testtube hourglass glasses goggles',
    outsiders: 'box teapot book bucket vase spoon helmet suitcase sunhat softball backpack',
  },
  pointed: {
    grades: '4-5',
    members: 'needle pushpin cactus hedgehog puffer safetypin hook knife scissors syringe',
    outsiders: 'volleyball pill bandage stethoscope backpack soap tulip baseball sponge balloon',
  },
  hot: {
    grades: '4-5',
    members: 'sun fire candle coffee stew soup',
    outsiders: 'ice snowman snowflake juice soda snow',
  },
  cold: {
    grades: '4-5',
    members: 'ice snowman snowflake cone snowcone sundae peak',
    outsiders: 'cupcake candle rock pie salt lollipop volcano cake',
  },
  soft: {
    grades: '4',
    members: 'teddy yarn sponge scarf socks tissue bow gloves',
    outsiders: `
      key die hammer helmet jar lock bolt spoon bowl testtube alarm stopwatch chain microscope
      telephone phone camera pushpin magnifier`,
  },
  alive: {
    grades: '4',
    members: `
      oak cactus tulip sprout snail worm butterfly fish jellyfish palm turtle sunflower owl`,
    outsiders: 'rock fire snowflake volcano sun tornado moon water lightning star planet snow',
  },
  twos: {
    grades: '4',
    members: 'socks gloves slippers chopsticks maracas',
    outsiders: 'scarf cap tshirt spoon trumpet sunhat saxophone',
  },
  bodyTwos: {
    grades: '4-5',
    members: 'eye ear foot leg hand arm',
    outsiders: 'nose tongue',
  },
  spins: {
    grades: '5',
    members: 'tire ferriswheel gear yoyo discoball',
    outsiders: 'ladder magnet teddy barrier tent pawn hut hockey chest',
  },
  sinks: {
    grades: '5',
    members: 'anchor rock key coin bolt hammer spoon lock wrench',
    outsiders: 'lifering log balloon volleyball',
  },
  fragile: {
    grades: '4-5',
    members: 'vase jar mirror teapot hourglass testtube bulb',
    outsiders: 'key spoon broom teddy rope backpack handbag soccer cap sunhat bags boot',
  },
  absorbs: {
    grades: '4',
    members: 'socks tshirt scarf teddy yarn gloves',
    outsiders: 'spoon key jar coin testtube hourglass chain magnifier pushpin watch',
  },
  fuel: {
    grades: '4-5',
    members: 'car bus motorcycle airplane helicopter speedboat ship moped truck',
    outsiders: 'bicycle sailboat canoe scooter sled parachute',
  },
  sphere: {
    grades: '4-5',
    members: 'orange basketball baseball earth fullmoon yarn discoball melon soccer',
    outsiders: 'die box football egg banana can pear carrot phone laptop notepad corn',
  },
  water: {
    grades: '4-5',
    members: 'ice snowflake rain wave snowman snow',
    outsiders: 'rock fire log moon star leaf feather volcano potato carrot egg',
  },
  magnetic: {
    grades: '4-5',
    members: 'paperclip bolt needle safetypin chain wrench gear',
    outsiders: 'eraser crayon yarn feather candle die newspaper balloon soap',
  },
  shiny: {
    grades: '4-5',
    members: 'gem coin trophy crown ring discoball medal bell',
    outsiders: 'socks log box basket broom rope softball',
  },
  rectangle: {
    grades: '4',
    members: 'door phone letter bills card ticket keyboard notebook',
    outsiders: 'coin setsquare compass soccer lifering tire',
  },
  cylinder: {
    grades: '4-5',
    members: 'can battery drum log tissue candle thread jar',
    outsiders: 'die box gift closedbook briefcase setsquare toolbox letter',
  },
});
