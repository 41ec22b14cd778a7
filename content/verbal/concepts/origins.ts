import { conceptsOf } from './define';

export const origins = conceptsOf('origin', {
  fromAnimals: {
    grades: '3-4',
    members: 'egg cheese honey bacon steak butter drumstick',
    outsiders: `
      bread rice popcorn fries peanut potato baguette pretzel corn avocado lemon peas pepper`,
  },
  fromPlants: {
    grades: '3-5',
    members: 'rice popcorn fries bread peanut potato corn salad tomato coconut avocado baguette',
    outsiders: 'egg cheese bacon steak butter drumstick friedegg',
  },
  onTrees: {
    grades: '3-4',
    members: 'apple pear peach cherries orange lemon mango coconut avocado',
    outsiders: `
      strawberry watermelon carrot potato corn melon onion radish lettuce broccoli pineapple peas
      pepper`,
  },
  belowGround: {
    grades: '3-4',
    members: 'carrot potato onion radish garlic',
    outsiders: 'tomato corn pepper broccoli peas lettuce apple pear lemon cherries',
  },
  aboveGround: {
    grades: '5',
    members: 'corn pepper broccoli peas eggplant cucumber lettuce',
    outsiders: 'carrot potato onion radish garlic',
  },
  natural: {
    grades: '3-4',
    members: `
      mountain volcano rock rainbow cloud feather web nest snowflake tornado island seashell
      cactus pine`,
    outsiders: `
      statue tent kite tire candle basket ladder lighthouse hut bowl hourglass ferriswheel balloon
      lantern sunhat newspaper basketball`,
  },
  manMade: {
    grades: '3-5',
    members: `
      statue tent umbrella tire castle basket ladder lighthouse vase chair ferriswheel bell hut
      rope`,
    outsiders: `
      mountain rock web nest cactus seashell rainbow leaf palm sun sunflower lightning oak coral
      earth`,
  },
  fromTrees: {
    grades: '4-5',
    members: 'log apple coconut leaf paper newspaper chair pencil cherries lemon box',
    outsiders: 'egg key jar spoon coin cheese yarn bolt chain needle saxophone laptop keyboard',
  },
  hatches: {
    grades: '3-5',
    members: `
      turtle crocodile snake lizard penguin duck owl rooster fish eagle flamingo parrot peacock
      angelfish`,
    outsiders: 'rabbit cat dog tiger monkey bat otter beaver pig dolphin ox horse goat sloth',
  },
  fromSea: {
    grades: '3-4',
    members: 'seashell coral crab shrimp lobster fish squid octopus',
    outsiders: 'nest cactus web leaf beetle bee butterfly sunflower mosquito',
  },
  fromSeed: {
    grades: '3',
    members: 'sunflower oak tomato corn pine sprout pepper daisy palm peas wheat',
    outsiders: 'rock egg cheese seashell feather snowflake steak web coral butterfly bee',
  },
  fromGrain: {
    grades: '4-5',
    members: 'bread spaghetti popcorn rice pretzel pancakes waffle baguette bagel',
    outsiders: 'cheese bacon steak butter salad honey lemon cherries pepper',
  },
  prepared: {
    grades: '3',
    members: 'pizza sandwich stew spaghetti pie cookie taco pancakes burrito sushi flan soup',
    outsiders: 'carrot banana tomato corn broccoli pear eggplant peas mango lemon cherries pepper',
  },
  picked: {
    grades: '3',
    members: `
      apple banana tomato corn grapes pepper peas cherries eggplant blueberries pineapple lemon
      broccoli`,
    outsiders: 'pretzel croissant candy bagel lollipop waffle cupcake cake pie',
  },
});
