// No screen uses these yet. Unlinked, they need no native set-up and send no telemetry.
const unlinked = { platforms: { ios: null, android: null } };

module.exports = { dependencies: { '@rnmapbox/maps': unlinked, 'react-native-notify-kit': unlinked } };
