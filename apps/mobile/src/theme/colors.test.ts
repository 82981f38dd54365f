import { describe, expect, it } from 'vitest';
import { palettes } from './colors.ts';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map(pair => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

const TONES = ['accent', 'success', 'warning', 'danger', 'plan', 'muted'];
const PAIRS = [
  ...['text', ...TONES].flatMap(ink => ['page', 'card', 'input'].map(ground => [ink, ground])),
  ...TONES.flatMap(tone => [tone, 'text', 'muted'].map(ink => [ink, `${tone}Tint`])),
  ['onButton', 'button'],
  ['onHero', 'hero'],
  ['brandDeep', 'onHero'],
];

describe.each(Object.entries(palettes))('the %s palette', (_, colors) => {
  it('gives all text a contrast of 4.5', () => {
    const weak = PAIRS.filter(pair => {
      const levels = pair.map(name => luminance(colors[name]));
      return Math.max(...levels) / Math.min(...levels) < 4.5;
    });
    expect(weak).toEqual([]);
  });
});
