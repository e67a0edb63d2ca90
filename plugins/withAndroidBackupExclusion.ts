import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

import { withAndroidSourceFile } from './withAndroidSourceFile';

const RESOURCE_NAME = 'data_extraction_rules';
const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <device-transfer>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
  </device-transfer>
</data-extraction-rules>
`;

/**
 * From Android 12, `allowBackup="false"` stops cloud backups but not device-to-device transfer.
 * A transferred installationId would let the new phone lower the days that the old one uploaded.
 */
const withAndroidBackupExclusion: ConfigPlugin = (config) => {
  const configWithRules = withAndroidSourceFile(config, {
    relativePath: `res/xml/${RESOURCE_NAME}.xml`,
    contents: RULES_XML,
  });

  return withAndroidManifest(configWithRules, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
};

export default withAndroidBackupExclusion;
