// Draws icon.png and mark.png from mark.svg: node assets/render.mjs [path to Chromium]
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';

const beside = (name) => fileURLToPath(new URL(name, import.meta.url));

const mark = await readFile(beside('mark.svg'), 'utf8');
const browser = await chromium.launch({ executablePath: process.argv[2] });
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });

async function draw(name, background, scale) {
    await page.setContent(
        `<style>body { margin: 0; background: ${background} } svg { display: block; scale: ${scale} }</style>${mark}`,
    );
    await page.screenshot({ path: beside(name), omitBackground: background === 'none' });
}

await draw('icon.png', '#1C1C1E', 1.35);
await draw('mark.png', 'none', 1);
await browser.close();
