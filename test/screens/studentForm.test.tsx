import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceSeconds,
  doublePressButton,
  flushUpdates,
  pressButton,
  pressByRole,
  renderLiveBoard,
  typeText,
} from '../support/app';
import {
  createFirstClass,
  createStudentSeeds,
  openClassDetail,
  renderClassDetail,
} from '../support/classDetail';
import type { ClassSeed } from '../support/seed';

async function openAddDialog(seed?: ClassSeed) {
  await renderClassDetail(seed);
  await pressButton('Add student');
}

async function openEditDialog(seed?: ClassSeed) {
  const services = await renderClassDetail(seed);
  await pressButton(/^Ana Ruiz/);
  return services;
}

async function addStudent(name: string) {
  await typeText('Name', name);
  await pressButton('Add student');
}

describe('adding students', () => {
  test('acceptance 1: a new class with 3 students added by hand is listed as "7B · 3 students"', async () => {
    await createFirstClass();

    await pressButton('Add student');
    await addStudent('Ana Ruiz');
    await addStudent('Leo Park');
    await addStudent('Mia Chen');
    await pressButton('Done');
    await pressButton('Back');

    expect(screen.getByText('7B · 3 students')).toBeOnTheScreen();
  });

  test('the return key adds the student', async () => {
    await openAddDialog();
    await typeText('Name', 'Mia Chen');

    fireEvent(screen.getByLabelText('Name'), 'submitEditing');
    await flushUpdates();

    expect(screen.getByText('Added Mia Chen.')).toBeOnTheScreen();
  });

  test('the form is cleared for the next student', async () => {
    await openAddDialog();
    await typeText('Age', '13');

    await addStudent('Mia Chen');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Age')).toHaveDisplayValue('');
  });

  test('a double tap adds one student', async () => {
    await openAddDialog({ students: [] });
    await typeText('Name', 'Mia Chen');

    await doublePressButton('Add student');

    expect(screen.getByText('1 student · no straps assigned')).toBeOnTheScreen();
  });

  test('a duplicate name gets a suffix, and the dialog says so', async () => {
    await openAddDialog();

    await addStudent(' Ana  Ruiz');

    expect(screen.getByText('Added as Ana Ruiz 2, because that name is taken.')).toBeOnTheScreen();
  });

  test('the automatic max HR follows the typed age', async () => {
    await openAddDialog();

    await typeText('Age', '15');

    expect(screen.getByLabelText('Max HR')).toHaveProp('placeholder', '198');
  });

  test.each([
    ['Name', ' ', "Name can't be blank"],
    ['Age', '20', 'Age must be a whole number from 5 to 19'],
    ['Max HR', '139', 'Max HR must be a whole number from 140 to 230'],
    ['Initials', 'MIAC', 'Initials can have up to 3 characters'],
  ])('%s "%s" is rejected with its cause', async (label, text, expectedMessage) => {
    await openAddDialog();
    await typeText('Name', 'Mia Chen');

    await typeText(label, text);
    await pressButton('Add student');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('the limit replaces the form after the 60th student', async () => {
    await openAddDialog({ students: createStudentSeeds(59) });

    await addStudent('Mia Chen');

    expect(
      screen.getByText('Added Mia Chen. A class can have up to 60 students.'),
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen();
  });
});

describe('editing a student', () => {
  async function saveField(label: string, text: string) {
    await typeText(label, text);
    await pressButton('Save');
  }

  test('derived initials follow a new name', async () => {
    await openEditDialog();

    await saveField('Name', 'Ana Silva');

    expect(screen.getByLabelText('Ana Silva, AS, Age 12, Blue 07')).toBeOnTheScreen();
  });

  test('typed initials are kept with a new name', async () => {
    await openEditDialog({ students: [{ displayName: 'Ana Ruiz', initials: 'Ani' }] });

    await saveField('Name', 'Ana Silva');

    expect(screen.getByLabelText(/^Ana Silva, Ani,/)).toBeOnTheScreen();
  });

  test('a cleared age is removed', async () => {
    await openEditDialog();

    await saveField('Age', '');

    expect(screen.getByLabelText('Ana Ruiz, AR, Blue 07')).toBeOnTheScreen();
  });

  test('a max HR of 170 makes 150 bpm zone 5 in the next lesson', async () => {
    await openEditDialog();

    await saveField('Max HR', '170');
    await pressButton('Start lesson');
    await advanceSeconds(2);

    expect(screen.getByRole('button', { name: /^Ana Ruiz/ })).toHaveTextContent(/Max/);
  });

  test("a classmate's name shows its suffix before saving", async () => {
    await openEditDialog();

    await typeText('Name', 'Leo Park');

    expect(
      screen.getByText('That name is taken, so this student will be Leo Park 2.'),
    ).toBeOnTheScreen();
  });

  test('the strap can be removed', async () => {
    await openEditDialog();

    await pressButton('Change strap');
    await pressByRole('radio', /^No strap/);

    expect(screen.getByLabelText('Ana Ruiz, AR, Age 12, Observed')).toBeOnTheScreen();
  });

  test('"Lesson history" opens the history of that student', async () => {
    await openEditDialog();

    await pressButton('Lesson history');

    expect(screen.getByRole('heading', { name: 'Ana Ruiz' })).toBeOnTheScreen();
  });

  test('"Lesson history" asks before typed text is lost', async () => {
    await openEditDialog();
    await typeText('Age', '13');

    await pressButton('Lesson history');

    expect(screen.getByText('Discard what you entered?')).toBeOnTheScreen();
  });
});

describe('deleting a student', () => {
  test('the name and the strap assignment are removed from storage', async () => {
    const { storage } = await openEditDialog();

    await pressButton('Delete');
    await pressButton('Delete student');

    expect(storage.values.get('students')).not.toContain('Ana Ruiz');
    expect(storage.values.get('assignments')).toBe('[]');
  });

  test('cancelling returns to the form with its typed text', async () => {
    await openEditDialog();
    await typeText('Age', '13');

    await pressButton('Delete');
    await pressButton('Cancel');

    expect(screen.getByLabelText('Age')).toHaveDisplayValue('13');
  });

  test("is refused with a reason during the class's lesson", async () => {
    await renderLiveBoard();
    await pressButton('Back to classes');
    await openClassDetail();

    await pressButton(/^Ana Ruiz/);

    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
    expect(
      screen.getByText(/^End the running lesson before you delete this student/),
    ).toBeOnTheScreen();
  });
});
