// Health Connect's permission dialog links to the app's privacy policy. The binding's own plugin sends that link
// to the main activity, which cannot tell it from a launch, so this one takes its place.
const fs = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const ACTIVITY = '.PrivacyActivity';

const named = (name, attributes) => ({ $: { 'android:name': name, ...attributes } });

const including = (elements = [], element) => [
    ...elements.filter(({ $ }) => $['android:name'] !== element.$['android:name']),
    element,
];

function declareActivity(mod) {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    // Up to Android 13.
    application.activity = including(application.activity, {
        ...named(ACTIVITY, { 'android:exported': 'true', 'android:theme': '@style/AppTheme' }),
        'intent-filter': [{ action: [named('androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE')] }],
    });
    // From Android 14.
    application['activity-alias'] = including(application['activity-alias'], {
        ...named('ViewPermissionUsageActivity', {
            'android:exported': 'true',
            'android:targetActivity': ACTIVITY,
            'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
        }),
        'intent-filter': [
            {
                action: [named('android.intent.action.VIEW_PERMISSION_USAGE')],
                category: [named('android.intent.category.HEALTH_PERMISSIONS')],
            },
        ],
    });
    return mod;
}

/** The policy keeps to headings and paragraphs, so no more of Markdown is needed. */
function htmlOf(markdown) {
    const blocks = markdown
        .trim()
        .replaceAll('&', '&amp;')
        .replaceAll('<', '&lt;')
        .split(/(?:\r?\n){2,}/);
    return blocks
        .map((block) => {
            const [, hashes, text] = /^(#*) ?(.*)$/s.exec(block);
            const tag = hashes ? `h${hashes.length}` : 'p';
            return `<${tag}>${text}</${tag}>\n`;
        })
        .join('');
}

async function write(file, text) {
    await fs.mkdir(path.dirname(file), { recursive: true });
    await fs.writeFile(file, text);
}

async function writeSources(mod) {
    const { projectRoot, platformProjectRoot } = mod.modRequest;
    const main = path.join(platformProjectRoot, 'app/src/main');
    const kotlin = await fs.readFile(require.resolve('./PrivacyActivity.kt'), 'utf8');
    const policy = await fs.readFile(path.join(projectRoot, 'PRIVACY_POLICY.md'), 'utf8');
    await write(
        path.join(main, 'java', ...mod.android.package.split('.'), 'PrivacyActivity.kt'),
        kotlin.replace('{{package}}', mod.android.package),
    );
    await write(path.join(main, 'res/raw/privacy_policy.html'), htmlOf(policy));
    return mod;
}

module.exports = (config) =>
    withDangerousMod(withAndroidManifest(config, declareActivity), ['android', writeSources]);
