import { writeFileSync } from 'node:fs';
import { loadSync, type PathCommand } from 'opentype.js';

const CHARACTERS = '0123456789+−×÷=?ABC';
const font = loadSync(
  require.resolve('@expo-google-fonts/lexend/600SemiBold/Lexend_600SemiBold.ttf')
);
const zero = font.getPath('0', 0, 0, 1000).getBoundingBox();
const baseline = -(zero.y1 + zero.y2) / 2;

function written(command: PathCommand): string {
  const values = [
    ...('x1' in command ? [command.x1, command.y1] : []),
    ...('x2' in command ? [command.x2, command.y2] : []),
    ...('x' in command ? [command.x, command.y] : []),
  ];
  return command.type + values.map(Math.round).join(' ');
}

const glyphs = [...CHARACTERS].map((character) => [
  character,
  {
    advance: Math.round(font.getAdvanceWidth(character, 1000)),
    d: font.getPath(character, 0, baseline, 1000).commands.map(written).join(''),
  },
]);
writeFileSync('assets/glyphs.json', `${JSON.stringify(Object.fromEntries(glyphs), null, 1)}\n`);
