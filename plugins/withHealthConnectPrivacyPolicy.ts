import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

import { withAndroidSourceFile } from './withAndroidSourceFile';

type ActivityAlias = NonNullable<
  AndroidConfig.Manifest.ManifestApplication['activity-alias']
>[number];

const PACKAGE_NAME = 'twende.health';
const CLASS_NAME = 'PrivacyPolicyActivity';
const ACTIVITY_NAME = `${PACKAGE_NAME}.${CLASS_NAME}`;

/** Health Connect starts this activity up to Android 13. */
const ACTIVITY: AndroidConfig.Manifest.ManifestActivity = {
  $: {
    'android:name': ACTIVITY_NAME,
    'android:exported': 'true',
    'android:theme': '@android:style/Theme.Translucent.NoTitleBar',
  },
  'intent-filter': [
    { action: [{ $: { 'android:name': 'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE' } }] },
  ],
};

/** Health Connect starts this alias from Android 14. */
const ACTIVITY_ALIAS: ActivityAlias = {
  $: {
    'android:name': `${PACKAGE_NAME}.ViewPermissionUsageActivity`,
    'android:exported': 'true',
    'android:targetActivity': ACTIVITY_NAME,
    'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
  },
  'intent-filter': [
    {
      action: [{ $: { 'android:name': 'android.intent.action.VIEW_PERMISSION_USAGE' } }],
      category: [{ $: { 'android:name': 'android.intent.category.HEALTH_PERMISSIONS' } }],
    },
  ],
};

function buildActivitySource(url: string): string {
  // `$` starts a template expression in a Kotlin string.
  const urlLiteral = JSON.stringify(url).replaceAll('$', '\\$');
  return `package ${PACKAGE_NAME}

import android.app.Activity
import android.content.Intent
import android.net.Uri
import android.os.Bundle

class ${CLASS_NAME} : Activity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    startActivity(Intent(Intent.ACTION_VIEW, Uri.parse(${urlLiteral})))
    finish()
  }
}
`;
}

/** Replaces an element of the same name, since prebuild can run on an existing manifest. */
function upsertElement<Element extends { $?: { 'android:name': string } }>(
  elements: Element[] | undefined,
  element: Element,
): Element[] {
  const name = element.$?.['android:name'];
  return [...(elements ?? []).filter(({ $ }) => $?.['android:name'] !== name), element];
}

/**
 * Opens `url` from the privacy policy link in Health Connect's permission dialog. This replaces
 * react-native-health-connect's plugin, which opens MainActivity and so shows no policy.
 */
const withHealthConnectPrivacyPolicy: ConfigPlugin<{ url: string }> = (config, { url }) => {
  const configWithActivity = withAndroidSourceFile(config, {
    relativePath: `java/${ACTIVITY_NAME.replaceAll('.', '/')}.kt`,
    contents: buildActivitySource(url),
  });

  return withAndroidManifest(configWithActivity, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.activity = upsertElement(application.activity, ACTIVITY);
    application['activity-alias'] = upsertElement(application['activity-alias'], ACTIVITY_ALIAS);
    return modConfig;
  });
};

export default withHealthConnectPrivacyPolicy;
