import { FULL_WIDTH, type Typeface } from '../../theme/typefaces';
import type { Size } from '../canvas';

/** `size` is the largest font size, and `tracking` the space after each letter in ems. */
type Room = Size & { size: number; tracking: number };
type Fit = { lines: string[]; fontSize: number; width: number };

const LONGEST_WHOLE_WORD = 27;
/** A letter, with the Japanese marks after it that may not start a line. */
const LETTER = /.[ーッャュョァィゥェォっゃゅょ々・、。]*/gu;
/** One more line has to make the letters this much larger. */
const WORTH_A_LINE = 1.15;

/** The runs of a text after each of which a line may end. */
function piecesOf(text: string): string[] {
  return (text.match(/[^ -]*[ -]|[^ -]+/g) ?? []).flatMap(word => {
    const limit = FULL_WIDTH.test(word) ? LONGEST_WHOLE_WORD / 3 : LONGEST_WHOLE_WORD;
    return word.length > limit ? (word.match(LETTER) ?? []) : [word];
  });
}

function wrap(pieces: string[], limit: number, measure: (text: string) => number): string[] {
  const lines: string[] = [];
  let line = '';
  let used = 0;
  for (const piece of pieces) {
    if (line && piece !== ' ' && used + measure(piece.trimEnd()) > limit) {
      lines.push(line.trimEnd());
      [line, used] = ['', 0];
    }
    line += piece;
    used += measure(piece);
  }
  return [...lines, line];
}

/**
 * The even lines, and the largest size, at which all of a text fits a room. It is worked out from
 * the letters' widths, so the first render is final and every platform breaks at the same places.
 */
export function fitLines(text: string, face: Typeface, room: Room): Fit {
  const measure = (run: string) =>
    [...run].reduce((sum, letter) => sum + face.widthOf(letter) + room.tracking, 0);
  const largestFor = (count: number) =>
    Math.min(room.size * face.scale, room.height / (face.depth + (count - 1) * face.leading));
  const fitOf = (lines: string[]): Fit => {
    const widest = Math.max(...lines.map(measure));
    const fontSize = Math.min(largestFor(lines.length), room.width / widest);
    return { lines, fontSize, width: widest * fontSize };
  };

  const pieces = piecesOf(text);
  let best = fitOf([text]);
  for (let count = 2; largestFor(count) > best.fontSize * WORTH_A_LINE; count++) {
    let limit = measure(text) / count;
    while (wrap(pieces, limit, measure).length > count) limit *= 1.04;
    const fit = fitOf(wrap(pieces, limit, measure));
    if (fit.fontSize > best.fontSize * WORTH_A_LINE) best = fit;
    if (count >= pieces.length) break;
  }
  return best;
}
