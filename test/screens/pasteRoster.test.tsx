import { screen } from '@testing-library/react-native';
import { doublePressButton, pressButton, pressByRole, typeText } from '../support/app';
import { createFirstClass, createStudentSeeds, renderClassDetail } from '../support/classDetail';
import { ANA, LEO, type StudentSeed } from '../support/seed';

const FIELD_LABEL = 'One student per line';
const LIST_WITH_INVALID_AGE = 'Ana Ruiz, 12\nLeo Park\nZed, 40';

async function pasteList(text: string) {
  await pressButton('Paste list');
  await typeText(FIELD_LABEL, text);
}

async function renderPreview(text: string, students: StudentSeed[] = []) {
  await renderClassDetail({ students });
  await pasteList(text);
}

describe('the preview', () => {
  test('acceptance 2: flags line 3 with its cause', async () => {
    await createFirstClass();

    await pasteList(LIST_WITH_INVALID_AGE);

    expect(screen.getByLabelText(/to fix/)).toHaveTextContent(/Line 3.*Age must be 5 to 19$/);
  });

  test('line numbers count blank lines', async () => {
    await renderPreview('\n\nRuiz, Ana, 12');

    expect(screen.getByLabelText('Line 3, ready: Ana Ruiz, age 12')).toBeOnTheScreen();
  });

  test('says how many title lines were skipped', async () => {
    await renderPreview('Hill School\nClass 7B\nName,Age\nAna Ruiz,12');

    expect(screen.getByText('Skipped 2 lines above the header row')).toBeOnTheScreen();
  });

  test('says which name got a suffix', async () => {
    await renderPreview('Ana Ruiz\nLeo Park', [ANA]);

    expect(screen.getByLabelText(/^Line 1/)).toHaveTextContent('Ana Ruiz 2New, numbered');
  });

  test('does not count a row that is no student as "to fix"', async () => {
    await renderPreview('Points Possible\nAna Ruiz');

    expect(screen.getByText('7B · 1 new')).toBeOnTheScreen();
  });

  test('refuses text above 100,000 characters', async () => {
    await renderPreview('a'.repeat(100_001));

    expect(screen.getByText(/more than 100,000 characters/)).toBeOnTheScreen();
  });
});

describe('correcting the table', () => {
  test('a chosen role outlasts another line of text', async () => {
    await renderPreview('Ruiz\tAna\nPark\tLeo');
    await pressButton('Column 1: First name');
    await pressByRole('radio', /^Last name/);

    await typeText(FIELD_LABEL, 'Ruiz\tAna\nPark\tLeo\nChen\tMia');

    expect(screen.getByLabelText('Line 3, ready: Mia Chen')).toBeOnTheScreen();
  });

  test('a corrected age makes its row ready', async () => {
    await renderPreview(LIST_WITH_INVALID_AGE);
    await pressButton(/^Line 3/);

    await typeText('Age', '14');
    await pressButton('Save');

    expect(screen.getByLabelText('Line 3, ready: Zed, age 14')).toBeOnTheScreen();
  });

  test('saving a flagged name unchanged confirms it', async () => {
    await renderPreview('Robert Lee (Bobby)');
    await pressButton(/^Line 1/);

    await pressButton('Save');

    expect(screen.getByLabelText('Line 1, ready: Robert Lee (Bobby)')).toBeOnTheScreen();
  });

  test('a row that starts unticked can be ticked', async () => {
    await renderPreview('Test Student');

    await pressByRole('checkbox', 'Import Test Student');

    expect(screen.getByRole('button', { name: 'Import 1 student' })).toBeEnabled();
  });

  test('an invalid age for everyone blocks the import', async () => {
    await renderPreview('Leo Park');

    await typeText('Age for everyone without one', '40');

    expect(screen.getByRole('button', { name: 'Import 1 student' })).toBeDisabled();
  });
});

describe('importing', () => {
  test('acceptance 2: adds the 2 valid students', async () => {
    await createFirstClass();
    await pasteList(LIST_WITH_INVALID_AGE);

    await pressButton('Import 2 students');
    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByText('2 students · no straps assigned')).toBeOnTheScreen();
    expect(screen.getByLabelText('Ana Ruiz, AR, Age 12, Observed')).toBeOnTheScreen();
    expect(screen.getByLabelText('Leo Park, LP, Observed')).toBeOnTheScreen();
  });

  test('is disabled without a valid line', async () => {
    await renderPreview('Zed, 40');

    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  });

  test('a double tap imports once', async () => {
    await renderPreview('Ana Ruiz\nLeo Park');

    await doublePressButton('Import 2 students');

    expect(screen.getByText('2 students · no straps assigned')).toBeOnTheScreen();
  });

  test('only the flagged line stays in the table', async () => {
    await renderPreview(LIST_WITH_INVALID_AGE);

    await pressButton('Import 2 students');

    expect(screen.getByLabelText(/^Line/)).toHaveTextContent(/^Zed/);
  });

  test('a toast counts the added students and the remaining lines', async () => {
    await renderPreview(LIST_WITH_INVALID_AGE);

    await pressButton('Import 2 students');

    expect(screen.getByText('Added 2 students. 1 line left to fix.')).toBeOnTheScreen();
  });

  test('a line that is corrected afterwards is imported without the others', async () => {
    await renderPreview(LIST_WITH_INVALID_AGE, [LEO]);
    await pressButton('Import 2 students');

    await typeText(FIELD_LABEL, LIST_WITH_INVALID_AGE.replace('40', '14'));
    await pressButton('Import 1 student');

    expect(screen.getByText('4 students · no straps assigned')).toBeOnTheScreen();
  });
});

describe('an updated register', () => {
  const renderRegister = () =>
    renderPreview('Pupil 1, 12\nPupil 2\nPupil 3', createStudentSeeds(4));

  test('lists the student whom it no longer has', async () => {
    await renderRegister();

    expect(screen.getByText('Not in this list, and kept in the class: Pupil 4')).toBeOnTheScreen();
  });

  test('saves a missing age', async () => {
    await renderRegister();

    await pressButton('Update 1 student');

    expect(screen.getByLabelText(/^Pupil 1,/)).toHaveTextContent(/Age 12/);
  });

  test('adds a ticked row as a namesake', async () => {
    await renderRegister();

    await pressByRole('checkbox', 'Import Pupil 2');

    expect(screen.getByText('7B · 1 new, 1 updated')).toBeOnTheScreen();
  });
});
