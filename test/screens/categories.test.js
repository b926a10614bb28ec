import { fireEvent, screen } from 'expo-router/testing-library';
import { button, happen, launch, listed, tap, titles, type } from '../support/app';
import { allowWarnings } from '../support/console';
import { given, photo, rowsOf } from '../support/library';

test('a fresh install has no categories', async () => {
  await launch({ url: '/categories' });
  expect(screen.getByText('No categories yet')).toBeOnTheScreen();
});

describe('with some', () => {
  beforeEach(async () => {
    await given(
      { title: 'Hike', category: 'Travel' },
      { title: 'Song', category: 'Music', media: [photo()] },
      { title: 'Loose', at: '2025-01-01T10:00' },
    );
    await launch({ url: '/categories' });
  });

  async function deleteTravelWithItsMoment() {
    await tap('Categories', 'tab');
    await tap('Options for Travel');
    await tap('Delete');
    await tap('Delete 1 moment too');
  }

  test('the list gives counts, with Uncategorised at its end', () => {
    const rows = screen.getAllByRole('button', { name: /, 1 moment$/ });
    expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
      'Travel, 1 moment',
      'Music, 1 moment',
      'Uncategorised, 1 moment',
    ]);
  });

  test('a name that is taken is said beside the field', async () => {
    await tap('New category');
    await type('Name', 'TRAVEL');
    await tap('Create');
    expect(screen.getByRole('alert')).toHaveTextContent(
      'You already have a category called “Travel”.',
    );
  });

  test('name, colour and icon can change', async () => {
    await tap('Options for Travel');
    await tap('Edit');
    await type('Name', 'Sailing');
    await tap('Teal', 'radio');
    await tap('Boat', 'radio');
    await tap('Save');
    expect(button('Sailing, 1 moment')).toBeOnTheScreen();
    expect(await rowsOf('categories')).toContainEqual(
      expect.objectContaining({ color: '#23969A', icon: 'boat' }),
    );
  });

  test('a screen reader can reorder them', async () => {
    // The test renderer's scroll view has no native tag.
    allowWarnings(/animatedRef is not initialized/);
    await tap('Reorder');
    await happen(() =>
      fireEvent(screen.getByLabelText('Travel, 1 of 2'), 'accessibilityAction', {
        nativeEvent: { actionName: 'moveDown' },
      }),
    );
    expect(screen.getByLabelText('Travel, 2 of 2')).toBeOnTheScreen();
  });

  test.each([
    ['Travel', 'Hike'],
    ['Uncategorised', 'Loose'],
  ])('a tap on %s opens its timeline, with its own counts', async (name, title) => {
    await tap(`${name}, 1 moment`);
    expect([listed('year-header'), titles()]).toEqual([['2025, 1 moment'], [title]]);
  });

  test('a moment saved from the grid does not undo a later tap on a category', async () => {
    await tap('Grid', 'tab');
    await tap('New moment');
    await type('Title', 'Elsewhere');
    await tap('Save');
    await tap('Categories', 'tab');
    await tap('Travel, 1 moment');
    expect(titles()).toEqual(['Hike']);
  });

  test('"Show all" leaves a category’s timeline', async () => {
    await tap('Travel, 1 moment');
    await tap('Show all');
    expect(titles()).toHaveLength(3);
  });

  test('"+" in a category’s timeline starts in that category', async () => {
    await tap('Travel, 1 moment');
    await tap('New moment');
    expect(screen.getByRole('checkbox', { name: 'Travel' })).toBeChecked();
  });

  test('a moment saved outside the timeline’s category is still shown', async () => {
    await tap('Travel, 1 moment');
    await tap('New moment');
    await type('Title', 'Chorus');
    await tap('Music', 'checkbox');
    await tap('Save');
    expect(titles()[0]).toBe('Chorus');
  });

  test('the timeline’s filter clears itself when its category is deleted', async () => {
    await tap('Travel, 1 moment');
    await deleteTravelWithItsMoment();
    await tap('Timeline', 'tab');
    expect(titles()).toEqual(['Song', 'Loose']);
  });

  test('the grid’s filter clears itself when its category is deleted', async () => {
    await tap('Grid', 'tab');
    await tap('Travel', 'radio');
    await deleteTravelWithItsMoment();
    await tap('Grid', 'tab');
    expect(titles('tile')).toEqual(['Song']);
  });
});
