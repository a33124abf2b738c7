import { expect, test } from 'vitest';
import { textWidth, wrapText } from './textLayout';

test('Thai marks take no width', () => {
  expect(textWidth('ที่นี่')).toBe(textWidth('ทน'));
});

test('text breaks at spaces and hyphens where it can', () => {
  expect(wrapText('Alexandra Montgomery Bo', 10)).toEqual(['Alexandra', 'Montgomery Bo']);
  expect(wrapText('Montgomery-Delacroix', 10)).toEqual(['Montgomery-', 'Delacroix']);
  expect(wrapText('', 10)).toEqual(['']);
});

test.each(['W'.repeat(30), '髙'.repeat(30), 'เพ็ญศรีน้ำใจ'.repeat(3), '👍🏽'.repeat(9)])(
  '%s is wrapped whole, between characters as they are read',
  (name) => {
    const lines = wrapText(name, 6);
    expect(lines.join('')).toBe(name);
    expect(Math.max(...lines.map(textWidth))).toBeLessThanOrEqual(6);
    for (const line of lines) expect(line).not.toMatch(/^[\p{M}ำ\u{1F3FD}]|[เ-ไ]$/u);
  },
);
