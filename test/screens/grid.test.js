import { screen } from 'expo-router/testing-library';
import { launch, swipeToNext, tap, titles } from '../support/app';
import { given, photo, video } from '../support/library';

beforeEach(async () => {
  await given(
    { title: 'Film', at: '2024-01-01T10:00', media: [video('film', 67_000)] },
    { title: 'Hike', category: 'Travel', media: [photo()] },
  );
  await launch({ url: '/grid' });
});

test('tiles stand under year headings, newest first', () => {
  expect(
    screen.getAllByRole('heading', { name: /^\d+$/ }).map((heading) => heading.props.children),
  ).toEqual([2025, 2024]);
});

test('a video shows its duration', () => {
  expect(screen.getByText('1:07')).toBeOnTheScreen();
});

test.each([
  ['Travel', ['Hike']],
  ['Uncategorised', ['Film']],
])('the filter %s leaves %j', async (name, left) => {
  await tap(name, 'radio');
  expect(titles('tile')).toEqual(left);
});

test('the counts follow the filter', async () => {
  await tap('Travel', 'radio');
  expect(screen.getByText('1 photo · 0 videos')).toBeOnTheScreen();
});

test('a tile opens full screen, swipes on through the grid, and links to its moment', async () => {
  await tap('Hike, photo');
  await swipeToNext();
  await tap('Open the moment Film', 'link');
  expect(screen.getByRole('heading', { name: 'Film' })).toBeOnTheScreen();
});

test('deleting the moment from there leads back to the grid, without its tile', async () => {
  await tap('Hike, photo');
  await tap('Open the moment Hike', 'link');
  await tap('Delete');
  await tap('Delete moment');
  expect(titles('tile')).toEqual(['Film']);
});
