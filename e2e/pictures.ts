// Draws the README's pictures from the demo: `npm run pictures`.
import { mkdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';
import { Chat } from './pages/chat';
import { CompsSheet } from './pages/comps';
import { SOLD_HOME } from './support';
import { Account } from './support/account';
import { findChromium, PHONE } from './support/browser';
import { startDemo } from './support/demo-server';

const FOLDER = fileURLToPath(new URL('../docs/images/', import.meta.url));
const PDFJS = new URL('../node_modules/pdfjs-dist/build/', import.meta.url);
const DENSITY = 2;
const PICTURE_WIDTH = 2000;
const REPORT_PAGES = 3;
const SETTLE_MS = 1000;

const COMPS = `Pull comps for ${SOLD_HOME}`;

interface Scene {
  colorScheme: 'light' | 'dark';
  question?: string;
  act?: (page: Page) => Promise<void>;
}

const SCENES: Scene[] = [
  { colorScheme: 'light' },
  { colorScheme: 'dark', question: 'Biggest homes with a pool under $650k' },
  { colorScheme: 'light', question: COMPS },
  { colorScheme: 'dark', question: COMPS, act: (page) => new CompsSheet(page).open() },
  { colorScheme: 'light', question: 'Market stats in Alder Falls' },
];

async function stage(page: Page, agent: Account, { colorScheme, question, act }: Scene) {
  await page.emulateMedia({ colorScheme });
  await agent.open(page, `/app/chat${question ? `?conversationId=${await agent.converse(question)}` : ''}`);
  await new Chat(page).composer.waitFor();
  await act?.(page);
  await page.waitForLoadState('networkidle');
  await page.waitForTimeout(SETTLE_MS);
}

async function exportReport(page: Page, agent: Account) {
  const chat = new Chat(page);
  await stage(page, agent, { colorScheme: 'light', question: COMPS });
  await chat.button('Export PDF').click();
  const [file] = await Promise.all([page.waitForEvent('download'), chat.button('Download').click()]);
  return readFile(await file.path());
}

/** Has pdf.js draw the first pages in the browser, which has the canvas that Node lacks. */
async function drawPages(page: Page, pdf: Buffer) {
  await page.route('**/pdfjs/', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.route('**/pdfjs/report.pdf', (route) => route.fulfill({ body: pdf }));
  await page.route('**/pdfjs/*.mjs', (route, request) =>
    route.fulfill({ path: fileURLToPath(new URL(request.url().replace(/.*\//, ''), PDFJS)) }),
  );
  await page.goto('/pdfjs/');
  const pages = await page.evaluate<string[]>(`(async () => {
    const pdfjs = await import('/pdfjs/pdf.mjs');
    pdfjs.GlobalWorkerOptions.workerSrc = '/pdfjs/pdf.worker.mjs';
    const report = await pdfjs.getDocument('report.pdf').promise;
    return Promise.all(Array.from({ length: ${REPORT_PAGES} }, async (_, index) => {
      const sheet = await report.getPage(index + 1);
      const viewport = sheet.getViewport({ scale: ${DENSITY} });
      const canvas = Object.assign(document.createElement('canvas'), { width: viewport.width, height: viewport.height });
      await sheet.render({ canvasContext: canvas.getContext('2d'), viewport }).promise;
      return canvas.toDataURL();
    }));
  })()`);
  return pages;
}

/** Saves pictures side by side, each in a hairline frame, on a clear ground that suits a light or a dark page. */
async function saveRow(page: Page, name: string, pictures: string[], corner: number) {
  await page.goto('about:blank');
  await page.setContent(`
    <style>
      main { display: flex; gap: 24px; width: ${PICTURE_WIDTH}px }
      img { flex: 1; min-width: 0; border: 1px solid #8888; border-radius: ${corner}px }
    </style>
    <main>${pictures.map((source) => `<img src="${source}">`).join('')}</main>`);
  const row = await page.locator('main').screenshot({ omitBackground: true });
  const { size } = await sharp(row).resize(PICTURE_WIDTH).png({ palette: true }).toFile(`${FOLDER}${name}`);
  console.log(`docs/images/${name}: ${Math.round(size / 1000)} KB`);
}

mkdirSync(FOLDER, { recursive: true });
const demo = await startDemo();
const browser = await chromium.launch({ executablePath: findChromium() });
try {
  const page = await browser.newPage({ baseURL: demo.url, viewport: PHONE, deviceScaleFactor: DENSITY });
  const agent = await Account.create(page.request);
  await agent.setStatus('verified');
  await agent.call('PATCH', '/me', {
    displayName: 'Dana Whitfield',
    brokerageName: 'Harborline Realty',
    phone: '(817) 555-0142',
  });

  const screens = [];
  for (const scene of SCENES) {
    await stage(page, agent, scene);
    screens.push(`data:image/png;base64,${(await page.screenshot()).toString('base64')}`);
  }
  const pages = await drawPages(page, await exportReport(page, agent));

  await page.setViewportSize({ width: 2 * PICTURE_WIDTH, height: PICTURE_WIDTH });
  await saveRow(page, 'app.png', screens, 24);
  await saveRow(page, 'report.png', pages, 4);
} finally {
  await browser.close();
  await demo.stop();
}
