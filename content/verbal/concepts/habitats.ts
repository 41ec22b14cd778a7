import { conceptsOf } from './define';

export const habitats = conceptsOf('habitat', {
  inWater: {
    grades: '1-2',
    members: `
      fish angelfish octopus crab lobster shrimp dolphin shark squid seal whale jellyfish puffer
      orca`,
    outsiders: 'scorpion lizard hedgehog giraffe skunk cockroach ant sloth bee owl fly cricket',
  },
  onLand: {
    grades: '1-2',
    members: `
      camel zebra deer rabbit mouse ant spider lizard kangaroo gorilla elephant giraffe worm
      caterpillar hedgehog scorpion`,
    outsiders: 'crab lobster shrimp fish dolphin octopus whale shark squid angelfish puffer',
  },
  forest: {
    grades: '1-2',
    members: 'deer raccoon chipmunk skunk rabbit hedgehog owl crow mouse bat wolf fox bear moose',
    outsiders: 'camel zebra giraffe seal cow hippo sheep hen ox flamingo',
  },
  savanna: {
    grades: '1-2',
    members: 'zebra giraffe elephant rhino hippo leopard',
    outsiders: 'cow pig llama kangaroo raccoon beaver goat',
  },
  jungle: {
    grades: '1-2',
    members: 'monkey gorilla orangutan sloth tiger leopard parrot snake butterfly',
    outsiders: 'cow sheep horse camel goat donkey seal bison ox',
  },
  pond: {
    grades: '1-2',
    members: 'duck swan goose beaver otter crocodile flamingo',
    outsiders: `
      camel rooster turkey cat goat llama hedgehog kangaroo peacock rabbit chick owl orangutan
      horse crow dove gorilla`,
  },
  treetops: {
    grades: '1-2',
    members: 'monkey orangutan sloth chipmunk owl parrot songbird crow bat',
    outsiders: 'zebra deer camel pig sheep turtle bison rhino horse donkey elephant hippo',
  },
  pet: {
    grades: '1-2',
    members: 'dog cat rabbit parrot fish turtle angelfish',
    outsiders: 'skunk raccoon zebra gorilla deer shark eagle flamingo elephant hippo',
  },
  wild: {
    grades: '1-2',
    members: `
      tiger leopard zebra giraffe elephant rhino hippo gorilla kangaroo deer raccoon skunk monkey`,
    outsiders: 'dog cat cow pig donkey',
  },
});
