import { dayAfter, endOfDay } from '../expiry';
import { mentionBeingTyped, stillMentioned, withMention } from '../mentions';

const now = new Date(2030, 0, 31, 15).getTime();
const endOfFirstOfFebruary = new Date(new Date(2030, 1, 2).getTime() - 1).toISOString();

test.each([dayAfter(now, 1), ' 2030-2-1 ', '2030/02/01', '2030.2.1', '２０３０-02-01'])(
  'a share runs to the end of the day typed as "%s"',
  (typed) => expect(endOfDay(typed, now, 1)).toBe(endOfFirstOfFebruary),
);

test.each(['', '2030-02-30', '2030-01-30', '01-02-2030', '2030-06-01'])(
  '"%s" is refused',
  (typed) => expect(endOfDay(typed, now, 90)).toBeNull(),
);

test('a mention starts at an @ before a word, and lasts while its name is in the text', () => {
  const ann = { name: 'Ann $& Lee' };
  expect(mentionBeingTyped('Write to ann@example', [])).toBeNull();
  expect(mentionBeingTyped('Ask @Ann L', [])).toBe('Ann L');
  const body = withMention('Ask @Ann L', ann.name);
  expect(body).toBe('Ask @Ann $& Lee ');
  expect(mentionBeingTyped(`${body}today`, [ann])).toBeNull();
  expect([stillMentioned(body, [ann]), stillMentioned('Ask @Ann', [ann])]).toEqual([[ann], []]);
});
