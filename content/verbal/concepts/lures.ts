import { conceptsOf } from './define';

export const lures = conceptsOf('lure', {
  forTime: {
    grades: '4-5',
    members: 'hourglass watch alarm stopwatch clock calendar',
    outsiders: `
      compass~stopwatch compass~watch deskbell~clock trophy~hourglass medal~stopwatch
      notepad~calendar newspaper~calendar coin~stopwatch`,
  },
  bird: {
    grades: '4-5',
    members: `
      penguin eagle owl crow peacock parrot songbird duck swan flamingo dove rooster turkey`,
    outsiders: 'bat~eagle bat~owl butterfly~peacock orca~penguin seal~penguin',
  },
  insect: {
    grades: '4-5',
    members: 'butterfly ant bee beetle ladybug cricket cockroach mosquito fly',
    outsiders: 'spider~ant scorpion~cricket crab~ladybug lobster~cockroach shrimp~cricket',
  },
  mammal: {
    grades: '4-5',
    members: 'dolphin whale orca seal otter beaver bat mouse hedgehog elephant hippo rhino',
    outsiders: 'shark~dolphin fish~whale penguin~orca owl~bat puffer~hedgehog',
  },
  lens: {
    grades: '4-5',
    members: 'magnifier microscope telescope camera camcorder glasses',
    outsiders: `
      mirror~magnifier racket~magnifier net~magnifier radio~camera megaphone~camcorder
      flute~telescope testtube~telescope spoon~magnifier`,
  },
  airFilled: {
    grades: '5',
    members: 'balloon tire soccer basketball volleyball football bubbles',
    outsiders: `
      baseball~volleyball orange~basketball yarn~volleyball lollipop~balloon yoyo~balloon
      gear~tire`,
  },
  instrument: {
    grades: '4',
    members: `
      piano banjo trumpet accordion conga maracas flute drum violin saxophone harp trombone`,
    outsiders: `
      keyboard~piano racket~banjo fan~accordion vase~conga paddle~maracas pencil~flute bucket~drum
      hourglass~conga`,
  },
  forDrawing: {
    grades: '4-5',
    members: 'pencil pen brush crayon paints',
    outsiders: 'screwdriver~pen needle~pen flute~pencil toothbrush~brush broom~brush candle~crayon',
  },
  electric: {
    grades: '5',
    members: 'keyboard bulb laptop tv headphones microphone flashlight radio phone printer',
    outsiders: `
      abacus~keyboard book~laptop painting~tv stethoscope~headphones maracas~microphone
      toolbox~radio notebook~phone window~tv calendar~keyboard`,
  },
  stores: {
    grades: '4-5',
    members: 'bucket box handbag toolbox briefcase jar basket cabinet purse chest vase',
    outsiders: `
      drum~bucket die~box lock~handbag radio~toolbox conga~vase battery~jar books~box bell~bucket`,
  },
  engine: {
    grades: '4',
    members: `
      motorcycle moped speedboat ship airplane helicopter car tractor racecar truck propplane`,
    outsiders: 'bicycle~motorcycle scooter~moped canoe~speedboat sailboat~ship skateboard~racecar',
  },
  picked: {
    grades: '4',
    members: `
      potato cherries banana corn coconut tomato peanut carrot orange strawberry onion kiwi
      eggplant`,
    outsiders: 'egg~potato candy~cherries croissant~banana cookie~coconut hotdog~corn',
  },
  sharpens: {
    grades: '4',
    members: 'knife scissors saw axe needle pushpin pickaxe safetypin',
    outsiders: 'spoon~knife ruler~saw paperclip~safetypin pawn~pushpin wrench~axe',
  },
  alive: {
    grades: '5',
    members: `
      butterfly horse turtle palm sunflower snake jellyfish worm tulip cactus oak snail sheep`,
    outsiders: `
      bow~butterfly carousel~horse rock~turtle parasol~palm sun~sunflower rope~worm
      umbrella~jellyfish cloud~sheep`,
  },
});
