import { updateStrapList } from '../../../src/domain/straps/strapList';

test('straps that are detected together are listed by name', () => {
  const nearbyStraps = [
    { id: 'a', name: 'HRM 10' },
    { id: 'b', name: 'HRM 9' },
  ];

  expect(updateStrapList([], [], nearbyStraps).map(strap => strap.id)).toEqual(['b', 'a']);
});

test('a labelled strap moves above those without a label', () => {
  const listedStraps = [{ id: 'a', name: 'Armband' }, { id: 'b' }];

  const straps = updateStrapList(listedStraps, [{ id: 'b', label: 'Red 01' }], []);

  expect(straps.map(strap => strap.id)).toEqual(['b', 'a']);
});

test('a name from a later packet is shown without moving the strap', () => {
  const listedStraps = [{ id: 'a' }, { id: 'b', name: 'HRM 1' }];

  const straps = updateStrapList(listedStraps, [], [{ id: 'a', name: 'HRM 2' }]);

  expect(straps.map(strap => strap.name)).toEqual(['HRM 2', 'HRM 1']);
});
