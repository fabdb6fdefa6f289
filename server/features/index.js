import { existsSync, readdirSync } from 'node:fs';

const routeFiles = readdirSync(new URL('.', import.meta.url))
  .sort()
  .map((feature) => new URL(`./${feature}/routes.js`, import.meta.url))
  .filter(existsSync);

// Each feature's routes.js exports its `endpoints`, and `onStart(ctx)` if it has work to do before the first request.
const features = await Promise.all(routeFiles.map((file) => import(file)));

export const endpoints = features.flatMap((feature) => feature.endpoints);

export async function startFeatures(ctx) {
  for (const feature of features) await feature.onStart?.(ctx);
}
