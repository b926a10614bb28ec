import { REINE } from '../support/fakePlaceService';
import {
  addCategory,
  contentOf,
  given,
  photo,
  rowsOf,
  start,
  storedFiles,
} from '../support/library';

test.each([
  ['Été', 'ÉTÉ'],
  ['Été', ' E\u0301te\u0301 '],
  ['Straße', 'STRASSE'],
  ['Семья', 'семья'],
])('with "%s" there, the name "%s" is taken', async (first, second) => {
  const services = await start();
  await addCategory(services, first);
  await expect(addCategory(services, second)).rejects.toThrow(
    `You already have a category called “${first}”.`,
  );
});

test('names that differ by an accent are different', async () => {
  await given({ category: 'Été' }, { category: 'Ete' });
  expect(await rowsOf('categories')).toHaveLength(2);
});

test.each([
  ['uncategorised', 'You already have a category called “Uncategorised”.'],
  ['  ', 'Give this category a name.'],
  ['x'.repeat(41), 'A name can have up to 40 characters. This one has 41.'],
])('the name "%s" is refused', async (name, message) => {
  await expect(addCategory(await start(), name)).rejects.toThrow(message);
});

test('a category can change the case of its own name', async () => {
  const { categories } = await given({ category: 'travel' });
  const [category] = await categories.list();
  await categories.save({ ...category, name: 'Travel' });
  expect(await categories.list()).toEqual([{ ...category, name: 'Travel' }]);
});

test('deleting a category with its moments removes their files and places, and no others', async () => {
  const { categories } = await given(
    { category: 'Trip', place: REINE, media: [photo()] },
    { media: [photo('other')] },
  );
  await categories.remove((await categories.list())[0].id, { withMoments: true });
  expect(storedFiles().map(contentOf)).toEqual(['other', 'other at 1080']);
  expect(await rowsOf('places')).toEqual([]);
});
