// Redraws every picture of the emblem. Run `npm run icons` after changing it, and commit the results.
import { readFileSync, writeFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';
import { emblem } from './emblem.js';

const inApp = (file) => new URL(`../app/${file}`, import.meta.url);

// The theme imports React Native, which Node cannot load.
const theme = readFileSync(inApp('src/theme.js'), 'utf8');
const [navy, gold, white] = ['navy', 'gold', 'onNavy'].map((name) => theme.match(`\\b${name}: '(#\\w+)'`)[1]);

const coloured = { wood: gold, hats: white };
const plain = { wood: white, hats: white };

// Android may crop an adaptive icon to the middle 61%, and a browser may crop a web app's to 80%.
const PICTURES = [
  ['assets/icon.png', 1024, { ...coloured, square: navy, scale: 0.84 }],
  ['assets/adaptive-icon.png', 1024, { ...coloured, scale: 0.6 }],
  ['assets/monochrome-icon.png', 1024, { ...plain, scale: 0.6 }],
  ['assets/notification-icon.png', 96, plain],
  ['assets/splash-icon.png', 1024, coloured],
  ['assets/favicon.png', 96, { ...coloured, disc: navy }],
  ['assets/emblem.png', 384, { ...coloured, disc: navy }],
  ['public/icon-192.png', 192, { ...coloured, square: navy, scale: 0.8 }],
  ['public/icon-512.png', 512, { ...coloured, square: navy, scale: 0.8 }],
];

for (const [file, width, look] of PICTURES) {
  const options = { fitTo: { mode: 'width', value: width }, font: { loadSystemFonts: false } };
  writeFileSync(inApp(file), new Resvg(emblem(look), options).render().asPng());
}
