import { conceptsOf } from './define';

export const materials = conceptsOf('material', {
  wood: {
    grades: '2-3',
    members: 'chair door ladder log violin sled canoe pencil hockey abacus chest conga',
    outsiders: `
      jar wrench trumpet anchor tire scissors bell socks bicycle saxophone chain needle shower
      toilet laptop soccer keyboard goggles`,
  },
  metal: {
    grades: '2-3',
    members: `
      key spoon wrench bolt chain paperclip bell trumpet coin lock safetypin trophy saxophone
      needle gear`,
    outsiders: `
      sponge crayon eraser yarn basket candle book violin soap newspaper basketball testtube
      folder baseball volleyball map bills balloon sunhat`,
  },
  paper: {
    grades: '2-3',
    members: 'book newspaper letter map tissue bills ticket notepad calendar scroll folder',
    outsiders: `
      pen paperclip soap pushpin magnifier sponge backpack laptop keyboard hourglass testtube
      safetypin handbag stopwatch thermometer`,
  },
  cloth: {
    grades: '2-3',
    members: 'tshirt jeans scarf socks dress cap backpack teddy bow coat labcoat',
    outsiders: 'glasses helmet sunglasses box goggles newspaper bowl hourglass alarm',
  },
  glass: {
    grades: '2-3',
    members: 'jar window mirror hourglass magnifier testtube',
    outsiders: 'chair basket spoon broom key candle sponge box rope newspaper safetypin baseball',
  },
  flour: {
    grades: '2-3',
    members: 'bread croissant baguette pretzel bagel pancakes waffle doughnut cookie pie pizza',
    outsiders: 'cheese drumstick popcorn bacon salad potato steak lemon cherries peas pepper',
  },
  milk: {
    grades: '2',
    members: 'cheese butter cone sundae flan',
    outsiders: 'lollipop popcorn fries honey bacon rice salad snowcone drumstick',
  },
});
