const app = '^apps/mobile/src/';
const forbid = (name, from, path, pathNot) => ({
  name,
  severity: 'error',
  from: { path: from },
  to: { path, ...(pathNot && { pathNot }) },
});

module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    forbid('domain-stands-alone', '^packages/domain/', '^(apps|packages)/', '^packages/domain/'),
    forbid('packages-use-only-domain', '^packages/([^/]+)/', '^(apps|packages)/', '^packages/(domain|$1)/'),
    forbid('no-app-imports-another', '^apps/([^/]+)/', '^apps/', '^apps/$1/'),
    forbid(
      'features-meet-through-routes',
      `${app}features/([^/]+)/`,
      `${app}(app|features)/`,
      `${app}features/$1/`,
    ),
    forbid('ui-is-below-features', `${app}ui/`, `${app}(app|features)/`),
    forbid('data-is-below-ui', `${app}data/`, `${app}(app|features|ui)/`),
    forbid('platform-is-lowest', `${app}platform/`, `${app}(app|features|ui|data)/`),
  ],
  options: {
    doNotFollow: 'node_modules',
    exclude: '\\.test\\.',
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
