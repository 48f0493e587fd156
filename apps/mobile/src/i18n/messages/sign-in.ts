import { defineMessages } from '../define-messages';

export const signIn = defineMessages({
  en: {
    title: 'Sign in',
    why: 'Keep your saved listings, watches and chats, on your phone and on the website.',
    expired: 'Your session has ended. Sign in again to carry on.',
    google: 'Continue with Google',
    samples: 'This server has sample accounts instead of Google sign-in. Anyone who can reach it can open them.',
    sample: 'Continue as %{name} (sample)',
    privacy:
      'From Google we keep only your name and account ID, along with what you save here. You can delete it all in Profile.',
    offline: 'Signing in needs a connection.',
    notSetUp: 'Signing in isn’t set up here yet.',
    failed: 'We couldn’t sign you in. Try again.',
    signedOut: 'You’re signed out',
  },
  th: {
    title: 'เข้าสู่ระบบ',
    why: 'เก็บประกาศที่บันทึก การติดตาม และแชตของคุณไว้ ใช้ได้ทั้งในมือถือและบนเว็บไซต์',
    expired: 'การเข้าสู่ระบบสิ้นสุดแล้ว เข้าสู่ระบบอีกครั้งเพื่อใช้งานต่อ',
    google: 'ดำเนินการต่อด้วย Google',
    samples: 'เซิร์ฟเวอร์นี้ใช้บัญชีตัวอย่างแทนบัญชี Google ทุกคนที่เข้าถึงเซิร์ฟเวอร์นี้เปิดบัญชีเหล่านี้ได้',
    sample: 'ใช้บัญชีตัวอย่าง %{name}',
    privacy: 'เราเก็บเพียงชื่อและรหัสบัญชีจาก Google พร้อมสิ่งที่คุณบันทึกไว้ที่นี่ คุณลบทั้งหมดได้ในหน้าโปรไฟล์',
    offline: 'ต้องเชื่อมต่ออินเทอร์เน็ตจึงจะเข้าสู่ระบบได้',
    notSetUp: 'ยังไม่ได้ตั้งค่าการเข้าสู่ระบบ',
    failed: 'เข้าสู่ระบบไม่สำเร็จ ลองอีกครั้ง',
    signedOut: 'ออกจากระบบแล้ว',
  },
});
