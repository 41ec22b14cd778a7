import { conceptsOf } from './define';

export const origins = conceptsOf('origin', {
  fromAnimals: {
    grades: '3-5',
    members: 'egg cheese honey bacon steak drumstick ham',
    outsiders: 'bread rice popcorn fries potato baguette pretzel corn lemon peas pepper garlic',
  },
  fromPlants: {
    grades: '3-5',
    members: 'rice peanut potato corn tomato coconut avocado carrot broccoli',
    outsiders: 'cheese bacon steak drumstick friedegg ham',
  },
  onTrees: {
    grades: '3-4',
    members: 'apple pear peach cherries orange lemon mango',
    outsiders: 'carrot potato corn onion radish lettuce broccoli peas pepper garlic',
  },
  belowGround: {
    grades: '3-4',
    members: 'carrot potato onion radish garlic',
    outsiders: 'tomato corn pepper broccoli peas lettuce apple pear lemon cherries',
  },
  natural: {
    grades: '3-4',
    members: 'mountain volcano rock feather web nest island seashell cactus pine oak leaf',
    outsiders: `
      kite tire candle basket bowl hourglass ferriswheel balloon lantern sunhat newspaper truck
      stoplight motorcycle laptop soccer toilet`,
  },
  fromTrees: {
    grades: '4-5',
    members: 'log paper newspaper chair pencil box door ladder book',
    outsiders: `
      key jar spoon coin bolt chain needle saxophone laptop keyboard razor pushpin magnifier
      phone camera`,
  },
  hatches: {
    grades: '3-5',
    members: 'turtle lizard penguin duck owl fish eagle flamingo parrot angelfish goose swan',
    outsiders: `
      rabbit cat dog tiger monkey beaver pig horse goat sloth deer llama leopard zebra rhino`,
  },
  fromSea: {
    grades: '3-4',
    members: 'coral crab shrimp lobster squid octopus jellyfish',
    outsiders: 'nest cactus web leaf beetle bee butterfly sunflower mosquito ant tulip rose',
  },
  fromSeed: {
    grades: '3-4',
    members: 'sunflower oak tomato corn pine sprout pepper daisy palm peas wheat',
    outsiders: 'rock seashell feather snowflake web coral butterfly bee',
  },
  fromGrain: {
    grades: '4-5',
    members: 'bread spaghetti popcorn rice pretzel pancakes waffle baguette bagel',
    outsiders: 'cheese bacon steak butter salad honey lemon cherries pepper ham',
  },
  prepared: {
    grades: '3-4',
    members: 'pizza sandwich spaghetti pie cookie taco pancakes burrito',
    outsiders: 'carrot banana tomato corn broccoli pear peas mango lemon cherries pepper',
  },
  picked: {
    grades: '3-4',
    members: 'apple banana tomato corn grapes pepper cherries blueberries pineapple lemon',
    outsiders: 'pretzel croissant candy bagel lollipop waffle cupcake cake pie doughnut',
  },
});
