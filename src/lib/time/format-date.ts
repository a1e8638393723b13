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

/** Formats `time` in English, in the device's regional order when its language is English. */
export function formatDate(
  time: number | Date,
  style: DateStyle,
  { languageTag, is24HourClock }: { languageTag: string; is24HourClock: boolean },
): string {
  return new Intl.DateTimeFormat(languageTag.startsWith('en-') ? languageTag : 'en', {
    ...DATE_STYLES[style],
    hourCycle: is24HourClock ? 'h23' : 'h12',
  }).format(time);
}
