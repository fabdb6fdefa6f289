import { fileURLToPath } from 'node:url';
import express from 'express';
import { markSvg } from '../../../../domain/mark.js';
import { palette } from '../../../../domain/palette.js';

const FOLDER = fileURLToPath(new URL('./public', import.meta.url));

const colourVariables = Object.entries(palette).map(([name, colour]) => `--${name}: ${colour};`);

/** The page that the app opens to sign in. It is static: its script reads the address and calls the API. */
export function signInPage() {
  return express
    .Router()
    .get('/', (request, response) => response.sendFile('index.html', { root: FOLDER }))
    .get('/palette.css', (request, response) => response.type('css').send(`:root { ${colourVariables.join(' ')} }`))
    .get('/mark.svg', (request, response) => response.type('svg').send(markSvg()))
    .use(express.static(FOLDER));
}
