import type { MenteeSummary, MentorClass, TaskInput } from '@/api';

import type { CalendarDate } from './calendar-dates';
import type { Material } from './materials';

/** classId is set if studentIds were chosen as a class. */
export interface AssigneeSelection {
  classId: string | null;
  studentIds: string[];
}

/** Drops former mentees from selection, and its class unless that has exactly its students. */
export function reconcileSelection(
  selection: AssigneeSelection,
  mentees: MenteeSummary[],
  classes: MentorClass[],
): AssigneeSelection {
  const studentIds = mentees.map(({ id }) => id).filter((id) => selection.studentIds.includes(id));
  const memberIds = classes.find(({ id }) => id === selection.classId)?.menteeIds;
  const isWholeClass =
    memberIds?.length === studentIds.length && memberIds.every((id) => studentIds.includes(id));
  return { classId: isWholeClass ? selection.classId : null, studentIds };
}

export function buildTaskInput(
  material: Material,
  { classId, studentIds }: AssigneeSelection,
  dueDate: CalendarDate,
): TaskInput {
  return {
    ...(material.kind === 'lesson' ? { lessonId: material.id } : { drillId: material.id }),
    ...(classId ? { classId } : { assigneeIds: studentIds }),
    dueDate,
  };
}
