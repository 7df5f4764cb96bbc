module.exports = {
  ...require('../client/tailwind.config'),
  content: ['../client/{app,components}/**/*.{ts,tsx}', './browser/**/*.tsx'],
};
