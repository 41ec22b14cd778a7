import { table } from './table';

export const people = [
  table(
    'body natural',
    `
    eye | an eye | el ojo | K | brown sense
    eyes | eyes (pl) | los ojos | 3 | white sense
    ear | an ear | la oreja | K | yellow sense
    nose | a nose | la nariz | K | yellow sense
    mouth | a mouth | la boca | K | pink sense
    tongue | a tongue | la lengua | K | pink sense
    tooth | a tooth | el diente | K | white
    foot | a foot | el pie | K | yellow
    leg | a leg | la pierna | K | yellow
    hand=raised-hand | a hand | la mano | K | yellow sense
    fist=raised-fist | a fist | el puño | 3 | yellow
    arm=flexed-biceps | an arm | el brazo | K | yellow
    brain | a brain | el cerebro | 2 | pink
    bone | a bone | el hueso | K | white
    heart=anatomical-heart | a heart | el corazón | 2 | red
    lungs | lungs (pl) | los pulmones | 2 | pink`
  ),
  table(
    'person head',
    `
    baby | a baby | el bebé | K | small
    boy | a boy | el niño | K | male small
    girl | a girl | la niña | K | female small
    man | a man | el hombre | K | male
    woman | a woman | la mujer | K | female
    grandpa=old-man | a grandpa | el abuelo | K | male
    grandma=old-woman | a grandma | la abuela | K | female`
  ),
  table(
    'worker person bust',
    `
    farmer | a farmer | el granjero | K
    cook | a cook | la cocinera | K
    firefighter | a firefighter | el bombero | K
    officer=police-officer | a police officer | la oficial de policía | K
    doctor=health-worker | a doctor | la doctora | K
    teacher | a teacher | el maestro | 1
    artist | an artist | la artista | 1
    astronaut | an astronaut | la astronauta | K
    pilot | a pilot | el piloto | 2
    mechanic | a mechanic | el mecánico | 2
    scientist | a scientist | la científica | 2
    builder=construction-worker | a builder | el constructor | 1
    singer | a singer | el cantante | 2`
  ),
].flat();
