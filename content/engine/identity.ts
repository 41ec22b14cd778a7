/** The same stem is the same question, whatever its options. With no stem, the same options are. */
export const identityOf = (stem: string | null, images: string[]) =>
  stem ?? [...images].sort().join(' ');
