export { WatchEditor } from './watch-editor';
