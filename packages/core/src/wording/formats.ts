import { decimalsOf } from '../money/cents';
import { remembered } from '../remembered';
import { portableZone } from '../time/zone';

const STYLES = {
  time: { timeStyle: 'short' },
  weekday: { weekday: 'short' },
  weekdayInitial: { weekday: 'narrow' },
  month: { month: 'short' },
  monthInitial: { month: 'narrow' },
  monthAndYear: { month: 'long', year: 'numeric' },
  day: { weekday: 'short', day: 'numeric', month: 'short' },
  longDay: { weekday: 'long', day: 'numeric', month: 'long' },
  date: { day: 'numeric', month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type Style = keyof typeof STYLES;

/** `hour12` left out follows the locale. */
export type Reader = { locale: string; timeZone: string; hour12?: boolean };

// Hermes ignores `hourCycle` beside `timeStyle`.
const TWELVE_HOURS = { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' } as const;
const TWENTY_FOUR_HOURS = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } as const;

const dateFormat = remembered(
  (style: Style, locale: string, timeZone: string, hour12?: boolean) => {
    const chosenClock = hour12 ? TWELVE_HOURS : TWENTY_FOUR_HOURS;
    const fields = style === 'time' && hour12 !== undefined ? chosenClock : STYLES[style];
    return new Intl.DateTimeFormat(locale, { ...fields, timeZone: portableZone(timeZone) });
  },
);

const moneyFormat = remembered((locale: string, currency: string) => {
  const digits = decimalsOf(currency);
  return new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  });
});

/** Dates and money as one reader writes them. Each date style takes an instant or a plain date. */
export function formatsFor({ locale, timeZone, hour12 }: Reader) {
  const inStyle = (style: Style) => (when: string) =>
    dateFormat(style, locale, when.includes('T') ? timeZone : 'UTC', hour12).format(new Date(when));
  const [time, day] = [inStyle('time'), inStyle('day')];
  return {
    /** 20:00 */
    time,
    /** Thu 14 Jan */
    day,
    /** Thu 14 Jan · 20:00 */
    kickOff: (instant: string) => `${day(instant)} · ${time(instant)}`,
    /** Thursday 14 January */
    longDay: inStyle('longDay'),
    /** 14 Jan 2027 */
    date: inStyle('date'),
    weekday: inStyle('weekday'),
    weekdayInitial: inStyle('weekdayInitial'),
    month: inStyle('month'),
    monthInitial: inStyle('monthInitial'),
    monthAndYear: inStyle('monthAndYear'),
    money: (amount: string, currency: string) =>
      moneyFormat(locale, currency).format(Number(amount)),
  };
}

export type Formats = ReturnType<typeof formatsFor>;
