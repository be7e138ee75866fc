import {createGraphics} from '../../../dev/node/graphics';
import {
  createSignatureBackground,
  renderShapes,
  updateRendering,
} from '../../../src/drawing/render';
import {ARROW} from '../../support/records';

const CIRCLE = {...ARROW, kind: 'circle', color: 'blue'};

let background, previous;

beforeEach(async () => {
  background = createSignatureBackground((await createGraphics()).skia);
  previous = updateRendering(null, background, [ARROW]);
});

test.each([
  ['added', [ARROW, CIRCLE]],
  ['replaced', [CIRCLE]],
  ['removed', []],
])('after a shape is %s, the image equals a complete render', (_change, shapes) => {
  const {image} = updateRendering(previous, background, shapes);
  expect(image.encodeToBase64()).toBe(renderShapes(background, shapes).encodeToBase64());
});

test('unchanged shapes keep the previous rendering', () => {
  expect(updateRendering(previous, background, [ARROW])).toBe(previous);
});
