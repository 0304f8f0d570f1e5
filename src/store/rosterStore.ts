import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createStudent, getRoster } from '../domain/roster/roster';
import {
  createSchoolClass,
  schoolClassSchema,
  type SchoolClass,
} from '../domain/roster/schoolClass';
import {
  MAX_STUDENTS_PER_CLASS,
  studentSchema,
  type Student,
  type StudentDraft,
} from '../domain/roster/student';
import { CLASSES_KEY, STUDENTS_KEY } from '../services/storage/collectionKeys';
import type { Database } from '../services/storage/Database';
import { createId } from '../utils/createId';
import { compareText } from '../utils/text';

export interface RosterState {
  /** In alphabetical order. */
  classes: SchoolClass[];
  students: Student[];
  addClass(name: string): SchoolClass;
  updateClass(classId: string, changes: Partial<Omit<SchoolClass, 'id'>>): void;
  /** Drafts that exceed the class limit are not added. */
  addStudents(classId: string, drafts: StudentDraft[]): Student[];
  updateStudent(student: Student, draft: StudentDraft): void;
  /** Does not cascade to assignments or sessions. Screens call `deletions.deleteClass`. */
  removeClass(classId: string): void;
  /** Does not cascade to assignments. Screens call `deletions.deleteStudent`. */
  removeStudent(studentId: string): void;
}

export async function loadRosterStore(database: Database): Promise<StoreApi<RosterState>> {
  const [storedClasses = [], storedStudents] = await Promise.all([
    database.readValue(CLASSES_KEY, z.array(schoolClassSchema)),
    database.readChunkedList(STUDENTS_KEY, studentSchema),
  ]);

  return createStore<RosterState>((set, get) => {
    function saveClasses(unsorted: SchoolClass[]): void {
      const classes = [...unsorted].sort((left, right) => compareText(left.name, right.name));
      database.writeValue(CLASSES_KEY, classes);
      set({ classes });
    }

    function saveStudents(students: Student[]): void {
      database.writeChunkedList(STUDENTS_KEY, students);
      set({ students });
    }

    return {
      classes: storedClasses,
      students: storedStudents,

      addClass(name) {
        const createdAt = new Date().toISOString();
        const schoolClass = createSchoolClass({ id: createId(), name, createdAt });
        saveClasses([...get().classes, schoolClass]);
        return schoolClass;
      },

      updateClass(classId, changes) {
        saveClasses(
          get().classes.map(schoolClass =>
            schoolClass.id === classId ? { ...schoolClass, ...changes } : schoolClass,
          ),
        );
      },

      addStudents(classId, drafts) {
        const roster = getRoster(get().students, classId);
        const added: Student[] = [];
        for (const draft of drafts.slice(0, MAX_STUDENTS_PER_CLASS - roster.length)) {
          added.push(createStudent({ id: createId(), classId }, draft, [...roster, ...added]));
        }
        saveStudents([...get().students, ...added]);
        return added;
      },

      updateStudent(student, draft) {
        const { students } = get();
        const updated = createStudent(student, draft, students);
        saveStudents(students.map(other => (other.id === student.id ? updated : other)));
      },

      removeClass(classId) {
        saveStudents(get().students.filter(student => student.classId !== classId));
        saveClasses(get().classes.filter(schoolClass => schoolClass.id !== classId));
      },

      removeStudent(studentId) {
        saveStudents(get().students.filter(student => student.id !== studentId));
      },
    };
  });
}
