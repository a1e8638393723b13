import { runSteps, scaleSteps, visitBatches } from './steps';

function* countToTwo() {
  yield 0.5;
  return 2;
}

test('passes the remainder as the last batch', () => {
  const batchSizes = [];

  runSteps(visitBatches(Array(600).fill(0), (batch) => batchSizes.push(batch.length)));

  expect(batchSizes).toEqual([250, 250, 100]);
});

test('pauses before each batch', () => {
  expect([...visitBatches(Array(1000).fill(0), () => {})]).toEqual([0, 0.25, 0.5, 0.75]);
});

test('scales the progress of a phase', () => {
  expect([...scaleSteps(countToTwo(), 0.5, 1)]).toEqual([0.75]);
});

test('keeps the result of a phase', () => {
  expect(runSteps(scaleSteps(countToTwo(), 0.5, 1))).toBe(2);
});
