/** The routes of the stack. The tabs' routes are in constants/tabs.js. */
const ROUTES = {
  Abbreviations: 'Abbreviations',
  About: 'About',
  Cast: 'Cast',
  CloudAccount: 'CloudAccount',
  Days: 'Days',
  DocumentViewer: 'DocumentViewer',
  MenuBar: 'MenuBar',
  ProjectFields: 'ProjectFields',
  Projects: 'Projects',
  ProjectSettings: 'ProjectSettings',
  ProjectTabs: 'ProjectTabs',
  RecorderImport: 'RecorderImport',
  RecorderSettings: 'RecorderSettings',
  ReportDetails: 'ReportDetails',
  ReportPreview: 'ReportPreview',
  Settings: 'Settings',
  TakeEditor: 'TakeEditor',
  TrackTemplate: 'TrackTemplate',
};

export default ROUTES;
