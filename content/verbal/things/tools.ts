import { table } from './table';

export const tools = [
  table(
    'tool held metal',
    `
    hammer | a hammer | el martillo | K | long
    axe | an axe | el hacha | K | long sharp
    pickaxe=pick | a pickaxe | la piqueta | 2 | long sharp
    saw=carpentry-saw | a saw | el serrucho | K | grey long sharp
    wrench | a wrench | la llave inglesa | K | grey long
    screwdriver | a screwdriver | el destornillador | K | red long
    shovel | a shovel | la pala | K | grey long
    bolt=nut-and-bolt | a bolt | el tornillo | 2 | grey small
    gear | a gear | el engranaje | 3 | grey round
    chain=chains | a chain | la cadena | 2 | grey long
    brokenchain=broken-chain | a broken chain | la cadena rota | 3 | grey long
    hook | a hook | el gancho | 3 | yellow sharp
    toolbox | a toolbox | la caja de herramientas | 1 | red hollow boxy
    magnet | a magnet | el imán | 2 | red`
  ),
  table(
    'tool',
    `
    ladder | a ladder | la escalera | K | brown wood big long
    net=net-with-handle | a net | la red | 1 | blue held long`
  ),
  table(
    'stationery held',
    `
    book=open-book | a book | el libro | K | white paper
    closedbook=closed-book | a closed book | el libro cerrado | K | red paper boxy
    books | books (pl) | los libros | K | paper boxy
    notebook | a notebook | el cuaderno | K | black paper boxy
    notepad=spiral-notepad | a notepad | la libreta | K | white paper boxy
    scroll | a scroll | el pergamino | 2 | brown paper
    paper=page-facing-up | a sheet of paper | la hoja de papel | K | white paper boxy
    newspaper | a newspaper | el periódico | K | grey paper boxy
    letter=envelope | a letter | la carta | K | white paper boxy
    folder=file-folder | a folder | la carpeta | 2 | yellow paper boxy
    openfolder=open-file-folder | an open folder | la carpeta abierta | 3 | yellow paper boxy
    calendar=spiral-calendar | a calendar | el calendario | 1 | paper boxy
    map=world-map | a map | el mapa | 1 | blue paper boxy
    pencil | a pencil | el lápiz | K | yellow long wood
    pen | a pen | el bolígrafo | K | blue long
    fountainpen=fountain-pen | a fountain pen | la pluma fuente | 1 | black long
    brush=paintbrush | a paintbrush | el pincel | K | blue long
    crayon | a crayon | el crayón | K | red long
    paints=artist-palette | paints (pl) | las pinturas | K | brown
    eraser | an eraser | el borrador | 1 | pink small
    pushpin | a pushpin | la tachuela | 2 | red sharp small
    paperclip | a paper clip | el clip | 1 | grey metal small
    paperclips=linked-paperclips | paper clips (pl) | los clips | 3 | grey metal small
    ruler=straight-ruler | a ruler | la regla | K | grey long
    setsquare=triangular-ruler | a triangle ruler | la escuadra | 3 | grey
    scissors | scissors (pl) | las tijeras | K | red metal sharp tool
    abacus | an abacus | el ábaco | 3 | brown wood boxy`
  ),
  table(
    'sewing household held',
    `
    thread | thread | el hilo | 1 | blue soft cloth
    yarn | yarn | la lana | 1 | pink soft round cloth
    needle=sewing-needle | a needle | la aguja | 1 | grey metal sharp long small
    safetypin=safety-pin | a safety pin | el alfiler de seguridad | 2 | grey metal sharp small
    rope=knot | a rope | la cuerda | 2 | soft long`
  ),
  table(
    'science held',
    `
    magnifier=magnifying-glass-tilted-left | a magnifier | la lupa | 1 | glass round
    microscope | a microscope | el microscopio | 2 | grey metal
    telescope | a telescope | el telescopio | 1 | grey metal long
    testtube=test-tube | a test tube | el tubo de ensayo | 2 | green glass hollow long
    thermometer | a thermometer | el termómetro | 1 | glass long
    scale=balance-scale | a scale | la balanza | 3 | grey metal
    compass | a compass | la brújula | 3 | yellow round metal
    stethoscope | a stethoscope | el estetoscopio | 1 | blue
    crutch | a crutch | la muleta | 1 | grey long
    syringe | a syringe | la jeringa | 1 | blue long sharp
    pill | a pill | la pastilla | 1 | red yellow small
    xray=x-ray | an X-ray | la radiografía | 2 | blue boxy
    bandage=adhesive-bandage | a bandage | la curita | 1 | grey small`
  ),
].flat();
