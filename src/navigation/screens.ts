import type {ComponentType} from 'react';
import AssistantScreen from '../screens/assistant/AssistantScreen';
import CameraScreen from '../screens/camera/CameraScreen';
import DefectFormScreen from '../screens/findings/DefectFormScreen';
import MaterialFormScreen from '../screens/findings/MaterialFormScreen';
import ReadingFormScreen from '../screens/findings/ReadingFormScreen';
import JobDetailScreen from '../screens/jobDetail/JobDetailScreen';
import WorkDoneScreen from '../screens/jobDetail/WorkDoneScreen';
import {EditJobScreen, JobAtSiteScreen, NewJobScreen} from '../screens/jobForm/screens';
import MarkupScreen from '../screens/markup/MarkupScreen';
import PhotoDetailScreen from '../screens/photos/PhotoDetailScreen';
import PhotoFormScreen from '../screens/photos/PhotoFormScreen';
import PhotoGridScreen from '../screens/photos/PhotoGridScreen';
import ReportsScreen from '../screens/reports/ReportsScreen';
import type {ScreenProps, StackRoutes} from '../screens/routes';
import CompanyFormScreen from '../screens/settings/CompanyFormScreen';
import SignOffScreen from '../screens/signOff/SignOffScreen';
import TimeEntriesScreen from '../screens/timer/TimeEntriesScreen';
import TimeEntryFormScreen from '../screens/timer/TimeEntryFormScreen';
import UpgradeScreen from '../screens/upgrade/UpgradeScreen';
import HomeTabs from './HomeTabs';

export const STACK_SCREENS: {[Name in keyof StackRoutes]: ComponentType<ScreenProps<Name>>} = {
  Tabs: HomeTabs,
  NewJob: NewJobScreen,
  EditJob: EditJobScreen,
  JobAtSite: JobAtSiteScreen,
  JobDetail: JobDetailScreen,
  WorkDone: WorkDoneScreen,
  TimeEntries: TimeEntriesScreen,
  TimeEntryForm: TimeEntryFormScreen,
  DefectForm: DefectFormScreen,
  ReadingForm: ReadingFormScreen,
  MaterialForm: MaterialFormScreen,
  Camera: CameraScreen,
  PhotoGrid: PhotoGridScreen,
  PhotoDetail: PhotoDetailScreen,
  PhotoForm: PhotoFormScreen,
  Markup: MarkupScreen,
  SignOff: SignOffScreen,
  Reports: ReportsScreen,
  Assistant: AssistantScreen,
  CompanyForm: CompanyFormScreen,
  Upgrade: UpgradeScreen,
};

/** Where a finger that starts at the left edge means to draw or to leaf, not to go back. */
export const WITHOUT_BACK_SWIPE: readonly string[] = [
  'Markup',
  'SignOff',
  'PhotoDetail',
  'Camera',
] satisfies (keyof StackRoutes)[];
