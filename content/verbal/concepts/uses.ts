import { conceptsOf } from './define';

export const uses = conceptsOf('use', {
  forEating: {
    grades: 'K-1',
    members: 'spoon cutlery plate bowl salt teapot',
    outsiders: `
      pencil brush wrench screwdriver crayon lock ruler lotion alarm purse hourglass needle
      telephone paddle baseball saxophone`,
  },
  forDrawing: {
    grades: 'K-2',
    members: 'pencil pen brush crayon paints fountainpen',
    outsiders: `
      spoon toothbrush screwdriver flute hammer needle testtube hourglass stopwatch hockey lotion
      pushpin razor syringe magnifier watch cutlery bandage`,
  },
  forCleaning: {
    grades: 'K-2',
    members: 'soap sponge broom toothbrush lotion',
    outsiders: `
      candle pencil spoon crayon teapot bell umbrella hammer alarm yarn scissors purse handbag
      clock radio baseball stopwatch safetypin phone watch lantern`,
  },
  forRiding: {
    grades: 'K-1',
    members: 'bicycle scooter skateboard motorcycle sled car bus train moped canoe sailboat',
    outsiders: 'stoplight tent door castle bathtub palm circus toilet shower oak computer',
  },
  forWarmth: {
    grades: 'K-2',
    members: 'scarf gloves coat socks boot hikingboot',
    outsiders: 'flipflop sandal sunglasses swimsuit purse handbag',
  },
  forLight: {
    grades: 'K-2',
    members: 'candle bulb flashlight fire sun lantern lighthouse',
    outsiders: `
      key bell spoon rock umbrella broom lock bucket log jar teapot vase bowl hourglass handbag
      rain`,
  },
  forTime: {
    grades: 'K-2',
    members: 'hourglass watch alarm stopwatch clock timer',
    outsiders: `
      lock teapot jar yoyo magnifier coin ruler lotion purse bowl handbag baseball volleyball`,
  },
  forReading: {
    grades: 'K-1',
    members: 'book books newspaper paper map',
    outsiders: 'brush sponge spoon yoyo drum backpack lotion volleyball hourglass paints soccer',
  },
  forCarrying: {
    grades: 'K-2',
    members: 'basket bucket box backpack bags handbag suitcase briefcase',
    outsiders: `
      bell clock sponge drum soccer lock notebook basketball alarm telephone hourglass volleyball
      calendar radio softball notepad laptop`,
  },
  forSound: {
    grades: 'K-2',
    members: `
      bell drum trumpet guitar maracas megaphone deskbell violin saxophone trombone flute
      accordion piano banjo harp conga`,
    outsiders: `
      candle sponge book pencil soap basket crayon yarn painting lotion newspaper backpack
      calendar folder sunhat testtube suitcase football bags magnifier crutch`,
  },
  forWearing: {
    grades: 'K',
    members: 'tshirt dress coat jeans sneaker boot cap sunhat scarf sandal tophat',
    outsiders: `
      chair book drum bucket clock teapot pencil bowl laptop telephone basketball newspaper alarm
      soccer computer camera tv notepad toilet`,
  },
  forWashing: {
    grades: '1',
    members: 'soap lotion toothbrush shower bathtub sponge',
    outsiders: `
      clock teapot key bell couch salt telephone alarm radio computer calendar laptop tv camera`,
  },
  forSports: {
    grades: 'K-2',
    members: 'soccer baseball basketball football racket paddle hockey volleyball goal badminton',
    outsiders: `
      puzzle guitar broom gift violin shovel banjo handbag alarm hourglass laptop telescope bags
      microscope`,
  },
  forPouring: {
    grades: 'K-1',
    members: 'teapot bowl bottle soda coffee',
    outsiders: `
      knife chopsticks candle key toothbrush basket newspaper alarm telephone needle baseball
      phone football notepad`,
  },
  forSeeing: {
    grades: '2',
    members: 'glasses magnifier telescope microscope goggles',
    outsiders: `
      stethoscope thermometer ring ruler crown testtube helmet scale crutch syringe bandage pill`,
  },
  forSewing: {
    grades: '1-2',
    members: 'thread yarn needle safetypin scissors',
    outsiders: `
      hammer spoon key toothbrush sponge lotion hourglass bowl alarm testtube thermometer`,
  },
  forPaying: {
    grades: '2',
    members: 'coin bills moneybag card',
    outsiders: 'letter medal calendar newspaper trophy notepad folder map',
  },
  forTalking: {
    grades: '2',
    members: 'phone telephone microphone megaphone',
    outsiders: 'flashlight printer clicker battery bulb keyboard',
  },
  forPlaying: {
    grades: '1-2',
    members: 'die puzzle controller teddy kite soccer pawn disc',
    outsiders: `
      broom toothbrush wrench key teapot lock screwdriver salt spoon plunger razor pushpin crutch
      stethoscope notepad`,
  },
  forCutting: {
    grades: '2',
    members: 'knife scissors saw axe',
    outsiders: 'hammer wrench spoon screwdriver magnet',
  },
});
