import { table } from './table';

export const household = [
  table(
    'furniture household big',
    `
    bed | a bed | la cama | K | blue soft
    couch=couch-and-lamp | a couch | el sofá | K | blue soft cloth
    chair | a chair | la silla | K | brown wood
    seat | a seat | el asiento | K | blue soft
    door | a door | la puerta | K | brown wood boxy
    window | a window | la ventana | K | brown glass boxy
    cabinet=file-cabinet | a file cabinet | el archivero | 3 | black metal hollow boxy`
  ),
  table(
    'bath household',
    `
    toilet | a toilet | el inodoro | K | white big water
    shower | a shower | la ducha | K | grey metal water
    bathtub | a bathtub | la bañera | K | white big water hollow
    plunger | a plunger | el destapacaños | 2 | red held long tool
    lotion=lotion-bottle | liquid soap | el jabón líquido | K | green held
    tissue=roll-of-paper | toilet paper | el papel higiénico | K | white paper soft held
    soap | soap | el jabón | K | pink held
    toothbrush | a toothbrush | el cepillo de dientes | K | orange held long
    sponge | a sponge | la esponja | 1 | yellow soft held
    mirror | a mirror | el espejo | K | blue glass
    razor | a razor | la rasuradora | 2 | grey metal held long sharp tool`
  ),
  table(
    'kitchen household held',
    `
    teapot | a teapot | la tetera | K | red hollow
    bowl=bowl-with-spoon | a bowl | el tazón | K | blue hollow
    chopsticks | chopsticks (pl) | los palillos | 1 | red long twin wood
    cutlery=fork-and-knife | silverware | los cubiertos | K | grey metal long sharp
    plate=fork-and-knife-with-plate | a plate | el plato | K | white round
    spoon | a spoon | la cuchara | K | grey metal long
    knife=kitchen-knife | a knife | el cuchillo | K | grey metal long sharp tool
    jar | a jar | el frasco | K | blue glass hollow
    salt | a salt shaker | el salero | K | white glass
    ice | ice | el hielo | K | blue frozen boxy`
  ),
  table(
    'household',
    `
    vase=amphora | a vase | el jarrón | 1 | brown hollow held
    painting=framed-picture | a picture | el cuadro | K | boxy
    candle | a candle | la vela | K | white light hot held long
    bulb=light-bulb | a light bulb | el foco | K | yellow light electric glass held
    lantern=red-paper-lantern | a lantern | el farol | 2 | red light paper held
    broom | a broom | la escoba | K | yellow held long wood tool
    bucket | a bucket | el balde | K | blue held hollow
    trashcan=wastebasket | a trash can | el bote de basura | K | grey hollow
    box=package | a box | la caja | K | brown paper hollow boxy held
    umbrella | an umbrella | el paraguas | K | purple held cloth
    closedumbrella=closed-umbrella | a closed umbrella | el paraguas cerrado | 3 | purple held cloth
    parasol=beach-with-umbrella | a beach umbrella | la sombrilla | K | red cloth
    fan=folding-hand-fan | a fan | el abanico | 2 | red held paper
    extinguisher=fire-extinguisher | an extinguisher | el extintor | 2 | red metal held
    key | a key | la llave | K | yellow metal held small
    lock=locked | a lock | el candado | K | yellow metal held
    openlock=unlocked | an open lock | el candado abierto | 3 | yellow metal held
    bell | a bell | la campana | K | yellow metal sound held
    deskbell=bellhop-bell | a desk bell | el timbre de mesa | 2 | yellow metal sound held`
  ),
  table(
    'clock household held',
    `
    hourglass=hourglass-not-done | an hourglass | el reloj de arena | 1 | glass
    watch | a watch | el reloj de pulsera | K | grey round
    alarm=alarm-clock | an alarm clock | el despertador | K | red round sound
    stopwatch | a stopwatch | el cronómetro | K | grey round metal
    timer=timer-clock | a timer | el temporizador | 1 | white round sound
    clock=mantelpiece-clock | a clock | el reloj de mesa | K | brown wood`
  ),
  table(
    'device electric',
    `
    phone=mobile-phone | a cell phone | el celular | K | black held boxy sound light
    telephone | a telephone | el teléfono | K | red held sound household
    laptop | a laptop | la laptop | K | grey boxy light
    computer=desktop-computer | a computer | la computadora | K | grey boxy light
    tv=television | a TV | el televisor | K | black boxy sound light household
    printer | a printer | la impresora | 2 | grey boxy
    keyboard | a keyboard | el teclado | K | grey boxy
    clicker=computer-mouse | a computer mouse | el ratón de computadora | 2 | white held
    radio | a radio | la radio | K | yellow boxy sound household
    camera | a camera | la cámara | K | black held boxy
    camcorder=video-camera | a video camera | la videocámara | 2 | grey held
    microphone | a microphone | el micrófono | K | black held sound long
    headphones=headphone | headphones (pl) | los audífonos | K | black sound worn
    megaphone=loudspeaker | a megaphone | el megáfono | 2 | red held sound
    flashlight | a flashlight | la linterna | K | blue held light long household
    battery | a battery | la pila | 2 | green held small
    lowbattery=low-battery | a drained battery | la pila agotada | 3 | grey held small
    plug=electric-plug | a plug | el enchufe | 2 | black held`
  ),
].flat();
