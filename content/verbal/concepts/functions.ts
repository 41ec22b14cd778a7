import { conceptsOf } from './define';

export const functions = conceptsOf('function', {
  measures: {
    grades: '3-5',
    members: 'ruler thermometer scale stopwatch hourglass setsquare watch clock alarm',
    outsiders: `
      pencil magnifier hammer wrench magnet bell eraser brush mirror safetypin needle folder pen
      pickaxe chain telephone paddle`,
  },
  fastens: {
    grades: '3-5',
    members: 'paperclip safetypin pushpin bolt chain rope lock thread',
    outsiders: `
      knife saw eraser ruler spoon coin crayon axe bell comb pickaxe thermometer hourglass
      testtube pen microscope saxophone`,
  },
  protects: {
    grades: '3-4',
    members: 'helmet goggles gloves sunglasses hikingboot labcoat boxing coat',
    outsiders: 'ring crown bow medal',
  },
  ownLight: {
    grades: '3-5',
    members: 'candle bulb flashlight fire sun lantern lightning stoplight siren',
    outsiders: `
      mirror gem discoball magnifier cloud glasses snowflake telescope hourglass testtube goggles
      earth bubbles thermometer`,
  },
  holdsLiquid: {
    grades: '3-4',
    members: 'bucket jar teapot bowl vase testtube',
    outsiders: 'basket bags box backpack folder net trashcan',
  },
  stores: {
    grades: '3',
    members: 'toolbox chest cabinet backpack jar box purse briefcase folder suitcase basket',
    outsiders: `
      key coin chair pencil ladder lock mirror broom newspaper calendar basketball pickaxe
      telephone map keyboard`,
  },
  messages: {
    grades: '3-5',
    members: 'letter phone telephone laptop megaphone newspaper radio',
    outsiders: `
      flashlight battery bulb eraser tissue plug microscope lotion testtube handbag extinguisher
      setsquare bowl purse`,
  },
  warns: {
    grades: '3-5',
    members: 'siren stoplight alarm bell barrier deskbell megaphone',
    outsiders: `
      tire cart teapot broom vase bucket chair lotion handbag purse bathtub suitcase basketball`,
  },
  sharpens: {
    grades: '3',
    members: 'knife scissors saw axe needle pushpin pickaxe safetypin',
    outsiders: `
      spoon wrench magnet paperclip key thread eraser chain brush testtube hourglass stopwatch
      paddle folder`,
  },
  cleans: {
    grades: '3',
    members: 'broom soap sponge toothbrush lotion shower bathtub',
    outsiders: 'candle crayon mirror pen fan vase teapot couch bowl hourglass alarm telephone',
  },
  decorates: {
    grades: '3-4',
    members: 'bow balloon painting vase lantern discoball confetti pinata',
    outsiders: `
      plunger broom ladder screwdriver shovel saw bucket pickaxe keyboard microscope extinguisher
      folder laptop toolbox setsquare printer`,
  },
  movesPeople: {
    grades: '3',
    members: 'cablecar bus canoe helicopter bicycle ship train sled wheelchair airplane moped',
    outsiders: 'lighthouse stoplight fountain statue barrier stadium hut castle',
  },
  informs: {
    grades: '4-5',
    members: 'newspaper map calendar thermometer compass clock book watch',
    outsiders: `
      scissors sponge eraser spoon paperclip candle hammer comb vase tissue lotion bowl handbag
      purse basketball`,
  },
  prize: {
    grades: '3',
    members: 'gem crown ring chest moneybag trophy bills',
    outsiders: 'paperclip pencil sponge eraser safetypin socks newspaper folder lotion paper',
  },
  shades: {
    grades: '3-4',
    members: 'parasol sunhat cap sunglasses umbrella tent',
    outsiders: 'flipflop crown purse lifering bucket sandal medal handbag volleyball basketball',
  },
  entertains: {
    grades: '3',
    members: 'controller puzzle yoyo die pawn tv guitar soccer pinata teddy disc kite drum',
    outsiders: 'broom plunger sponge trashcan screwdriver saw toolbox',
  },
  swung: {
    grades: '3-5',
    members: 'racket badminton paddle hockey hammer axe pickaxe',
    outsiders: `
      goal iceskate rollerskate ladder toolbox suitcase backpack stopwatch goggles extinguisher
      setsquare safetypin`,
  },
});
