import { remembered } from './remembered';

/** A name without its case, accents and spacing. Upper case also brings ı and i, and ß and ss, together. */
export const plainName = remembered((name: string) =>
  name
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s.'’-]/g, '')
    .toUpperCase(),
);
