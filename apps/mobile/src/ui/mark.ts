import { Platform } from 'react-native';

/** Props that give a view a `data-` attribute, by which the website's styles and keys find it. */
export const mark = (name: string, value: string | number = ''): object =>
  Platform.OS === 'web' ? { dataSet: { [name]: value } } : {};
