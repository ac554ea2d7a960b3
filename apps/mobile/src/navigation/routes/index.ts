import type { NavigatorScreenParams } from '@react-navigation/native';
import type { AppRoute } from '../route';
import { activityRoutes } from './activities';
import { admissionRoutes } from './admission';
import { assessmentRoutes } from './assessments';
import { coreRoutes } from './core';
import { gateRoutes } from './gate';
import { groupRoutes } from './groups';
import { illnessRoutes } from './illness';
import { islamicRoutes } from './islamic';
import { linkRoutes } from './links';
import { moneyRoutes } from './money';
import { newsRoutes } from './news';
import { peopleRoutes } from './people';
import { permitRoutes } from './permits';
import { photoRoutes } from './photos';
import { recitationRoutes } from './recitation';
import { cardRoutes } from './cards';
import { reportRoutes } from './reports';
import { schoolRoutes } from './school';
import { staffRoutes } from './staff';
import { studentRoutes } from './students';
import { textRoutes } from './texts';
import { todayRoutes } from './today';
import { userRoutes } from './users';

const table = {
  ...coreRoutes,
  ...staffRoutes,
  ...illnessRoutes,
  ...gateRoutes,
  ...todayRoutes,
  ...assessmentRoutes,
  ...recitationRoutes,
  ...activityRoutes,
  ...linkRoutes,
  ...permitRoutes,
  ...photoRoutes,
  ...reportRoutes,
  ...cardRoutes,
  ...newsRoutes,
  ...studentRoutes,
  ...groupRoutes,
  ...userRoutes,
  ...peopleRoutes,
  ...schoolRoutes,
  ...textRoutes,
  ...moneyRoutes,
  ...admissionRoutes,
  ...islamicRoutes,
};

export const routes = Object.entries<AppRoute>(table).map(([name, route]) => ({ name, ...route }));

type Table = typeof table;
type TabName = { [Name in keyof Table]: Table[Name] extends { tab: object } ? Name : never }[keyof Table];
type ParamsOf<Name extends keyof Table, Props = Parameters<Table[Name]['screen']>[0]> = object extends Props
  ? Props | undefined
  : Props;

type StackParams = { [Name in Exclude<keyof Table, TabName>]: ParamsOf<Name> } & {
  Tabs: NavigatorScreenParams<{ [Name in TabName]: ParamsOf<Name> }> | undefined;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation takes its types from here
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
