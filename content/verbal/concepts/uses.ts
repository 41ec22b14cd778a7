import { conceptsOf } from './define';

export const uses = conceptsOf('use', {
  forEating: {
    grades: 'K-1',
    members: 'spoon cutlery plate bowl chopsticks salt teapot',
    outsiders: `
      pencil brush wrench screwdriver crayon lock ruler lotion alarm purse hourglass needle
      telephone paddle baseball saxophone`,
  },
  forDrawing: {
    grades: 'K-2',
    members: 'pencil pen brush crayon paints',
    outsiders: `
      spoon toothbrush key screwdriver flute hammer wrench paperclip needle testtube hourglass
      stopwatch hockey lotion`,
  },
  forCleaning: {
    grades: 'K-2',
    members: 'soap sponge broom toothbrush lotion bucket',
    outsiders: `
      candle pencil spoon crayon teapot bell umbrella hammer alarm yarn scissors hourglass purse
      handbag clock radio baseball stopwatch safetypin`,
  },
  forRiding: {
    grades: 'K-1',
    members: 'bicycle scooter skateboard motorcycle sled car bus train moped canoe sailboat',
    outsiders: 'stoplight tent door goal castle bathtub palm circus',
  },
  forWarmth: {
    grades: 'K-2',
    members: 'scarf gloves coat socks boot hikingboot',
    outsiders: 'flipflop sandal sunglasses swimsuit tanktop glasses goggles purse handbag',
  },
  forLight: {
    grades: 'K-2',
    members: 'candle bulb flashlight fire sun lantern lighthouse',
    outsiders: `
      key bell spoon rock umbrella broom lock bucket log jar teapot vase bowl purse hourglass
      handbag rain`,
  },
  forTime: {
    grades: 'K-2',
    members: 'hourglass watch alarm stopwatch clock',
    outsiders: `
      lock teapot key jar bucket yoyo magnifier coin ruler lotion purse bowl handbag baseball
      volleyball`,
  },
  forReading: {
    grades: 'K-1',
    members: 'book books newspaper letter paper map',
    outsiders: `
      brush sponge spoon yoyo drum tissue backpack lotion volleyball hourglass paints soccer`,
  },
  forCarrying: {
    grades: 'K-2',
    members: 'basket bucket box backpack bags handbag suitcase briefcase',
    outsiders: `
      bell clock sponge drum soccer lock trumpet notebook basketball alarm telephone hourglass
      volleyball calendar radio`,
  },
  forSitting: {
    grades: 'K-1',
    members: 'bed couch chair seat',
    outsiders: 'door window mirror painting ladder tv computer shower clock',
  },
  forCutting: {
    grades: 'K-2',
    members: 'knife scissors saw axe',
    outsiders: 'hammer wrench spoon screwdriver magnet',
  },
  forSound: {
    grades: 'K-2',
    members: `
      bell drum trumpet radio alarm telephone guitar maracas megaphone deskbell violin saxophone
      trombone flute accordion piano banjo harp conga siren`,
    outsiders: `
      candle sponge book pencil soap basket crayon yarn painting lotion newspaper backpack
      calendar folder sunhat testtube suitcase`,
  },
  forWearing: {
    grades: 'K',
    members: 'tshirt dress coat jeans sneaker boot cap sunhat scarf sandal tophat',
    outsiders: `
      chair book drum bucket clock teapot pencil bowl laptop telephone basketball newspaper alarm
      soccer`,
  },
  forWashing: {
    grades: '1',
    members: 'soap lotion toothbrush shower bathtub sponge',
    outsiders: 'clock teapot key bell couch salt telephone alarm radio computer calendar',
  },
  forSports: {
    grades: 'K-2',
    members: 'soccer baseball basketball football racket paddle hockey volleyball goal badminton',
    outsiders: `
      puzzle guitar broom gift violin balloon umbrella shovel banjo harp handbag confetti alarm
      hourglass`,
  },
  forPouring: {
    grades: 'K-1',
    members: 'teapot jar bowl bottle soda coffee',
    outsiders: `
      knife cutlery chopsticks candle key toothbrush basket newspaper alarm telephone needle
      baseball`,
  },
  forSeeing: {
    grades: '2',
    members: 'glasses magnifier telescope microscope goggles',
    outsiders: 'stethoscope thermometer ring ruler crown testtube helmet scale',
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
});
