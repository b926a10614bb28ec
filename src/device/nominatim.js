import { Mutex } from 'async-mutex';
import { Offline } from '../utils/errors';
import { delay } from '../utils/waiting';

function toPlace({ name, display_name: formattedAddress, lat, lon, address }) {
  return {
    name: name?.trim() || formattedAddress.split(',').slice(0, 2).join(',').trim(),
    formattedAddress,
    lat: Number(lat),
    lon: Number(lon),
    country: address?.country ?? null,
  };
}

/**
 * The PlaceService on OpenStreetMap's Nominatim. As its usage policy asks, requests are a second
 * apart, name the app, are cached, and go to a server that can be changed.
 */
export function createNominatim({ server, userAgent, timeoutMs = 8000, spacingMs = 1100 }) {
  const answers = new Map();
  const queue = new Mutex();
  let lastAnswerAt = 0;

  async function fetchAnswer(url, interpret) {
    const waitMs = Math.min(spacingMs, lastAnswerAt + spacingMs - Date.now());
    if (waitMs > 0) await delay(waitMs);

    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const response = await fetch(url, {
        headers: { 'User-Agent': userAgent },
        credentials: 'omit',
        signal: controller.signal,
      });
      if (!response.ok) throw new Error(`The place server answered ${response.status}.`);
      return interpret(await response.json());
    } catch (error) {
      throw new Offline(error);
    } finally {
      clearTimeout(timer);
      lastAnswerAt = Date.now();
    }
  }

  async function ask(path, params, interpret) {
    const query = new URLSearchParams({ ...params, format: 'jsonv2', addressdetails: '1' });
    const url = `${await server()}/${path}?${query}`;
    return queue.runExclusive(async () => {
      if (!answers.has(url)) answers.set(url, await fetchAnswer(url, interpret));
      return answers.get(url);
    });
  }

  return {
    search: (text) => ask('search', { q: text }, (results) => results.map(toPlace)),

    /** Null where the map names nothing, as at sea. */
    reverse: (lat, lon) =>
      ask('reverse', { lat: lat.toFixed(5), lon: lon.toFixed(5) }, (result) =>
        result.error ? null : { ...toPlace(result), lat, lon },
      ),
  };
}
