import type { Membership } from '@turnout/core/model/membership';

export const shirtOf = ({ shirtNumber }: Pick<Membership, 'shirtNumber'>) =>
  shirtNumber === null ? '' : `#${shirtNumber}`;
