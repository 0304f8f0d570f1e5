import { isValidRow, parseRoster } from '../../../src/domain/roster/parseRoster';
import rosterExports from '../../fixtures/rosterExports.json';
import { formatRows } from './formatRows';

test.each(rosterExports)('imports the students of: $title', ({ text, expected }) => {
  const students = parseRoster(text, [])
    .filter(isValidRow)
    .map(({ displayName, age }) => (age === undefined ? [displayName] : [displayName, age]));

  expect(students).toEqual(expected);
});

test.each([
  ['PowerSchool', 'Student_Number\tLastFirst\tGrade_Level\tMother\n0071\tRuiz, Ana\t7\tRuiz, Bo'],
  [
    'PowerSchool fields',
    'ID,Students.Student_Number,First_Name,Middle_Name,Last_Name\n9,0071,Ana,Sol,Ruiz',
  ],
  [
    'Infinite Campus',
    'student.lastName,student.firstName,student.stateID,student.studentNumber,student.grade\nRuiz,Ana,99,0071,07',
  ],
  [
    'Skyward',
    'Name Key,Stu Last Name,Stu First Name,Other ID,Stu Grad Yr\nRUIZ ANA000,Ruiz,Ana,0071,2032',
  ],
  [
    'Aeries',
    'Student ID\tLast Name\tFirst Name\tGrade\tParentguardian\n0071\tRuiz\tAna\t7\tBo Ruiz',
  ],
  ['an Aeries query', 'ID,LN,FN,GR\n0071,Ruiz,Ana,7'],
  ['Canvas people', 'Name\tLogin ID\tSIS ID\tSection\tRole\nAna Ruiz\taruiz\t0071\tPE 3\tStudent'],
  ['Schoology', '"First Name","Last Name","Unique User ID","Overall"\n"Ana","Ruiz","0071","18"'],
  [
    'Moodle',
    '"First name",Surname,"ID number",Institution,"Email address"\nAna,Ruiz,0071,,a@example.org',
  ],
  ['Moodle participants', 'First name / Last name\tID number\tRoles\nAna Ruiz\t0071\tStudent'],
  [
    'Blackboard',
    '"Last Name"\t"First Name"\t"Username"\t"Student ID"\t"Last Access"\n"Ruiz"\t"Ana"\t"aruiz"\t"0071"\t""',
  ],
  [
    'Clever',
    'School_id,Student_id,Student_number,Last_name,First_name,Contact_name\n5,9,0071,Ruiz,Ana,Bo Ruiz',
  ],
  ["Clever's data browser", 'name.first,name.last,sis_id\nAna,Ruiz,0071'],
  [
    'OneRoster',
    'sourcedId,status,role,username,givenName,familyName,identifier,grades\nu-9,active,student,aruiz,Ana,Ruiz,0071,07',
  ],
  [
    'Microsoft SDS v1',
    'SIS ID,School SIS ID,Username,First Name,Last Name,Grade\n0071,5,aruiz,Ana,Ruiz,7',
  ],
  ['SIMS', 'Surname Forename\tReg\tAdno\nRuiz Ana\t7B\t0071'],
  ['a SIMS report', 'Legal Surname,Legal Forename,Year,UPN,Admission Number\nRuiz,Ana,7,A123,0071'],
  ['Arbor', 'Arbor Student ID,Student,Year Group,Reg. Form\n0071,Ana Ruiz,Year 7,7B'],
  [
    'Bromcom',
    'Admission No,Preferred Last Name,Preferred First Name,Tutor Name\n0071,Ruiz,Ana,Mr Fox',
  ],
  ['Pronote', 'NOM;PRENOM;NE(E) LE;NUMERO NATIONAL;NOM RESP1\nRuiz;Ana;03/04/2014;0071;Fox'],
  [
    'Untis',
    'name\tlongName\tforeName\tklasse.name\tid\texternKey\nRuizAna\tRuiz\tAna\t7b\t9\t0071',
  ],
  [
    'SchILD',
    'Nachname|Vorname|Geburtsdatum|Jahrgang|Interne ID-Nummer\nRuiz|Ana|03.04.2014|07|0071',
  ],
  [
    'Somtoday',
    'Leerlingnummer;Achternaam;Voorvoegsel;Voornamen;Roepnaam\n0071;Ruiz;;Anna Maria;Ana',
  ],
  [
    'Séneca',
    '"Alumno/a","Nº Id. Escolar","Primer apellido Primer tutor","Nombre Primer tutor"\n"Ruiz, Ana","0071","Fox","Bo"',
  ],
  ['a text formula', 'ID,Name\n="0071",Ana Ruiz'],
])('reads the name and the student ID from %s', (_title, text) => {
  expect(formatRows(text)).toEqual(['Ana Ruiz #0071']);
});

test.each([
  ['Élèves;Né(e) le;Sexe\nDE LA TOUR Jean Paul;03/04/2014;M', 'Jean Paul DE LA TOUR'],
  ['Achternaam;Tussenvoegsel;Roepnaam\nLind;van der;Bram', 'Bram van der Lind'],
  [
    'Apellidos y nombre;Edad a 31/12 del año de matrícula\nOlmedo Quirós, Ana María;12',
    'Ana María Olmedo Quirós (12)',
  ],
  ['Apellido(s)*;Nombre(s)*\nOlmedo Quirós;Nerea', 'Nerea Olmedo Quirós'],
  ["Nom de l'élève;Prénom(s)\nLe Gall;Marie", 'Marie Le Gall'],
  ['Schüler*innen;Stufe\nAna Ruiz;7', 'Ana Ruiz'],
  ['Name des Schülers/der Schülerin;Vorname\nvon Berg;Anna', 'Anna von Berg'],
  ['Naam leerling;Groep\nBram de Wit;8', 'Bram de Wit'],
  ['Name\tPreferred Name\nRobert Lee\tBobby', 'Robert Lee'],
  ['Naam,Roepnaam\nJohannes de Wit,Jan', 'Johannes de Wit'],
  ['Name\tEmail address\nARAna Ruiz\ta@example.org', 'Ana Ruiz'],
  ['Full Name\tFirst Name\nAna Ruiz\tAna', 'Ana Ruiz'],
  ['Name\tFirst Join\tLast Leave\tRole\nAna Ruiz\t10:05\t10:45\tAttendee', 'Ana Ruiz'],
  ['Surname Forename\nRuiz Ana', 'Ana Ruiz'],
  ['Surname Forename\nRuiz,Ana', 'Ana Ruiz'],
  ['Timestamp\tWhat is your name?\tHow old are you?\n9/1/2026\tAna Ruiz\t12', 'Ana Ruiz (12)'],
])('reads %j as %s', (text, expected) => {
  expect(formatRows(text)).toEqual([expected]);
});

test('keeps the first and the last name', () => {
  expect(parseRoster('van der Lind, Bram', [])).toMatchObject([
    { firstName: 'Bram', lastName: 'van der Lind' },
  ]);
});
