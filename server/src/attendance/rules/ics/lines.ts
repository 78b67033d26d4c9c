import {calendarRefusals} from '@workplace/core/attendance';

/** The look-behind keeps a long run of spaces from being tried at each of its places. */
const TRAILING_SPACE = /(?<![ \t])[ \t]+$/;
const PROSE = /^(SUMMARY|DESCRIPTION)\b/i;
const INSIDE_A_CHARACTER = /^[\x80-\xbf]/;

/**
 * Joins the pieces of a folded line. Space before a fold is a stray, except in a name or
 * description, where it parts two words.
 */
function joined(pieces: readonly string[]): string {
  const isProse = PROSE.test(pieces[0] ?? '');
  let inValue = false;
  return pieces
    .map((piece, index) => {
      inValue ||= piece.includes(':');
      const partsWords = isProse && inValue && !INSIDE_A_CHARACTER.test(pieces[index + 1] ?? '');
      return partsWords ? piece : piece.replace(TRAILING_SPACE, '');
    })
    .join('');
}

/** A line may be folded in the middle of a character, so unfolding comes before decoding. */
function unfold(bytes: Buffer): Buffer {
  const written = bytes.toString('latin1').split(/[\r\n]+/);
  // Some editors and mail programs pad every line alike, and the first shows with what.
  const padding = TRAILING_SPACE.exec(written[0] ?? '')?.[0] ?? '';
  const lines: string[][] = [[]];
  for (const padded of written) {
    const line = padded.endsWith(padding)
      ? padded.slice(0, padded.length - padding.length)
      : padded;
    if (/^[ \t]/.test(line)) {
      lines.at(-1)?.push(line.slice(1));
    } else {
      lines.push([line]);
    }
  }
  return Buffer.from(lines.map(joined).join('\n'), 'latin1');
}

/** A calendar file's content lines, each whole and none empty. */
export function linesOf(bytes: Buffer): string[] {
  try {
    const text = new TextDecoder('utf-8', {fatal: true}).decode(unfold(bytes));
    return text.split('\n').flatMap(line => line.trim() || []);
  } catch {
    throw calendarRefusals.calendarEncoding();
  }
}
