import { LISBON, REINE } from '../support/fakePlaceService';
import { edit, given, rowsOf, start } from '../support/library';

const SHARED = { ...REINE, id: 'shared' };

test('a place goes with its last moment, though others have no place at all', async () => {
  const { moments, ids } = await given({ place: REINE }, {});
  await moments.remove(ids[0]);
  expect(await rowsOf('places')).toEqual([]);
});

test('a place stays while another moment uses it', async () => {
  const { moments, ids } = await given({ place: SHARED }, { place: SHARED });
  await moments.remove(ids[0]);
  expect((await moments.get(ids[1])).place.name).toBe('Reine');
});

test('a place that an edit replaced is removed', async () => {
  const services = await given({ place: REINE });
  await edit(services, services.ids[0], { place: { ...LISBON, id: 'new', source: 'search' } });
  expect(await rowsOf('places')).toMatchObject([{ name: 'Lisbon' }]);
});

test.each(['nominatim.example.org', 'http://nominatim.example.org', 'https://a.org/?q=1'])(
  'the server address "%s" is refused',
  async (address) => {
    const { placeSearch } = await start();
    await expect(placeSearch.setServer(address)).rejects.toThrow('Enter an address such as');
  },
);

test('a blank server address goes back to the standard one', async () => {
  const { placeSearch } = await start();
  await placeSearch.setServer('https://places.example.org');
  await placeSearch.setServer(' ');
  expect(await placeSearch.server()).toBe('https://nominatim.openstreetmap.org');
});
