import { screen } from '@testing-library/react-native';
import { PHONE_SIZE, pressButton, restartApp, setWindowSize, typeText } from '../support/app';
import {
  createNewStraps,
  getOption,
  getStrapTitles,
  NEW_STRAP,
  openStrapsTab,
  pressOption,
  renderStrapsTab,
} from '../support/straps';

async function openLabelDialog(title: string) {
  const services = await renderStrapsTab([NEW_STRAP]);
  await pressOption(title);
  await pressButton(`Label ${title}`);
  return services;
}

async function saveLabel(text: string) {
  await typeText('Label', text);
  await pressButton('Save');
}

async function enterFirstLabel(strapCount: number, text: string) {
  await renderStrapsTab(createNewStraps(strapCount));
  await pressButton('Label all');
  await typeText('First label', text);
}

describe('labelling one strap', () => {
  test('the label is listed after a restart', async () => {
    const services = await openLabelDialog('HRM 50001');

    await saveLabel('  Blue   01 ');
    await restartApp(services);
    await openStrapsTab();

    expect(getStrapTitles()).toEqual(['Blue 01', 'Blue 07']);
  });

  test('the next label of the series is filled in', async () => {
    await openLabelDialog('HRM 50001');

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Blue 08');
  });

  test("another strap's label is rejected beside the field", async () => {
    await openLabelDialog('HRM 50001');

    await saveLabel('blue 07');

    expect(screen.getByText('Another strap has this label')).toBeOnTheScreen();
  });

  test('blank text removes the label', async () => {
    await openLabelDialog('Blue 07');

    await saveLabel(' ');

    expect(getStrapTitles()).toEqual(['HRM 40213', 'HRM 50001']);
  });

  test('a new label keeps the wearer', async () => {
    await openLabelDialog('Blue 07');

    await saveLabel('Red 01');

    expect(getOption('Red 01')).toHaveTextContent(/Ana Ruiz/);
  });

  test('works from the dialog on a phone', async () => {
    setWindowSize(PHONE_SIZE);
    await openLabelDialog('HRM 50001');

    await pressButton('Save');

    expect(getStrapTitles()).toEqual(['Blue 07', 'Blue 08']);
  });
});

describe('Label all', () => {
  test('previews the labels of 30 new straps', async () => {
    await enterFirstLabel(30, 'Red');

    expect(screen.getByText('Red 01 to Red 30')).toBeOnTheScreen();
  });

  test('numbers the straps without a label in the order listed', async () => {
    await enterFirstLabel(2, 'Red 01');

    await pressButton('Label all');

    expect(getOption('Red 01')).toHaveTextContent(/HRM 60001/);
    expect(getOption('Red 02')).toHaveTextContent(/HRM 60002/);
  });

  test('Undo removes only the new labels', async () => {
    await enterFirstLabel(2, 'Red 01');
    await pressButton('Label all');

    await pressButton('Undo');

    expect(getStrapTitles()).toEqual(['Blue 07', 'HRM 60001', 'HRM 60002']);
  });
});
