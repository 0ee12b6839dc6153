const fs = require('node:fs');
const path = require('node:path');
const {
  CodeGenerator,
  withDangerousMod,
  withFinalizedMod,
} = require('expo/config-plugins');

// @bittingz/expo-widgets 3.0.2 throws unless the Podfile matches this anchor, which the
// SDK 57 template lacks.
const ANCHOR = '# resource_bundle_target.build_configurations.each do |config|';

const getPodfilePath = (mod) => path.join(mod.modRequest.platformProjectRoot, 'Podfile');

function appendAnchor(mod) {
  fs.appendFileSync(getPodfilePath(mod), `${ANCHOR}\n`);
  return mod;
}

// A SwiftUI-only extension needs no pods.
function removeLibraryEdits(mod) {
  const [podfile] = fs.readFileSync(getPodfilePath(mod), 'utf8').split(ANCHOR);
  const contents = CodeGenerator.removeGeneratedContents(podfile, 'fix2') ?? podfile;
  fs.writeFileSync(getPodfilePath(mod), contents);
  return mod;
}

/** Must be listed after @bittingz/expo-widgets. */
module.exports = function withWidgetPodfileFix(config) {
  config = withDangerousMod(config, ['ios', appendAnchor]);
  return withFinalizedMod(config, ['ios', removeLibraryEdits]);
};
