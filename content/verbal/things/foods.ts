import { table } from './table';

export const foods = [
  table(
    'fruit food produce natural',
    `
    grapes | grapes (pl) | las uvas | K | purple
    melon | a melon | el melón | 2 | green round
    watermelon | a watermelon | la sandía | K | red cut
    orange=tangerine | an orange | la naranja | K | orange round
    lemon | a lemon | el limón | K | yellow
    banana | a banana | la banana | K | yellow long
    pineapple | a pineapple | la piña | K | yellow
    mango | a mango | el mango | 1 | orange round
    apple=red-apple | an apple | la manzana | K | red round
    pear | a pear | la pera | K | green
    peach | a peach | el durazno | K | orange round
    cherries | cherries (pl) | las cerezas | K | red round
    strawberry | a strawberry | la fresa | K | red
    blueberries | blueberries (pl) | los arándanos | K | blue round
    kiwi=kiwi-fruit | a kiwi | el kiwi | K | green round cut
    coconut | a coconut | el coco | 2 | brown round cut`
  ),
  table(
    'vegetable food produce natural',
    `
    tomato | a tomato | el tomate | K | red round
    avocado | an avocado | el aguacate | 2 | green cut
    eggplant | an eggplant | la berenjena | 2 | purple long
    potato | a potato | la papa | K | brown
    carrot | a carrot | la zanahoria | K | orange long
    corn=ear-of-corn | corn | el maíz | K | yellow long
    pepper=bell-pepper | a pepper | el pimiento | K | green
    cucumber | a cucumber | el pepino | K | green cut
    lettuce=leafy-green | lettuce | la lechuga | K | green
    broccoli | broccoli | el brócoli | K | green
    garlic | garlic | el ajo | 2 | white
    onion | an onion | la cebolla | K | brown round
    peanut=peanuts | a peanut | el maní | 1 | brown
    peas=pea-pod | peas (pl) | los guisantes | K | green long
    radish=root-vegetable | a radish | el rábano | K | red`
  ),
  table(
    'bakery food',
    `
    bread | sliced bread | el pan de molde | K | brown
    croissant | a croissant | el cruasán | K | brown
    baguette=baguette-bread | a baguette | la baguete | K | brown long
    pretzel | a pretzel | el pretzel | K | brown
    bagel | a bagel | el bagel | 1 | brown round
    pancakes | pancakes (pl) | los panqueques | K | brown round sweet
    waffle | a waffle | el wafle | K | brown sweet
    doughnut | a doughnut | la dona | K | brown round sweet
    cookie | a cookie | la galleta | K | brown round sweet
    cake=birthday-cake | a cake | el pastel | K | white sweet party
    slice=shortcake | a slice of cake | el trozo de pastel | K | white sweet
    cupcake | a cupcake | el pastelito | K | sweet
    pie | a pie | la tarta | K | brown sweet hot`
  ),
  table(
    'sweet food',
    `
    cone=soft-ice-cream | ice cream | el helado | K | white frozen dairy
    snowcone=shaved-ice | a snow cone | el raspado | 1 | pink frozen
    sundae=ice-cream | a sundae | la copa de helado | K | white frozen dairy
    chocolate=chocolate-bar | chocolate | el chocolate | K | brown
    candy | candy | el caramelo | K | pink
    lollipop | a lollipop | la paleta de caramelo | K | round
    honey=honey-pot | honey | la miel | 1 | yellow brown`
  ),
  table(
    'dish food',
    `
    cheese=cheese-wedge | cheese | el queso | K | yellow dairy
    butter | butter | la mantequilla | 1 | yellow dairy
    drumstick=poultry-leg | a chicken leg | la pierna de pollo | K | brown meat hot
    steak=cut-of-meat | a steak | el bistec | K | red meat
    ham=meat-on-bone | ham | el jamón | 2 | brown meat hot
    bacon | bacon | el tocino | 1 | red meat hot
    burger=hamburger | a burger | la hamburguesa | K | brown meat hot
    fries=french-fries | fries (pl) | las papas fritas | K | yellow red hot
    pizza | pizza | la pizza | K | yellow hot
    hotdog=hot-dog | a hot dog | el hot dog | K | brown meat hot long
    sandwich | a sandwich | el sándwich | K | brown
    taco | a taco | el taco | K | yellow meat hot
    burrito | a burrito | el burrito | 2 | meat hot
    egg | an egg | el huevo | 1 | brown natural
    friedegg=cooking | a fried egg | el huevo frito | K | black hot round
    stew=pot-of-food | stew | el guiso | K | hot
    salad=green-salad | a salad | la ensalada | K | green
    popcorn | popcorn | las palomitas | K | yellow red
    rice=cooked-rice | rice | el arroz | 1 | white hot
    soup=steaming-bowl | soup | la sopa | K | white hot
    spaghetti | spaghetti | el espagueti | K | yellow hot
    sushi | sushi | el sushi | 3 | red
    can=canned-food | a can | la lata | 2 | yellow metal held`
  ),
  table(
    'drink food held hollow',
    `
    bottle=baby-bottle | a baby bottle | el biberón | K | white dairy
    milk=glass-of-milk | milk | la leche | K | white dairy glass
    coffee=hot-beverage | a cup of coffee | la taza de café | K | white hot
    soda=cup-with-straw | a cup of soda | el vaso de refresco | K | blue
    juice=beverage-box | juice | el jugo | K | green`
  ),
].flat();
