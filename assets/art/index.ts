// Written by npm run art, from content/art/interfacePictures.ts.

export const avatarFiles = {
  'fox': require('./fox.webp') as number,
  'owl': require('./owl.webp') as number,
  'panda': require('./panda.webp') as number,
  'lion': require('./lion.webp') as number,
  'frog': require('./frog.webp') as number,
  'koala': require('./koala.webp') as number,
  'penguin': require('./penguin.webp') as number,
  'turtle': require('./turtle.webp') as number,
  'unicorn': require('./unicorn.webp') as number,
  'octopus': require('./octopus.webp') as number,
  'butterfly': require('./butterfly.webp') as number,
  't-rex': require('./t-rex.webp') as number,
};

export const artFiles = {
  'red-apple': require('./red-apple.webp') as number,
  'pear': require('./pear.webp') as number,
  'kite': require('./kite.webp') as number,
  'star': require('./star.webp') as number,
  'backhand-index-pointing-up': require('./backhand-index-pointing-up.webp') as number,
};
