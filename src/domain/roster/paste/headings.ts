import { createPattern, foldText } from './values';

const STUDENT_WORDS = `students? stu pupils? learners? scholars? child(ren)? kids? players? athletes?
  participants? members? alumn[oa]s? alumnado estudiantes? élèves? schüler(s|in|innen)? kind
  leerling(en)? alun[oa]s? elev`;
const QUALIFIER =
  createPattern(`${STUDENT_WORDS} legal official current required what is your in innen of the
  and or y et und en de del des der du la l van`);

/** The endings of "Alumno/a", "Prénom(s)", "Schüler*in" and "Child's". */
const WORD_ENDINGS = /[/(*:_'’]-?(?:as?|e?[sn]|e|in|innen)\b\)?/gi;
const PUNCTUATION = /[\s"'’_.,:*/&?()[\]º°-]+/;

const FIRST = '(first(name)?|(fore|given)names?|nombres?|prénoms?|vornamen?|voornaam)';
const LAST = '(last(name)?|surname|family(name)?|apellidos?|nom|nachname|achternaam)';
const NUMBER = '(id|no|nr|num|number|nummer|numéro|code|#)';

/** Patterns for a heading's joined words, with or without its qualifiers. The first match counts. */
const HEADINGS = {
  lastFirst: `(full)?(name)?${LAST}${FIRST}(m|mi|middle)? sortablename namevorname naamvoornaam`,
  /** A whole name, or the part that the other name column lacks. */
  name: `(full|display)?names? (name)?${FIRST}${LAST} nombre(completo)? noms? nomcomplet nome
    (volledige)?naam vornamename vollständigername namn navn фио имя 姓名 名前 氏名 이름 성명 الاسم שם नाम`,
  /** A whole name or an ID. */
  student: STUDENT_WORDS,
  firstName: `${FIRST} firstnames namefirst fn fname given christianname primernombre rufname
    prénom(usuel|dusage|1) förnamn fornavn etunimi imię`,
  nickname: `(preferred|chosen|nick)(name|${FIRST}) knownas goesby roepnaam`,
  allFirstNames: 'voornamen',
  lastName: `(preferred)?${LAST} (last|sur)names namelast ln lname lastinitial familienname
    l[ao]ngname nom(famille|dusage) (primer|1er|1)apellido apellido(1|paterno) cognome sobrenome
    e[ft]terna[mv]n sukunimi nazwisko фамилия`,
  lastNamePart: '(segundo|2o|2)apellido apellido(2|materno) (tussen|voor)v(oegsels?)? tv',
  age: `age((years|yrs)(months)?|(on|at|as).*)? edad(a?\\d.*)? alter leeftijd età idade ålder ikä wiek
    howoldareyou возраст 年龄 年齡 年齢 나이 العمر גיל उम्र`,
  /** The ID that teachers see. */
  studentNumber: `(students?|stu|pupil|leerling|schüler|stam)+(number|nummer|no|nr) sisuserid nia
    (local|other|perm)id (admission|adm?)${NUMBER} id(number|nummer) n?idescolar externkey
    identifi(er|ant) numéronational`,
  recordId: `(sis|sourced|unique|uniqueuser|user|arbor|state|interne|externe)?id(nummer)?
    (student|stu|pupil)${NUMBER} upn ssid ine nie matrícul[ae] expediente`,
  userRole: '(user)?(roles?|type) rol rolle fonction profil (enrol+ment)?status',
  /** Never read. It shows that its line is a header, and that its column is no part of a name. */
  other: `${NUMBER} n e?mail(address)? username login dob dateofbirth notes? grade(level)? homeroom
    year(group)? class form reg period section course gender sex team group house teacher tutor
    (parent|guardian|teacher|middle)name klasse klas classe clase curso grupo unidad grado класс 班级`,
};

export type Heading = keyof typeof HEADINGS;

const HEADING_PATTERNS = Object.entries(HEADINGS).map(
  ([heading, alternatives]) => [heading as Heading, createPattern(alternatives)] as const,
);

/** Ignores letter case, accents, punctuation, a table's prefix and a remark in brackets. */
export function parseHeading(cell: string): Heading | undefined {
  const text = foldText(cell.replace(WORD_ENDINGS, '').replace(/([a-z])([A-Z])/g, '$1 $2'));
  const words = text.split(PUNCTUATION);
  const findHeading = (key: string): Heading | undefined =>
    HEADING_PATTERNS.find(([, pattern]) => pattern.test(key))?.[0];
  return (
    findHeading(words.join('')) ??
    findHeading(words.filter(word => !QUALIFIER.test(word)).join('')) ??
    (/[([]/.test(text) ? parseHeading(text.replace(/[([].*/, '')) : undefined)
  );
}

export function isWholeNameHeading(heading: Heading | undefined): boolean {
  return heading === 'name' || heading === 'student' || heading === 'lastFirst';
}

export function isNameHeading(heading: Heading | undefined): boolean {
  return isWholeNameHeading(heading) || heading === 'firstName' || heading === 'lastName';
}
