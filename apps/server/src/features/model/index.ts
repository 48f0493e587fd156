export { askModel } from './ask-model';
