import { Offline } from '../../src/utils/errors';

export const REINE = {
  name: 'Reine',
  formattedAddress: 'Reine, Nordland, Norway',
  lat: 67.9324,
  lon: 13.0887,
  country: 'Norway',
};
export const LISBON = {
  name: 'Lisbon',
  formattedAddress: 'Lisbon, Portugal',
  lat: 38.7223,
  lon: -9.1393,
  country: 'Portugal',
};
const BEACH = {
  name: 'Portobello Beach',
  formattedAddress: 'Portobello Beach, Edinburgh',
  lat: 55.9545,
  lon: -3.1108,
  country: 'United Kingdom',
};

/** A PlaceService with fixed results. It throws once `refusing` is set, and answers after `wait`. */
export function createFakePlaceService() {
  async function answer(request, result) {
    service.requests.push(request);
    await service.wait;
    if (service.refusing) throw new Offline();
    return result;
  }
  const service = {
    requests: [],
    refusing: false,
    wait: null,
    search: (text) =>
      answer(
        text,
        [REINE, LISBON, BEACH].filter((place) => place.name.startsWith(text)),
      ),
    reverse: (lat, lon) => answer([lat, lon], { ...BEACH, lat, lon }),
  };
  return service;
}
