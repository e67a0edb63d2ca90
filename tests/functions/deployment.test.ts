// The emulator loads dev/functions, so no other test runs the entry point that is deployed.
import { execFileSync } from 'node:child_process';
import { isBuiltin } from 'node:module';

import { buildSync } from 'esbuild';

import { EMULATOR_PROJECT_ID } from '../../dev/emulators/addresses';
import { ADMIN_SDK_ENVIRONMENT, LOOPBACK_ENVIRONMENT } from '../../dev/emulators/environment';
import { dependencies } from '../../functions/package.json';
import { BUNDLE_OPTIONS } from '../../functions/src/build/bundleOptions';

const { metafile, outputFiles } = buildSync({ ...BUNDLE_OPTIONS, metafile: true, write: false });

/** Loads the bundle as the Firebase CLI does before a deployment: with no secret set. */
function loadSecretNamesByFunction() {
  const script = `${outputFiles[0].text}
    console.log(JSON.stringify(
      Object.entries(module.exports).map(([name, { __endpoint }]) => [name, __endpoint]),
    ));`;
  const output = execFileSync(process.execPath, {
    input: script,
    cwd: 'functions',
    env: { ...LOOPBACK_ENVIRONMENT, ...ADMIN_SDK_ENVIRONMENT, GCLOUD_PROJECT: EMULATOR_PROJECT_ID },
  });
  return Object.fromEntries(
    JSON.parse(output).map(([name, { secretEnvironmentVariables }]) => [
      name,
      secretEnvironmentVariables?.map(({ key }) => key) ?? [],
    ]),
  );
}

function isDeclaredDependency(importPath: string) {
  return Object.keys(dependencies).some((name) => `${importPath}/`.startsWith(`${name}/`));
}

test('the bundle contains nothing from dev/ or tests/', () => {
  const inputPaths = Object.keys(metafile.inputs);

  expect(inputPaths).toContain('functions/src/index.ts');
  expect(inputPaths.filter((path) => /^(dev|tests)\//.test(path))).toEqual([]);
});

test('the bundle imports only packages that functions/package.json declares', () => {
  const importPaths = metafile.outputs[BUNDLE_OPTIONS.outfile].imports.map(({ path }) => path);

  expect(importPaths.filter((path) => !isBuiltin(path) && !isDeclaredDependency(path))).toEqual([]);
});

test('each function is bound to only the secrets that it uses', () => {
  expect(loadSecretNamesByFunction()).toEqual({
    ensureProfile: [],
    updateProgress: ['APNS_PRIVATE_KEY'],
    createTeam: [],
    renameTeam: [],
    joinTeam: [],
    leaveTeam: [],
    transferCaptaincy: [],
    deleteAccount: [],
    cleanUpDeletedAccount: [],
    handleWebsiteRequest: ['WEBSITE_API_SECRET', 'APNS_PRIVATE_KEY'],
    deduplicateDeviceToken: [],
  });
});
