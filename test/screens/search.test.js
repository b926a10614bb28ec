import { fireEvent, screen } from 'expo-router/testing-library';
import { launch, pass, pickInDialog, tap, titles, type } from '../support/app';
import { REINE } from '../support/fakePlaceService';
import { given, givenMany, recording } from '../support/library';

const FIELD = 'Search moments';
const results = () => titles('moment-row');

describe('in a small library', () => {
  beforeEach(async () => {
    await given(
      { title: 'Camp', at: '2025-08-01T10:00', category: 'Travel', place: REINE },
      {
        title: 'Chorus',
        at: '2023-02-01T10:00',
        note: 'Woke early\nSung by the campfire',
        media: [recording()],
      },
    );
    await launch({ url: '/search' });
  });

  test('text is searched after a pause of 250 ms', async () => {
    fireEvent.changeText(screen.getByLabelText(FIELD), 'camp');
    await pass(240);
    await pass(5);
    expect(results()).toEqual([]);
    await pass(5);
    await pass(5);
    expect(results()).toEqual(['Camp', 'Chorus']);
  });

  test('a match in a note shows that line, highlighted', async () => {
    await type(FIELD, 'FIRE');
    expect(screen.getByText('Sung by the campfire')).toBeOnTheScreen();
    expect(screen.getByTestId('match')).toHaveTextContent('fire');
  });

  test('a matching category leads to its timeline', async () => {
    await type(FIELD, 'trav');
    await tap('Travel, Category');
    expect(titles()).toEqual(['Camp']);
  });

  test('"Has location" works without text', async () => {
    await tap('Has location', 'checkbox');
    expect(results()).toEqual(['Camp']);
  });

  test('the media filter works without text', async () => {
    await tap('Media');
    await tap('Audio', 'checkbox');
    await tap('Done');
    expect(results()).toEqual(['Chorus']);
  });

  test('a date range works even when entered backwards', async () => {
    await tap('Dates');
    await pickInDialog(/^From/, '2024-01-01');
    await pickInDialog(/^To/, '2023-02-01');
    await tap('Done');
    expect(results()).toEqual(['Chorus']);
  });

  test('"Nothing matches" offers to clear the filters', async () => {
    await type(FIELD, 'chorus');
    await tap('Has location', 'checkbox');
    expect(screen.getByText('Nothing matches')).toBeOnTheScreen();
    await tap('Clear filters');
    expect(results()).toEqual(['Chorus']);
  });

  test('coming back from a moment keeps the query and shows what changed', async () => {
    await type(FIELD, 'camp');
    await tap(/^Chorus/);
    await tap('Delete');
    await tap('Delete moment');
    expect(results()).toEqual(['Camp']);
  });
});

test('over 500 results say to refine the search', async () => {
  await givenMany(600);
  await launch({ url: '/search' });
  await type(FIELD, 'e');
  expect(screen.getByText('Only the first 500 moments; refine search')).toBeOnTheScreen();
});
