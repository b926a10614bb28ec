import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';
import { failAt, phone } from '../phone';
import {
  button,
  doubleTap,
  happen,
  launch,
  listed,
  openNewMoment,
  pick,
  pickInDialog,
  picturesIn,
  restart,
  tap,
  titles,
  type,
} from '../support/app';
import { allowWarnings } from '../support/console';
import { deferred, given, pickedPhoto, rowsOf, storedFiles } from '../support/library';

describe('saving', () => {
  test('without a title shows the error and stays', async () => {
    await openNewMoment();
    await tap('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('Give this moment a title.');
  });

  test('twice in a double tap makes one moment', async () => {
    await openNewMoment('Once');
    await doubleTap('Save');
    expect(titles()).toEqual(['Once']);
  });

  test('waits for a picker that is still handing over', async () => {
    await openNewMoment('Patient');
    phone.slowPicker = deferred();
    await pick(pickedPhoto('late'));
    await tap('Save');
    await happen(phone.slowPicker.resolve);
    expect(picturesIn(button('Patient'))).toEqual(['late at 1080']);
  });

  test('is felt', async () => {
    await openNewMoment('Felt');
    await tap('Save');
    expect(phone.haptics).toEqual(['success']);
  });

  test('that fails says why, and keeps everything for another try', async () => {
    await openNewMoment('Precious');
    await pick(pickedPhoto('kept'));
    allowWarnings(/Could not keep the draft/);
    failAt(1, 'full disk');
    await tap('Save');
    expect(
      screen.getByText('Could not save this moment. The phone is out of space.'),
    ).toBeOnTheScreen();

    phone.fault = null;
    await tap('Save');
    expect(picturesIn(button('Precious'))).toEqual(['kept at 1080']);
  });

  test('an edit shows on the detail at once', async () => {
    await given({ title: 'Before' });
    await launch();
    await tap('Before');
    await tap('Edit');
    await type('Title', 'After');
    await tap('Save');
    expect(screen.getByRole('heading', { name: 'After' })).toBeOnTheScreen();
  });
});

test('the pickers set a date and time before 1970', async () => {
  await openNewMoment('Wedding');
  await pickInDialog(/^Date/, '1952-06-14');
  await pickInDialog(/^Time/, '2021-01-15T14:30');
  await tap('Save');
  expect(listed('moment-card')[0]).toContain('14 June 1952, 14:30');
});

test('a category can be made on the spot', async () => {
  await openNewMoment('Tulips');
  await tap('New category');
  await type('Name', 'Garden');
  await doubleTap('Create');
  await tap('Save');
  expect(listed('moment-card')[0]).toContain('Garden');
});

describe('leaving', () => {
  test('an untouched editor asks nothing, however often "+" was tapped', async () => {
    await launch();
    await doubleTap('New moment');
    await tap('Cancel');
    expect(screen).toHavePathname('/');
  });

  test.each([
    ['Cancel', () => tap('Cancel')],
    ['a back gesture', () => happen(router.back)],
  ])('by %s asks first, and can go on editing', async (_, leave) => {
    await openNewMoment('Unsaved');
    await leave();
    await tap('Keep editing');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Unsaved');
  });

  test('and discarding keeps nothing', async () => {
    await openNewMoment('Unsaved');
    await pick(pickedPhoto());
    await doubleTap('Cancel');
    await tap('Discard');
    expect(screen).toHavePathname('/');
    expect([await rowsOf('draft'), storedFiles()]).toEqual([[], []]);
  });
});

describe('after a kill', () => {
  beforeEach(async () => {
    await openNewMoment('Half written');
    await pick(pickedPhoto('drafted'));
    await restart();
  });

  test('the draft continues with its media', async () => {
    await tap('Continue');
    await tap('Save');
    expect(picturesIn(button('Half written'))).toEqual(['drafted at 1080']);
  });

  test('discarding the draft deletes its files', async () => {
    await tap('Discard draft');
    expect(storedFiles()).toEqual([]);
  });

  test('a draft left for later is offered again before another is begun', async () => {
    await tap('Not now');
    await tap('New moment');
    await tap('Continue');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Half written');
  });
});

test('a photo taken while the app was destroyed joins the moment being edited', async () => {
  const { ids } = await given({ title: 'Behind the camera' });
  await launch({ url: `/editor?id=${ids[0]}` });
  phone.slowPicker = deferred();
  await tap('Take photo/video');
  await tap('Take a photo');
  phone.pendingPicked = [pickedPhoto('rescued')];
  await restart();
  await tap('Continue');
  await tap('Save');
  expect(picturesIn(button('Behind the camera'))).toEqual(['rescued at 1080']);
});
