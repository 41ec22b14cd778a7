import { table } from './table';

export const pastimes = [
  table(
    'ball sport play held',
    `
    soccer=soccer-ball | a soccer ball | el balón de fútbol | K | black white round
    baseball | a baseball | la pelota de béisbol | K | white round
    softball | a softball | la pelota de sóftbol | K | yellow round
    poolball=pool-8-ball | a pool ball | la bola de billar | 2 | black round
    basketball | a basketball | el balón de básquet | K | orange round
    volleyball | a volleyball | el balón de voleibol | K | white round
    football=american-football | a football | el balón de fútbol americano | K | brown`
  ),
  table(
    'sport play',
    `
    racket=tennis | a tennis racket | la raqueta de tenis | K | blue held
    badminton | a badminton racket | la raqueta de bádminton | 2 | blue held
    paddle=ping-pong | a paddle | la paleta de ping-pong | 1 | red held
    hockey=ice-hockey | a hockey stick | el palo de hockey | 1 | held long wood
    disc=flying-disc | a flying disc | el disco volador | 2 | blue held round flies
    boxing=boxing-glove | a boxing glove | el guante de boxeo | 2 | red worn
    goal=goal-net | a goal | la portería | 1 | red big
    iceskate=ice-skate | an ice skate | el patín de hielo | K | white worn shoe feet twin sharp
    rollerskate=roller-skate | a roller skate | el patín de ruedas | K | blue worn shoe feet twin wheels
    ski=skis | a ski | el esquí | 2 | blue worn shoe feet twin`
  ),
  table(
    'toy play held',
    `
    yoyo=yo-yo | a yo-yo | el yoyó | K | red round
    kite | a kite | la cometa | K | flies
    die=game-die | a die | el dado | K | white boxy small
    puzzle=puzzle-piece | a puzzle | el rompecabezas | K | green small
    teddy=teddy-bear | a teddy bear | el osito de peluche | K | brown soft cloth
    controller=video-game | a game controller | el control de videojuegos | K | black electric device
    pawn=chess-pawn | a chess piece | la pieza de ajedrez | 2 | black small`
  ),
  table(
    'party play',
    `
    balloon | a balloon | el globo | K | red round held
    confetti=party-popper | confetti | el confeti | K | paper held
    bow=ribbon | a bow | el moño | K | pink cloth soft held
    gift=wrapped-gift | a present | el regalo | K | yellow boxy held
    discoball=mirror-ball | a disco ball | la bola de espejos | 3 | blue round glass
    bubbles | bubbles (pl) | las burbujas | K | blue round
    snowman=snowman-without-snow | a snowman | el muñeco de nieve | K | white frozen`
  ),
  table(
    'instrument sound',
    `
    saxophone | a saxophone | el saxofón | K | yellow metal held
    trumpet | a trumpet | la trompeta | K | yellow metal held
    trombone | a trombone | el trombón | 1 | yellow metal held
    flute | a flute | la flauta | K | yellow wood held long
    accordion | an accordion | el acordeón | 1 | red held
    guitar | a guitar | la guitarra | K | red wood held
    piano=musical-keyboard | a piano | el piano | K | black white boxy
    violin | a violin | el violín | K | brown wood held
    banjo | a banjo | el banjo | 1 | white wood held
    harp | a harp | el arpa | 1 | yellow wood held
    drum | a drum | el tambor | K | red held
    conga=long-drum | a hand drum | el tambor de mano | 1 | brown wood held
    maracas | maracas (pl) | las maracas | K | green held twin`
  ),
  table(
    'treasure held',
    `
    trophy | a trophy | el trofeo | K | yellow metal sport
    medal=sports-medal | a medal | la medalla | 1 | yellow metal sport round
    gem=gem-stone | a diamond | el diamante | 1 | blue small
    coin | a coin | la moneda | K | yellow metal round small
    bills=dollar-banknote | dollar bills (pl) | los billetes | 1 | green paper boxy
    moneybag=money-bag | a money bag | la bolsa de dinero | 2 | yellow
    card=credit-card | a bank card | la tarjeta bancaria | 2 | yellow boxy
    chest=treasure-chest | a chest | el cofre | 1 | brown wood hollow
    ticket=admission-tickets | a ticket | el boleto | 2 | red paper boxy`
  ),
].flat();
