import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { Criterion, Role } from '@/api';

import type { AccountParams } from './routes/account.routes';
import type { AssessmentParams } from './routes/assessment.routes';
import type { ChatParams } from './routes/chat.routes';
import type { ClassroomParams } from './routes/classroom.routes';
import type { FeedbackParams } from './routes/feedback.routes';
import type { PracticeParams } from './routes/practice.routes';
import type { ReportParams } from './routes/report.routes';

export type TabParams = {
  Home: undefined;
  Drills: { criterion?: Criterion } | undefined;
  Learning: undefined;
  Mentees: undefined;
  Reviews: undefined;
  Tasks: undefined;
  Chat: undefined;
};

export type FeatureParams = AccountParams &
  AssessmentParams &
  ChatParams &
  ClassroomParams &
  FeedbackParams &
  PracticeParams &
  ReportParams;

export type StackParams = FeatureParams & { Tabs: NavigatorScreenParams<TabParams> | undefined };

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  StackScreenProps<'Tabs'>
>;

export type RouteTable<Names extends keyof StackParams> = {
  [Name in Names]: {
    component: ComponentType<StackScreenProps<Name>>;
    /** The deep link, after bandstep://. */
    path: string;
    /** The only role that has this screen. Omitted when both have it. */
    role?: Role;
  };
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation()
    interface RootParamList extends StackParams {}
  }
}
