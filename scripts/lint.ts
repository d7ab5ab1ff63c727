import { main, runPackage, runSteps } from './lib/commands';

main(() =>
  runSteps({
    ESLint: () => runPackage('eslint', ['.', '--max-warnings=0']),
    'Type check': () => runPackage('tsc', []),
    'Type check of the service worker': () => runPackage('tsc', ['-p', 'src/service-worker']),
  }),
);
