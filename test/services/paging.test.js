import { given, givenMany, photo } from '../support/library';

test.each([
  [0, 40],
  [39, 101],
  [95, 330],
  [4900, 9999],
])('rows %i to %i of the timeline are that stretch of the whole', async (start, end) => {
  const { timeline } = await givenMany(5000);
  await timeline.setCollapsed(2025, true);
  const stretch = await timeline.read({}, { start, end });
  const whole = await timeline.read({}, { start: 0, end: Infinity });
  expect(stretch.rows).toEqual(whole.rows.slice(start, end));
});

test('a stretch past the end of a shrunken timeline shows its last rows', async () => {
  const { timeline } = await given({});
  expect((await timeline.read({}, { start: 500, end: 540 })).rows).toHaveLength(2);
});

test.each(['asc', 'desc'])(
  'a moment’s row number finds it when the order is %s',
  async (direction) => {
    const { timeline, settings, ids } = await givenMany(300);
    await settings.setSortDirection(direction);
    const row = await timeline.uncover({}, ids[123]);
    expect((await timeline.read({}, { start: row, end: row + 1 })).rows).toMatchObject([
      { key: ids[123] },
    ]);
  },
);

test('the grid’s pages hold every tile once, also where they cut through a moment', async () => {
  const full = (at) => ({ at, media: Array.from({ length: 25 }, () => photo()) });
  const { grid, ids } = await given(
    full('2025-01-01T10:00'),
    full('2024-01-01T10:00'),
    full('2023-01-01T10:00'),
  );
  const first = await grid.page({}, null);
  const second = await grid.page({}, first.next);

  const tiles = [...first.tiles, ...second.tiles].map((tile) => [tile.momentId, tile.position]);
  expect(tiles).toEqual(
    ids.flatMap((id) => Array.from({ length: 25 }, (_, position) => [id, position])),
  );
});
