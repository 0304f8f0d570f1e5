import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  changeStudent,
  createStudent,
  getRoster,
  repairClassInitials,
} from '../domain/roster/roster';
import {
  createSchoolClass,
  releaseClassName,
  type SchoolClass,
} from '../domain/roster/schoolClass';
import {
  MAX_STUDENTS_PER_CLASS,
  type Student,
  type StudentChanges,
  type StudentDraft,
} from '../domain/roster/student';
import type { Database } from '../services/storage/Database';
import { KEYS } from '../services/storage/storageKeys';
import { createId } from '../utils/createId';
import { compareText } from '../utils/text';
import { saveState } from './saveState';

export interface RosterState {
  /** In alphabetical order, with the archived ones. */
  classes: SchoolClass[];
  students: Student[];
  addClass(name: string): SchoolClass;
  updateClass(classId: string, changes: Partial<Omit<SchoolClass, 'id'>>): void;
  /** Drafts that exceed the class limit are not added. */
  addStudents(classId: string, drafts: StudentDraft[]): Student[];
  /** A field that `changes` lacks keeps its value. A new `classId` does not move assignments. */
  updateStudent(studentId: string, changes: StudentChanges): void;
  /** `updateStudent` for each entry in order, in one write. */
  updateStudents(changesByStudentId: Map<string, StudentChanges>): void;
  /** Does not cascade to assignments or sessions. Screens call `deletions.deleteClass`. */
  removeClass(classId: string): void;
  /** Does not cascade to assignments. Screens call `deletions.deleteStudent`. */
  removeStudent(studentId: string): void;
}

export async function loadRosterStore(database: Database): Promise<StoreApi<RosterState>> {
  const [storedClasses = [], storedStudents] = await Promise.all([
    database.readValue(KEYS.classes),
    database.readList(KEYS.students),
  ]);

  return createStore<RosterState>((_set, get, store) => {
    function saveClasses(unsorted: SchoolClass[]): void {
      const classes = [...unsorted].sort((left, right) => compareText(left.name, right.name));
      saveState(database, store, { classes }, transaction =>
        transaction.writeValue(KEYS.classes, classes),
      );
    }

    /** An archived class that has the name of `schoolClass` is renamed in the same write. */
    function saveClass(schoolClass: SchoolClass): void {
      const otherClasses = get().classes.filter(({ id }) => id !== schoolClass.id);
      saveClasses([...releaseClassName(otherClasses, schoolClass.name), schoolClass]);
    }

    /** Checks the initials of `changedClassIds` again, since they depend on the classmates' names. */
    function saveStudents(unchecked: Student[], changedClassIds: string[]): void {
      const students = changedClassIds.reduce(repairClassInitials, unchecked);
      saveState(database, store, { students }, transaction =>
        transaction.writeList(KEYS.students, students),
      );
    }

    const findStudent = (studentId: string): Student | undefined =>
      get().students.find(({ id }) => id === studentId);

    return {
      classes: storedClasses,
      students: storedStudents,

      addClass(name) {
        const createdAt = new Date().toISOString();
        const schoolClass = createSchoolClass({ id: createId(), name, createdAt });
        saveClass(schoolClass);
        return schoolClass;
      },

      updateClass(classId, changes) {
        const schoolClass = get().classes.find(({ id }) => id === classId);
        if (schoolClass) {
          saveClass({ ...schoolClass, ...changes });
        }
      },

      addStudents(classId, drafts) {
        const roster = getRoster(get().students, classId);
        const added: Student[] = [];
        for (const draft of drafts.slice(0, MAX_STUDENTS_PER_CLASS - roster.length)) {
          added.push(createStudent({ id: createId(), classId }, draft, [...roster, ...added]));
        }
        saveStudents([...get().students, ...added], [classId]);
        return added.flatMap(({ id }) => findStudent(id) ?? []);
      },

      updateStudent: (studentId, changes) => get().updateStudents(new Map([[studentId, changes]])),

      updateStudents(changesByStudentId) {
        const students = [...get().students];
        const classIds = new Set<string>();
        changesByStudentId.forEach((changes, studentId) => {
          const student = findStudent(studentId);
          if (student) {
            const updated = changeStudent(student, changes, students);
            students[students.indexOf(student)] = updated;
            classIds.add(student.classId).add(updated.classId);
          }
        });
        saveStudents(students, [...classIds]);
      },

      removeClass(classId) {
        saveStudents(
          get().students.filter(student => student.classId !== classId),
          [],
        );
        saveClasses(get().classes.filter(schoolClass => schoolClass.id !== classId));
      },

      removeStudent(studentId) {
        const student = findStudent(studentId);
        if (student) {
          saveStudents(
            get().students.filter(other => other !== student),
            [student.classId],
          );
        }
      },
    };
  });
}
