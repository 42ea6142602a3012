const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./tests/support/chromium');

const PORT = Number(process.env.PREVIEW_PORT ?? 4173);

module.exports = defineConfig({
    testDir: 'tests/browser',
    fullyParallel: true,
    timeout: 90_000,
    expect: { timeout: 10_000 },
    reporter: 'dot',
    use: {
        baseURL: `http://127.0.0.1:${PORT}`,
        viewport: { width: 390, height: 844 },
        hasTouch: true,
        locale: 'en-GB',
        timezoneId: 'Europe/Berlin',
        launchOptions: { executablePath: findChromium(), args: ['--disable-quic'] },
    },
    webServer: {
        command: `npx serve --no-clipboard --no-request-logging -l tcp://127.0.0.1:${PORT} ${process.env.PREVIEW_DIR ?? 'dist'}`,
        port: PORT,
        env: { NO_UPDATE_CHECK: '1' },
    },
});
