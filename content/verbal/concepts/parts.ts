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
    outsiders: `
      caterpillar mouse chipmunk turtle raccoon gorilla angelfish sloth deer llama leopard rhino
      zebra`,
  },
  fourLegs: {
    grades: 'K-2',
    members: `
      dog cat horse cow pig sheep goat deer camel turtle lizard tiger leopard raccoon llama skunk
      ox giraffe rhino hippo elephant ram`,
    outsiders: 'flamingo goose parrot owl crow swan dove songbird turkey rooster',
  },
  horns: {
    grades: 'K-2',
    members: 'deer bison ox goat rhino ram',
    outsiders: 'horse pig zebra camel hippo dog llama tiger kangaroo',
  },
  fins: {
    grades: 'K-1',
    members: 'whale dolphin orca fish angelfish puffer shark',
    outsiders: 'octopus crab lobster',
  },
  fur: {
    grades: 'K-2',
    members: `
      dog cat raccoon tiger leopard rabbit chipmunk monkey gorilla skunk mouse beaver kangaroo
      orangutan`,
    outsiders: `
      turtle lizard crocodile rooster peacock beetle parrot snake fish angelfish owl crow puffer
      turkey duck goose`,
  },
  leafy: {
    grades: 'K-1',
    members: 'oak palm fern sprout tulip sunflower rose carrot radish pineapple hyacinth',
    outsiders: 'feather snowflake moon sun earth lightning star planet',
  },
  handle: {
    grades: 'K-2',
    members: 'bucket basket handbag briefcase bags toolbox',
    outsiders: `
      box jar book soap newspaper calendar folder volleyball map laptop books drum notepad
      football softball soccer`,
  },
  screen: {
    grades: 'K-2',
    members: 'phone laptop computer tv',
    outsiders: 'flashlight microphone headphones megaphone',
  },
  buttons: {
    grades: 'K-2',
    members: 'telephone keyboard controller laptop camera clicker',
    outsiders: `
      box painting drum notebook newspaper map folder bills basketball volleyball books handbag
      notepad football softball bags soccer`,
  },
  tail: {
    grades: 'K',
    members: 'monkey cat mouse tiger horse kangaroo lizard crocodile skunk raccoon leopard beaver',
    outsiders: 'ladybug ant crab beetle fly cricket cockroach octopus',
  },
  feathers: {
    grades: '1-2',
    members: 'turkey rooster songbird eagle duck swan owl flamingo peacock parrot goose crow',
    outsiders: `
      rabbit cat turtle lizard chipmunk raccoon monkey fish dog mouse deer llama zebra leopard
      rhino`,
  },
  pages: {
    grades: 'K-2',
    members: 'book notebook notepad newspaper calendar books',
    outsiders: `
      box drum soap gift bucket die lock suitcase teapot toolbox radio camera football softball
      magnifier bags pushpin watch`,
  },
});
