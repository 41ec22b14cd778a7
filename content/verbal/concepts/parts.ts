import { conceptsOf } from './define';

export const parts = conceptsOf('part', {
  wheels: {
    grades: 'K-2',
    members: `
      bus car taxi truck tractor train motorcycle bicycle scooter skateboard pickup ambulance
      firetruck racecar wheelchair van moped policecar`,
    outsiders: 'sailboat canoe speedboat ship sled rocket',
  },
  wings: {
    grades: 'K-2',
    members: `
      butterfly bee fly mosquito bat dove eagle owl parrot songbird crow duck rooster swan goose
      flamingo`,
    outsiders: 'caterpillar mouse chipmunk turtle scorpion raccoon gorilla angelfish sloth',
  },
  fourLegs: {
    grades: 'K-2',
    members: `
      dog cat horse cow pig sheep goat zebra deer camel turtle lizard tiger leopard raccoon donkey
      llama skunk ox bison giraffe rhino hippo elephant`,
    outsiders: 'flamingo goose penguin parrot owl crow swan dove songbird',
  },
  horns: {
    grades: 'K-2',
    members: 'deer bison ox cow goat rhino',
    outsiders: 'horse pig zebra camel hippo dog donkey llama tiger kangaroo',
  },
  fins: {
    grades: 'K-1',
    members: 'whale dolphin orca fish angelfish puffer shark',
    outsiders: 'octopus jellyfish crab lobster',
  },
  shell: {
    grades: 'K',
    members: 'turtle snail crab lobster shrimp',
    outsiders: 'worm fish octopus jellyfish lizard mouse caterpillar seal angelfish rabbit dolphin',
  },
  fur: {
    grades: 'K-2',
    members: `
      dog cat raccoon tiger leopard rabbit chipmunk monkey gorilla skunk mouse beaver kangaroo
      llama orangutan`,
    outsiders: `
      turtle lizard crocodile rooster peacock beetle parrot snake fish angelfish owl crow puffer`,
  },
  leafy: {
    grades: 'K-1',
    members: 'oak palm fern sprout tulip sunflower rose carrot radish pineapple hyacinth',
    outsiders: 'rock feather snowflake moon sun earth lightning butterfly',
  },
  handle: {
    grades: 'K-2',
    members: 'bucket basket handbag briefcase suitcase bags toolbox',
    outsiders: 'box jar book soap newspaper calendar folder volleyball map laptop books drum',
  },
  screen: {
    grades: 'K-2',
    members: 'phone laptop computer tv',
    outsiders: 'flashlight microphone headphones megaphone plug',
  },
  buttons: {
    grades: 'K-2',
    members: 'telephone keyboard controller laptop radio camera clicker',
    outsiders: `
      box painting drum notebook newspaper map folder bills basketball volleyball books handbag`,
  },
  windows: {
    grades: '1-2',
    members: 'house school offices hospital bus car van ship truck',
    outsiders: 'bicycle scooter motorcycle canoe slide sled',
  },
  noLegs: {
    grades: 'K-2',
    members: 'snake worm snail fish shark dolphin whale angelfish puffer',
    outsiders: 'lizard crab turtle cricket bee mosquito fly flamingo owl',
  },
  tail: {
    grades: 'K-1',
    members: `
      monkey cat mouse tiger horse kangaroo lizard crocodile skunk raccoon chipmunk leopard beaver`,
    outsiders: 'ladybug ant crab beetle fly cricket cockroach octopus',
  },
});
