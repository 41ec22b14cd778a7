import { conceptsOf } from './define';

export const actions = conceptsOf('action', {
  flies: {
    grades: '1-2',
    members: 'bat songbird dove eagle owl parrot crow butterfly bee mosquito fly ladybug duck',
    outsiders: `
      penguin mouse caterpillar rabbit lizard chipmunk scorpion hedgehog snail orangutan sloth
      angelfish goat`,
  },
  takesOff: {
    grades: '1-3',
    members: 'airplane helicopter rocket kite propplane eagle dove butterfly bee bat owl',
    outsiders: `
      car train bus tractor bicycle turtle penguin rabbit truck ambulance policecar van pickup
      racecar`,
  },
  swims: {
    grades: '1-3',
    members: 'duck swan penguin goose otter beaver seal dolphin fish crocodile shark',
    outsiders: 'rooster owl parrot butterfly songbird dove bee giraffe chick',
  },
  crawls: {
    grades: '1-2',
    members: 'snail worm caterpillar snake lizard ant turtle beetle scorpion crocodile',
    outsiders: `
      kangaroo horse songbird eagle dolphin deer fish dove flamingo angelfish swan owl ox`,
  },
  stings: {
    grades: '1-2',
    members: 'bee mosquito scorpion spider ant',
    outsiders: 'butterfly snail worm',
  },
  slow: {
    grades: '1-3',
    members: 'snail turtle sloth worm caterpillar',
    outsiders: 'rabbit leopard horse deer zebra tiger mouse kangaroo eagle',
  },
  rolls: {
    grades: '1-2',
    members: 'soccer baseball basketball tire orange coin yarn volleyball melon',
    outsiders: `
      box books banana gift puzzle ruler letter briefcase key newspaper laptop handbag calendar
      radio boot backpack map keyboard`,
  },
  rings: {
    grades: '1-2',
    members: 'bell alarm telephone phone deskbell',
    outsiders: 'flashlight hourglass bulb lock candle key mirror vase magnifier lotion purse',
  },
  grows: {
    grades: '1-2',
    members: 'sprout oak sunflower cactus chick cat dog rabbit fern tulip caterpillar',
    outsiders: 'rock moon teddy snowman chair sunhat boot bowl',
  },
  hunts: {
    grades: '1-3',
    members: 'tiger leopard eagle owl shark crocodile snake orca',
    outsiders: 'zebra deer giraffe camel kangaroo sloth beaver bison ox goat horse elephant',
  },
  grazes: {
    grades: '1-3',
    members: `
      cow sheep goat horse zebra deer rabbit giraffe elephant camel llama bison kangaroo donkey`,
    outsiders: 'tiger leopard crocodile snake eagle',
  },
  nocturnal: {
    grades: '3',
    members: 'owl bat raccoon skunk hedgehog mouse',
    outsiders: 'rooster parrot songbird horse dove peacock sheep',
  },
  carriesLoads: {
    grades: '2-3',
    members: 'horse donkey camel llama elephant ox',
    outsiders: 'cat rabbit raccoon skunk hedgehog chipmunk sloth',
  },
  climbs: {
    grades: '1-3',
    members: 'monkey cat chipmunk raccoon orangutan sloth leopard lizard',
    outsiders: 'cow pig horse hippo camel rhino donkey elephant',
  },
});
