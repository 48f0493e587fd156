const { AndroidConfig, withAndroidManifest, withXcodeProject } = require('expo/config-plugins');

const PHASE = 'Allow only https outside Debug';
const SCRIPT = [
  '[ "$CONFIGURATION" = Debug ] && exit 0',
  // An earlier build, or the development client's own phase, may have removed these already.
  'for key in NSBonjourServices NSLocalNetworkUsageDescription; do plutil -remove $key "$SCRIPT_INPUT_FILE_0" >/dev/null 2>&1; done',
  'plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO "$SCRIPT_INPUT_FILE_0"',
].join('; ');

/** Leaves plain http and the local network, which Metro and `haabaan serve --lan` need, to debug builds. */
module.exports = (config) => {
  // The debug manifest overrides this.
  config = withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:usesCleartextTraffic'] = 'false';
    return mod;
  });
  // Every configuration shares one Info.plist, so the built copy is changed. Naming it as an input orders the phase.
  return withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    if (!project.buildPhase(PHASE, project.getFirstTarget().uuid)) {
      project.addBuildPhase([], 'PBXShellScriptBuildPhase', PHASE, project.getFirstTarget().uuid, {
        shellPath: '/bin/sh',
        shellScript: SCRIPT,
        inputPaths: ['"$(TARGET_BUILD_DIR)/$(INFOPLIST_PATH)"'],
      });
    }
    return mod;
  });
};
