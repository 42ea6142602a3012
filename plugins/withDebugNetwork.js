// app.json blocks INTERNET in the main manifest, but a debug build loads its JavaScript from Metro.
const path = require('node:path');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const { ensureToolsAvailable, readAndroidManifestAsync, writeAndroidManifestAsync } = AndroidConfig.Manifest;

const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];
const INTERNET = 'android.permission.INTERNET';

async function allowNetwork(file) {
    const document = ensureToolsAvailable(await readAndroidManifestAsync(file));
    const permissions = document.manifest['uses-permission'] ?? [];
    document.manifest['uses-permission'] = [
        ...permissions.filter(({ $ }) => $['android:name'] !== INTERNET),
        { $: { 'android:name': INTERNET, 'tools:node': 'replace' } },
    ];
    await writeAndroidManifestAsync(file, document);
}

module.exports = (config) =>
    withDangerousMod(config, [
        'android',
        async (mod) => {
            const sources = path.join(mod.modRequest.platformProjectRoot, 'app/src');
            for (const type of DEBUG_BUILD_TYPES)
                await allowNetwork(path.join(sources, type, 'AndroidManifest.xml'));
            return mod;
        },
    ]);
