const { name, slug, version, extra } = require('../app.config');

module.exports = {
  name,
  slug,
  version,
  platforms: ['web'],
  web: { output: 'single' },
  extra: { placeServer: extra.placeServer },
};
