import { table } from './table';

export const animals = [
  table(
    'mammal animal natural legs fur quadruped',
    `
    dog | a dog | el perro | K | brown tame small
    cat | a cat | el gato | K | yellow tame small
    raccoon | a raccoon | el mapache | K | grey small
    tiger | a tiger | el tigre | K | orange fierce big
    leopard | a leopard | el leopardo | K | yellow fierce big
    horse | a horse | el caballo | K | brown tame hoofs big
    zebra | a zebra | la cebra | K | black white hoofs big
    deer | a deer | el venado | K | brown hoofs horns big
    bison | a bison | el bisonte | 1 | brown hoofs horns big
    ox | a bull | el toro | K | brown tame hoofs horns big
    cow | a cow | la vaca | K | black white tame hoofs horns big
    sheep=ewe | a sheep | la oveja | K | white tame hoofs
    ram | a ram | el carnero | 1 | white tame hoofs horns
    goat | a goat | la cabra | K | brown tame hoofs horns
    camel | a camel | el camello | K | yellow hoofs big
    llama | a llama | la llama | 1 | white tame hoofs big
    giraffe | a giraffe | la jirafa | K | yellow hoofs big huge
    mouse | a mouse | el ratón | K | grey small
    rabbit | a rabbit | el conejo | K | grey white small
    chipmunk | a chipmunk | la ardilla | K | brown small
    beaver | a beaver | el castor | 1 | brown small water
    hedgehog | a hedgehog | el erizo | K | brown small sharp
    skunk | a skunk | el zorrillo | K | black white small`
  ),
  table(
    'mammal animal natural legs',
    `
    pig | a pig | el cerdo | K | pink tame hoofs quadruped
    elephant | an elephant | el elefante | K | grey big huge quadruped
    rhino=rhinoceros | a rhino | el rinoceronte | K | grey big huge horns quadruped
    hippo=hippopotamus | a hippo | el hipopótamo | K | brown big huge quadruped
    monkey | a monkey | el mono | K | brown fur small
    gorilla | a gorilla | el gorila | K | grey black fur big
    orangutan | an orangutan | el orangután | 1 | orange fur big
    sloth | a sloth | el perezoso | 1 | brown fur
    kangaroo | a kangaroo | el canguro | K | brown fur big
    bat | a bat | el murciélago | K | brown fur flies wings small`
  ),
  table(
    'mammal animal natural legs fur quadruped head',
    `
    wolf | a wolf | el lobo | K | grey fierce
    fox | a fox | el zorro | K | orange fierce
    lion | a lion | el león | K | yellow brown fierce big
    moose | a moose | el alce | 1 | brown horns hoofs big
    bear | a bear | el oso | K | brown fierce big
    koala | a koala | el koala | K | grey
    panda | a panda | el panda | K | black white big`
  ),
  table(
    'bird animal natural legs wings',
    `
    turkey | a turkey | el pavo | K | brown tame
    hen=chicken | a hen | la gallina | K | white tame head
    rooster | a rooster | el gallo | K | orange tame small
    chick=baby-chick | a chick | el pollito | K | yellow tame small
    songbird=bird | a songbird | el pajarito | K | blue flies small
    penguin | a penguin | el pingüino | K | black white water
    dove | a dove | la paloma | K | white grey flies small
    eagle | an eagle | el águila | K | brown flies fierce
    duck | a duck | el pato | K | brown flies water tame small
    swan | a swan | el cisne | K | white flies water
    owl | an owl | el búho | K | brown flies small
    flamingo | a flamingo | el flamenco | K | pink flies water
    peacock | a peacock | el pavo real | K | green
    parrot | a parrot | el loro | K | green flies small
    goose | a goose | el ganso | K | white flies water tame
    crow=black-bird | a crow | el cuervo | K | black flies small`
  ),
  table(
    'reptile animal natural green',
    `
    crocodile | a crocodile | el cocodrilo | K | legs quadruped water fierce big
    turtle | a turtle | la tortuga | K | legs quadruped shell small
    lizard | a lizard | la lagartija | K | legs quadruped small
    snake | a snake | la serpiente | K | legless fierce`
  ),
  table(
    'sealife animal natural water',
    `
    whale=spouting-whale | a whale | la ballena | K | blue mammal fins legless big huge
    dolphin | a dolphin | el delfín | K | blue mammal fins legless big
    orca | an orca | la orca | K | black white mammal fins legless big huge
    seal | a seal | la foca | K | grey mammal fins legless
    fish | a fish | el pez | K | blue fins legless small
    angelfish=tropical-fish | an angelfish | el pez ángel | K | yellow fins legless small
    puffer=blowfish | a puffer fish | el pez globo | K | brown fins legless small sharp
    shark | a shark | el tiburón | K | grey fins legless big
    octopus | an octopus | el pulpo | K | red
    jellyfish | a jellyfish | la medusa | K | blue legless
    crab | a crab | el cangrejo | K | orange red legs shell small
    lobster | a lobster | la langosta | K | red legs shell small
    shrimp | a shrimp | el camarón | K | orange red legs shell small
    squid | a squid | el calamar | 1 | pink`
  ),
  table(
    'bug animal natural small',
    `
    snail | a snail | el caracol | K | brown shell legless
    butterfly | a butterfly | la mariposa | K | blue legs flies wings
    caterpillar=bug | a caterpillar | la oruga | K | green legs
    ant | an ant | la hormiga | K | grey black legs
    bee=honeybee | a bee | la abeja | K | yellow legs flies wings
    beetle | a beetle | el escarabajo | K | green legs
    ladybug=lady-beetle | a ladybug | la catarina | K | red legs flies wings
    cricket | a cricket | el grillo | K | brown legs
    cockroach | a cockroach | la cucaracha | 1 | brown legs
    spider | a spider | la araña | K | grey black legs
    scorpion | a scorpion | el escorpión | 1 | orange legs
    mosquito | a mosquito | el mosquito | K | grey legs flies wings
    fly | a fly | la mosca | K | grey black legs flies wings
    worm | a worm | la lombriz | K | pink legless`
  ),
].flat();
