import { WHITE } from '@ui/shared/flyers/palette';
import { Line } from '@ui/shared/flyers/parts/Box';
import type { ReactNode } from 'react';

export const TABLE = { width: 476, height: 496 };
export const SOFT_WHITE = `${WHITE}BF`;
export const STRIPE = `${WHITE}14`;

type TableRowProps = { height: number; ground?: string; children: ReactNode };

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
