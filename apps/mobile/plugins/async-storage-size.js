const { withGradleProperties } = require('expo/config-plugins');

// Android's AsyncStorage stops at 6 MB unless told otherwise, and 35 days of 600 loads take about 15.
const PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '200' };

module.exports = (config) =>
  withGradleProperties(config, (modded) => ({
    ...modded,
    modResults: [...modded.modResults.filter(({ key }) => key !== PROPERTY.key), PROPERTY],
  }));
