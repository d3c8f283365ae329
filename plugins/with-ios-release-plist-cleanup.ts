import { type ConfigPlugin, withXcodeProject } from 'expo/config-plugins';

const PHASE_NAME = '[Expo Dev Launcher] Strip Local Network Keys for Release';

/**
 * expo-dev-launcher removes its local network keys from a release Info.plist in a build phase that
 * declares no input, so Xcode may run it before that file exists. This declares the input.
 *
 * Mods run in reverse order: list this plugin before `expo-dev-client` in app.json.
 */
const withIosReleasePlistCleanup: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    const phase = modConfig.modResults.pbxItemByComment(PHASE_NAME, 'PBXShellScriptBuildPhase');
    if (!phase) throw new Error(`The Xcode project has no build phase named "${PHASE_NAME}"`);
    phase.inputPaths = ['"$(TARGET_BUILD_DIR)/$(INFOPLIST_PATH)"'];
    return modConfig;
  });

export default withIosReleasePlistCleanup;
