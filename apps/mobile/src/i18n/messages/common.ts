import { defineMessages } from '../define-messages';

export const common = defineMessages({
  en: {
    appName: 'Haabaan',
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    save: 'Save',
    delete: 'Delete',
    undo: 'Undo',
    retry: 'Retry',
    loading: 'Loading',
    failed: 'We couldn’t load this.',
    offline: "You're offline",
    needsConnection: 'This will load when you’re back online.',
  },
  th: {
    appName: 'หาบ้าน',
    back: 'ย้อนกลับ',
    cancel: 'ยกเลิก',
    close: 'ปิด',
    save: 'บันทึก',
    delete: 'ลบ',
    undo: 'เลิกทำ',
    retry: 'ลองอีกครั้ง',
    loading: 'กำลังโหลด',
    failed: 'โหลดข้อมูลไม่สำเร็จ',
    offline: 'คุณออฟไลน์อยู่',
    needsConnection: 'ข้อมูลจะโหลดเมื่อคุณกลับมาออนไลน์',
  },
});
