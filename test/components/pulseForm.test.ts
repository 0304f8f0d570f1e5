import {
  createPulseForm,
  getPulseEntries,
  reducePulseForm,
  type PulseFormAction,
} from '../../src/components/session/PulseCheck/pulseForm';

const DELETE: PulseFormAction = { type: 'deleteDigit' };
const NEXT: PulseFormAction = { type: 'selectNextRow' };
const SIGNAL: PulseFormAction = { type: 'signalZone', zone: 3 };

function typeDigits(digits: string): PulseFormAction[] {
  return Array.from(digits, digit => ({ type: 'typeDigit', digit }));
}

function selectRow(index: number): PulseFormAction {
  return { type: 'selectRow', index };
}

function createBlankForm(strappedName?: string) {
  return createPulseForm(
    ['Ana', 'Leo', 'Mia'].map(name => ({
      studentId: name,
      displayName: name,
      maxHr: 200,
      hasStrapReading: name === strappedName,
    })),
  );
}

function applyActions(...actions: (PulseFormAction | PulseFormAction[])[]) {
  return actions.flat().reduce(reducePulseForm, createBlankForm());
}

describe('the selection', () => {
  test('starts at the first student without a strap reading', () => {
    expect(createBlankForm('Ana').selectedIndex).toBe(1);
  });

  test('skips a student with a strap reading', () => {
    expect(reducePulseForm(createBlankForm('Leo'), SIGNAL).selectedIndex).toBe(2);
  });

  test('stays after one digit', () => {
    expect(applyActions(typeDigits('7')).selectedIndex).toBe(0);
  });

  test('advances after two digits', () => {
    expect(applyActions(typeDigits('60')).selectedIndex).toBe(1);
  });

  test.each([
    ['09', 1],
    ['10', 0],
    ['22', 0],
    ['23', 1],
  ])('after "%s" is at index %i, since 10 to 22 can start a bpm', (digits, expectedIndex) => {
    expect(applyActions(typeDigits(digits)).selectedIndex).toBe(expectedIndex);
  });

  test('skips a student with a strap reading on Next', () => {
    const form = [...typeDigits('18'), NEXT].reduce(reducePulseForm, createBlankForm('Leo'));

    expect(form.selectedIndex).toBe(2);
  });

  test('returns on Delete to the row just typed, past a student with a strap reading', () => {
    const form = [...typeDigits('30'), DELETE].reduce(reducePulseForm, createBlankForm('Leo'));

    expect(form.selectedIndex).toBe(0);
  });

  test('advances after a signalled zone', () => {
    expect(applyActions(SIGNAL).selectedIndex).toBe(1);
  });

  test('stays on a rejected count', () => {
    expect(applyActions(typeDigits('61')).selectedIndex).toBe(0);
  });

  test('skips rows that have an entry', () => {
    expect(applyActions(NEXT, SIGNAL, selectRow(0), SIGNAL).selectedIndex).toBe(2);
  });

  test('wraps around to a row that was left blank', () => {
    expect(applyActions(SIGNAL, NEXT, SIGNAL).selectedIndex).toBe(1);
  });

  test('stays on the last entry of a full form', () => {
    expect(applyActions(SIGNAL, SIGNAL, SIGNAL).selectedIndex).toBe(2);
  });

  test('wraps around on Next from the last row', () => {
    expect(applyActions(selectRow(2), NEXT).selectedIndex).toBe(0);
  });

  test('moves back on Delete from a blank row', () => {
    expect(applyActions(SIGNAL, SIGNAL, DELETE).selectedIndex).toBe(1);
  });

  test('stays on Delete from a blank first row', () => {
    expect(applyActions(DELETE).selectedIndex).toBe(0);
  });
});

describe('an entry', () => {
  function getFirstEntry(...actions: Parameters<typeof applyActions>) {
    return applyActions(...actions).rows[0]?.entry;
  }

  test('keeps a single digit after Next', () => {
    expect(getFirstEntry(typeDigits('9'), NEXT)).toEqual({ kind: 'count', digits: '9' });
  });

  test('is replaced by typing after its row is selected again', () => {
    const entry = getFirstEntry(typeDigits('3'), NEXT, selectRow(0), typeDigits('28'));

    expect(entry).toEqual({ kind: 'count', digits: '28' });
  });

  test('ignores digits after a rejection', () => {
    expect(getFirstEntry(typeDigits('703'))).toEqual({ kind: 'count', digits: '70' });
  });

  test('takes all three digits of a bpm', () => {
    expect(getPulseEntries(applyActions(typeDigits('140')).rows)).toEqual({
      Ana: { kind: 'count', digits: '140' },
    });
  });

  test('is blank after a rejected count is deleted', () => {
    expect(getFirstEntry(typeDigits('140'), DELETE)).toEqual({ kind: 'blank' });
  });

  test('is replaced by a signalled zone', () => {
    expect(getFirstEntry(typeDigits('70'), SIGNAL)).toEqual({ kind: 'signal', zone: 3 });
  });

  test('has its last digit corrected by Delete twice from the next row', () => {
    const entry = getFirstEntry(typeDigits('38'), DELETE, DELETE, typeDigits('2'));

    expect(entry).toEqual({ kind: 'count', digits: '32' });
  });

  test('is blank after its only digit is deleted', () => {
    expect(getFirstEntry(typeDigits('3'), DELETE)).toEqual({ kind: 'blank' });
  });

  test('is blank after its signalled zone is deleted', () => {
    expect(getFirstEntry(SIGNAL, selectRow(0), DELETE)).toEqual({ kind: 'blank' });
  });
});
