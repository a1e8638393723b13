import { applyDrag, resizeBox, startDrag } from './occlusion-boxes';

const BOX = { variant: 1, x: 0.25, y: 0.25, width: 0.25, height: 0.25 };

function dragFrom(point, distance) {
  const context = {
    boxes: [BOX],
    selectedIndex: 0,
    handleRadius: { x: 0.2, y: 0.2 },
    newVariant: 2,
  };
  return applyDrag(startDrag(point, context), distance);
}

test('draws a new box in any direction', () => {
  expect(dragFrom({ x: 1, y: 1 }, { x: -0.25, y: -0.5 })).toEqual({
    variant: 2,
    x: 0.75,
    y: 0.5,
    width: 0.25,
    height: 0.5,
  });
});

test('moves a small box from its middle', () => {
  expect(dragFrom({ x: 0.375, y: 0.375 }, { x: 0.25, y: 0 })).toEqual({ ...BOX, x: 0.5 });
});

test('stops a moved box at the edge of the image', () => {
  expect(dragFrom({ x: 0.375, y: 0.375 }, { x: 2, y: -2 })).toEqual({ ...BOX, x: 0.75, y: 0 });
});

test('resizes the selected box from a corner', () => {
  expect(dragFrom({ x: 0.55, y: 0.55 }, { x: 0.25, y: 0 })).toEqual({ ...BOX, width: 0.5 });
});

test('keeps a minimum size', () => {
  expect(resizeBox(BOX, { x: -1, y: 0 }).width).toBe(0.01);
});
