export default {
  test: {
    include: ['{packages/*,apps/server,apps/backoffice}/src/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
};
