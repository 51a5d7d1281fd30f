import { startDemo } from './demo-server';

/** Starts the demo for the whole run, unless E2E_URL names one that is already running. */
export default async function globalSetup() {
  if (process.env.E2E_URL) return undefined;
  const { url, stop } = await startDemo();
  process.env.E2E_URL = url;
  return stop;
}
