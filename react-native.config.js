const path = require('node:path');

module.exports = {
  dependencies: {
    'launchtally-native': {
      root: path.join(__dirname, 'modules/launchtally-native'),
    },
  },
};
