import {
  findAutolinkingProblems,
  findBundleProblems,
  findEntitlementProblems,
  findInfoPlistProblems,
  findPrivacyManifestProblems,
  findShareExtensionProblems,
} from './iosRules';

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

test('reports the default usage string of a plugin', () => {
  expect(findInfoPlistProblems({ NSMotionUsageDescription: 'Allow $(PRODUCT_NAME) to detect motion' })).toContain(
    'Info.plist needs a usage string of our own for NSMotionUsageDescription',
  );
});

test('reports a share extension that is named after its target', () => {
  expect(
    findShareExtensionProblems({ CFBundleDisplayName: '$(PRODUCT_NAME)' }, { CFBundleDisplayName: 'Receipts' }),
  ).toEqual(['CFBundleDisplayName of the share extension must be Receipts, got $(PRODUCT_NAME)']);
});

test('reports a local module that is not linked', () => {
  expect(findAutolinkingProblems(['document-text', 'native-support'], ['expo', 'document-text'])).toEqual([
    'Autolinking does not find modules/native-support',
  ]);
});

test('reports a target without a privacy manifest of its own', () => {
  expect(findPrivacyManifestProblems({ name: 'Widgets', resourcePaths: ['App/PrivacyInfo.xcprivacy'] })).toEqual([
    'Target Widgets must have the resource Widgets/PrivacyInfo.xcprivacy',
  ]);
});
