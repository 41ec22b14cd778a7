import { conceptsOf } from './define';

export const materials = conceptsOf('material', {
  metal: {
    grades: '2-3',
    members: `
      key spoon wrench bolt chain paperclip bell trumpet coin lock safetypin trophy saxophone
      needle gear`,
    outsiders: `
      sponge crayon eraser yarn basket candle book violin soap newspaper basketball testtube
      folder baseball volleyball map bills balloon sunhat notepad softball bags`,
  },
  paper: {
    grades: '2-3',
    members: 'book newspaper letter map ticket notepad calendar scroll folder paper notebook',
    outsiders: `
      pen paperclip soap pushpin magnifier sponge backpack laptop keyboard hourglass testtube
      safetypin handbag stopwatch thermometer razor phone stethoscope clicker syringe`,
  },
  cloth: {
    grades: '2-3',
    members: 'tshirt jeans scarf socks dress cap coat labcoat gloves shorts',
    outsiders: 'box goggles newspaper bowl hourglass alarm crown ring key bucket watch',
  },
  glass: {
    grades: '2-3',
    members: 'jar window mirror hourglass magnifier testtube',
    outsiders: `
      basket spoon key candle sponge box rope newspaper safetypin baseball notepad football
      softball`,
  },
  flour: {
    grades: '2-3',
    members: 'bread croissant baguette pretzel bagel pancakes waffle doughnut cookie pie',
    outsiders: 'cheese drumstick popcorn bacon salad potato steak lemon cherries peas pepper',
  },
  water: {
    grades: '2-3',
    members: 'ice snowflake rain wave snowman snow',
    outsiders: 'fire log mountain moon cactus volcano potato salt',
  },
});
