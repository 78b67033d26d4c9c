const forbid = (name, from, to) => ({name, severity: 'error', from: {path: from}, to: {path: to}});

module.exports = {
  forbidden: [
    {name: 'no-circles', severity: 'error', from: {}, to: {circular: true}},
    forbid('core-stands-alone', '^core/', '^(server|app)/'),
    forbid('server-knows-no-app', '^server/', '^app/'),
    forbid('app-knows-no-server', '^app/', '^server/'),
    forbid('layouts-below-screens', '^app/src/layouts/', '^app/src/screens/'),
    forbid('components-below-layouts', '^app/src/components/', '^app/src/(screens|layouts)/'),
    forbid(
      'services-below-components',
      '^app/src/(services|store)/',
      '^app/src/(screens|layouts|components)/',
    ),
    forbid(
      'lib-at-the-bottom',
      '^app/src/(lib|theme|locales)/',
      '^app/src/(screens|layouts|components|services|store)/',
    ),
  ],
  options: {
    includeOnly: '^(core|server|app)/src/',
    tsPreCompilationDeps: true,
    webpackConfig: {fileName: 'scripts/import-roots.cjs'},
    enhancedResolveOptions: {exportsFields: ['exports']},
  },
};
