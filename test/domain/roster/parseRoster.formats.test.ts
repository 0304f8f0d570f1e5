import { formatRows } from './formatRows';

describe('a list with ages', () => {
  test.each([
    ['tabs', 'Ana Ruiz\t12\nLeo Park\t13'],
    ['semicolons and a separator declaration', 'sep=;\nAna Ruiz;12\nLeo Park;13'],
    ['empty columns', '\tAna Ruiz\t\t12\t\n\tLeo Park\t\t13\t'],
    ['first and last name columns', 'Ana\tRuiz\t12\nLeo\tPark\t13'],
    ['a row number column', '1\tAna Ruiz\t12\n2\tLeo Park\t13'],
    ['formatted ages', 'Ana Ruiz, 12.00\nLeo Park, 13 years old'],
    ['years and months', 'Ana Ruiz\t12y 3m\nLeo Park\t13 years 11 months'],
    ['a Markdown table', '| Name | Age |\n| --- | --- |\n| Ana Ruiz | 12 |\n| Leo Park | 13 |'],
    ['an unquoted comma in the name column', 'Name,Age\nRuiz, Ana,12\nPark, Leo,13'],
    ['no separator', 'Ana Ruiz 12\nLeo Park (13)'],
    ['a unit and no separator', 'Ana Ruiz 12 años\nLeo Park (13 Jahre)'],
    ['smart quotes', '“Ruiz, Ana”, 12\n“Park, Leo”, 13'],
    ['single quotes', "'Ana Ruiz',12\n'Leo Park',13"],
    ['full-width commas and digits', 'Ana Ruiz，１２\nLeo Park、１３'],
    ['Arabic commas and digits', 'Ana Ruiz، ١٢\nLeo Park، ۱۳'],
    ['a repeated header', 'Name,Age\nAna Ruiz,12\nName,Age\nLeo Park,13'],
    ['a second table', 'Name,Age\nAna Ruiz,12\nHouse\tAge\tName\nRed\t13\tLeo Park'],
    ['a line typed below a table', 'Name\tAge\nAna Ruiz\t12\nLeo Park, 13'],
    ['a line break in a note', 'Name,Notes,Age\nAna Ruiz,"new\nin May",12\nLeo Park,,13'],
  ])('is read with %s', (_title, text) => {
    expect(formatRows(text)).toEqual(['Ana Ruiz (12)', 'Leo Park (13)']);
  });
});

describe('a list of names', () => {
  test.each([
    ['carriage returns', 'Ana Ruiz\rLeo Park'],
    ['manual line breaks from Word', 'Ana Ruiz\vLeo Park'],
    ['bullets from Word', '\uF0B7\tAna Ruiz\nØ\tLeo Park'],
    ['list letters', 'a. Ana Ruiz\nB)\tLeo Park'],
    ['Spanish list numbers', '1.- Ana Ruiz\n2.- Leo Park'],
    ['checkboxes', '- [ ] Ana Ruiz\n☑\uFE0F Leo Park'],
    ['list punctuation', 'Ana Ruiz,\nLeo Park.'],
    ['email quote prefixes', '> Ana Ruiz\n> > 2. Leo Park'],
    ['email recipients', '"Ruiz, Ana" <ana@example.org>;\nLeo Park <leo@example.org>'],
    ['Markdown bold markers', '**Ana Ruiz**\n* **Leo Park**'],
    ['invisible characters', '\u2066Ana\u00A0Ruiz\u2069\nLeo Park\u200B'],
    ['a single heading', 'Students\nRuiz, Ana\nPark, Leo'],
    ['a role column', 'role,givenName,familyName\nstudent,Ana,Ruiz\nstudent,Leo,Park'],
  ])('is read with %s', (_title, text) => {
    expect(formatRows(text)).toEqual(['Ana Ruiz', 'Leo Park']);
  });
});

describe('a header', () => {
  test.each([
    ['Student Name (Last, First)\tAge', 'Ruiz, Ana\t12'],
    ['Name of Student,Age (on 1 Sept)', 'Ana Ruiz,12'],
    ['Legal Surname,Forename,Year,Age', 'Ruiz,Ana,7,12'],
    ['STUDENT_FIRST_NAME,STUDENT_LAST_NAME,AGE', 'Ana,Ruiz,12'],
    ['Parent Name,Student Name,Age', 'Bo Ruiz,Ana Ruiz,12'],
    ['Student,Student Name,Age', 'S1041,Ana Ruiz,12'],
    ['Preferred First Name,First Name,Last Name,Age', ',Ana,Ruiz,12'],
    ['First name   Last name   Age', 'Ana   Ruiz   12'],
    ['Name,Surname,Age', 'Ana,Ruiz,12'],
    ['Nom;Prénom;Âge', 'Ruiz;Ana;12'],
    ['Фамилия\tИмя\tВозраст', 'Ruiz\tAna\t12'],
    ['姓名,班级,年龄', 'Ana Ruiz,7,12'],
  ])('maps the columns of %j', (header, row) => {
    expect(formatRows(`${header}\n${row}`)).toEqual(['Ana Ruiz (12)']);
  });
});

describe('a name', () => {
  test.each([
    'A. Ruiz',
    'Ana R.',
    'Sanne de Groet',
    'Leo Park Jr.',
    'Robert "Bobby" Lee',
    'Robert (Bobby) Lee',
    'JOÃO CONCEIÇÃO',
    'Nguyễn Thế Anh',
    'Kaʻiulani Page',
    'Αθηνά Παπαδοπούλου',
    'علی\u200Cرضا احمدی',
    'ג׳ורג׳ בן־דוד',
    'प्रिया शर्मा',
    'สมชาย ใจดี',
    'マリア・ガルシア',
    '김민준',
  ])('stays unchanged: %s', name => {
    expect(formatRows(name)).toEqual([name]);
  });

  test.each([
    ['King, Jr., Martin', 'Martin King Jr.'],
    ['So\uFB01a Ruiz', 'Sofia Ruiz'],
    ['Jose\u0301 Ruiz', 'José Ruiz'],
    ['Player, Gary', 'Gary Player'],
    ['Last, Tom', 'Tom Last'],
  ])('is converted from %j to %j', (text, expected) => {
    expect(formatRows(text)).toEqual([expected]);
  });

  test('has two surnames before the comma when another line is "Last, First"', () => {
    expect(formatRows('García López, Ana María\nPark, Leo')).toEqual([
      'Ana María García López',
      'Leo Park',
    ]);
  });

  test('has two surnames before the comma when a line starts with a Spanish surname', () => {
    expect(formatRows('García López, Ana\nBastida Roig, Iker')).toEqual([
      'Ana García López',
      'Iker Bastida Roig',
    ]);
  });

  test('has two given names before the tab when the other lines have one', () => {
    expect(formatRows('Ana María\tRuiz\nLeo\tPark')).toEqual(['Ana María Ruiz', 'Leo Park']);
  });

  test('keeps a number that continues a series', () => {
    expect(formatRows('Runner 1\nRunner 12')).toEqual(['Runner 1', 'Runner 12']);
  });
});
