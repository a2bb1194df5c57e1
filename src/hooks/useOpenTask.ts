import { useNavigation } from '@react-navigation/native';

import type { Task } from '@/api';

/** Returns a function that opens a student's task: its lesson or its drill. */
export function useOpenTask(): (task: Task) => void {
  const navigation = useNavigation();
  return ({ lessonId, drillId }) => {
    if (lessonId) navigation.navigate('Lesson', { lessonId });
    if (drillId) navigation.navigate('Drill', { drillId });
  };
}
