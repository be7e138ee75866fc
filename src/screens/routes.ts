import type {NavigatorScreenParams} from '@react-navigation/native';
import {useNavigation} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {PhotoCategory} from '../types/photo';

export type TabRoutes = {Jobs: undefined; Settings: undefined};

type OfJob<More = unknown> = {jobId: string} & More;
/** Without `id` the form makes a new record. */
type RecordForm = OfJob<{id?: string; photoId?: string}>;

/** Parameters carry ids, never records. */
export type JobRoutes = {
  JobDetail: OfJob;
  EditJob: OfJob;
  JobAtSite: OfJob;
  WorkDone: OfJob;
  TimeEntries: OfJob;
  TimeEntryForm: RecordForm;
  DefectForm: RecordForm;
  ReadingForm: RecordForm;
  MaterialForm: RecordForm;
  /** `forRecord`: opened from that form, which links what is taken. */
  Camera: OfJob<{beforePhotoId?: string; forRecord?: 'defect' | 'reading'}>;
  PhotoGrid: OfJob;
  /** `category` limits Previous and Next to the grid's filter. */
  PhotoDetail: OfJob<{photoId: string; category?: PhotoCategory}>;
  PhotoForm: OfJob<{photoId: string}>;
  Markup: OfJob<{photoId: string}>;
  SignOff: OfJob;
  Reports: OfJob;
  Assistant: OfJob;
};

export type StackRoutes = JobRoutes & {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  NewJob: undefined;
  CompanyForm: undefined;
  Upgrade: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
export type StackNavigation = NativeStackNavigationProp<StackRoutes>;

export const useStack = (): StackNavigation => useNavigation<StackNavigation>();
