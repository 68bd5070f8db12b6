import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressButton } from '@test/screens/actions';
import { renderSettings } from '@test/screens/render-screens';

beforeEach(async () => {
  await renderSettings();
  await pressButton('About Brimful');
});

test('shows the version', () => {
  expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
});

test('shows the privacy statement', () => {
  expect(screen.getByText('All your data stays on this device')).toBeOnTheScreen();
});

test('says whether the backup of the platform includes the data', () => {
  const expectedText =
    Platform.OS === 'ios' ? /iCloud .* includes Brimful/ : /backup does not include Brimful/;

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
