import { twoAtOnce } from './define';

export const twoIdeas = [
  twoAtOnce('songbird eagle parrot crow duck swan goose', {
    bird: 'penguin',
    flies: 'bat butterfly bee',
  }),
  twoAtOnce('cow pig sheep goat horse ox', {
    farm: 'rooster turkey goose duck',
    fourLegs: 'zebra deer tiger rhino',
  }),
  twoAtOnce('car bus motorcycle tractor truck moped train taxi', {
    wheels: 'bicycle wheelchair',
    engine: 'speedboat ship rocket',
  }),
  twoAtOnce('bell trumpet saxophone trombone deskbell', {
    metal: 'key spoon wrench lock trophy safetypin needle pickaxe',
    forSound: 'violin conga maracas',
  }),
  twoAtOnce('radio tv phone telephone headphones megaphone', {
    electric: 'flashlight bulb clicker plug',
    forSound: 'bell drum trumpet maracas',
  }),
  twoAtOnce('tshirt jeans scarf socks dress cap coat gloves', {
    cloth: 'tent teddy backpack couch',
    forWearing: 'helmet crown',
  }),
  twoAtOnce('book newspaper map scroll calendar', {
    paper: 'tissue bags fan',
    forReading: '',
  }),
  twoAtOnce('cookie cake cupcake pie slice', {
    dessert: 'lollipop candy cone sundae',
    baked: 'bread baguette pizza pretzel',
  }),
  twoAtOnce('zebra giraffe elephant rhino hippo', {
    wild: 'tiger leopard crocodile',
    grazes: 'cow sheep goat',
  }),
  twoAtOnce('hammer wrench saw axe screwdriver shovel pickaxe', {
    tool: 'ladder broom',
    metal: 'trumpet coin trophy saxophone',
  }),
  twoAtOnce('cheese bacon steak honey drumstick ham', {
    food: 'bread rice popcorn potato',
    fromAnimals: 'feather yarn',
  }),
  twoAtOnce('suitcase purse toolbox briefcase backpack handbag', {
    stores: 'bucket basket vase bowl',
    opens: 'scissors umbrella safetypin',
  }),
  twoAtOnce('paperclip safetypin bolt chain lock', {
    metal: 'spoon coin bell trophy saxophone stopwatch',
    fastens: 'rope thread',
  }),
  twoAtOnce('phone telephone laptop radio megaphone tv', {
    electric: 'flashlight bulb',
    messages: 'letter newspaper',
  }),
  twoAtOnce('sun fire candle lightning volcano', {
    forLight: '',
    hot: 'coffee soup stew',
  }),
  twoAtOnce('monkey chipmunk raccoon orangutan sloth', {
    fur: 'camel llama ox',
    climbs: 'lizard spider',
  }),
  twoAtOnce('knife scissors saw axe needle pickaxe', {
    metal: 'spoon key wrench coin bell trumpet trophy',
    sharpens: '',
  }),
  twoAtOnce('soccer basketball baseball volleyball softball', {
    sphere: 'orange yarn melon discoball',
    forSports: 'hockey boxing iceskate',
  }),
  twoAtOnce('bucket basket handbag briefcase suitcase toolbox bags', {
    stores: 'box jar',
    handle: 'broom shovel',
  }),
  twoAtOnce('carrot potato onion radish garlic', {
    vegetable: 'peas pepper lettuce cucumber',
    belowGround: '',
  }),
  twoAtOnce('corn broccoli apple pear grapes pepper peas strawberry', {
    food: 'pretzel cupcake hotdog',
    picked: 'tulip leaf',
  }),
  twoAtOnce('book notebook notepad newspaper calendar', {
    paper: 'tissue bags box fan',
    pages: '',
  }),
];
