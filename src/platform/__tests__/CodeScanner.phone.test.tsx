import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { phone } from '../../../testing/phone';
import { CodeScanner } from '../CodeScanner';

test('the scanner waits for the camera to be allowed, then gives each code once', async () => {
  const codes = [];
  phone.cameraAllowed = false;
  render(
    <CodeScanner
      onCode={(code) => codes.push(code)}
      renderRefusal={() => <Text testID="refusal" />}
    />,
  );
  await screen.findByTestId('refusal', {}, { timeout: 60_000 });

  phone.cameraAllowed = true;
  await act(async () => phone.toForeground());
  await screen.findByTestId('camera', {}, { timeout: 60_000 });
  ['one', 'one', 'two'].forEach(phone.showCodeToCamera);
  expect(codes).toEqual(['one', 'two']);
});
