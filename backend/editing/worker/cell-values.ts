// Numbers and dates as a person reads and types them, and as a cell stores them.
import { days } from '../../durations';
import { childOf, childrenOf, isOn, type XmlNode } from './xml';

type Notation = 'number' | 'date' | 'time' | 'text';

const builtInDates = /^(1[4-7]|22|2[7-9]|3[0-6]|5[0-8])$/;
const builtInTimes = /^(1[89]|2[01]|4[5-7])$/;
const builtInText = '49';

function notationOf(formatId: string, code: string | undefined): Notation {
  if (formatId === builtInText || code === '@') return 'text';
  const letters = code?.replace(/"[^"]*"|\[[^\]]*\]|[\\_*]./g, '');
  if (letters === undefined ? builtInDates.test(formatId) : /[dy]/i.test(letters)) return 'date';
  const isTime = letters === undefined ? builtInTimes.test(formatId) : /[hs]/i.test(letters);
  return isTime ? 'time' : 'number';
}

export function cellValues(workbook: XmlNode, styles: XmlNode | undefined, language: string) {
  const codes = new Map(
    childrenOf(childOf(styles, 'numFmts'), 'numFmt').map(({ attributes }) => [
      attributes.numFmtId,
      attributes.formatCode,
    ]),
  );
  const formats = childrenOf(childOf(styles, 'cellXfs'), 'xf');
  const formatOf = (cell?: XmlNode) => formats[Number(cell?.attributes.s ?? 0)];
  const notation = (cell?: XmlNode) => {
    const { numFmtId = '0' } = formatOf(cell)?.attributes ?? {};
    return notationOf(numFmtId, codes.get(numFmtId));
  };
  const from1904 = isOn(childOf(workbook, 'workbookPr')?.attributes.date1904);
  const dayZero = from1904 ? Date.UTC(1904, 0, 1) : Date.UTC(1899, 11, 30);
  const decimalSign = new Intl.NumberFormat(language).format(0.5).includes(',') ? ',' : '.';

  function shownMoment(serial: number, kind: 'date' | 'time') {
    const moment = new Date(dayZero + Math.round((serial * days(1)) / 1000) * 1000).toISOString();
    const time = moment.slice(11, 19).replace(/:00$/, '');
    if (kind === 'time') return time;
    return time === '00:00' ? moment.slice(0, 10) : `${moment.slice(0, 10)} ${time}`;
  }

  function typedMoment(text: string, kind: 'date' | 'time'): number | null {
    const whole = kind === 'time' ? `${shownMoment(0, 'date')} ${text}` : text;
    const [, date, time = '0:00'] =
      /^(\d{4}-\d\d-\d\d)(?: (\d?\d:\d\d(?::\d\d)?))?$/.exec(whole) ?? [];
    const serial = (Date.parse(`${date}T${time.replace(/^\d:/, '0$&')}Z`) - dayZero) / days(1);
    // The 31st of February parses, as a day in March.
    return serial >= 0 && shownMoment(serial, 'date').startsWith(date!) ? serial : null;
  }

  return {
    isUnlocked: (cell?: XmlNode) =>
      !isOn(childOf(formatOf(cell), 'protection')?.attributes.locked ?? '1'),

    shown(cell: XmlNode, stored: string): string {
      const value = Number(stored);
      if (stored === '' || !Number.isFinite(value)) return stored;
      const kind = notation(cell);
      if (kind === 'date' && value >= 0 && value < 2_900_000) return shownMoment(value, kind);
      if (kind === 'time' && value >= 0 && value < 1) return shownMoment(value, kind);
      return String(Number(value.toPrecision(15))).replace('.', decimalSign);
    },

    /** Null if the text is to stay text, as `007` and a 16-digit card number are. */
    typed(cell: XmlNode | undefined, typedText: string): number | null {
      const kind = notation(cell);
      if (kind === 'text') return null;
      const text = typedText.trim();
      const moment = kind === 'number' ? null : typedMoment(text, kind);
      if (moment !== null) return moment;
      // Where the decimal sign is a comma, 1.500 is not one and a half.
      if (decimalSign === ',' && /^-?[1-9]\d*\.\d{3}$/.test(text)) return null;
      const plain = text.replace(decimalSign, '.');
      return /^-?(0|[1-9]\d{0,14})(\.\d+)?(e[+-]\d\d?)?$/.test(plain) ? Number(plain) : null;
    },
  };
}
