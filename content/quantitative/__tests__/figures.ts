/** Lets a test write `boxes|1|2|?` for a stem of numerals. */
export const withNumerals = (stem) =>
  stem.replace(/(?<![:\d])\d+/g, 'n:$&').replace(/circle|triangle/g, 'load:$&');

export const numeral = (number) => `n:${number}`;
