// No screen shows the map yet. Unlinked, Mapbox needs no native set-up and sends no telemetry.
module.exports = { dependencies: { '@rnmapbox/maps': { platforms: { ios: null, android: null } } } };
