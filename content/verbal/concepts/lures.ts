import { conceptsOf } from './define';

export const lures = conceptsOf('lure', {
  forTime: {
    grades: '4-5',
    members: 'hourglass watch alarm stopwatch clock timer',
    outsiders: 'compass~stopwatch compass~watch trophy~hourglass medal~stopwatch coin~stopwatch',
  },
  bird: {
    grades: '4-5',
    members: `
      penguin eagle owl crow peacock parrot songbird duck swan flamingo dove rooster turkey`,
    outsiders: 'bat~eagle bat~owl butterfly~peacock bat~crow',
  },
  insect: {
    grades: '4-5',
    members: 'ant bee beetle ladybug cricket cockroach mosquito fly',
    outsiders: 'spider~ant scorpion~cricket crab~ladybug lobster~cockroach shrimp~cricket',
  },
  lens: {
    grades: '4-5',
    members: 'magnifier microscope telescope camera camcorder glasses',
    outsiders: `
      mirror~magnifier racket~magnifier radio~camera megaphone~camcorder flute~telescope
      testtube~telescope spoon~magnifier`,
  },
  airFilled: {
    grades: '4-5',
    members: 'balloon tire soccer basketball volleyball football',
    outsiders: `
      baseball~volleyball orange~basketball yarn~volleyball yoyo~balloon melon~volleyball
      potato~football poolball~soccer`,
  },
  instrument: {
    grades: '4-5',
    members: `
      piano banjo trumpet accordion conga maracas flute drum violin saxophone harp trombone`,
    outsiders: `
      keyboard~piano racket~banjo vase~conga paddle~maracas pencil~flute bucket~drum
      hourglass~conga`,
  },
  forDrawing: {
    grades: '4-5',
    members: 'pencil pen brush crayon paints fountainpen',
    outsiders: `
      screwdriver~pen needle~pen flute~pencil toothbrush~brush broom~brush candle~crayon
      syringe~pen`,
  },
  electric: {
    grades: '4-5',
    members: 'keyboard bulb laptop tv headphones microphone flashlight radio phone printer',
    outsiders: 'abacus~keyboard painting~tv stethoscope~headphones notebook~phone window~tv',
  },
  stores: {
    grades: '4-5',
    members: 'bucket box handbag toolbox briefcase basket cabinet purse vase',
    outsiders: 'die~box lock~handbag radio~toolbox books~box drum~bucket',
  },
  engine: {
    grades: '4-5',
    members: `
      motorcycle moped speedboat ship airplane helicopter car tractor racecar truck propplane`,
    outsiders: 'bicycle~motorcycle scooter~moped canoe~speedboat sailboat~ship',
  },
  picked: {
    grades: '4-5',
    members: `
      potato cherries banana corn coconut tomato peanut carrot orange strawberry onion kiwi`,
    outsiders: 'egg~potato candy~cherries croissant~banana cookie~coconut hotdog~corn',
  },
  sharpens: {
    grades: '4-5',
    members: 'knife scissors saw axe needle pushpin pickaxe',
    outsiders: 'spoon~knife ruler~saw pawn~pushpin wrench~axe',
  },
  alive: {
    grades: '5',
    members: `
      butterfly horse turtle palm sunflower snake jellyfish worm tulip cactus oak snail sheep`,
    outsiders: `
      bow~butterfly carousel~horse rock~turtle sun~sunflower rope~worm umbrella~jellyfish
      cloud~sheep`,
  },
  ownLight: {
    grades: '4-5',
    members: 'bulb flashlight candle sun lantern fire siren stoplight',
    outsiders: `
      pear~bulb crayon~candle sunflower~sun megaphone~flashlight balloon~lantern
      microphone~flashlight telescope~flashlight`,
  },
  food: {
    grades: '4',
    members: 'doughnut cookie orange banana lollipop broccoli chocolate waffle pizza pretzel',
    outsiders: `
      lifering~doughnut coin~cookie basketball~orange moon~banana balloon~lollipop crayon~carrot
      setsquare~pizza rope~pretzel`,
  },
  forSports: {
    grades: '4-5',
    members: 'soccer basketball baseball volleyball football softball racket hockey paddle',
    outsiders: `
      orange~basketball yarn~volleyball melon~softball discoball~volleyball potato~football
      magnifier~racket banjo~racket broom~hockey`,
  },
  measures: {
    grades: '4-5',
    members: 'ruler thermometer scale stopwatch hourglass setsquare clock timer',
    outsiders: `
      medal~stopwatch saw~ruler trophy~hourglass flute~ruler pen~thermometer coin~stopwatch
      conga~hourglass`,
  },
  fastens: {
    grades: '4-5',
    members: 'paperclip safetypin pushpin bolt chain rope lock',
    outsiders: 'pawn~pushpin pretzel~rope trombone~paperclip worm~rope',
  },
  tool: {
    grades: '4-5',
    members: 'hammer axe pickaxe saw wrench screwdriver shovel',
    outsiders: 'bone~wrench hockey~axe flute~screwdriver maracas~hammer feather~saw guitar~shovel',
  },
  plant: {
    grades: '4',
    members: 'sunflower palm oak daisy tulip pine rose leaves cactus',
    outsiders: 'sun~sunflower parasol~palm lollipop~tulip feather~leaves ferriswheel~daisy',
  },
  hat: {
    grades: '4',
    members: 'crown tophat helmet cap sunhat gradcap',
    outsiders: 'bucket~tophat deskbell~helmet trophy~crown bell~sunhat drum~tophat',
  },
  messages: {
    grades: '4-5',
    members: 'letter phone telephone laptop megaphone newspaper radio',
    outsiders: 'toolbox~radio flashlight~megaphone chocolate~phone door~phone handbag~telephone',
  },
  bodyPart: {
    grades: '4-5',
    members: 'heart lungs brain ear eye nose bone hand foot leg',
    outsiders: `
      seashell~ear yarn~brain strawberry~heart wrench~bone gloves~hand socks~foot boot~leg`,
  },
  space: {
    grades: '4-5',
    members: 'sun moon star planet fullmoon comet',
    outsiders: `
      banana~moon cookie~fullmoon sunflower~sun baseball~fullmoon disc~planet croissant~moon
      daisy~sun`,
  },
  cleans: {
    grades: '4-5',
    members: 'broom toothbrush soap sponge lotion shower bathtub',
    outsiders: 'brush~toothbrush shovel~broom bottle~lotion hockey~broom pencil~toothbrush',
  },
});
