import { screen } from 'expo-router/testing-library';
import { openNewMoment, pressAndroidBack, tap } from '../support/app';

test('Android’s back button closes the top sheet, and not the screen beneath', async () => {
  await openNewMoment();
  await tap('New category');
  await pressAndroidBack();
  expect(screen.getByRole('heading')).toHaveTextContent('New moment');
});

test('Android’s back button asks before discarding', async () => {
  await openNewMoment('Unsaved');
  await pressAndroidBack();
  expect(screen.getByRole('heading')).toHaveTextContent('Discard your changes?');
});
