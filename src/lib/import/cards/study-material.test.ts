import { listCards, listFronts, parseLongOutline } from '../../../../test/support/long-outline';

describe('a line that is no study material', () => {
  test.each([
    ['a course field', 'Lecturer: Dr Lee'],
    ['a named link', '- Calls - https://example.org/calls'],
    ['a link to another page', '← [Back to the index](../index.md)'],
    ['a placeholder', '- Wingspan: TODO'],
    ['a definition that is left open', '- Wingspan: ...'],
    ['only the marks of a question', 'Wingspan: (2 marks)'],
    ['the footer of an editor', 'Written with StackEdit.'],
    ['a caption', 'Figure 2: A wing'],
    ['a remark about a picture', 'See the diagram below.'],
    ['a description of a table', 'The table below summarizes their prey.'],
    ['a reminder to add a picture', '- insert screenshot'],
    ['a citation mark', '[4]'],
    ['a reading', 'Reading: Lee, Chapter 8'],
    ['an entry of a table of contents', 'Wings . . . . . . . . 14'],
  ])('is reported if it is %s', (_name, line) => {
    expect(parseLongOutline(`# Owls\nOwls hunt at night.\n\n${line}`)).toEqual({
      cards: [['', 'Owls', 'Owls hunt at night.']],
      skippedTexts: [line],
    });
  });

  test.each([
    ['an announcement', '# Announcements', 'The room has changed.'],
    ['course administration', '# Owls', 'The midterm is closed book.'],
    ['a list of tasks', '# Owls', '- Describe a wing\n- Explain silent flight'],
    ['a checklist', '# Plan', '- [ ] Buy a field guide\n- [ ] Visit the barn'],
    ['a ticked checklist', '# Plan', '- [x] Buy a field guide\n- [x] Visit the barn'],
    ['the contents of the page', '# Contents', '1. Wings\n2. Talons'],
    ['contents with a subtitle', '# Contents', '- Wings\n- Case study: Owls'],
    ['the score bands of a quiz', '# Score yourself', '- 18–20: ready\n- Below 18: read again'],
    ['the weights of a course', '# Grading', '- 40% for two projects\n- 60% for the final'],
    ['a transition sentence', '# Owls', 'Let’s take a look at how owls fly.'],
    ['a list of sources', '# Sources', '1. Owls\n- Author: Ann Lee'],
    ['the directions of an exam', '# Instructions', '- Answer all questions\n- Timing: one hour'],
  ])('gives no card if it is %s', (_name, heading, text) => {
    expect(parseLongOutline(`${heading}\n${text}`)).toEqual({
      cards: [],
      skippedTexts: text.split('\n'),
    });
  });

  test('is reported if it is the byline of a title', () => {
    expect(parseLongOutline('# Owls\nAnn Lee\n## Diet\nVoles').skippedTexts).toEqual(['Ann Lee']);
  });

  test('gives no card if it is a dated course code', () => {
    expect(parseLongOutline('**BIO 241 |** Feb 28, 2019').cards).toEqual([]);
  });

  test('is reported if it is a row that labels the rows below it', () => {
    const table = '| Owl | Call |\n|-|-|\n| Europe | |\n| Tawny | Hoot |';

    expect(parseLongOutline(`# Calls\n${table}`).skippedTexts).toEqual(['| Europe | |']);
  });

  test('is reported if it is a page number', () => {
    expect(parseLongOutline('# Owls\nOwls hunt.\n\n14\n\nOwls nest.').skippedTexts).toEqual(['14']);
  });

  test('gives no card if it is a whole program', () => {
    expect(listCards(`# Counter\n\`\`\`c\n${'count += 1;\n'.repeat(70)}\`\`\``)).toEqual([]);
  });

  test('is reported if it is a field beside an e-mail address', () => {
    expect(parseLongOutline('# Owls\nNotes: ann@example.org\nRoom: B12').cards).toEqual([]);
  });

  test('is reported if it is a Dataview field', () => {
    expect(parseLongOutline('progress:: started').skippedTexts).toEqual(['progress:: started']);
  });

  test('is not the grading of a tumour', () => {
    expect(listFronts('# Grading\n- Low grade: under 5% of cells divide')).toEqual(['Low grade']);
  });

  test('is reported if it is a row of a statistical table', () => {
    const row = '| 0.800 | 0.900 | 0.950 | 4 |';
    const text = `# Critical values\n| 0.1 | 0.05 | 0.025 | n |\n|-|-|-|-|\n${row}`;

    expect(parseLongOutline(text)).toEqual({ cards: [], skippedTexts: [row] });
  });

  test('is not the author of a work', () => {
    expect(listFronts('# The Birds\n- Author: Aristophanes\n- Date: 414 BC')).toEqual([
      'Author',
      'Date',
    ]);
  });
});

describe('a missing picture', () => {
  test.each([
    ['in its line', '- Wing shapes: ![](wings.png)'],
    ['above it', '- It looks like this\n\n![](wings.png)'],
  ])('takes the remark %s with it', (_name, text) => {
    expect(listCards(`# Owls\n- Hunt at night\n${text}`)).toEqual([['', 'Owls', 'Hunt at night']]);
  });

  test('leaves a fact above it', () => {
    expect(listCards('# Owls\n- Have broad wings\n![](wings.png)')).toEqual([
      ['', 'Owls', 'Have broad wings'],
    ]);
  });

  test('gives no card where it was a word of most points', () => {
    expect(listCards('# Lift\n- Lift grows with ![](v.png) and falls with ![](h.png).')).toEqual(
      [],
    );
  });
});

describe('a heading', () => {
  test.each([
    ['its own text', 'Owls'],
    ['a placeholder', 'TODO'],
    ['a remark about the notes', 'Last time we looked at their ears.'],
    ['an announcement of its sections', 'There are several kinds of owl.\n## Barn owls\nAre pale.'],
  ])('gives no card if its back is only %s', (_name, text) => {
    expect(listFronts(`# Owls\n${text}`)).not.toContain('Owls');
  });

  test('gives a card if its back is one short fact', () => {
    expect(listFronts('# Owls\nBirds of the night.\n## Barn owls\nAre pale.')).toContain('Owls');
  });
});

describe('a table', () => {
  test.each([
    ['measurements', '## Results\n| Height | Run 1 | Run 2 |\n|-|-|-|\n| 0.1 | 148 ms | 154 ms |'],
    ['a checklist', '| Done | Topic |\n|-|-|\n| ☐ | Wings |'],
    ['course data', '| Course | Year | Room | Lecturer |\n|-|-|-|-|\n| Birds | 2 | B12 | Dr Lee |'],
  ])('gives no cards if it holds %s', (_name, table) => {
    expect(listCards(`# Owls\n${table}`)).toEqual([]);
  });

  test('gives the terms under the heading of an example', () => {
    expect(listFronts('# Example words\n| Spanish | English |\n|-|-|\n| búho | owl |')).toEqual([
      'búho',
    ]);
  });
});
