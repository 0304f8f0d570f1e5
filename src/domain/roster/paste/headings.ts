export type ColumnType = 'name' | 'firstName' | 'lastName' | 'age' | 'other';

/** Headings are compared in lower case, without punctuation, spaces or `QUALIFIERS`. */
const ENGLISH_HEADINGS: [ColumnType, string[]][] = [
  ['name', ['name', 'names', 'fullname', 'displayname', 'player', 'athlete', 'participant']],
  ['name', ['student', 'students', 'pupil', 'pupils', 'learner', 'learners', 'classmates']],
  ['name', ['lastfirst', 'namelastfirst', 'lastnamefirstname', 'surnameforename', 'sortablename']],
  ['name', ['firstlast', 'firstnamelastname', 'firstandlastname', 'forenamesurname']],
  ['firstName', ['first', 'firstname', 'firstnames', 'namefirst', 'fname', 'christianname']],
  ['firstName', ['givenname', 'givennames', 'forename', 'forenames']],
  ['lastName', ['last', 'lastname', 'namelast', 'lname', 'surname', 'familyname', 'lastinitial']],
  ['age', ['age', 'ageyears', 'ageyrs', 'ageinyears', 'currentage']],
  // These columns are not imported. They only confirm that a line is a header.
  ['other', ['#', 'no', 'id', 'number', 'email', 'emailaddress', 'dob', 'dateofbirth', 'notes']],
  ['other', ['grade', 'year', 'class', 'form', 'period', 'section', 'gender', 'sex', 'team']],
];

const TRANSLATED_HEADINGS: [ColumnType, string[]][] = [
  ['name', ['nombre', 'nombrecompleto', 'nom', 'nome', 'naam', 'namn', 'navn', 'фио']],
  ['name', ['alumno', 'estudiante', 'aluno', 'élève', 'schüler', 'leerling']],
  ['name', ['имя', '姓名', '名前', '氏名', '이름', '성명', 'الاسم', 'שם', 'नाम']],
  ['firstName', ['vorname', 'prénom', 'prenom', 'nombres', 'voornaam', 'förnamn', 'fornavn']],
  ['firstName', ['etunimi', 'imię']],
  ['lastName', ['nachname', 'familienname', 'apellido', 'apellidos', 'nomdefamille', 'cognome']],
  ['lastName', ['sobrenome', 'achternaam', 'efternamn', 'etternavn', 'efternavn', 'sukunimi']],
  ['lastName', ['nazwisko', 'фамилия']],
  ['age', ['alter', 'edad', 'âge', 'età', 'idade', 'leeftijd', 'ålder', 'alder', 'ikä', 'wiek']],
  ['age', ['возраст', '年龄', '年齡', '年齢', '나이', 'العمر', 'גיל', 'उम्र']],
  ['other', ['klasse', 'classe', 'clase', 'curso', 'grado', 'turma', 'класс', '班级']],
];

const COLUMN_TYPES_BY_HEADING = new Map(
  [...ENGLISH_HEADINGS, ...TRANSLATED_HEADINGS].flatMap(([type, headings]) =>
    headings.map(heading => [heading, type] as const),
  ),
);

const PUNCTUATION = /[\s"'’_.,:*/()[\]-]/g;

const QUALIFIERS = [
  // "Preferred Name" is excluded, because it usually holds a nickname and is often blank.
  /^(?:(?:student|pupil|learner|child)(?:['’]s)?[\s_.-]*)?(?:legal|preferred(?!.?name))?/,
  / of (?:the )?(?:student|pupil|learner|child)$/,
];

/** An age on a given date, such as "Age (on 1 Sept)". */
const DATED_AGE_HEADING = /^age \(?(?:on|as of|as at) /;

export function getColumnType(cell: string): ColumnType | undefined {
  if (cell === '') {
    return undefined;
  }
  const heading = cell.toLowerCase();
  if (DATED_AGE_HEADING.test(heading)) {
    return 'age';
  }
  const baseHeading = QUALIFIERS.reduce((text, qualifier) => text.replace(qualifier, ''), heading);
  return (
    COLUMN_TYPES_BY_HEADING.get(heading.replace(PUNCTUATION, '')) ??
    COLUMN_TYPES_BY_HEADING.get(baseHeading.replace(PUNCTUATION, ''))
  );
}

export function isNameColumn(type: ColumnType | undefined): boolean {
  return type === 'name' || type === 'firstName' || type === 'lastName';
}
