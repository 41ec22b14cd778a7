import { table } from './table';

export const town = [
  table(
    'vehicle wheels motor metal huge street',
    `
    bus | a bus | el autobús | K | yellow
    van=minibus | a van | la furgoneta | K | white
    ambulance | an ambulance | la ambulancia | K | white sound
    firetruck=fire-engine | a fire truck | el camión de bomberos | K | red sound
    policecar=police-car | a police car | la patrulla | K | black white sound
    taxi | a taxi | el taxi | K | yellow
    car=automobile | a car | el auto | K | red
    pickup=pickup-truck | a pickup | la camioneta | K | red
    truck=delivery-truck | a truck | el camión | K | yellow
    tractor | a tractor | el tractor | K | green
    racecar=racing-car | a race car | el auto de carreras | K | red`
  ),
  table(
    'vehicle',
    `
    train=locomotive | a train | el tren | K | black wheels motor metal huge
    motorcycle | a motorcycle | la motocicleta | K | red wheels motor metal street
    moped=motor-scooter | a moped | la motoneta | 1 | yellow wheels motor metal street
    wheelchair=manual-wheelchair | a wheelchair | la silla de ruedas | 1 | red wheels metal
    bicycle | a bicycle | la bicicleta | K | blue wheels metal street play
    scooter=kick-scooter | a scooter | el monopatín | K | blue wheels metal play street
    skateboard | a skateboard | la patineta | K | black wheels play sport
    sled | a sled | el trineo | 1 | red wood play sport
    sailboat | a sailboat | el velero | K | red boat water huge
    canoe | a canoe | la canoa | K | brown boat water wood
    speedboat | a speedboat | la lancha | K | yellow boat water motor huge
    ship | a ship | el barco | K | red boat water motor metal huge
    ferry | a ferry | el ferri | K | blue boat water motor metal huge
    airplane | an airplane | el avión | K | blue flies wings motor metal huge
    propplane=small-airplane | a small plane | la avioneta | K | blue flies wings motor metal huge
    helicopter | a helicopter | el helicóptero | K | yellow flies motor metal huge
    rocket | a rocket | el cohete | K | flies motor metal huge
    parachute | a parachute | el paracaídas | 2 | flies cloth
    cablecar=aerial-tramway | a cable car | el teleférico | 3 | yellow motor metal huge`
  ),
  table(
    'building huge',
    `
    hut | a hut | la choza | K | brown
    house | a house | la casa | K | white
    houses | houses (pl) | las casas | 3 | white
    ruin=derelict-house | a ruined house | la casa en ruinas | 3 | brown
    offices=office-building | an office tower | la torre de oficinas | K | grey boxy
    hospital | a hospital | el hospital | K | grey
    school | a school | la escuela | K | yellow
    factory | a factory | la fábrica | 1 | grey
    castle | a castle | el castillo | K | grey
    stadium | a stadium | el estadio | 2 | round sport
    lighthouse | a lighthouse | el faro | 1 | red light`
  ),
  table(
    'ride play huge',
    `
    carousel=carousel-horse | a carousel | el carrusel | K | white
    slide=playground-slide | a slide | el tobogán | K | blue
    ferriswheel=ferris-wheel | a Ferris wheel | la rueda de la fortuna | K | round metal
    coaster=roller-coaster | a roller coaster | la montaña rusa | 1 | metal
    circus=circus-tent | a circus tent | la carpa de circo | K | red cloth`
  ),
  table(
    'street',
    `
    tent | a tent | la tienda de campaña | K | orange cloth big
    fountain | a fountain | la fuente | 1 | grey water big
    statue=statue-of-liberty | a statue | la estatua | 2 | green huge
    road=motorway | a road | la carretera | 2 | grey scene huge
    track=railway-track | tracks (pl) | las vías | 2 | scene huge
    gas=fuel-pump | gas | la gasolina | 2 | red
    tire=wheel | a tire | la llanta | 1 | black round
    siren=police-car-light | a siren | la sirena | 2 | red electric light sound
    stoplight=vertical-traffic-light | a traffic light | el semáforo | K | black electric light
    barrier=construction | a barrier | la barrera | 2 | yellow
    anchor | an anchor | el ancla | 1 | grey metal water
    lifering=ring-buoy | a life ring | el salvavidas | 2 | red round water
    mailbox=closed-mailbox-with-raised-flag | a mailbox | el buzón | K | blue metal hollow
    openmailbox=open-mailbox-with-lowered-flag | an open mailbox | el buzón abierto | 3 | blue metal hollow
    cart=shopping-cart | a shopping cart | el carrito de compras | K | grey metal wheels hollow`
  ),
].flat();
