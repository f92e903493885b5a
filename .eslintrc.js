/** Source layers, lowest first. A layer imports only the layers before it. */
const LAYERS = [
  ['domain'],
  ['services'],
  ['redux'],
  ['components', 'hooks'],
  ['screens'],
];

const SOURCE_RESTRICTIONS = {
  paths: [
    {
      name: 'lucide-react-native',
      message: 'Import lucide-react-native/icons/<name>: the index adds 2 MB.',
    },
  ],
  patterns: [
    { group: ['**/dev/**'], message: 'src/ must work without dev/.' },
    { group: ['**/testing/**'], message: 'src/testing/ is for tests only.' },
  ],
};

const DOMAIN_RESTRICTION = {
  group: ['react', 'react-*', '@reduxjs/*', 'axios', 'i18next'],
  message: 'domain/ holds pure rules: no React, Redux or I/O.',
};

function buildLayerOverride(directories, layerIndex) {
  const higherDirectories = LAYERS.slice(layerIndex + 1).flat();
  const patterns = [
    ...SOURCE_RESTRICTIONS.patterns,
    ...higherDirectories.map(directory => ({
      group: [`../**/${directory}/**`],
      message: `${directories.join(', ')} must not import ${directory}.`,
    })),
    ...(layerIndex === 0 ? [DOMAIN_RESTRICTION] : []),
  ];
  return {
    files: directories.map(directory => `src/${directory}/**`),
    excludedFiles: ['*.test.*'],
    rules: {
      'no-restricted-imports': ['error', { ...SOURCE_RESTRICTIONS, patterns }],
    },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'server/', 'test-results/', '*.generated.ts'],
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['src/**'],
      excludedFiles: ['*.test.*', 'src/testing/**'],
      rules: { 'no-restricted-imports': ['error', SOURCE_RESTRICTIONS] },
    },
    ...LAYERS.map(buildLayerOverride),
    { files: ['src/testing/**'], env: { jest: true } },
    {
      files: ['dev/**', 'e2e/**', 'bench/**', 'scripts/**'],
      env: { browser: true, node: true },
    },
  ],
};
