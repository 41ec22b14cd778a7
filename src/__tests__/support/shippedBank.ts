import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const files = new Map();

export function bankFile(name) {
  const path = join(__dirname, `../../../assets/bank/${name}.json`);
  if (!files.has(name)) files.set(name, JSON.parse(readFileSync(path, 'utf8')));
  return files.get(name);
}

export const shippedBank = (grade, area) => bankFile(`${grade}-${area}`);
