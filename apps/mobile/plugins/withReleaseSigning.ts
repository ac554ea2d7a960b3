import { type ConfigPlugin, withAppBuildGradle } from 'expo/config-plugins';

const APPLY = "apply from: '../../plugins/release-signing.gradle'";

const withReleaseSigning: ConfigPlugin = (app) =>
  withAppBuildGradle(app, (mod) => {
    if (!mod.modResults.contents.includes(APPLY)) mod.modResults.contents += `\n${APPLY}\n`;
    return mod;
  });

export default withReleaseSigning;
