import ProfileEditorScreen from '../screens/adult/ProfileEditor/ProfileEditorScreen';
import HomeScreen from '../screens/student/Home/HomeScreen';
import ProfilesScreen from '../screens/student/Profiles/ProfilesScreen';
import ResultsScreen from '../screens/student/Results/ResultsScreen';
import TestRunScreen from '../screens/student/TestRun/TestRunScreen';
import TestSetupScreen from '../screens/student/TestSetup/TestSetupScreen';

/** Navigating to any of these ends the adult's access. */
export const STUDENT_SCREENS = {
  Profiles: ProfilesScreen,
  Home: HomeScreen,
  TestSetup: TestSetupScreen,
  TestRun: TestRunScreen,
  Results: ResultsScreen,
};

export const ADULT_SCREENS = {
  ProfileEditor: ProfileEditorScreen,
};
