import { assignColumnRole } from './table-columns';

const TABLE = {
  hasHeader: true,
  columnLabels: ['Level', 'Word', 'Meaning'],
  columns: { frontIndex: 0, backIndexes: [1, 2], topicIndex: null },
};

test.each([
  [1, 'front', { frontIndex: 1, backIndexes: [0, 2], topicIndex: null }],
  [0, 'topic', { frontIndex: 1, backIndexes: [2], topicIndex: 0 }],
  [2, 'unused', { frontIndex: 0, backIndexes: [1], topicIndex: null }],
])('keeps one front when column %i becomes %s', (columnIndex, role, expectedColumns) => {
  expect(assignColumnRole(TABLE, columnIndex, role)).toEqual(expectedColumns);
});
