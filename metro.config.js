const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The Python environment and generated files hold no modules, and crawling them slows start-up.
config.resolver.blockList = [...[config.resolver.blockList].flat(), /[\\/]\.(venv|local)[\\/]/];

module.exports = config;
