import { table } from './table';

export const nature = [
  table(
    'flower plant natural',
    `
    rose | a rose | la rosa | K | red
    hibiscus | a hibiscus | el hibisco | K | pink
    sunflower | a sunflower | el girasol | K | yellow
    daisy=blossom | a daisy | la margarita | K | yellow
    tulip | a tulip | el tulipán | K | pink
    hyacinth | a hyacinth | el jacinto | K | purple
    blossom=cherry-blossom | a cherry blossom | la flor de cerezo | K | pink
    wiltedrose=wilted-flower | a wilted rose | la rosa marchita | 3 | red
    bouquet | a bouquet | el ramo | K | pink held`
  ),
  table(
    'tree plant natural big',
    `
    pine=evergreen-tree | a pine tree | el pino | K | green
    oak=deciduous-tree | a tree | el árbol | K | green
    baretree=leafless-tree | a bare tree | el árbol sin hojas | 3 | brown
    palm=palm-tree | a palm tree | la palmera | K | green`
  ),
  table(
    'greenery plant natural',
    `
    sprout=seedling | a sprout | el brote | K | green small
    fern=potted-plant | a fern | el helecho | K | green
    cactus | a cactus | el cactus | K | green sharp
    wheat=sheaf-of-rice | wheat | el trigo | 3 | yellow food
    leaves=herb | leaves (pl) | las hojas | K | green
    clover=four-leaf-clover | a clover | el trébol | K | green small
    leaf=maple-leaf | a leaf | la hoja | K | orange small
    fallenleaves=fallen-leaf | fallen leaves (pl) | las hojas secas | 3 | orange small`
  ),
  table(
    'trace natural',
    `
    feather | a feather | la pluma | K | brown soft held long
    wing | a wing | el ala | 2 | white
    nest=empty-nest | a nest | el nido | K | brown hollow
    web=spider-web | a web | la telaraña | K | grey
    seashell=spiral-shell | a seashell | la caracola | 1 | white water held shell
    coral | coral | el coral | 2 | red water
    pawprints=paw-prints | paw prints (pl) | las huellas | 2 | blue
    footprints | footprints (pl) | las pisadas | 2 | blue
    germ=microbe | a germ | el microbio | 4 | green small`
  ),
  table(
    'sky natural',
    `
    sun | the sun | el sol | K | yellow round hot light huge
    moon=crescent-moon | the moon | la luna | K | yellow light huge
    fullmoon=full-moon | the full moon | la luna llena | 3 | yellow round light huge
    star | a star | la estrella | K | yellow light huge
    stars=sparkles | stars (pl) | las estrellas | 3 | yellow light huge
    comet | a comet | el cometa | 2 | blue light huge
    planet=ringed-planet | a planet | el planeta | 1 | round huge
    earth=globe-showing-americas | the Earth | la Tierra | 1 | blue round huge
    cloud | a cloud | la nube | K | white huge
    rain=cloud-with-rain | rain | la lluvia | K | white huge
    snow=cloud-with-snow | snow | la nieve | K | white huge
    storm=cloud-with-lightning | a storm | la tormenta | K | white huge
    tornado | a tornado | el tornado | K | grey huge
    wind=wind-face | the wind | el viento | 2 | blue
    rainbow | a rainbow | el arcoíris | K | huge
    lightning=high-voltage | lightning | el rayo | 1 | yellow light hot huge
    snowflake | a snowflake | el copo de nieve | K | blue frozen small`
  ),
  table(
    'land natural',
    `
    mountain | a mountain | la montaña | K | brown huge
    peak=snow-capped-mountain | a snowy mountain | la montaña nevada | 1 | white huge frozen
    volcano | a volcano | el volcán | 1 | brown huge hot
    island=desert-island | an island | la isla | 1 | huge water
    wave=water-wave | the sea | el mar | K | blue huge water
    rock | a rock | la roca | K | grey
    log=wood | a log | el tronco | K | brown wood
    fire | fire | el fuego | K | orange hot light
    water=droplet | water | el agua | K | blue water`
  ),
].flat();
