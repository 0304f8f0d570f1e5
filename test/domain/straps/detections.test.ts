import { applyDetections } from '../../../src/domain/straps/detections';
import type { StrapInventory } from '../../../src/domain/straps/strap';
import { HOUR_MS } from '../../../src/utils/time';

const LAST_SEEN_AT = '2027-01-08T10:00:00.000Z';
const NOW_MS = Date.parse(LAST_SEEN_AT);
const NAME = 'HRM 40213';

function createInventory(name?: string): StrapInventory {
  return {
    straps: [{ id: 'old', name, lastSeenAt: LAST_SEEN_AT }],
    assignments: [{ strapId: 'old', studentId: 'ana' }],
  };
}

describe('re-linking', () => {
  test.each(['HRM 40213', 'Polar H10 A1B2C3D4', 'HRM-Dual:512345', 'TICKR 9F2A'])(
    'the serial number in "%s" moves the assignment to the new identifier',
    name => {
      const { assignments } = applyDetections(createInventory(name), [{ id: 'new', name }], NOW_MS);

      expect(assignments).toEqual([{ strapId: 'new', studentId: 'ana' }]);
    },
  );

  test.each(['Polar H10', 'HRM-2800', 'Heart Rate Sensor', undefined])(
    'the name %p does not re-link',
    name => {
      const inventory = createInventory(name);

      expect(applyDetections(inventory, [{ id: 'new', name }], NOW_MS)).toBe(inventory);
    },
  );

  test('a name that another strap once had does not re-link', () => {
    const inventory = { straps: [{ id: 'old', name: NAME, hasSharedName: true }], assignments: [] };

    expect(applyDetections(inventory, [{ id: 'new', name: NAME }], NOW_MS)).toBe(inventory);
  });

  test('a name that two nearby straps share does not re-link', () => {
    const inventory = createInventory(NAME);
    const nearbyStraps = [
      { id: 'old', name: NAME },
      { id: 'new', name: NAME },
    ];

    expect(applyDetections(inventory, nearbyStraps, NOW_MS)).toBe(inventory);
  });

  test('a name that two known straps share does not re-link', () => {
    const inventory = createInventory(NAME);
    inventory.straps.push({ id: 'other', name: NAME });

    expect(applyDetections(inventory, [{ id: 'new', name: NAME }], NOW_MS)).toBe(inventory);
  });
});

describe('a known strap in range', () => {
  test('keeps lastSeenAt for an hour, which saves writes', () => {
    const inventory = createInventory(NAME);

    expect(applyDetections(inventory, [{ id: 'old' }], NOW_MS + HOUR_MS)).toBe(inventory);
  });

  test.each([
    [2, '2027-01-08T12:00:00.000Z'],
    [-2, '2027-01-08T08:00:00.000Z'],
  ])('updates lastSeenAt when the clock has moved by %d hours', (hours, expected) => {
    const { straps } = applyDetections(
      createInventory(NAME),
      [{ id: 'old' }],
      NOW_MS + hours * HOUR_MS,
    );

    expect(straps[0]?.lastSeenAt).toBe(expected);
  });

  test('gets its name from a later packet', () => {
    const { straps } = applyDetections(createInventory(), [{ id: 'old', name: NAME }], NOW_MS);

    expect(straps[0]?.name).toBe('HRM 40213');
  });
});
