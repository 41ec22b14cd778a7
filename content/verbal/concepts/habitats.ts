import { conceptsOf } from './define';

export const habitats = conceptsOf('habitat', {
  inWater: {
    grades: '1-2',
    members: `
      fish angelfish octopus crab lobster shrimp dolphin shark seal whale jellyfish puffer orca`,
    outsiders: `
      lizard hedgehog skunk cockroach sloth bee owl fly cricket deer turkey crow parrot beetle`,
  },
  onLand: {
    grades: '1-2',
    members: 'camel zebra deer kangaroo gorilla elephant giraffe tiger leopard rhino monkey bison',
    outsiders: 'fish dolphin octopus shark squid angelfish puffer orca',
  },
  forest: {
    grades: '2-3',
    members: 'deer raccoon chipmunk skunk hedgehog owl crow wolf fox bear moose',
    outsiders: 'zebra giraffe seal cow hippo hen ox rhino elephant',
  },
  savanna: {
    grades: '1-3',
    members: 'zebra giraffe elephant rhino hippo leopard',
    outsiders: 'cow kangaroo raccoon goat sheep ram turkey',
  },
  jungle: {
    grades: '1-3',
    members: 'monkey gorilla orangutan tiger leopard parrot snake butterfly',
    outsiders: 'cow sheep horse camel goat seal bison ox ram llama',
  },
  treetops: {
    grades: '1-3',
    members: 'monkey orangutan sloth chipmunk owl parrot songbird crow',
    outsiders: 'zebra deer camel pig sheep turtle bison rhino horse elephant hippo llama',
  },
  wild: {
    grades: '1-2',
    members: 'tiger leopard zebra giraffe elephant rhino hippo gorilla monkey',
    outsiders: 'dog cat cow pig sheep',
  },
});
