import { createPlaces } from '../../src/services/places';
import { REINE, createFakePlaceService } from '../support/fakePlaceService';
import { addMoment, given, start } from '../support/library';

const found = async ({ search }, filter) =>
  (await search.find(filter)).cards.map((card) => card.title);

test.each([
  ['café', 'CAFE'],
  ['CAFE', 'café'],
  ['Łódź', 'lodz'],
  ['Tromsø', 'tromso'],
  ['Straße', 'strasse'],
  ['İstanbul', 'istanbul'],
  ['Đà Nẵng', 'da nang'],
  ['ΟΔΟΣ', 'οδός'],
  ['Ｔｏｋｙｏ', 'tokyo'],
  ['ｶﾞﾗｽ', 'ガラス'],
  ['Ada’s day', "ada's"],
  ['我们去了北京', '北'],
  ['Party 🎂', '🎂'],
  ['Love ❤', '❤️'],
  ['100% done', '%'],
  ['snake_case', '_'],
  ['The "big" one', '"big"'],
  ['Twenty-one', '-one'],
])('"%s" is found by "%s"', async (title, text) => {
  expect(await found(await given({ title }, { title: 'Other one' }), { text })).toEqual([title]);
});

test.each([
  ['がっこう', 'か'],
  ['ป่า', 'ปา'],
  ['कुल', 'कल'],
])('"%s" is not found by "%s", which lacks its mark', async (title, text) => {
  expect(await found(await given({ title }), { text })).toEqual([]);
});

describe('with several words', () => {
  const moment = { title: 'Aurora', note: 'Cold hands', place: REINE, category: 'Travel' };

  test('each may be in any field, in any order', async () => {
    expect(await found(await given(moment), { text: 'trav hands  REINE rora' })).toEqual([
      'Aurora',
    ]);
  });

  test('all must occur', async () => {
    expect(await found(await given(moment), { text: 'aurora warm' })).toEqual([]);
  });
});

test('a word does not run from the title into the note', async () => {
  expect(await found(await given({ title: 'Sun', note: 'set' }), { text: 'sunset' })).toEqual([]);
});

test('renaming a category changes what is found at once', async () => {
  const services = await given({ title: 'Walk', category: 'Dog' });
  await services.categories.save({ ...(await services.categories.list())[0], name: 'Biscuit' });
  expect([
    await found(services, { text: 'dog' }),
    await found(services, { text: 'biscuit' }),
  ]).toEqual([[], ['Walk']]);
});

test('naming a place changes what is found at once', async () => {
  const services = await start();
  const places = createPlaces({ ...services, placeService: createFakePlaceService() });
  const place = places.atPosition({ lat: 1, lon: 2 });
  await addMoment(services, { title: 'Swim', place });
  await places.nameIfUnnamed(place, () => {});
  expect(await found(services, { text: 'portobello' })).toEqual(['Swim']);
});

test('a date range includes both days, by each moment’s own calendar', async () => {
  const services = await given(
    { title: 'Before', at: '2024-12-30T23:59', offset: -600 },
    { title: 'First', at: '2024-12-31T00:00', offset: 780 },
    { title: 'Last', at: '2025-01-01T23:59', offset: -600 },
    { title: 'After', at: '2025-01-02T00:00', offset: 780 },
  );
  expect(await found(services, { fromDay: '2024-12-31', toDay: '2025-01-01' })).toEqual([
    'Last',
    'First',
  ]);
});
