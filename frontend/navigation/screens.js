import AccountScreen from '../screens/adult/Account/AccountScreen';
import ClassOverviewScreen from '../screens/adult/ClassOverview/ClassOverviewScreen';
import DefaultTestScreen from '../screens/adult/DefaultTest/DefaultTestScreen';
import EmailResultsScreen from '../screens/adult/EmailResults/EmailResultsScreen';
import OutboxScreen from '../screens/adult/Outbox/OutboxScreen';
import PrintScreen from '../screens/adult/Print/PrintScreen';
import ProfileEditorScreen from '../screens/adult/ProfileEditor/ProfileEditorScreen';
import RecipientEditorScreen from '../screens/adult/RecipientEditor/RecipientEditorScreen';
import RecipientsScreen from '../screens/adult/Recipients/RecipientsScreen';
import RosterImportScreen from '../screens/adult/RosterImport/RosterImportScreen';
import SettingsScreen from '../screens/adult/Settings/SettingsScreen';
import SignInScreen from '../screens/adult/SignIn/SignInScreen';
import UnlockScreen from '../screens/adult/Unlock/UnlockScreen';
import WorksheetsScreen from '../screens/adult/Worksheets/WorksheetsScreen';
import AchievementsScreen from '../screens/student/Achievements/AchievementsScreen';
import HistoryScreen from '../screens/student/History/HistoryScreen';
import HomeScreen from '../screens/student/Home/HomeScreen';
import ProfilesScreen from '../screens/student/Profiles/ProfilesScreen';
import ProgressScreen from '../screens/student/Progress/ProgressScreen';
import ResultsScreen from '../screens/student/Results/ResultsScreen';
import ReviewScreen from '../screens/student/Review/ReviewScreen';
import TestRunScreen from '../screens/student/TestRun/TestRunScreen';
import TestSetupScreen from '../screens/student/TestSetup/TestSetupScreen';

/** Navigating to any of these ends the adult's access. */
export const STUDENT_SCREENS = {
  Profiles: ProfilesScreen,
  Home: HomeScreen,
  TestSetup: TestSetupScreen,
  TestRun: TestRunScreen,
  Results: ResultsScreen,
  History: HistoryScreen,
  Review: ReviewScreen,
  Achievements: AchievementsScreen,
  Progress: ProgressScreen,
};

export const ADULT_SCREENS = {
  ProfileEditor: ProfileEditorScreen,
  Print: PrintScreen,
  Settings: SettingsScreen,
  DefaultTest: DefaultTestScreen,
  Recipients: RecipientsScreen,
  RecipientEditor: RecipientEditorScreen,
  Unlock: UnlockScreen,
  EmailResults: EmailResultsScreen,
  Outbox: OutboxScreen,
  SignIn: SignInScreen,
  Account: AccountScreen,
  ClassOverview: ClassOverviewScreen,
  RosterImport: RosterImportScreen,
  Worksheets: WorksheetsScreen,
};

/** Unlock is the one adult screen that a student can open. */
export function isBehindAdultGate(routeName) {
  return routeName in ADULT_SCREENS && routeName !== 'Unlock';
}
