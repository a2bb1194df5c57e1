import { ChatScreen } from '@/screens/chat/ChatScreen';
import { DrillsScreen } from '@/screens/drills/DrillsScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { LearningScreen } from '@/screens/learning/LearningScreen';
import { MenteesScreen } from '@/screens/mentees/MenteesScreen';
import { ReviewsScreen } from '@/screens/reviews/ReviewsScreen';
import { TasksScreen } from '@/screens/tasks/TasksScreen';

const CHAT_TAB = {
  name: 'Chat',
  component: ChatScreen,
  icon: 'chatbubbles',
  path: 'chat',
} as const;

export const TABS_BY_ROLE = {
  student: [
    { name: 'Home', component: HomeScreen, icon: 'home', path: '' },
    { name: 'Drills', component: DrillsScreen, icon: 'barbell', path: 'drills' },
    { name: 'Learning', component: LearningScreen, icon: 'school', path: 'learning' },
    CHAT_TAB,
  ],
  mentor: [
    { name: 'Mentees', component: MenteesScreen, icon: 'people', path: '' },
    { name: 'Reviews', component: ReviewsScreen, icon: 'checkbox', path: 'reviews' },
    { name: 'Tasks', component: TasksScreen, icon: 'calendar', path: 'tasks' },
    CHAT_TAB,
  ],
} as const;
