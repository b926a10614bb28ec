import http from 'node:http';
import { createNominatim } from '../../src/device/nominatim';
import { Offline } from '../../src/utils/errors';

const TROMSO = {
  name: 'Tromsø',
  display_name: 'Tromsø, Troms, Norge',
  lat: '69.6516',
  lon: '18.9559',
  address: { country: 'Norge' },
};

let server;
let requests;

const sending =
  (body, status = 200) =>
  (response) =>
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));

async function nominatimThatIs(respond, options) {
  requests = [];
  server = http.createServer(({ url, headers }, response) => {
    requests.push({ url: new URL(url, 'http://localhost'), headers, at: Date.now() });
    respond(response);
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  const address = `http://127.0.0.1:${server.address().port}`;
  return createNominatim({
    server: async () => address,
    userAgent: 'Heartwood/1',
    spacingMs: 0,
    ...options,
  });
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test('results become places', async () => {
  const places = await nominatimThatIs(sending([TROMSO]));
  expect(await places.search('tromso')).toEqual([
    {
      name: 'Tromsø',
      formattedAddress: 'Tromsø, Troms, Norge',
      lat: 69.6516,
      lon: 18.9559,
      country: 'Norge',
    },
  ]);
});

test('a result without a name or country is named by its address', async () => {
  const places = await nominatimThatIs(
    sending([{ ...TROMSO, name: '', display_name: '12, Storgata, Tromsø', address: {} }]),
  );
  expect(await places.search('storgata 12')).toMatchObject([
    { name: '12, Storgata', country: null },
  ]);
});

test('no results are an empty list', async () => {
  const places = await nominatimThatIs(sending([]));
  expect(await places.search('nowhere')).toEqual([]);
});

test.each([
  ['an error with status 200', sending({ error: 'Bad request' })],
  ['403', sending('Blocked', 403)],
  ['429', sending([], 429)],
  ['HTML', sending('<html>Sign in to the Wi-Fi</html>')],
  ['silence', () => {}],
])('%s counts as offline', async (_, respond) => {
  const places = await nominatimThatIs(respond, { timeoutMs: 200 });
  await expect(places.search('tromso')).rejects.toThrow(Offline);
});

test('naming a point keeps its own coordinates', async () => {
  const places = await nominatimThatIs(sending(TROMSO));
  expect(await places.reverse(69.65, 18.95)).toMatchObject({
    name: 'Tromsø',
    lat: 69.65,
    lon: 18.95,
  });
});

test('a point that cannot be named gives null', async () => {
  const places = await nominatimThatIs(sending({ error: 'Unable to geocode' }));
  expect(await places.reverse(0, -30)).toBeNull();
});

test('a search sends only the text, as text', async () => {
  const places = await nominatimThatIs(sending([]));
  await places.search('Fish & chips #1?limit=50');
  expect(Object.fromEntries(requests[0].url.searchParams)).toEqual({
    q: 'Fish & chips #1?limit=50',
    format: 'jsonv2',
    addressdetails: '1',
  });
});

test('naming a point sends only the coordinates', async () => {
  const places = await nominatimThatIs(sending(TROMSO));
  await places.reverse(69.6512345678, 18.95);
  expect(requests[0].url.href).toBe(
    'http://localhost/reverse?lat=69.65123&lon=18.95000&format=jsonv2&addressdetails=1',
  );
});

test('a request names the app', async () => {
  const places = await nominatimThatIs(sending([]));
  await places.search('a');
  expect(requests[0].headers['user-agent']).toBe('Heartwood/1');
});

test('the same question is asked once', async () => {
  const places = await nominatimThatIs(sending([TROMSO]));
  await Promise.all([places.search('a'), places.search('a')]);
  expect(requests).toHaveLength(1);
});

test('a failure is not cached', async () => {
  const places = await nominatimThatIs(sending('', 503));
  await Promise.allSettled([places.search('a'), places.search('a')]);
  expect(requests).toHaveLength(2);
});

test('requests are a second apart', async () => {
  const places = await nominatimThatIs(sending([]), { spacingMs: undefined });
  await Promise.all([places.search('a'), places.search('b')]);
  expect(requests[1].at - requests[0].at).toBeGreaterThanOrEqual(1000);
});
