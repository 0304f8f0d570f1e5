import { screen } from '@testing-library/react-native';
import { doublePressButton, pressButton, typeText } from '../support/app';
import { createFirstClass, createStudentSeeds, renderClassDetail } from '../support/classDetail';
import { ANA, type StudentSeed } from '../support/seed';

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

    expect(screen.getByLabelText(/to fix/)).toHaveTextContent(
      /^Line 3.*Age must be a whole number from 5 to 19, not “40”\.$/,
    );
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

    expect(screen.getByLabelText(/Numbered/)).toHaveTextContent(
      /Ana Ruiz 2.*there is already one Ana Ruiz$/,
    );
  });

  test('flags the lines past 60 students', async () => {
    await renderPreview('Ana Ruiz\nLeo Park', createStudentSeeds(59));

    expect(screen.getByLabelText(/to fix/)).toHaveTextContent(/^Line 2.*up to 60 students/);
  });

  test('refuses text above 100,000 characters', async () => {
    await renderPreview('a'.repeat(100_001));

    expect(screen.getByText(/more than 100,000 characters/)).toBeOnTheScreen();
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

  test('flagged lines stay in the field', async () => {
    await renderPreview(LIST_WITH_INVALID_AGE);

    await pressButton('Import 2 students');

    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('Zed, 40');
  });

  test('a toast counts the added students and the remaining lines', async () => {
    await renderPreview(LIST_WITH_INVALID_AGE);

    await pressButton('Import 2 students');

    expect(screen.getByText('Added 2 students. 1 line left to fix.')).toBeOnTheScreen();
  });

  test('a corrected line can be imported afterwards', async () => {
    await renderPreview(LIST_WITH_INVALID_AGE);
    await pressButton('Import 2 students');

    await typeText(FIELD_LABEL, 'Zed, 14');
    await pressButton('Import 1 student');

    expect(screen.getByText('3 students · no straps assigned')).toBeOnTheScreen();
  });

  test('"Keep editing" after Back keeps the list', async () => {
    await renderPreview('Ana Ruiz');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('Ana Ruiz');
  });
});

test('students who are already in the class can be left out in one tap', async () => {
  await renderPreview('ana ruiz\nMia Chen', [ANA]);

  await pressButton('Leave out the 1 already in this class');

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('Mia Chen');
});
