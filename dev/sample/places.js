function place(formattedAddress, lat, lon) {
  const parts = formattedAddress.split(', ');
  return { name: parts[0], formattedAddress, lat, lon, country: parts.at(-1) };
}

export const PLACES = {
  reine: place('Reine, Moskenes, Nordland, Norway', 67.9324, 13.0887),
  tromso: place('Tromsø, Troms, Norway', 69.6492, 18.9553),
  portobello: place('Portobello Beach, Edinburgh, United Kingdom', 55.9545, -3.1108),
  edinburgh: place('Edinburgh, Scotland, United Kingdom', 55.9533, -3.1883),
  glencoe: place('Glen Coe, Highland, United Kingdom', 56.6826, -5.1023),
  kandersteg: place('Kandersteg, Bern, Switzerland', 46.4947, 7.6733),
  goreme: place('Göreme, Nevşehir, Türkiye', 38.6431, 34.8289),
  lisbon: place('Lisbon, Portugal', 38.7223, -9.1393),
  merzouga: place('Merzouga, Drâa-Tafilalet, Morocco', 31.0802, -4.0134),
  moab: place('Moab, Utah, United States', 38.5733, -109.5498),
  aoraki: place('Aoraki Mount Cook Village, Canterbury, New Zealand', -43.7342, 170.0962),
  london: place('London, England, United Kingdom', 51.5074, -0.1278),
  paris: place('Paris, Île-de-France, France', 48.8566, 2.3522),
  berlin: place('Berlin, Germany', 52.52, 13.405),
  newYork: place('New York, United States', 40.7128, -74.006),
  tokyo: place('Tokyo, Japan', 35.6762, 139.6503),
};
