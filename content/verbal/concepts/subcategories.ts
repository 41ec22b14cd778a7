import { conceptsOf } from './define';

export const subcategories = conceptsOf('subcategory', {
  insect: {
    grades: '2-3',
    members: 'butterfly ant bee beetle ladybug cricket cockroach mosquito fly',
    outsiders: 'snail worm spider scorpion crab lizard',
  },
  mammal: {
    grades: '3',
    members: 'dog cow horse elephant monkey mouse rabbit tiger giraffe kangaroo pig leopard beaver',
    outsiders: 'crocodile turtle lizard penguin rooster turkey flamingo swan angelfish',
  },
  strings: {
    grades: '2-3',
    members: 'guitar violin banjo harp',
    outsiders: 'trumpet saxophone flute drum conga maracas trombone accordion',
  },
  twoWheels: {
    grades: '2-3',
    members: 'bicycle scooter motorcycle moped',
    outsiders: 'car taxi pickup tractor van',
  },
  fourWheels: {
    grades: '2-3',
    members: 'car taxi pickup van policecar racecar tractor ambulance skateboard',
    outsiders: 'bicycle scooter motorcycle moped',
  },
  aircraft: {
    grades: '2-3',
    members: 'airplane propplane helicopter rocket parachute',
    outsiders: 'sailboat ship train racecar speedboat bus canoe sled bicycle ambulance policecar',
  },
  bread: {
    grades: '2-3',
    members: 'bread croissant baguette pretzel bagel',
    outsiders: 'drumstick potato cheese peanut coconut lemon pepper',
  },
  meat: {
    grades: '2-3',
    members: 'drumstick bacon burger hotdog taco',
    outsiders: 'fries pretzel popcorn cheese rice pancakes waffle baguette bagel cake cupcake',
  },
  face: {
    grades: '2-3',
    members: 'eye ear nose mouth tongue tooth brain',
    outsiders: 'foot leg hand arm',
  },
  organ: {
    grades: '3',
    members: 'brain heart lungs bone',
    outsiders: 'ear nose foot hand leg',
  },
  outerPart: {
    grades: '2-3',
    members: 'eye ear nose mouth foot leg hand arm',
    outsiders: 'brain heart lungs bone',
  },
  waterBird: {
    grades: '3',
    members: 'duck swan goose flamingo penguin',
    outsiders: 'owl parrot rooster turkey crow peacock dove songbird',
  },
  hoofs: {
    grades: '2-3',
    members: 'horse donkey zebra deer bison ox cow sheep goat pig giraffe',
    outsiders: `
      dog cat tiger leopard rabbit raccoon skunk gorilla kangaroo beaver chipmunk orangutan otter`,
  },
  computing: {
    grades: '2-3',
    members: 'laptop computer printer keyboard clicker',
    outsiders: 'flashlight radio telephone megaphone bulb siren',
  },
  eyewear: {
    grades: '2-3',
    members: 'glasses sunglasses goggles cap helmet crown sunhat tophat gradcap',
    outsiders: 'gloves socks vest boxing jeans heel slippers hikingboot',
  },
  savory: {
    grades: '2-3',
    members: 'fries pretzel popcorn pizza bacon hotdog cheese taco burger burrito',
    outsiders: 'doughnut cookie cupcake lollipop chocolate candy slice flan cake pie',
  },
  fish: {
    grades: '3',
    members: 'fish angelfish puffer shark',
    outsiders: 'octopus jellyfish squid seal',
  },
  adult: {
    grades: '2',
    members: 'man woman grandpa grandma',
    outsiders: 'boy girl baby',
  },
  baked: {
    grades: '2-3',
    members: 'bread croissant baguette cookie cake cupcake pie pretzel slice bagel',
    outsiders: 'lollipop candy cone snowcone salad sundae honey sushi butter cherries lemon',
  },
  space: {
    grades: '2-3',
    members: 'sun moon star planet earth fullmoon',
    outsiders: 'rainbow tornado rain volcano storm lightning',
  },
  labTool: {
    grades: '3',
    members: 'microscope telescope testtube magnifier thermometer scale magnet',
    outsiders: `
      trumpet plunger comb racket teapot trophy yoyo maracas saxophone paddle purse banjo handbag
      lotion harp`,
  },
});
