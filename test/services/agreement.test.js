import * as fc from 'fast-check';
import { groupBy } from '../../src/utils/lists';
import { fold, queryWords } from '../../src/utils/text';
import { dayOf } from '../../src/utils/time';
import { checkSeeded, day, mediaKind, moments, phoneWith, words } from '../support/arbitraries';
import { savedLibrary } from '../support/library';

// The SQL, checked against the same rules written naively.

const yearOf = (moment) => Number(dayOf(moment).slice(0, 4));

function naiveFind({ moments: all, places, categories, media }, filter, sortDirection) {
  const nameIn = (rows, id) => rows.find((row) => row.id === id)?.name ?? '';
  const fieldsOf = (moment) => [
    moment.title,
    moment.note,
    nameIn(places, moment.placeId),
    nameIn(categories, moment.categoryId),
  ];
  const isEmptyOrHas = (wanted, values) =>
    wanted.length === 0 || values.some((value) => wanted.includes(value));
  const timeKey = (moment) => moment.occurredAt + moment.createdAt + moment.id;
  const later = sortDirection === 'asc' ? 1 : -1;
  return all
    .filter((moment) =>
      queryWords(filter.text).every((word) =>
        fieldsOf(moment).some((field) => fold(field).includes(word)),
      ),
    )
    .filter((moment) => isEmptyOrHas(filter.categoryIds, [moment.categoryId]))
    .filter((moment) =>
      isEmptyOrHas(
        filter.mediaKinds,
        media.filter((item) => item.momentId === moment.id).map((item) => item.kind),
      ),
    )
    .filter(
      (moment) => dayOf(moment) >= filter.fromDay && dayOf(moment) <= (filter.toDay ?? '9999'),
    )
    .filter((moment) => !filter.hasLocation || moment.placeId)
    .sort((a, b) => yearOf(b) - yearOf(a) || (timeKey(a) > timeKey(b) ? later : -later));
}

const filters = fc.record({
  text: words(0, 2),
  categoryNames: fc.subarray(['Music', 'Été', null]),
  mediaKinds: fc.uniqueArray(mediaKind, { maxLength: 2 }),
  fromDay: fc.oneof(fc.constant('1800-01-01'), day),
  toDay: fc.option(day, { freq: 2 }),
  hasLocation: fc.boolean(),
});

/** Calls `check` with services, a filter and the naive result, over many libraries and filters. */
function forManyFilters(check) {
  const inputs = [
    moments(90),
    fc.array(filters, { minLength: 25, maxLength: 25 }),
    fc.constantFrom('asc', 'desc'),
  ];
  return checkSeeded(
    6,
    fc.asyncProperty(...inputs, async (generated, someFilters, sortDirection) => {
      const services = await phoneWith(generated);
      await services.settings.setSortDirection(sortDirection);
      const library = await savedLibrary();
      const idOf = (name) =>
        library.categories.find((category) => category.name === name)?.id ?? null;
      for (const { categoryNames, ...rest } of someFilters) {
        const filter = { ...rest, categoryIds: categoryNames.map(idOf) };
        await check(services, filter, naiveFind(library, filter, sortDirection));
      }
    }),
  );
}

test('search finds the same moments in the same order', () =>
  forManyFilters(async ({ search }, filter, expected) => {
    const { cards } = await search.find(filter);
    expect(cards.map((card) => card.id)).toEqual(expected.map((moment) => moment.id));
  }));

test('the timeline has the same years and counts', () =>
  forManyFilters(async ({ timeline }, filter, expected) => {
    const { headers } = await timeline.read(filter, { start: 0, end: 1 });
    expect(headers).toMatchObject(
      [...groupBy(expected, yearOf)].map(([year, ofYear]) => ({ year, count: ofYear.length })),
    );
  }));

test('the timeline has the same rows', () =>
  forManyFilters(async ({ timeline }, filter, expected) => {
    const { rows } = await timeline.read(filter, { start: 0, end: Infinity });
    const keys = [...groupBy(expected, yearOf)].flatMap(([year, ofYear]) => [
      String(year),
      ...ofYear.map((moment) => moment.id),
    ]);
    expect(rows.map((row) => row.key)).toEqual(keys);
  }));
