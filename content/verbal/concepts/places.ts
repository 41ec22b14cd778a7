import { conceptsOf } from './define';

export const places = conceptsOf('place', {
  farm: {
    grades: 'K-1',
    members: 'cow pig sheep goat horse rooster chick turkey duck goose',
    outsiders: 'tiger giraffe elephant monkey gorilla kangaroo leopard flamingo rhino orangutan',
  },
  sea: {
    grades: 'K-1',
    members: `
      whale dolphin orca seal fish angelfish puffer shark octopus jellyfish crab lobster shrimp
      squid`,
    outsiders: `
      ant mouse elephant camel hedgehog beetle cricket bee butterfly horse ladybug orangutan deer
      llama crow`,
  },
  sky: {
    grades: 'K-1',
    members: 'sun moon star cloud rainbow storm lightning',
    outsiders: 'oak tulip palm sprout rose',
  },
  kitchen: {
    grades: 'K-2',
    members: 'teapot bowl cutlery plate spoon knife salt chopsticks',
    outsiders: `
      toothbrush saw shovel axe yarn thread backpack handbag soccer suitcase saxophone paddle
      pickaxe baseball microscope softball camera telescope crutch`,
  },
  bathroom: {
    grades: 'K-2',
    members: 'toilet shower bathtub lotion tissue soap toothbrush plunger mirror',
    outsiders: `
      spoon plate salt bowl cutlery drum shovel laptop basketball computer soccer keyboard
      suitcase saxophone tv printer notepad`,
  },
  classroom: {
    grades: 'K-2',
    members: 'books notebook pencil pen crayon ruler scissors backpack eraser notepad',
    outsiders: `
      toothbrush teapot candle knife soap wrench shovel lotion bowl pickaxe alarm bottle
      telephone extinguisher balloon needle razor cutlery syringe`,
  },
  beach: {
    grades: 'K-1',
    members: 'flipflop sandal sunhat shorts tshirt tanktop swimsuit',
    outsiders: 'scarf gloves coat',
  },
  party: {
    grades: 'K-2',
    members: 'balloon confetti gift cake cupcake',
    outsiders: `
      onion saw newspaper toilet thermometer microscope pickaxe peas pepper keyboard stethoscope
      crutch syringe printer pill`,
  },
  road: {
    grades: 'K',
    members: 'bus van ambulance firetruck policecar taxi car pickup truck motorcycle moped',
    outsiders: 'train ship airplane helicopter sailboat rocket propplane',
  },
  garden: {
    grades: '1-2',
    members: 'rose tulip sunflower daisy ladybug butterfly bee caterpillar sprout ant',
    outsiders: 'octopus shark jellyfish dolphin squid puffer',
  },
  indoors: {
    grades: 'K-1',
    members: 'bed couch chair bathtub toilet tv clock painting mirror computer',
    outsiders: `
      mailbox slide fountain tractor ferriswheel ambulance policecar van pickup car helicopter
      circus coaster`,
  },
  winter: {
    grades: 'K-2',
    members: 'scarf gloves sled iceskate coat ski',
    outsiders: 'flipflop sandal shorts sunhat tanktop fan',
  },
  fair: {
    grades: 'K-2',
    members: 'carousel ferriswheel coaster circus slide',
    outsiders: 'hospital offices factory house hut',
  },
  clinic: {
    grades: '1-2',
    members: 'stethoscope crutch bandage syringe pill xray',
    outsiders: `
      telescope hockey saw brush trumpet paperclip compass axe saxophone pickaxe paddle banjo
      football softball camera pushpin fountainpen`,
  },
  desk: {
    grades: '2',
    members: 'paperclip pushpin pen folder notepad calendar eraser laptop printer pencil',
    outsiders: 'toothbrush axe sponge saw shower paddle extinguisher hikingboot',
  },
  bakery: {
    grades: '1-2',
    members: 'bread croissant baguette pretzel bagel cake pie cupcake doughnut cookie',
    outsiders: 'carrot steak onion corn drumstick lettuce grapes radish pineapple ham garlic',
  },
  workshop: {
    grades: '1-2',
    members: 'hammer saw wrench screwdriver bolt toolbox axe',
    outsiders: `
      teapot crown teddy maracas bell medal saxophone ring football softball stethoscope soccer
      volleyball`,
  },
});
