import { expect, test } from 'vitest';

import { ClipTokenizer } from './clip-tokenizer';

// The merges have ids 512 to 514, start-of-text has 515 and end-of-text has 516.
const tokenizer = new ClipTokenizer(['#version', 'a t</w>', 'c a', 'c at</w>'].join('\n'));

test('applies merges in order of priority', () => {
  expect(tokenizer.encodeText('cat')).toEqual([515, 514, 516]);
});

test('gives a letter a different id at the end of a word', () => {
  expect(tokenizer.encodeText('aa')).toEqual([515, 64, 320, 516]);
});

test('ignores case and splits punctuation from words', () => {
  expect(tokenizer.encodeText('A CAT.')).toEqual([515, 320, 514, 269, 516]);
});

test('rejects text that is not printable ASCII', () => {
  expect(() => tokenizer.encodeText('crêpe')).toThrow('printable ASCII');
});
