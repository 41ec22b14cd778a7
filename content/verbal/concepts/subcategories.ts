import { conceptsOf } from './define';

export const subcategories = conceptsOf('subcategory', {
  insect: {
    grades: '2-3',
    members: 'ant bee beetle ladybug cricket cockroach mosquito fly',
    outsiders: 'snail worm crab lizard',
  },
  mammal: {
    grades: '3',
    members: 'dog cow horse elephant monkey mouse rabbit tiger giraffe kangaroo pig leopard beaver',
    outsiders: 'crocodile turtle lizard rooster turkey flamingo swan angelfish',
  },
  strings: {
    grades: '2-3',
    members: 'guitar violin banjo harp',
    outsiders: 'trumpet saxophone flute drum conga maracas trombone accordion',
  },
  twoWheels: {
    grades: '2-3',
    members: 'bicycle scooter motorcycle moped',
    outsiders: 'car taxi pickup van',
  },
  fourWheels: {
    grades: '2-3',
    members: 'car taxi pickup van policecar racecar tractor ambulance skateboard',
    outsiders: 'bicycle scooter motorcycle moped',
  },
  bread: {
    grades: '2',
    members: 'bread croissant baguette pretzel bagel',
    outsiders: 'drumstick cheese coconut lemon pepper',
  },
  meat: {
    grades: '2-3',
    members: 'drumstick bacon steak ham burger hotdog',
    outsiders: 'pretzel popcorn cheese rice pancakes waffle baguette bagel cake cupcake corn',
  },
  face: {
    grades: '2-3',
    members: 'eye ear nose mouth tongue',
    outsiders: 'foot leg arm',
  },
  organ: {
    grades: '3',
    members: 'brain heart lungs bone',
    outsiders: 'ear nose foot hand leg',
  },
  outerPart: {
    grades: '2-3',
    members: 'eye ear foot leg hand arm',
    outsiders: 'brain heart lungs bone',
  },
  hoofs: {
    grades: '2-3',
    members: 'horse deer ox cow sheep goat pig giraffe ram',
    outsiders: `
      dog cat tiger leopard rabbit raccoon skunk gorilla kangaroo beaver chipmunk orangutan`,
  },
  computing: {
    grades: '2-3',
    members: 'laptop computer printer keyboard clicker',
    outsiders: 'flashlight radio telephone megaphone bulb siren stoplight',
  },
  eyewear: {
    grades: '2-3',
    members: 'glasses sunglasses goggles cap helmet crown sunhat tophat gradcap',
    outsiders: 'gloves socks boxing jeans heel slippers hikingboot',
  },
  fish: {
    grades: '3',
    members: 'fish angelfish puffer shark',
    outsiders: 'octopus jellyfish squid seal',
  },
  baked: {
    grades: '2-3',
    members: 'bread croissant baguette cookie cake cupcake pie pretzel slice bagel',
    outsiders: 'snowcone salad sushi lemon broccoli carrot corn radish',
  },
  space: {
    grades: '2-3',
    members: 'sun moon star planet fullmoon comet',
    outsiders: 'rainbow tornado rain volcano storm snow',
  },
  labTool: {
    grades: '2-3',
    members: 'microscope telescope testtube magnifier thermometer scale magnet',
    outsiders: `
      plunger racket teapot trophy maracas saxophone paddle purse banjo handbag lotion harp
      football softball lantern razor`,
  },
  boat: {
    grades: '2-3',
    members: 'sailboat canoe speedboat ship ferry',
    outsiders: 'car train airplane bus helicopter truck tractor motorcycle firetruck taxi',
  },
  ball: {
    grades: '2',
    members: 'soccer baseball basketball volleyball softball football',
    outsiders: 'boxing iceskate goal skateboard controller puzzle sneaker',
  },
  shoe: {
    grades: '2',
    members: 'shoe sneaker hikingboot heel sandal boot iceskate rollerskate slippers',
    outsiders: 'gloves helmet cap scarf vest goggles sunhat jeans coat tophat',
  },
  engine: {
    grades: '2-3',
    members: 'car bus truck tractor motorcycle moped taxi van pickup racecar',
    outsiders: 'bicycle scooter skateboard wheelchair',
  },
  fruit: {
    grades: '2',
    members: 'grapes orange banana pineapple mango apple pear peach cherries strawberry',
    outsiders: 'carrot potato onion broccoli lettuce radish garlic',
  },
  vegetable: {
    grades: '2-3',
    members: 'carrot broccoli lettuce peas onion radish corn pepper eggplant',
    outsiders: 'grapes apple strawberry cherries pineapple orange peach banana',
  },
  flower: {
    grades: '2',
    members: 'rose hibiscus sunflower tulip hyacinth blossom daisy',
    outsiders: 'fern cactus sprout leaf',
  },
});
