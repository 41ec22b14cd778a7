import { parseArgs } from 'node:util';
import { chooseSets } from '../verbal/choose';
import { picturesToShip, recordRelease, writeNames, writePictures } from '../verbal/pictures';
import { itemsOf } from '../verbal/pictureSet';

const { values } = parseArgs({ options: { release: { type: 'boolean' } } });

async function pictures() {
  // The build makes the same seeded choice, so this command can run before it.
  const names = picturesToShip(chooseSets().flatMap(itemsOf));
  writeNames();
  await writePictures(names);
  if (values.release) recordRelease(names);
  console.log(`${names.length} pictures`);
}

void pictures();
