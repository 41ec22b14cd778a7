import { conceptsOf } from './define';

export const categories = conceptsOf('category', {
  animal: {
    grades: 'K',
    members: `
      dog cat horse cow pig sheep rabbit mouse monkey zebra elephant giraffe duck owl turtle fish
      dolphin ladybug butterfly snail`,
    outsiders: `
      tulip sunflower cactus oak apple carrot car bicycle chair drum sneaker house umbrella palm
      hibiscus hyacinth lemon van pickup boot handbag backpack basketball`,
  },
  fruit: {
    grades: 'K-1',
    members: `
      grapes watermelon orange lemon banana pineapple mango apple pear peach cherries strawberry
      blueberries kiwi`,
    outsiders: 'carrot potato onion bread pretzel cookie bagel croissant burger waffle',
  },
  vegetable: {
    grades: 'K-1',
    members: 'carrot broccoli lettuce peas onion radish corn pepper potato',
    outsiders: `
      grapes apple pear strawberry cherries pineapple orange peach blueberries doughnut lemon cake
      bagel pie mango`,
  },
  clothes: {
    grades: 'K-1',
    members: 'tshirt jeans scarf gloves coat socks dress shorts',
    outsiders: `
      bed basket umbrella suitcase sponge bathtub bowl lotion map soda calendar laptop toilet
      shower tv notepad computer`,
  },
  shoe: {
    grades: 'K-1',
    members: 'flipflop shoe sneaker hikingboot heel sandal boot',
    outsiders: `
      sunhat tophat gloves scarf tshirt dress glasses helmet gradcap sunglasses handbag purse
      coat cap goggles shorts watch`,
  },
  hat: {
    grades: 'K-1',
    members: 'crown sunhat tophat gradcap cap helmet',
    outsiders: 'sneaker boot sandal socks tshirt gloves hikingboot shoe dress coat',
  },
  vehicle: {
    grades: 'K-1',
    members: `
      bus van taxi car pickup truck tractor train motorcycle sailboat ship airplane helicopter
      speedboat`,
    outsiders: `
      house school slide couch pine circus oak palm bathtub tv toilet computer shower stoplight`,
  },
  instrument: {
    grades: 'K-1',
    members: `
      saxophone trumpet flute accordion guitar piano violin banjo harp drum maracas trombone conga`,
    outsiders: `
      hammer racket scissors spoon camera wrench teapot hourglass lotion hockey thermometer
      stopwatch pen suitcase football softball magnifier crutch stethoscope fountainpen`,
  },
  tool: {
    grades: 'K-1',
    members: 'hammer axe saw wrench screwdriver shovel',
    outsiders: `
      trumpet flute trophy bell candle coin hockey violin maracas harp bottle lotion softball
      pill watch`,
  },
  toy: {
    grades: 'K',
    members: 'yoyo kite puzzle teddy die soccer balloon controller',
    outsiders: `
      knife hammer key saw salt lotion newspaper alarm bowl handbag notepad watch toilet cutlery`,
  },
  flower: {
    grades: 'K-1',
    members: 'rose hibiscus sunflower daisy tulip hyacinth blossom',
    outsiders: 'pine palm leaf leaves sprout clover fern oak',
  },
  plant: {
    grades: 'K-1',
    members: 'rose sunflower tulip hyacinth hibiscus pine oak palm cactus fern sprout clover',
    outsiders: `
      snail ladybug turtle umbrella butterfly angelfish sun fly mosquito cricket fish star ant
      bee planet snow`,
  },
  bird: {
    grades: 'K-1',
    members: `
      turkey rooster chick songbird penguin dove eagle duck swan owl flamingo peacock parrot goose
      crow`,
    outsiders: `
      rabbit cat turtle pig lizard raccoon kangaroo dog goat hedgehog orangutan ox elephant horse
      angelfish sloth deer rhino leopard llama zebra tiger`,
  },
  bug: {
    grades: 'K-1',
    members: 'butterfly caterpillar ant bee beetle ladybug cricket mosquito fly cockroach',
    outsiders: 'mouse owl parrot chipmunk hedgehog crow flamingo turkey duck goose chick rooster',
  },
  ball: {
    grades: 'K-1',
    members: 'soccer baseball basketball volleyball football softball',
    outsiders: 'teddy die puzzle controller drum trophy alarm backpack cap phone boot sneaker',
  },
  building: {
    grades: 'K-1',
    members: 'hut house offices hospital school factory castle',
    outsiders: `
      bus truck train ship mountain firetruck van tractor airplane ambulance policecar pickup
      helicopter oak car palm`,
  },
  bodyPart: {
    grades: 'K',
    members: 'eye ear nose mouth tongue tooth foot leg hand arm',
    outsiders: 'socks sneaker cap toothbrush ring scarf sunhat hikingboot lotion',
  },
  dessert: {
    grades: 'K-1',
    members: 'doughnut cookie cake slice cupcake pie cone sundae chocolate candy lollipop',
    outsiders: 'pizza burger taco hotdog sandwich spaghetti fries',
  },
  drink: {
    grades: 'K',
    members: 'bottle milk coffee soda juice',
    outsiders: `
      pretzel popcorn bread pizza fries burger cake cupcake bagel pie doughnut chocolate corn
      steak hotdog`,
  },
  food: {
    grades: 'K',
    members: `
      pizza burger sandwich cheese bread taco apple banana carrot broccoli cookie cupcake
      spaghetti drumstick pretzel`,
    outsiders: `
      soap crayon balloon candle sponge die basketball volleyball lotion purse newspaper alarm
      sunhat notepad football softball phone camera watch`,
  },
  person: {
    grades: 'K',
    members: 'baby boy girl man woman grandpa grandma',
    outsiders: 'lion bear fox panda koala wolf',
  },
  bag: {
    grades: 'K-1',
    members: 'purse handbag bags backpack briefcase suitcase',
    outsiders: `
      umbrella book key teddy scissors watch newspaper laptop radio alarm telephone calendar
      basketball tv computer football`,
  },
  weather: {
    grades: 'K-1',
    members: 'rain snow storm tornado rainbow wind sun',
    outsiders: 'cactus hyacinth sprout tulip oak',
  },
  boat: {
    grades: 'K',
    members: 'sailboat canoe speedboat ship ferry',
    outsiders: 'bicycle scooter skateboard bus truck train car tractor van',
  },
  device: {
    grades: 'K-1',
    members: 'phone laptop computer tv camera headphones controller keyboard',
    outsiders: `
      book box basket drum teapot backpack candle notebook suitcase notepad bags boot soccer
      toilet`,
  },
});
