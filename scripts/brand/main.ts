import sharp from 'sharp';
import { starPath } from '../../src/ui/art/star-path';
import { art } from '../../src/ui/theme/palettes';
import { fromRoot } from '../lib/paths';

// The mark: stages of a road, leading to the Kaaba, inside an eight-point star.
const MARK = `
  <path d="${starPath(512, 512, 400)}" fill="#065F46" stroke="${art.gold}" stroke-width="22" stroke-linejoin="round"/>
  <path d="M382 356 512 398V590L382 542Z" fill="${art.kiswahShade}"/>
  <path d="M642 356 512 398V590L642 542Z" fill="${art.kiswah}"/>
  <path d="M382 356 512 318 642 356 512 398Z" fill="${art.marble}"/>
  <path d="M382 394 512 437 642 394V422L512 466 382 422Z" fill="${art.gold}"/>
  <g fill="${art.goldLight}"><circle cx="512" cy="634" r="13"/><circle cx="512" cy="690" r="19"/><circle cx="512" cy="762" r="26"/></g>`;

const PICTURES = {
  icon: { side: 1024, body: `<rect width="1024" height="1024" fill="#0B241E"/>${MARK}` },
  // Android masks all but the middle two thirds.
  mark: { side: 1024, body: `<g transform="translate(128 128) scale(.75)">${MARK}</g>` },
  notification: {
    side: 96,
    body: `<path fill="#fff" fill-rule="evenodd" d="${starPath(512, 512, 500)}M362 362H662V662H362Z"/>`,
  },
};

for (const [name, { side, body }] of Object.entries(PICTURES)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${body}</svg>`;
  void sharp(Buffer.from(svg))
    .resize(side)
    .png({ palette: true })
    .toFile(fromRoot('assets/brand', `${name}.png`));
}
