import '@rneui/themed';
import type {AppColors} from './colors';

declare module '@rneui/themed' {
  export interface Colors extends AppColors {}
}
