export { AiSearchBox } from './ai-search-box';
export { InterpretationHeader } from './interpretation-header';
