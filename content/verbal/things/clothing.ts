import { table } from './table';

export const clothing = [
  table(
    'clothes worn cloth soft',
    `
    tshirt=t-shirt | a T-shirt | la camiseta | K | blue
    jeans | jeans (pl) | los pantalones | K | blue
    scarf | a scarf | la bufanda | K | red
    gloves | gloves (pl) | los guantes | K | blue twin
    coat | a coat | el abrigo | K | brown
    socks | socks (pl) | los calcetines | K | blue twin feet
    dress | a dress | el vestido | K | blue
    swimsuit=one-piece-swimsuit | a swimsuit | el traje de baño | K | blue water
    shorts | shorts (pl) | el pantalón corto | K | blue
    vest=safety-vest | a safety vest | el chaleco | 2 | orange
    labcoat=lab-coat | a lab coat | la bata de laboratorio | 2 | white science
    tanktop=running-shirt | a tank top | la camiseta deportiva | 1 | blue sport`
  ),
  table(
    'shoe worn feet twin',
    `
    flipflop=thong-sandal | a flip-flop | la chancla | K | blue
    shoe=mans-shoe | a shoe | el zapato | K | brown
    sneaker=running-shoe | a sneaker | el zapato deportivo | K | blue
    hikingboot=hiking-boot | a hiking boot | la bota de montaña | K | brown
    heel=high-heeled-shoe | a high heel | el zapato de tacón | K | red
    sandal=womans-sandal | a sandal | la sandalia | K | brown
    slippers=ballet-shoes | ballet shoes (pl) | las zapatillas de ballet | 2 | pink twin
    boot=womans-boot | a boot | la bota | K | brown`
  ),
  table(
    'hat worn',
    `
    crown | a crown | la corona | K | yellow metal treasure
    sunhat=womans-hat | a sun hat | el sombrero | K | yellow
    tophat=top-hat | a top hat | el sombrero de copa | K | black
    gradcap=graduation-cap | a graduation cap | el birrete | K | black
    cap=billed-cap | a cap | la gorra | K | blue cloth
    helmet=rescue-workers-helmet | a helmet | el casco | K | red`
  ),
  table(
    'accessory worn',
    `
    glasses | glasses (pl) | los anteojos | K | glass twin
    sunglasses | sunglasses (pl) | los lentes de sol | K | black glass twin
    goggles | goggles (pl) | los lentes de protección | 2 | grey glass science
    ring | a ring | el anillo | K | grey metal round treasure small`
  ),
  table(
    'bag hollow held',
    `
    purse | a coin purse | el monedero | K | pink
    handbag | a handbag | el bolso | K | brown
    bags=shopping-bags | shopping bags (pl) | las bolsas | K | paper
    backpack | a backpack | la mochila | K | red cloth
    briefcase | a briefcase | el maletín | 1 | brown boxy
    suitcase=luggage | a suitcase | la maleta | K | blue boxy
    basket | a basket | la canasta | K | brown household`
  ),
].flat();
