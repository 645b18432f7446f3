import { useStudentStore } from '../stores';

export default function useStudent(profileId) {
  return useStudentStore((state) => state.students[profileId]);
}
