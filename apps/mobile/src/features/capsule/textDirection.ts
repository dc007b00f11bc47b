export type TextDirection = 'ltr' | 'rtl';

export interface TextBlock {
  direction: TextDirection;
  text: string;
}

const LETTER_PATTERN = /\p{L}/u;
/** The Unicode blocks of right-to-left scripts, from Hebrew and Arabic to Adlam. */
const RIGHT_TO_LEFT_PATTERN =
  /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFF\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}]/u;
/** Leaves blank lines with the line below: a trailing line break may not add to a text's height. */
const LINE_END_PATTERN = /(?<!\n)\n/;

/** The first letter decides, as in the Unicode bidirectional algorithm. Null without a letter. */
function findTextDirection(line: string): TextDirection | null {
  const firstLetter = LETTER_PATTERN.exec(line)?.[0];
  if (firstLetter === undefined) return null;
  return RIGHT_TO_LEFT_PATTERN.test(firstLetter) ? 'rtl' : 'ltr';
}

/** Groups consecutive lines of one direction. A line without letters continues the block above. */
export function splitByDirection(text: string): TextBlock[] {
  const initialDirection = findTextDirection(text) ?? 'ltr';
  const blocks: TextBlock[] = [];
  for (const line of text.replace(/\r\n?/g, '\n').split(LINE_END_PATTERN)) {
    const block = blocks.at(-1);
    const direction = findTextDirection(line) ?? block?.direction ?? initialDirection;
    if (block?.direction === direction) {
      block.text += `\n${line}`;
    } else {
      blocks.push({ direction, text: line });
    }
  }
  return blocks;
}
