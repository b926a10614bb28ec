import fs from 'node:fs';

// Reads what `npm run build:phone` wrote.
function sourcesOf(platform) {
  const folder = `dist/phone/_expo/static/js/${platform}`;
  const map = fs.readdirSync(folder).find((name) => name.endsWith('.map'));
  return JSON.parse(fs.readFileSync(`${folder}/${map}`, 'utf8')).sources;
}

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  const sources = sourcesOf(platform);

  test('holds the real adapters', () => {
    expect(sources).toEqual(
      expect.arrayContaining(['/src/device/files.js', '/src/device/mapbox/MapboxView.js']),
    );
  });

  test('holds nothing from dev/, test/ or bench/', () => {
    expect(sources.filter((source) => /^\/(dev|test|bench|scripts)\//.test(source))).toEqual([]);
  });

  test('holds no development dependency', () => {
    const names = Object.keys(JSON.parse(fs.readFileSync('package.json', 'utf8')).devDependencies);
    expect(
      names.filter((name) => sources.some((source) => source.includes(`node_modules/${name}/`))),
    ).toEqual([]);
  });
});
