import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import { createDefaultSettingsFields, createProfile } from '../domain/profile';

function indexByProfileId(students) {
  return Object.fromEntries(students.map((student) => [student.profile.id, student]));
}

export function createStudentStore({ repository, outboxStore }) {
  return createStore((set, get) => {
    function mergeStudents(students) {
      set({ students: { ...get().students, ...indexByProfileId(students) } });
    }

    return {
      /** `{ profile, unlocks, historyIndex, interruptedTest }` by profile id. */
      students: {},

      async load() {
        set({ students: indexByProfileId(await repository.readStudents()) });
      },

      /** @param {{ name: string, color: string }[]} drafts */
      addProfiles(drafts) {
        const profiles = drafts.map(({ name, color }) =>
          createProfile({ id: randomUUID(), name, color, nowMs: Date.now() }),
        );
        mergeStudents(repository.addStudents(profiles, Object.keys(get().students)));
      },

      /** Sets the same `fields` on each profile. */
      updateProfiles(profileIds, fields) {
        const students = profileIds
          .map((profileId) => get().students[profileId])
          .map((student) => ({ ...student, profile: { ...student.profile, ...fields } }));
        repository.saveProfiles(students.map((student) => student.profile));
        mergeStudents(students);
      },

      saveDefaultSettings(profileIds, settings) {
        get().updateProfiles(profileIds, createDefaultSettingsFields(settings, randomUUID()));
      },

      /** Replaces an address that Email Results would preselect; null removes it. */
      replaceLastRecipient(oldAddress, newAddress) {
        for (const { profile } of Object.values(get().students)) {
          if (profile.lastRecipients.includes(oldAddress)) {
            const addresses = profile.lastRecipients.map((address) =>
              address === oldAddress ? newAddress : address,
            );
            get().updateProfiles([profile.id], {
              lastRecipients: [...new Set(addresses.filter(Boolean))],
            });
          }
        }
      },

      deleteProfile(profileId) {
        const { [profileId]: deletedStudent, ...students } = get().students;
        // First, so that a kill between the two commits leaves no message without its student.
        outboxStore.getState().removeMessages((message) => message.profileId === profileId);
        repository.deleteStudent(profileId, Object.keys(students));
        set({ students });
      },

      /** Updates a student in memory with `fields` that the caller has already persisted. */
      setStudentFields(profileId, fields) {
        mergeStudents([{ ...get().students[profileId], ...fields }]);
      },
    };
  });
}
