import fc from 'fast-check';

import { convertHtmlToCardText } from './convert-html-to-card-text';

test.each([
  ['collapses the whitespace of plain text', ' a \n b ', 'a b'],
  ['decodes entities', 'a&nbsp;&lt;&nbsp;b &amp; c', 'a < b & c'],
  ['keeps a comparison that is no tag', 'pH < 7 and K > 5', 'pH < 7 and K > 5'],
  ['keeps a word whole across inline elements', 'mito<b>chon</b>dria <i>x</i>', 'mitochondria x'],
  ['breaks the line at <br>', 'a<br>b', 'a\nb'],
  ['keeps at most one blank line', 'a<br><br><br><br>b', 'a\n\nb'],
  ['puts nested blocks on one line each', '<div><div>a</div></div> <div>b</div>', 'a\nb'],
  ['reads an empty block as a blank line', '<div>a</div><div><br></div><div>b</div>', 'a\n\nb'],
  ['separates paragraphs by a blank line', '<p>a</p><p>b</p>', 'a\n\nb'],
  ['marks list items with bullets', 'x<ul><li>a</li><li><p>b</p></li></ul>', 'x\n• a\n• b'],
  ['numbers a list from its start', '<ol start="3"><li>a<li>b</ol>', '3. a\n4. b'],
  [
    'indents a nested list',
    '<ol><li>a<ul><li>b</li></ul></li><li>c</li></ol>',
    '1. a\n  • b\n2. c',
  ],
  [
    'puts each table row on a line',
    '<table><tr><th></th><th>Na</th><th>K</th></tr><tr><td>mM</td><td>140</td><td>4</td></tr></table>',
    '– | Na | K\nmM | 140 | 4',
  ],
  ['stacks the cells of a layout table', '<table><tr><td>a<br>b<td>c</table>', 'a\nb\nc'],
  ['keeps the indentation of code', '<pre>if x:\n    <b>y</b>()\n</pre>z', 'if x:\n    y()\nz'],
  ['keeps indentation by no-break spaces', 'if x:<br>&nbsp; &nbsp; y()', 'if x:\n    y()'],
  ['converts superscripts and subscripts', 'SO<sub>4</sub><sup>2-</sup> ion', 'SO₄²⁻ ion'],
  ['keeps a cloze mark inside a superscript', '{{c1::Ca<sup>2+}}</sup>', '{{c1::Ca²⁺}}'],
  ['writes ruby as furigana', '<ruby>食<rp>(</rp><rt>た</rt><rp>)</rp></ruby>べる', '食[た]べる'],
  ['drops scripts', 'a<script>if (1 < 2) alert("b")</script>', 'a'],
  ['drops styles', '<style>.card { color: red }</style>a', 'a'],
  ['drops comments', 'a<!-- b -->', 'a'],
  ['drops hidden elements', 'a<div style="display: none">b<br></div>c', 'ac'],
])('%s', (_behavior, html, expected) => {
  expect(convertHtmlToCardText(html).text).toBe(expected);
});

test('lists images in order', () => {
  const { imageNames } = convertHtmlToCardText('<img src="a&amp;b.png"><IMG SRC=c.jpg>');

  expect(imageNames).toEqual(['a&b.png', 'c.jpg']);
});

test('moves a sound mark from the text to the sounds', () => {
  expect(convertHtmlToCardText('adiós [sound:a&amp;b.mp3]')).toEqual({
    text: 'adiós',
    imageNames: [],
    soundNames: ['a&b.mp3'],
  });
});

test('lists the source of an audio element', () => {
  const { soundNames } = convertHtmlToCardText('<audio><source src="a.ogg"></audio>');

  expect(soundNames).toEqual(['a.ogg']);
});

test('converts 20,000 unclosed elements', () => {
  expect(convertHtmlToCardText(`${'<div>'.repeat(20_000)}a`).text).toBe('a');
});

test('keeps every word among any sequence of visible tags', () => {
  const tagName = fc.constantFrom(...'div p b ul ol li table tr td pre br ruby rt'.split(' '));
  const token = fc.oneof(
    tagName.map((name) => `<${name}>`),
    tagName.map((name) => `</${name}>`),
    fc.constant('word'),
  );

  fc.assert(
    fc.property(fc.array(token, { maxLength: 40, size: 'max' }), (tokens) => {
      const { text } = convertHtmlToCardText(tokens.join(''));

      expect(text.match(/word/g) ?? []).toEqual(tokens.filter((value) => value === 'word'));
    }),
    { seed: 13, numRuns: 500 },
  );
});

test.each([
  ' <b>one </b> <i> two</i> ',
  '<br>one<br><br><br>two<br>',
  'one<div>two<br></div><br><div>&nbsp;&nbsp;three</div> four',
  'one<br>&nbsp;&nbsp;two &amp;lt; &lt;b&gt;',
])('converts %j as it does inside another element', (html) => {
  expect(convertHtmlToCardText(html)).toEqual(convertHtmlToCardText(`<span>${html}</span>`));
});
