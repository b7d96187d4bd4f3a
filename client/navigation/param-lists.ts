import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountParamList } from '@/app/account/account-routes';
import type { AppointmentParamList } from '@/app/appointment/appointment-routes';
import type { AssistantParamList } from '@/app/assistant/assistant-routes';
import type { AuthParamList } from '@/app/auth/auth-routes';
import type { BusinessParamList } from '@/app/business/business-routes';
import type { CalendarParamList, CalendarTabParamList } from '@/app/calendar/calendar-routes';
import type { ClientDataParamList } from '@/app/client-data/client-data-routes';
import type { ClientsParamList, ClientsTabParamList } from '@/app/clients/clients-routes';
import type { FormsParamList } from '@/app/forms/forms-routes';
import type { MessagesParamList } from '@/app/messages/messages-routes';
import type { MoreParamList, MoreTabParamList } from '@/app/more/more-routes';
import type { PhotosParamList } from '@/app/photos/photos-routes';
import type { ProductsParamList } from '@/app/products/products-routes';
import type { RegisterParamList, RegisterTabParamList } from '@/app/register/register-routes';
import type { ReportsParamList } from '@/app/reports/reports-routes';
import type { ServicesParamList } from '@/app/services/services-routes';
import type { SetupParamList } from '@/app/setup/setup-routes';
import type { StaffParamList } from '@/app/staff/staff-routes';
import type { TimeOffParamList } from '@/app/time-off/time-off-routes';
import type { TodayParamList, TodayTabParamList } from '@/app/today/today-routes';
import type { WaitlistParamList } from '@/app/waitlist/waitlist-routes';

export type TabParamList = TodayTabParamList &
  CalendarTabParamList &
  ClientsTabParamList &
  RegisterTabParamList &
  MoreTabParamList;

export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AccountParamList &
  AppointmentParamList &
  AssistantParamList &
  AuthParamList &
  BusinessParamList &
  CalendarParamList &
  ClientDataParamList &
  ClientsParamList &
  FormsParamList &
  MessagesParamList &
  MoreParamList &
  PhotosParamList &
  ProductsParamList &
  RegisterParamList &
  ReportsParamList &
  ServicesParamList &
  SetupParamList &
  StaffParamList &
  TimeOffParamList &
  TodayParamList &
  WaitlistParamList;

export type RouteParams = RootParamList & TabParamList;

/** The name of a screen or a tab. */
export type RouteName = keyof RouteParams;

export type ScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<RootParamList>
>;
