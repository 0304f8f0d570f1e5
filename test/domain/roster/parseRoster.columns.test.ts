import { parseRoster } from '../../../src/domain/roster/parseRoster';
import { setColumnRole, type ColumnRole } from '../../../src/domain/roster/paste/columns';
import { formatRows } from './formatRows';

describe('a column that is no part of the name', () => {
  test.each([
    ['a house', 'Ana Ruiz\tRed\t12\nLeo Park\tBlue\t13'],
    ['a team', 'Ana Ruiz\tLions\t12\nLeo Park\tTigers\t13'],
    ['a house before the name', 'Red\tAna Ruiz\t12\nBlue\tLeo Park\t13'],
    ['a house after the age', 'Ana Ruiz\t12\tRed\nLeo Park\t13\tBlue'],
    ['a house that one row has lost', 'Ana Ruiz\t12\nLeo Park\tRed\t13'],
    ['a grade', 'Ana Ruiz\t12\t7\nLeo Park\t13\t7'],
    ['a teacher', 'Odile Farrow\tAna Ruiz\t12\nOdile Farrow\tLeo Park\t13'],
    ['a house that is aligned with spaces', 'Ana Ruiz   Red   12\nLeo Park   Blue  13'],
    ['a parent', 'Ana Ruiz\tBo Ruiz\t12\nLeo Park\tJo Park\t13'],
    ['a gender and a class', 'Ana\tRuiz\tF\t7B\t12\nLeo\tPark\tM\t7B\t13'],
    ['an email address', 'Ana Ruiz,a@example.org,12\nLeo Park,l@example.org,13'],
  ])('is ignored: %s', (_title, text) => {
    expect(formatRows(text)).toEqual(['Ana Ruiz (12)', 'Leo Park (13)']);
  });
});

test.each([
  ['a house after a comma', 'Ana Ruiz, Red, 12\nLeo Park, Blue, 13'],
  ['a team after a semicolon', 'Ana Ruiz;Lions\nLeo Park;Tigers'],
  ['a gender after a first name', 'Ana, F, 12\nLeo, M, 13'],
  ['a repeated team after a first name', 'Ana, Lions\nLeo, Lions\nMia, Bears\nZed, Bears'],
  ['three columns of words', 'Ana\tRuiz\tLions\nLeo\tPark\tTigers'],
  ['a login beside a first name', 'Ana\taruiz\nLeo\tlpark'],
  ['a first name before two last names', 'Nerea\tOlmedo Quirós\nIker\tBastida Roig'],
  ['a first name after two last names', 'Olmedo Quirós\tNerea\nBastida Roig\tLuis'],
  ['two columns of students', 'Ana Ruiz\tLeo Park\nMia Chen\tTom Lee'],
  ['a single word after a full name and a comma', 'Ana Ruiz, Tudor\nLeo Park, York'],
  ['two words and a class after commas', 'Ruiz, Ana, 7B, 12\nPark, Leo, 7B, 13'],
  ['a house after a space', 'Ana Ruiz Red\nLeo Park Red\nRuby Wood Red'],
  ['a gender after a space', 'Ruiz, Ana F 12\nChen, Mia F 13\nWood, Ruby F 12'],
  ['two words of an export without its header', '1041,Ruiz,Ana\n1042,Park,Leo'],
  ['two students on each line', 'Ana Ruiz, Leo Park\nMia Chen, Tom Lee'],
  ['two name columns', 'Name (parent),Name (student)\nBo Ruiz,Ana Ruiz'],
  ['an unknown heading beside "First name"', 'First name\tVezetéknév\nAna\tRuiz\nLeo\tPark'],
  ['an unknown heading beside one-word names', 'Nome;Apelido\nAna;Ruiz\nLeo;Park'],
])('the rows wait for the columns with %s', (_title, text) => {
  expect(new Set(formatRows(text))).toEqual(new Set(['Choose the columns']));
});

test('two columns of single words are first and last name after a bare comma', () => {
  expect(formatRows('Ana,Ruiz\nLeo,Park')).toEqual(['Ana Ruiz', 'Leo Park']);
});

test('a title and a footer do not change the name order', () => {
  expect(formatRows('Liste des élèves\nDUPONT Marie\nPage 1/1')[1]).toBe('Marie DUPONT');
});

test.each([
  ['Name Grade\nAna Ruiz 7', 'Ana Ruiz'],
  ['Name Year Age\nAna Ruiz Year 7 12', 'Ana Ruiz (12)'],
  ['Student Name Grade Gender\nRuiz, Ana 7 F', 'Ana Ruiz'],
  ['Nom Prénom Classe\nDUPONT Marie 5B', 'Marie DUPONT'],
  ['Child Year\nAna Ruiz 7', 'Ana Ruiz'],
  ['No. Name Grade\n1 Ana Ruiz 7', 'Ana Ruiz'],
  ['Name Notes\nAna Green', 'Ana Green'],
  ['Name House\nAna Ruiz Tudor', "Doesn't fit the columns"],
])('reads the space-separated columns of %j as %s', (text, expected) => {
  expect(formatRows(text)).toEqual([expected]);
});

test('a first column in capitals is the last name', () => {
  expect(formatRows('RUIZ;Ana\nPARK;Leo')).toEqual(['Ana RUIZ', 'Leo PARK']);
});

test('a login under "Name" is not a last name', () => {
  expect(formatRows('Name,First name\naruiz,Ana\nlpark,Leo')).toEqual(['Ana', 'Leo']);
});

test('a number under an unknown heading is not an age', () => {
  expect(formatRows('Tanuló\tÉvfolyam\nAna Ruiz\t7\nLeo Park\t7')).toEqual([
    'Looks like a heading',
    'Ana Ruiz',
    'Leo Park',
  ]);
});

test.each([
  'Name\tAge\nAna Ruiz\t12',
  'Name,Grade,Age\nAna Ruiz,7,12',
  'First name,Last name\nAna,Ruiz',
  'ID\tStudent\tHouse\n5501\tRuiz, Ana\tRed',
  'Ana\tRuiz\t12',
])('a name and an age can be typed below %j', text => {
  expect(formatRows(`${text}\nJosé Diaz, 13`)[1]).toBe('José Diaz (13)');
});

describe('setColumnRole', () => {
  test.each<[string, ColumnRole[], ColumnRole, ColumnRole[]]>([
    [
      'swaps the parts of the name',
      ['firstName', 'lastName'],
      'lastName',
      ['lastName', 'firstName'],
    ],
    [
      'makes a full name the other part',
      ['unknown', 'fullName'],
      'firstName',
      ['firstName', 'lastName'],
    ],
    [
      'ignores the rest beside a full name',
      ['unknown', 'unknown'],
      'fullName',
      ['fullName', 'ignored'],
    ],
    ['never guesses the other part', ['unknown', 'unknown'], 'firstName', ['firstName', 'unknown']],
    ['keeps one age column', ['ignored', 'age'], 'age', ['age', 'ignored']],
    ['allows two last names', ['ignored', 'lastName'], 'lastName', ['lastName', 'lastName']],
  ])('%s', (_title, roles, role, expected) => {
    expect(setColumnRole(roles, 0, role)).toEqual(expected);
  });
});

test.each(['\t12', ', 12', ''])(
  'correcting 8 of 28 rows to end in %j leaves the house out of the other names',
  ending => {
    const names = ['Ana', 'Ben', 'Eva', 'Leo', 'Mia', 'Ruby', 'Tom'].flatMap(firstName =>
      ['Chen', 'Park', 'Ruiz', 'Wood'].map(lastName => `${firstName} ${lastName}`),
    );
    const lines = names.map((name, index) => name + (index < 8 ? ending : '\tRed\t12'));

    expect(parseRoster(lines.join('\n'), [])).toMatchObject(
      names.map(displayName => ({ displayName })),
    );
  },
);
