import {
  createLabelSchema,
  createLabelSeries,
  createLabelSeriesSchema,
  suggestLabel,
} from '../../../src/domain/straps/labels';

function createStraps(...labels: string[]) {
  return labels.map(label => ({ id: label, label }));
}

describe('createLabelSeries', () => {
  test.each([
    ['Blue 09', ['Blue 09', 'Blue 10']],
    ['B001', ['B001', 'B002']],
    ['99', ['99', '100']],
    ['Blue', ['Blue 01', 'Blue 02']],
    ['Set 2 no. 5', ['Set 2 no. 5', 'Set 2 no. 6']],
  ])('counts up from "%s"', (firstLabel, expected) => {
    expect(createLabelSeries(firstLabel, 2, [])).toEqual(expected);
  });

  test('skips a label that is in use, in any letter case', () => {
    expect(createLabelSeries('Blue 01', 2, createStraps('BLUE 02'))).toEqual([
      'Blue 01',
      'Blue 03',
    ]);
  });
});

describe('suggestLabel', () => {
  test('continues the series of the last numbered strap', () => {
    expect(suggestLabel(createStraps('Red 04', 'Blue 07', 'Spare'))).toBe('Blue 08');
  });

  test('suggests nothing without a numbered label', () => {
    expect(suggestLabel(createStraps('Spare'))).toBeUndefined();
  });
});

describe('typed labels', () => {
  test('21 characters are rejected', () => {
    const { error } = createLabelSchema([]).safeParse('x'.repeat(21));

    expect(error?.issues[0]?.message).toBe('Label can have up to 20 characters');
  });

  test.each([
    [' ', "Label can't be blank"],
    ['Blue 07', 'Another strap has this label'],
    ['Sports hall cupboard', 'Shorten the label to leave room for its number'],
  ])('a series cannot start with "%s"', (text, expected) => {
    const { error } = createLabelSeriesSchema(createStraps('Blue 07'), 2).safeParse(text);

    expect(error?.issues[0]?.message).toBe(expected);
  });
});
