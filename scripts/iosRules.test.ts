import { findBundleProblems, findEntitlementProblems, findInfoPlistProblems } from './iosRules';

test('reports a development module in the phone bundle', () => {
  expect(findBundleProblems(['/index.tsx', '/node_modules/a/dev/index.js', '/dev/fakes/host.ts'])).toEqual([
    'The phone bundle contains the development module /dev/fakes/host.ts',
  ]);
});

test('reports a missing usage string', () => {
  expect(findInfoPlistProblems({})).toContain(
    'Info.plist needs a usage string of our own for NSCameraUsageDescription',
  );
});

test('reports an unlisted background mode', () => {
  expect(findInfoPlistProblems({ UIBackgroundModes: ['audio'] })).toContain(
    'Background mode audio is not in ALLOWED_BACKGROUND_MODES',
  );
});

test('reports an unlisted entitlement', () => {
  expect(findEntitlementProblems({ 'aps-environment': 'development' })).toEqual([
    'Entitlement aps-environment is not in ALLOWED_ENTITLEMENTS',
  ]);
});
