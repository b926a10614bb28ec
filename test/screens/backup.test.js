import { screen } from 'expo-router/testing-library';
import { CACHE, DOCUMENTS, filesIn, phone } from '../phone';
import {
  button,
  chooseBackup,
  doubleTap,
  happen,
  launch,
  pass,
  picturesIn,
  press,
  tap,
  type,
} from '../support/app';
import { backupFixture } from '../support/backups';
import { allowWarnings } from '../support/console';
import { deferred, given, photo, rowsOf } from '../support/library';

describe('Create backup', () => {
  beforeEach(async () => {
    await given({ title: 'Picnic', media: [photo()] });
    await launch({ url: '/settings' });
  });

  test('hands one zip to the share sheet', async () => {
    await doubleTap('Create backup');
    expect(phone.shared).toMatchObject([
      { name: expect.stringMatching(/^heartwood-[\d-]{10}\.zip$/), mimeType: 'application/zip' },
    ]);
  });

  describe('while it runs', () => {
    beforeEach(async () => {
      phone.slowDatabase = deferred();
      await tap('Create backup');
    });

    test('shows progress and keeps the screen awake', () => {
      expect(screen.getByRole('progressbar')).toBeOnTheScreen();
      expect(phone.keptAwake).toBe(true);
    });

    test('cannot be left, so nothing is edited meanwhile', async () => {
      await tap('Back');
      expect(screen).toHavePathname('/backup');
    });

    test('can be cancelled, which leaves no file', async () => {
      await tap('Cancel');
      await happen(phone.slowDatabase.resolve);
      expect(screen).toHavePathname('/settings');
      expect([filesIn(CACHE), phone.shared]).toEqual([[], []]);
    });
  });

  test('offers to share the file again', async () => {
    await tap('Create backup');
    await tap('Share it again');
    expect(phone.shared).toEqual([phone.shared[0], phone.shared[0]]);
  });

  test('offers to remove the file, from Settings too', async () => {
    await tap('Create backup');
    await tap('Done');
    await tap('Remove it from this phone');
    expect(filesIn(CACHE)).toEqual([]);
  });

  test('says how much space it needs when there is too little', async () => {
    phone.freeSpace = 5_000_000;
    await tap('Create backup');
    expect(screen.getByText('Not enough space')).toBeOnTheScreen();
    expect(screen.getByText(/needs 20 MB free on the phone. Free up 15 MB more/)).toBeOnTheScreen();
  });

  test('names the moments that have lost an original', async () => {
    phone.files.delete(DOCUMENTS + (await rowsOf('media'))[0].fileUri);
    await tap('Create backup');
    expect(screen.getByText('Picnic')).toBeOnTheScreen();
    expect(screen.getByText('1 photo')).toBeOnTheScreen();
  });

  test('is shown in Settings, with what has changed since', async () => {
    await tap('Create backup');
    await tap('Done');
    await tap('Timeline', 'tab');
    await tap('New moment');
    await type('Title', 'Since');
    await tap('Save');
    await tap('Settings', 'tab');
    expect(screen.getByText('Today')).toBeOnTheScreen();
    expect(screen.getByText('1 moment changed since then')).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  test('is offered by the empty timeline', async () => {
    await launch();
    await tap('Restore from a backup');
    expect(button('Choose a file')).toBeOnTheScreen();
  });

  test('shows what the backup holds before anything changes', async () => {
    await launch();
    await chooseBackup(await backupFixture());
    for (const text of ['2 moments', '2 photos', 'Created 20 Dec 2026, 11:00']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(await rowsOf('moments')).toEqual([]);
  });

  test('says how many moments "Replace all" would erase, and can be called off', async () => {
    await given({}, {}, {});
    await launch();
    await chooseBackup(await backupFixture());
    await tap('Replace all');
    expect(screen.getByText(/erases the 3 moments on this phone/)).toBeOnTheScreen();
    await tap('Cancel');
    expect(await rowsOf('moments')).toHaveLength(3);
  });

  test('does not take a double tap on "Replace all" for its confirmation', async () => {
    await given({ title: 'Precious' });
    await launch();
    await chooseBackup(await backupFixture());
    press(button('Replace all'), { pageX: 120, pageY: 530 });
    await pass(130);
    await happen(() => press(button('Erase and replace'), { pageX: 122, pageY: 531 }));
    expect(await rowsOf('moments')).toMatchObject([{ title: 'Precious' }]);
  });

  test.each(['downloads', 'cloud'])(
    'merges a file from %s and says what changed',
    async (provider) => {
      allowWarnings(/cannot seek/);
      await launch();
      await chooseBackup(await backupFixture(), provider);
      await doubleTap('Merge');
      expect(screen.getByText('2 moments added, 0 updated and 0 kept.')).toBeOnTheScreen();
    },
  );

  describe('afterwards', () => {
    beforeEach(async () => {
      await launch();
      await chooseBackup(
        await backupFixture({ data: ({ categories }) => (categories[0].icon = 'no-such-icon') }),
      );
      await tap('Merge');
      await tap('Go to the timeline');
    });

    test('thumbnails are made as they are shown', () => {
      expect(picturesIn(button('Aurora'))).toEqual(['photo 100 at 1080']);
    });

    test('the app holds no copy of the picked file', () => {
      expect(filesIn('file:///app/').filter((path) => path.includes('picked'))).toEqual([]);
    });

    test('a category with an unknown icon gets the default', async () => {
      await tap('Categories', 'tab');
      expect(button('Travel, 1 moment').findAllByProps({ name: 'pricetag' })).not.toEqual([]);
    });
  });
});
