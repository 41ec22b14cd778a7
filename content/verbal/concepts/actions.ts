import { conceptsOf } from './define';

export const actions = conceptsOf('action', {
  flies: {
    grades: '1-3',
    members: 'bat songbird dove eagle owl parrot crow butterfly bee mosquito fly duck',
    outsiders: `
      mouse caterpillar rabbit lizard chipmunk hedgehog snail orangutan sloth angelfish goat deer
      llama leopard zebra rhino`,
  },
  takesOff: {
    grades: '1-2',
    members: 'airplane helicopter rocket kite propplane eagle dove butterfly bee bat owl',
    outsiders: `
      car train bus tractor bicycle turtle rabbit truck ambulance policecar van pickup racecar
      motorcycle taxi`,
  },
  swims: {
    grades: '1-3',
    members: 'duck swan penguin goose seal dolphin fish crocodile shark whale orca angelfish',
    outsiders: 'owl parrot butterfly songbird dove bee giraffe',
  },
  crawls: {
    grades: '1-2',
    members: 'snail worm caterpillar snake lizard ant turtle beetle',
    outsiders: 'kangaroo horse songbird eagle deer dove flamingo swan owl ox',
  },
  stings: {
    grades: '1-2',
    members: 'bee mosquito scorpion spider ant',
    outsiders: 'snail worm',
  },
  rolls: {
    grades: '1-2',
    members: 'soccer baseball basketball tire orange volleyball melon softball poolball',
    outsiders: `
      box books banana gift puzzle ruler letter briefcase key newspaper laptop handbag calendar
      radio boot backpack map keyboard notepad camera phone`,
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
  grazes: {
    grades: '1-3',
    members: 'cow sheep goat horse zebra deer giraffe elephant llama bison kangaroo',
    outsiders: 'tiger leopard crocodile snake eagle',
  },
  carriesLoads: {
    grades: '2-3',
    members: 'horse camel llama elephant ox',
    outsiders: 'cat rabbit raccoon skunk hedgehog chipmunk sloth',
  },
  climbs: {
    grades: '3',
    members: 'monkey chipmunk raccoon orangutan sloth',
    outsiders: 'cow pig horse hippo camel rhino elephant',
  },
});
