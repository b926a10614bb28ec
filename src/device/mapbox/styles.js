export const styleUrl = (dark) => `mapbox://styles/mapbox/${dark ? 'dark' : 'light'}-v11`;

/** A style that needs no network. */
export const plainStyle = (color) =>
  JSON.stringify({
    version: 8,
    sources: {},
    layers: [{ id: 'base', type: 'background', paint: { 'background-color': color } }],
  });
