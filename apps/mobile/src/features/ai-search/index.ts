import type { FieldsProps } from '@/features/filters';

export const AiSearchBox = (_: FieldsProps): null => null;
export const InterpretationHeader = (_: FieldsProps): null => null;
