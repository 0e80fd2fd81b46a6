const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

const DEVICE_LIBRARIES =
  'node_modules/(@react-native-(async-storage|camera-roll|community|documents)|react-native-(config|device-info|file-access|image-picker|keychain|localize|notify-kit|permissions|share|view-shot))/';

module.exports = {
  forbidden: [
    forbid('no-circles', {}, { circular: true }),
    forbid(
      'core-stands-alone',
      { path: '^packages/' },
      { path: '^(src|server)/|node_modules/react' },
    ),
    forbid('core-does-no-io', { path: '^packages/' }, { dependencyTypes: ['core'] }),
    forbid('server-is-not-the-app', { path: '^server/' }, { path: '^src/' }),
    forbid('app-is-not-the-server', { path: '^src/' }, { path: '^server/' }),
    forbid('domain-is-below-data', { path: '^src/domain/' }, { path: '^src/(data|ui)/' }),
    forbid('data-is-below-ui', { path: '^src/data/' }, { path: '^src/ui/' }),
    forbid(
      'shared-is-below-features',
      { path: '^src/ui/shared/' },
      { path: '^src/ui/(app|features)/' },
    ),
    forbid(
      'features-stand-apart',
      { path: '^src/ui/features/([^/]+)/' },
      { path: '^src/ui/(app|features)/', pathNot: '^src/ui/features/$1/' },
    ),
    forbid(
      'stand-ins-are-handed-in',
      { pathNot: '^(dev|test|bench)/' },
      { path: '^(dev|test|bench)/' },
    ),
    forbid(
      'device-libraries-stay-in-adapters',
      { pathNot: '^src/data/(device|config)/' },
      { path: DEVICE_LIBRARIES },
    ),
    forbid(
      'adapters-are-handed-in',
      { path: '^src/', pathNot: '^src/data/device/' },
      { path: '^src/data/(device|config)/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
