import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { distanceM } from '../../domain/geo.js';
import { sum } from '../../domain/lists.js';
import { fitted, fromFrame, scaleBar, toFrame, zoomed } from '../../src/components/map/camera.js';
import { layOutPins } from '../../src/components/map/pinLayout.js';

const FRAME = { width: 350, height: 260 };
const at = (lat, lng) => ({ lat, lng });
const PLACES = {
  'a city': [at(53.8, -1.55), at(53.85, -1.4)],
  'the date line': [at(-16.8, 179.9), at(-16.7, -179.9)],
  'the far north': [at(78.2, 15.6), at(78.3, 15.5)],
  'one point': [at(0, 0)],
};

for (const [place, points] of Object.entries(PLACES)) {
  test(`the map shows all of ${place} from close by, and its scale bar is true`, () => {
    const camera = fitted(FRAME, points);
    for (const { x, y } of points.map((point) => toFrame(camera, FRAME, point))) {
      assert.ok(x > 30 && x < FRAME.width - 30 && y > 30 && y < FRAME.height - 30);
    }
    const { metres, pixels } = scaleBar(camera);
    const ends = [0, pixels].map((x) => fromFrame(camera, FRAME, { x, y: FRAME.height / 2 }));
    assert.ok(Math.abs(distanceM(...ends) / metres - 1) < 0.01);
    assert.match(String(metres), /^[125]0{2,4}$/);
  });
}

test('zooming leaves what is under the pointer where it is', () => {
  const points = PLACES['a city'];
  const camera = fitted(FRAME, points);
  const before = toFrame(camera, FRAME, points[0]);
  const after = toFrame(zoomed(camera, FRAME, 8, before), FRAME, points[0]);
  assert.ok(Math.hypot(after.x - before.x, after.y - before.y) < 0.001);
});

test('every pin is shown or counted, and no label covers another or a pin', () => {
  const spot = fc.record({ x: fc.nat(FRAME.width), y: fc.nat(FRAME.height), pin: fc.record({ label: fc.string() }) });
  const holds = (box, x, y) => x > box.left && x < box.left + box.width && y > box.top && y < box.top + box.height;
  const property = fc.property(fc.array(spot, { maxLength: 80, size: 'max' }), (spots) => {
    const groups = layOutPins(spots, FRAME, { spread: false });
    assert.equal(sum(groups.map(({ hidden }) => 1 + hidden.length)), spots.length);
    const boxes = groups.flatMap(({ labelBox }) => labelBox ?? []);
    for (const box of boxes) {
      assert.ok(!groups.some(({ x, y }) => holds(box, x, y)));
      assert.ok(!boxes.some((other) => other !== box && holds(box, other.left + 1, other.top + other.height / 2)));
    }
  });
  fc.assert(property, { seed: 8 });
});

test('pins at the very same place move apart at the closest zoom', () => {
  const spots = ['A', 'B', 'C'].map((label) => ({ x: 170, y: 130, pin: { label } }));
  const groups = layOutPins(spots, FRAME, { spread: true });
  assert.equal(new Set(groups.filter(({ labelBox }) => labelBox).map(({ x }) => x)).size, 3);
});
