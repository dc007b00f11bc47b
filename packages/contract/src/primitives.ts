import { type, type To, type Type } from 'arktype';

export function countCodePoints(text: string): number {
  return [...text].length;
}

type TextSchema = Type<(In: string) => To<string>>;

/** arktype's own bounds count UTF-16 units, not code points. */
function defineLengthRange(minLength: number, maxLength: number): Type<string> {
  return type('string').narrow((text, context) => {
    const length = countCodePoints(text);
    return (
      (length >= minLength && length <= maxLength) ||
      context.mustBe(`${minLength} to ${maxLength} code points long, got ${length}`)
    );
  });
}

/** Half of a surrogate pair, as left by cutting an emoji, has no UTF-8 encoding. */
function replaceLoneSurrogates(text: string): string {
  return text.replace(/[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g, (match) =>
    match.length === 2 ? match : '\uFFFD',
  );
}

/** A string of `minLength` to `maxLength` code points. */
export function defineText(minLength: number, maxLength: number): TextSchema {
  return type('string').pipe(replaceLoneSurrogates, defineLengthRange(minLength, maxLength));
}

/** Collapses whitespace and control characters, line breaks included, to single spaces. */
export function normalizeLine(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

/** A single line of text. Its length is checked after `normalizeLine`. */
export function defineLine(minLength: number, maxLength: number): TextSchema {
  return type('string').pipe(
    normalizeLine,
    replaceLoneSurrogates,
    defineLengthRange(minLength, maxLength),
  );
}

export const Id = type('string.uuid').pipe((id) => id.toLowerCase());

/** An ISO 8601 date-time in a request. The UTC offset is required, so the instant is unambiguous. */
export const Timestamp = type('string.date.iso').narrow(
  (text, context) =>
    (/T.*(Z|[+-]\d\d:\d\d)$/.test(text) && !Number.isNaN(Date.parse(text))) ||
    context.mustBe('an ISO 8601 date-time with a UTC offset'),
);

export const SERVER_TIME_HEADER = 'X-Server-Time';
