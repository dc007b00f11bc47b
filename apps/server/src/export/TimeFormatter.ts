const LOCALE = 'en-GB';

/** A phone can name a zone that this server's time zone database does not have yet. */
export function resolveTimeZone(timeZone = 'UTC'): string {
  try {
    return new Intl.DateTimeFormat(LOCALE, { timeZone }).resolvedOptions().timeZone;
  } catch (error) {
    if ((error as Error).name === 'RangeError') return 'UTC';
    throw error;
  }
}

/** Formats ISO 8601 timestamps in one time zone. */
export class TimeFormatter {
  private readonly dateFormat: Intl.DateTimeFormat;
  private readonly shortDateFormat: Intl.DateTimeFormat;
  private readonly numericDateFormat: Intl.DateTimeFormat;
  private readonly monthFormat: Intl.DateTimeFormat;
  private readonly timeFormat: Intl.DateTimeFormat;

  constructor(readonly timeZone: string) {
    const createFormat = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
      new Intl.DateTimeFormat(LOCALE, { ...options, timeZone });
    this.dateFormat = createFormat({ dateStyle: 'long' });
    this.shortDateFormat = createFormat({ dateStyle: 'medium' });
    this.numericDateFormat = createFormat({ year: 'numeric', month: '2-digit', day: '2-digit' });
    this.monthFormat = createFormat({ month: 'long' });
    this.timeFormat = createFormat({ hour: '2-digit', minute: '2-digit', timeZoneName: 'short' });
  }

  /** "14 June 2026" */
  formatDate(timestamp: string): string {
    return this.dateFormat.format(new Date(timestamp));
  }

  /** "14 June 2026 at 18:00 UTC" */
  formatDateTime(timestamp: string): string {
    return `${this.formatDate(timestamp)} at ${this.timeFormat.format(new Date(timestamp))}`;
  }

  /** "14 Jun 2026, 18:00 UTC" */
  formatShortDateTime(timestamp: string): string {
    const date = new Date(timestamp);
    return `${this.shortDateFormat.format(date)}, ${this.timeFormat.format(date)}`;
  }

  /** "2026-06-14" */
  formatSortableDate(timestamp: string): string {
    return this.numericDateFormat.format(new Date(timestamp)).split('/').reverse().join('-');
  }

  formatYear(timestamp: string): string {
    return this.formatSortableDate(timestamp).slice(0, 4);
  }

  formatMonth(timestamp: string): string {
    return this.monthFormat.format(new Date(timestamp));
  }
}
