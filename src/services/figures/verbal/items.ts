/** An item is the body of a tile: one picture's name, or a pair such as `cow+milk`. */
export const picturesIn = (item: string) => item.split('+');

export const tileOf = (item: string) => `${item.includes('+') ? 'pair' : 'pic'}:${item}`;

export const itemOf = (tile: string) => tile.slice(tile.indexOf(':') + 1);
