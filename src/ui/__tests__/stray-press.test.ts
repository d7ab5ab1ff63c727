import { isStray } from '../stray-press';

const touch = (timestamp, pageY = 700) => ({ nativeEvent: { timestamp, pageX: 330, pageY } });

test('on a phone, a press is stray if it follows one on another control, soon and nearby', () => {
  expect([
    isStray('menu', touch(0)),
    isStray('menu', touch(100)),
    isStray('delete', touch(250)),
    isStray('rename', touch(300, 500)),
    isStray('delete', touch(900, 500)),
  ]).toEqual([false, false, true, false, false]);
});
