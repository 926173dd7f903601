import AbbreviationsScreen from '../../screens/Abbreviations/Abbreviations.screen';
import AboutScreen from '../../screens/About/About.screen';
import CastScreen from '../../screens/Cast/Cast.screen';
import CloudAccountScreen from '../../screens/CloudAccount/CloudAccount.screen';
import DaysScreen from '../../screens/Days/Days.screen';
import DocumentsScreen from '../../screens/Documents/Documents.screen';
import DocumentViewerScreen from '../../screens/DocumentViewer/DocumentViewer.screen';
import MenuBarScreen from '../../screens/MenuBar/MenuBar.screen';
import ProjectFieldsScreen from '../../screens/ProjectFields/ProjectFields.screen';
import ProjectsScreen from '../../screens/Projects/Projects.screen';
import ProjectSettingsScreen from '../../screens/ProjectSettings/ProjectSettings.screen';
import RecorderScreen from '../../screens/Recorder/Recorder.screen';
import RecorderImportScreen from '../../screens/RecorderImport/RecorderImport.screen';
import RecorderSettingsScreen from '../../screens/RecorderSettings/RecorderSettings.screen';
import ReportScreen from '../../screens/Report/Report.screen';
import ReportDetailsScreen from '../../screens/ReportDetails/ReportDetails.screen';
import ReportPreviewScreen from '../../screens/ReportPreview/ReportPreview.screen';
import SettingsScreen from '../../screens/Settings/Settings.screen';
import TakeEditorScreen from '../../screens/TakeEditor/TakeEditor.screen';
import TimecodeScreen from '../../screens/Timecode/Timecode.screen';
import TrackTemplateScreen from '../../screens/TrackTemplate/TrackTemplate.screen';
import VideoScreen from '../../screens/Video/Video.screen';
import ROUTES from './routeNames';

export const STACK_SCREENS = {
  [ROUTES.Abbreviations]: AbbreviationsScreen,
  [ROUTES.About]: AboutScreen,
  [ROUTES.Cast]: CastScreen,
  [ROUTES.CloudAccount]: CloudAccountScreen,
  [ROUTES.Days]: DaysScreen,
  [ROUTES.DocumentViewer]: DocumentViewerScreen,
  [ROUTES.MenuBar]: MenuBarScreen,
  [ROUTES.ProjectFields]: ProjectFieldsScreen,
  [ROUTES.Projects]: ProjectsScreen,
  [ROUTES.ProjectSettings]: ProjectSettingsScreen,
  [ROUTES.RecorderImport]: RecorderImportScreen,
  [ROUTES.RecorderSettings]: RecorderSettingsScreen,
  [ROUTES.ReportDetails]: ReportDetailsScreen,
  [ROUTES.ReportPreview]: ReportPreviewScreen,
  [ROUTES.Settings]: SettingsScreen,
  [ROUTES.TakeEditor]: TakeEditorScreen,
  [ROUTES.TrackTemplate]: TrackTemplateScreen,
};

export const TAB_SCREENS = {
  Report: ReportScreen,
  Documents: DocumentsScreen,
  Recorder: RecorderScreen,
  Timecode: TimecodeScreen,
  Video: VideoScreen,
};
