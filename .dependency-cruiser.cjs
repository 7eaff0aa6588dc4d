function forbidImports(name, fromPath, toPath, exceptToPath = '^$') {
  return {
    name,
    severity: 'error',
    from: { path: fromPath },
    to: { path: toPath, pathNot: exceptToPath },
  };
}

module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    forbidImports('product-never-imports-dev', '^(core|backend|mobile)/', '^(dev|e2e|bench)/'),
    forbidImports('core-is-the-base', '^core/', '^(backend|mobile)/'),
    {
      name: 'core-has-no-io',
      severity: 'error',
      from: { path: '^core/' },
      to: { dependencyTypes: ['core'] },
    },
    forbidImports('backend-never-imports-mobile', '^backend/', '^mobile/'),
    forbidImports('mobile-never-imports-backend', '^mobile/', '^backend/'),

    forbidImports('lib-layer', '^mobile/lib/', '^mobile/(components|features|app)/'),
    forbidImports('components-layer', '^mobile/(components|native)/', '^mobile/(features|app)/'),
    forbidImports('features-layer', '^mobile/features/', '^mobile/app/'),
    forbidImports(
      'native-is-handed-in',
      '^mobile/(lib|components|features|app)/',
      '^mobile/native/',
    ),
    forbidImports(
      'components-never-fetch',
      '^mobile/components/',
      '^mobile/lib/(api|live|queue)/',
      '/errors\\.ts$',
    ),
    forbidImports(
      'features-meet-at-their-index',
      '^mobile/features/([^/]+)/',
      '^mobile/features/',
      '^mobile/features/($1/|[^/]+/index\\.ts$)',
    ),

    forbidImports(
      'services-layer',
      '^backend/src/(services|catalogue|csv)/',
      '^backend/src/(routes|live|admin|jobs|middleware)/',
    ),
    forbidImports(
      'db-layer',
      '^backend/src/(db|gateways)/',
      '^backend/src/(routes|live|admin|jobs|middleware|services|catalogue)/',
    ),
    {
      name: 'sql-stays-in-db',
      severity: 'error',
      from: { path: '^backend/src/', pathNot: '^backend/src/db/' },
      to: { path: 'node_modules/sql-template-tag/' },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: {
      path: '\\.test\\.|^(core|backend|mobile|dev)/(node_modules/|dist/|\\.expo/)|/test/',
    },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
