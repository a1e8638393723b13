const DATE_STYLES = {
  time: { hour: 'numeric', minute: '2-digit' },
  weekdayInitial: { weekday: 'narrow' },
  weekday: { weekday: 'long' },
  monthDay: { month: 'short', day: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
  weekdayMonthDay: { weekday: 'long', month: 'long', day: 'numeric' },
  date: { month: 'short', day: 'numeric', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

const formatCache = new Map<string, Intl.DateTimeFormat>();

/** Formats `time` in English, in the device's regional order when its language is English. */
export function formatDate(
  time: number | Date,
  style: DateStyle,
  { languageTag, is24HourClock }: { languageTag: string; is24HourClock: boolean },
): string {
  // A format keeps the time zone in which it was created, so the key includes the current offset.
  const cacheKey = [style, languageTag, is24HourClock, new Date().getTimezoneOffset()].join();
  const format =
    formatCache.get(cacheKey) ??
    new Intl.DateTimeFormat(languageTag.startsWith('en-') ? languageTag : 'en', {
      ...DATE_STYLES[style],
      hourCycle: is24HourClock ? 'h23' : 'h12',
    });
  formatCache.set(cacheKey, format);
  return format.format(time);
}
