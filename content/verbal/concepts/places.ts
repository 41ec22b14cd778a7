import { conceptsOf } from './define';

export const places = conceptsOf('place', {
  farm: {
    grades: 'K-1',
    members: 'cow pig sheep goat horse rooster chick turkey duck goose donkey ox',
    outsiders: 'zebra tiger giraffe elephant monkey gorilla kangaroo hippo leopard flamingo',
  },
  sea: {
    grades: 'K-1',
    members: `
      whale dolphin orca seal fish angelfish puffer shark octopus jellyfish crab lobster shrimp
      squid`,
    outsiders: `
      ant mouse caterpillar elephant camel hedgehog beetle cricket bee butterfly gorilla owl horse
      ladybug orangutan`,
  },
  sky: {
    grades: 'K-1',
    members: 'sun moon star cloud rainbow storm lightning',
    outsiders: 'rock oak sunflower tulip seashell clover palm sprout rose hibiscus',
  },
  kitchen: {
    grades: 'K-2',
    members: 'teapot bowl cutlery plate spoon knife jar salt chopsticks',
    outsiders: `
      toothbrush saw shovel axe comb wrench yarn thread backpack handbag soccer suitcase saxophone
      paddle needle pickaxe baseball microscope`,
  },
  bathroom: {
    grades: 'K-2',
    members: 'toilet shower bathtub lotion tissue soap toothbrush plunger comb mirror',
    outsiders: `
      bed spoon plate salt bowl cutlery drum football shovel laptop basketball computer soccer
      keyboard suitcase saxophone tv volleyball`,
  },
  classroom: {
    grades: 'K-2',
    members: 'books notebook pencil pen crayon ruler scissors backpack eraser notepad',
    outsiders: `
      saw toothbrush teapot candle knife soap wrench yoyo plunger shovel lotion bowl pickaxe alarm
      bottle telephone extinguisher balloon needle`,
  },
  beach: {
    grades: 'K-1',
    members: 'flipflop sandal sunglasses sunhat shorts tshirt tanktop',
    outsiders: 'scarf gloves coat iceskate',
  },
  party: {
    grades: 'K-2',
    members: 'balloon confetti gift pinata cake cupcake candle',
    outsiders: `
      onion lock soap saw newspaper toilet thermometer microscope pickaxe peas pepper toolbox
      keyboard`,
  },
  road: {
    grades: 'K-2',
    members: 'bus van ambulance firetruck policecar taxi car pickup truck motorcycle moped',
    outsiders: 'train ship speedboat airplane helicopter sailboat rocket propplane',
  },
  garden: {
    grades: 'K-1',
    members: 'rose tulip sunflower daisy snail ladybug butterfly bee worm caterpillar sprout ant',
    outsiders: 'octopus shark whale lobster jellyfish dolphin squid shrimp puffer',
  },
  indoors: {
    grades: 'K-1',
    members: 'bed couch chair bathtub toilet tv clock painting mirror computer',
    outsiders: `
      stoplight mailbox slide tent fountain tractor ferriswheel ambulance policecar van pickup car
      helicopter circus coaster`,
  },
  winter: {
    grades: 'K-2',
    members: 'scarf gloves sled iceskate coat ski',
    outsiders: 'flipflop sandal swimsuit shorts sunhat tanktop fan',
  },
  fair: {
    grades: 'K-2',
    members: 'carousel ferriswheel coaster circus slide',
    outsiders: 'hospital offices factory house lighthouse hut',
  },
  clinic: {
    grades: '1-2',
    members: 'stethoscope crutch bandage thermometer ambulance wheelchair',
    outsiders: `
      telescope hockey saw brush tractor skateboard trumpet paperclip compass axe saxophone
      pickaxe paddle racecar pickup banjo`,
  },
  desk: {
    grades: '2',
    members: 'paperclip pushpin pen folder notepad calendar eraser laptop printer pencil',
    outsiders: 'plunger toothbrush axe sponge saw shower paddle extinguisher hikingboot',
  },
});
