import { defineMessages } from '../define-messages';

export const listings = defineMessages({
  en: {
    photos: 'Photos of %{title}',
    previousPhoto: 'Previous photo',
    nextPhoto: 'Next photo',
  },
  th: {
    photos: 'รูปของ %{title}',
    previousPhoto: 'รูปก่อนหน้า',
    nextPhoto: 'รูปถัดไป',
  },
});
