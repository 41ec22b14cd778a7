import { twoAtOnce } from './define';

export const twoIdeas = [
  twoAtOnce('songbird dove eagle owl parrot crow duck swan goose', {
    bird: 'penguin chick',
    flies: 'bat butterfly bee',
  }),
  twoAtOnce('whale dolphin orca seal otter beaver', {
    mammal: 'camel giraffe gorilla monkey',
    swims: 'shark fish penguin crocodile',
  }),
  twoAtOnce('cow pig sheep goat horse donkey ox', {
    farm: 'rooster turkey goose duck',
    fourLegs: 'zebra deer tiger rhino',
  }),
  twoAtOnce('car bus motorcycle tractor truck moped train taxi', {
    wheels: 'bicycle scooter skateboard wheelchair',
    engine: 'speedboat ship rocket',
  }),
  twoAtOnce('bicycle scooter skateboard wheelchair cart rollerskate', {
    wheels: 'motorcycle moped car tractor',
    muscle: 'canoe iceskate',
  }),
  twoAtOnce('apple pear peach cherries orange lemon mango', {
    fruit: 'strawberry watermelon melon pineapple',
    onTrees: 'leaf',
  }),
  twoAtOnce('bell trumpet saxophone trombone deskbell', {
    metal: 'key spoon wrench lock trophy safetypin needle pickaxe',
    forSound: 'violin conga maracas',
  }),
  twoAtOnce('radio tv phone telephone headphones megaphone siren', {
    electric: 'flashlight bulb clicker plug',
    forSound: 'bell drum trumpet maracas',
  }),
  twoAtOnce('bulb flashlight stoplight siren tv laptop', {
    electric: 'microphone headphones plug',
    forLight: 'candle fire sun',
  }),
  twoAtOnce('tshirt jeans scarf socks dress cap coat gloves', {
    cloth: 'tent teddy backpack couch',
    forWearing: 'helmet crown',
  }),
  twoAtOnce('book newspaper letter map scroll calendar', {
    paper: 'tissue bags fan',
    forReading: '',
  }),
  twoAtOnce('cookie cake cupcake pie slice', {
    dessert: 'lollipop candy cone sundae',
    baked: 'bread baguette pizza pretzel',
  }),
  twoAtOnce('zebra giraffe elephant rhino hippo deer kangaroo bison', {
    wild: 'tiger leopard crocodile',
    grazes: 'cow sheep goat donkey',
  }),
  twoAtOnce('hammer wrench saw axe screwdriver shovel pickaxe', {
    tool: 'ladder broom',
    metal: 'trumpet coin trophy bell saxophone',
  }),
  twoAtOnce('cheese butter egg bacon steak honey drumstick', {
    food: 'bread rice popcorn potato',
    fromAnimals: 'feather yarn',
  }),
  twoAtOnce('orange melon peach tomato blueberries cherries', {
    food: 'banana carrot corn eggplant',
    sphere: 'basketball baseball soccer volleyball',
  }),
  twoAtOnce('suitcase purse jar toolbox chest briefcase backpack', {
    stores: 'bucket basket vase bowl',
    opens: 'scissors umbrella safetypin lock',
  }),
  twoAtOnce('paperclip safetypin bolt chain lock', {
    metal: 'spoon coin bell trophy saxophone stopwatch',
    fastens: 'rope thread',
  }),
  twoAtOnce('phone telephone laptop radio megaphone tv', {
    electric: 'flashlight bulb',
    messages: 'letter newspaper',
  }),
  twoAtOnce('pencil crayon eraser pen notepad paints', {
    classroom: 'ruler scissors',
    usedUp: 'soap candle',
  }),
  twoAtOnce('duck swan penguin goose fish angelfish puffer', {
    hatches: 'owl rooster parrot crow',
    swims: 'otter beaver',
  }),
  twoAtOnce('sun fire candle lightning volcano', {
    forLight: '',
    hot: 'coffee soup stew',
  }),
  twoAtOnce('monkey cat chipmunk raccoon orangutan sloth', {
    fur: 'camel zebra llama ox',
    climbs: 'lizard spider',
  }),
];
