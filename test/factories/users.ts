import type { User } from '@/api';

export function buildStudent(overrides: Partial<User> = {}): User {
  return {
    id: 'student-1',
    schoolId: 'school-1',
    school: { id: 'school-1', name: 'Harbour Academy', code: 'HARBOUR', timeZone: 'Asia/Seoul' },
    role: 'student',
    username: 'linh.tran',
    displayName: 'Linh Tran',
    email: null,
    isMailEnabled: true,
    uiLanguage: 'en',
    targetBand: 7,
    testDate: null,
    mentorId: 'mentor-1',
    mentor: { id: 'mentor-1', displayName: 'Emma Walsh' },
    ...overrides,
  };
}

export function buildMentor(overrides: Partial<User> = {}): User {
  return buildStudent({
    id: 'mentor-1',
    role: 'mentor',
    username: 'emma.walsh',
    displayName: 'Emma Walsh',
    mentorId: null,
    mentor: null,
    ...overrides,
  });
}
