import { WHITE } from '@ui/shared/flyers/palette';
import { Line } from '@ui/shared/flyers/parts/Box';
import type { ReactNode } from 'react';

export const TABLE = { width: 476, height: 496 };
export const SOFT_WHITE = `${WHITE}BF`;

type TableRowProps = { height: number; ground?: string; children?: ReactNode };

export const stripeAt = (index: number) => (index % 2 === 0 ? `${WHITE}14` : undefined);

export function TableRow({ height, ground, children }: TableRowProps) {
  return (
    <Line
      width={TABLE.width}
      height={height}
      paddingHorizontal={12}
      justifyContent="space-between"
      borderRadius={4}
      backgroundColor={ground}
    >
      {children}
    </Line>
  );
}

/** Carries the stripes of a short table on, until they fill its `room`. */
export function BlankRows({ after, height, room }: Record<'after' | 'height' | 'room', number>) {
  return Array.from({ length: Math.floor(room / height) - after }, (_, at) => (
    <TableRow key={at} height={height} ground={stripeAt(after + at)} />
  ));
}
