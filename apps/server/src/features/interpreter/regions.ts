/** Names that people search by and that cover several areas of the place table. */
export const REGIONS = [
  {
    city: 'Phuket',
    names: ['Thalang', 'ถลาง', 'อำเภอถลาง', 'อ.ถลาง'],
    areas: `Choeng Thale, Bang Tao, Laguna, Layan, Surin, Pasak, Si Sunthon, Thep Krasattri, Pa Khlok, Cape Yamu, Ao Po,
      Sakhu, Nai Yang, Nai Thon, Mai Khao`,
  },
  {
    city: 'Bangkok',
    names: ['Sukhumvit', 'สุขุมวิท'],
    areas: 'Asok, Phrom Phong, Thong Lo, Ekkamai, On Nut, Watthana, Khlong Toei, Phra Khanong',
  },
  { city: 'Phuket', names: ['Samkong', 'Sam Kong', 'สามกอง'], areas: 'Phuket Town, Ratsada' },
  {
    city: 'Bangkok',
    names: ['Ratchada', 'Ratchadaphisek', 'Rama 9', 'รัชดา', 'รัชดาภิเษก', 'พระราม 9', 'พระรามเก้า'],
    areas: 'Huai Khwang, Din Daeng',
  },
  { city: 'Bangkok', names: ['Rama 2', 'พระราม 2', 'พระรามสอง'], areas: 'Bang Khun Thian, Chom Thong' },
].map(({ areas, ...region }) => ({ ...region, areas: areas.split(/,\s+/) }));

/** Towns outside the place table. Knowing them keeps a search for one from covering the whole country. */
export const TOWNS = [
  { city: 'Songkhla', names: ['Hat Yai', 'หาดใหญ่', 'Haad Yai'] },
  { city: 'Phang Nga', names: ['Natai', 'นาใต้'] },
  { city: 'Surat Thani', names: ['Koh Phangan', 'เกาะพะงัน', 'Ko Pha Ngan', 'Phangan', 'พะงัน'] },
  { city: 'Phetchaburi', names: ['Cha-am', 'ชะอำ', 'Cha Am'] },
  { city: 'Chon Buri', names: ['Si Racha', 'ศรีราชา', 'Sriracha'] },
];
