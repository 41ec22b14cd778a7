const SHOWN = 40;

/** Prints the faults and ends the command, if there are any. */
export function failOn(faults: string[]) {
  if (faults.length === 0) return;
  console.error(faults.slice(0, SHOWN).join('\n'));
  if (faults.length > SHOWN) console.error(`…and ${faults.length - SHOWN} more`);
  process.exit(1);
}
