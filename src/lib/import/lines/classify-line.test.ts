import { convertLineToCardText } from './classify-line';

test.each([
  ['- ***bold italic*** and _italic_', 'bold italic and italic'],
  ['**3. ==Bold== item**', 'Bold item'],
  ['see [[Birds#Owls]] and [[Birds|them]]', 'see Owls and them'],
  ['4 × 10<sup>9</sup>/L of H<sub>2</sub>O', '4 × 10⁹/L of H₂O'],
  ['<span style="color: red">red</span> &rarr; stop', 'red → stop'],
  ['\\*star\\* \\$5 \\<b\\> &#91;1&#93;', '*star* $5 <b> [1]'],
  ['1\\. no item', '1. no item'],
  ['`**kwargs` and $a_1 * b_1 * c$', '**kwargs and \\(a_1 * b_1 * c\\)'],
  ['Owls hunt.\\', 'Owls hunt.'],
  ['2^n+1^ of H~2~O', '2ⁿ⁺¹ of H₂O'],
  ['$\\pi r $ wide', '\\(\\pi r\\) wide'],
  ['>>- quoted twice', 'quoted twice'],
  ['hunts __early__', 'hunts early'],
  ['==v = d/t==', 'v = d/t'],
  ['[wings](Barn%20owls)', 'wings'],
  ['#Barn owls', 'Barn owls'],
  ['___barn owls___ hoot', 'barn owls hoot'],
  ['$$x^2$$', '\\[x^2\\]'],
  ['$$1 \\text{ if $x$ is odd}$$', '\\[1 \\text{ if $x$ is odd}\\]'],
  ['> [!Barn owls]', 'Barn owls'],
  ['* > [!note] Barn owls', 'Barn owls'],
  ['* > [!Barn owls]', 'Barn owls'],
  ['- > Owls hunt', 'Owls hunt'],
  ['- > 5 eggs', '> 5 eggs'],
  ['## • Barn owls', 'Barn owls'],
  ['$O($height$) = h$', '\\(O(\\)height\\() = h\\)'],
  ['## Barn owls :owl:', 'Barn owls'],
  ['$$1 \\text{ if $x$ or $y$ is odd}$$', '\\[1 \\text{ if $x$ or $y$ is odd}\\]'],
  ['$$\\Huge x^2$$ and $\\large y$', '\\[x^2\\] and \\(y\\)'],
  ['four toes[cite: 1, 2].', 'four toes.'],
  ['<ol><li>Listen</li> <li>Dive</li></ol>', 'Listen\nDive'],
  ['~~five~~ four toes[^1]', 'four toes'],
])('converts %s', (source, expectedText) => {
  expect(convertLineToCardText(source)).toBe(expectedText);
});

test.each([
  '2*3*4',
  'x^2+y^2',
  '5~10~15',
  'a == b == c',
  'snake_case_name',
  '$5-$10',
  '> 100 bpm',
  '__init__ and __missing__(key) and x.__mro__',
  '#Owls #exam',
  '>> 2 shifts right',
  '$HOME\\bin and $PATH',
  'the <div> element',
  'grid[0](x)',
  '-ing',
  'fill in ____ and ____',
])('leaves %s unchanged', (source) => {
  expect(convertLineToCardText(source)).toBe(source);
});
