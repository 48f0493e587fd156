import { defineMessages } from '../define-messages';

export const compare = defineMessages({
  en: {
    title: 'Compare',
    how: 'Select them in Saved to see them side by side.',
    price: 'Price',
    pricePerArea: 'Price/m²',
    beds: 'Beds',
    baths: 'Baths',
    area: 'Area',
    facilities: 'Facilities',
    city: 'City',
  },
  th: {
    title: 'เปรียบเทียบ',
    how: 'เลือกจากประกาศที่บันทึกไว้เพื่อดูเทียบกัน',
    price: 'ราคา',
    pricePerArea: 'ราคาต่อ ตร.ม.',
    beds: 'ห้องนอน',
    baths: 'ห้องน้ำ',
    area: 'พื้นที่',
    facilities: 'สิ่งอำนวยความสะดวก',
    city: 'เมือง',
  },
});
