import { conceptsOf } from './define';

export const functions = conceptsOf('function', {
  measures: {
    grades: '3-5',
    members: 'ruler thermometer scale stopwatch hourglass setsquare watch clock alarm',
    outsiders: `
      pencil magnifier hammer wrench magnet bell eraser brush mirror safetypin needle folder pen
      pickaxe chain telephone paddle pushpin razor notepad crutch`,
  },
  fastens: {
    grades: '3-5',
    members: 'paperclip safetypin pushpin bolt chain lock',
    outsiders: `
      knife saw eraser ruler spoon coin crayon axe bell pickaxe thermometer hourglass testtube
      pen microscope saxophone razor magnifier fountainpen stethoscope telescope`,
  },
  protects: {
    grades: '3-4',
    members: 'helmet goggles gloves sunglasses hikingboot coat',
    outsiders: 'ring crown bow medal',
  },
  ownLight: {
    grades: '3-5',
    members: 'candle bulb flashlight fire sun lantern lightning stoplight siren',
    outsiders: `
      mirror gem discoball magnifier cloud glasses snowflake telescope hourglass testtube goggles
      earth bubbles thermometer snow pushpin`,
  },
  holdsLiquid: {
    grades: '3-5',
    members: 'bucket teapot bowl vase',
    outsiders: 'basket bags box folder net trashcan suitcase',
  },
  stores: {
    grades: '3-4',
    members: 'toolbox chest cabinet backpack jar box purse briefcase suitcase basket',
    outsiders: `
      key coin pencil ladder lock mirror broom newspaper calendar basketball pickaxe telephone
      map keyboard football telescope crutch`,
  },
  messages: {
    grades: '3-5',
    members: 'letter phone telephone laptop megaphone newspaper radio',
    outsiders: `
      flashlight battery bulb eraser tissue plug microscope lotion testtube handbag bowl purse
      razor magnifier crutch pill`,
  },
  warns: {
    grades: '3-5',
    members: 'siren stoplight alarm bell deskbell megaphone',
    outsiders: `
      cart broom vase bucket chair lotion handbag purse bathtub suitcase basketball football
      softball`,
  },
  sharpens: {
    grades: '3-4',
    members: 'knife scissors saw axe needle pushpin pickaxe razor',
    outsiders: 'spoon wrench paperclip eraser chain brush testtube hourglass',
  },
  cleans: {
    grades: '3-4',
    members: 'broom soap sponge toothbrush lotion shower bathtub',
    outsiders: `
      candle crayon mirror pen vase teapot couch bowl hourglass alarm telephone lantern watch
      camera laptop`,
  },
  movesPeople: {
    grades: '3',
    members: 'cablecar bus canoe helicopter bicycle ship train sled wheelchair airplane moped',
    outsiders: 'lighthouse stoplight fountain statue barrier stadium hut',
  },
  informs: {
    grades: '5',
    members: 'newspaper map calendar clock book',
    outsiders: `
      scissors sponge eraser spoon paperclip candle hammer tissue lotion bowl handbag purse
      basketball`,
  },
  prize: {
    grades: '3-4',
    members: 'gem crown ring chest moneybag trophy bills',
    outsiders: `
      paperclip pencil sponge eraser safetypin socks newspaper folder lotion paper pushpin
      notepad bandage`,
  },
  entertains: {
    grades: '3',
    members: 'controller puzzle yoyo die pawn soccer teddy disc kite',
    outsiders: 'broom plunger trashcan screwdriver saw toolbox wrench shovel',
  },
  swung: {
    grades: '3-5',
    members: 'racket badminton paddle hockey hammer pickaxe',
    outsiders: `
      goal iceskate rollerskate ladder toolbox suitcase backpack stopwatch goggles extinguisher
      safetypin camera laptop notepad telescope`,
  },
  clinic: {
    grades: '3-4',
    members: 'stethoscope crutch bandage syringe pill xray',
    outsiders: `
      telescope compass magnet screwdriver pen ruler paperclip wrench pushpin fountainpen camera
      clicker softball lantern`,
  },
  ties: {
    grades: '3-5',
    members: 'rope thread yarn bow scarf',
    outsiders: 'ruler spoon bell teapot die candle hourglass coin jar hammer bowl',
  },
});
