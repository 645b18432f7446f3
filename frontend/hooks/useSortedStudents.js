import { useMemo } from 'react';

import { compareNames } from '../domain/profile';
import { useStudentStore } from '../stores';

/** Returns every student in alphabetical order. */
export default function useSortedStudents() {
  const students = useStudentStore((state) => state.students);
  return useMemo(
    () =>
      Object.values(students).sort((first, second) => compareNames(first.profile, second.profile)),
    [students],
  );
}
