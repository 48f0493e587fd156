export { WatchEditor } from './editor';
export { MatchesScreen } from './matches-screen';
export { SaveAsWatch } from './save-as-watch';
export { WatchesTab } from './watches-tab';
