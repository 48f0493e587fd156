import type { Words } from './lexicon';

/** Deals, types and facilities. */
export const HOME_WORDS: Words = [
  [
    `rent, rents, renting, rental, rentals, rentel, for rent, for rnet, to let, lease, leasing, 4 rent, เช่า, ให้เช่า, ค่าเช่า, เช่าอยู่`,
    { kind: 'deal', deal: 'rent' },
  ],
  [
    `long term, short term, long stay, short stay, yearly rental, annual rental, yearly contract, annual contract, yearly lease,
    annual lease, ปล่อยเช่า, รายปี, ระยะยาว, ระยะสั้น`,
    { kind: 'deal', deal: 'rent', hint: true },
  ],
  [
    `buy, buying, purchase, purchasing, sale, sales, for sale, for sael, 4 sale, resale, sell, selling, to own, buy to let,
    buy to rent, ซื้อ, ขาย, ขายด่วน, ขายดาวน์`,
    { kind: 'deal', deal: 'sale' },
  ],
  [
    'freehold, leasehold, invest, investment, investing, off plan, foreign quota, ลงทุน, มือสอง, มือหนึ่ง',
    { kind: 'deal', deal: 'sale', hint: true },
  ],
  [
    `condo, condos, condominium, condominiums, kondo, cndo, codno, apartment, apartments, apt, apts, flat, flats, pent house,
    penthouses, คอนโด, คอนโดมิเนียม, คอนโดมีเนียม, คอนโดมิเนี่ยม, คอนโด้, คอนโค, คอมโด, ห้องชุด, อาคารชุด, แฟลต, หอพัก, เพนท์เฮาส์,
    เพนต์เฮาส์, อพาร์ตเมนต์, อพาร์ทเมนท์, อพาร์ทเม้นท์, อพาร์ตเม้นต์, อพาร์ทเมนต์, อพาร์ตเมนท์, อพาทเม้น, อะพาร์ตเมนต์`,
    { kind: 'type', type: 'condo' },
  ],
  ['ห้องเช่า, ห้องให้เช่า', { kind: 'type', type: 'condo', deal: 'rent' }],
  [
    `house, houses, hosue, huose, hous, bungalow, bungalows, cottage, detached home, single family home, house and land,
    land and house, บ้าน, บ้านเดี่ยว, บ้านแฝด, บ้านพัก, บ้านสวน, บ้านและที่ดิน, ที่ดินพร้อมบ้าน, บังกะโล`,
    { kind: 'type', type: 'house' },
  ],
  [
    'villa, villas, vila, vilas, villla, mansion, วิลล่า, วิลลา, วิล่า, วิลล่าร์, บ้านวิลล่า, บ้านพักวิลล่า',
    { kind: 'type', type: 'villa' },
  ],
  [
    `town house, town houses, town home, town homes, terraced house, row house, ทาวน์เฮาส์, ทาวน์เฮ้าส์, ทาวเฮ้าส์, ทาวเฮาส์, ทาวเฮ้า,
    ทาวน์โฮม, ทาวโฮม, ทาวน์โอม, บ้านทาวน์โฮม, บ้านทาวน์เฮาส์, บ้านทาวน์เฮ้าส์`,
    { kind: 'type', type: 'townhouse' },
  ],
  ['land, lands, plot, plots, building lot, flat land, flat plot, ที่ดิน, ที่ดินเปล่า, ที่เปล่า', { kind: 'type', type: 'land' }],
  [
    `commercial, shop, shop house, shop houses, shop front, office, offices, retail, ware house, warehouses, showroom, factory,
    business premises, restaurant space, อาคารพาณิชย์, อาคารพานิชย์, พาณิชย์, เชิงพาณิชย์, ตึกแถว, ร้านค้า, หน้าร้าน, ออฟฟิศ, ออฟฟิส,
    โฮมออฟฟิศ, สำนักงาน, โกดัง, โรงงาน, โชว์รูม, พื้นที่ขายของ`,
    { kind: 'type', type: 'commercial' },
  ],
  [
    `pool, pools, swimming pool, swiming pool, swimming, private pool, shared pool, สระ, สระว่ายน้ำ, สระน้ำ, สระส่วนตัว, สระว่ายน้ำส่วนตัว,
    พูล, พลู, บ้านพูล, บ้านพักพูล, บ้าน pool`,
    { kind: 'facility', facility: 'pool' },
  ],
  [
    `gym, gyms, gymnasium, fitness, fitness room, fitness centre, fitness center, workout room, ยิม, ฟิตเนส, ฟิตเนต, ฟิสเนส, ฟิตเน็ต,
    ฟิสเนต, ห้องฟิตเนส, ออกกำลังกาย, ห้องออกกำลังกาย, ที่ออกกำลังกาย`,
    { kind: 'facility', facility: 'gym' },
  ],
  [
    `parking, parking space, parking spot, parking lot, car park, car parking, car space, car port, garage, park my car, ที่จอดรถ,
    ที่จอด, จอดรถ, จอดรถได้, โรงรถ, โรงจอดรถ, ลานจอดรถ`,
    { kind: 'facility', facility: 'parking' },
  ],
  [
    `sea view, sea views, ocean view, ocean views, beach view, bay view, view of the sea, views of the sea, view of the ocean,
    views of the ocean, view over the sea, overlooking the sea, overlooking the ocean, see the sea, see the ocean, sea facing,
    ocean facing, facing the sea, see view, วิวทะเล, เห็นทะเล, เห็นวิวทะเล, มองเห็นทะเล, ซีวิว`,
    { kind: 'facility', facility: 'sea_view' },
  ],
  [
    `pet, pets, pet friendly, pets allowed, pet allowed, pets ok, pets welcome, dog, dogs, dog friendly, puppy, cat, cats,
    cat friendly, animals, สัตว์เลี้ยง, เลี้ยงสัตว์, เลี้ยงหมา, เลี้ยงแมว, เลี้ยงสุนัข, หมา, แมว, สุนัข, น้องหมา, น้องแมว`,
    { kind: 'facility', facility: 'pet_friendly' },
  ],
  [
    `furnished, fully furnished, partly furnished, partially furnished, semi furnished, furniture, furn, เฟอร์, เฟอร์นิเจอร์, เฟอนิเจอร์,
    เฟอร์ครบ, เฟอร์นิเจอร์ครบ, แต่งครบ, ตกแต่งครบ, ตกแต่งพร้อมอยู่`,
    { kind: 'facility', facility: 'furnished' },
  ],
  [
    `security, secure, 24 h security, 24 hr security, 24 hour security, 24/7 security, guard, guards, guarded, gated,
    gated community, cctv, รปภ, รปภ 24 ชม, รปภ 24 ชั่วโมง, ยาม, รักษาความปลอดภัย, ระบบรักษาความปลอดภัย, ความปลอดภัย, กล้องวงจรปิด`,
    { kind: 'facility', facility: 'security' },
  ],
  ['studio, studios, สตูดิโอ, สตูดิโอ้, สตู, ห้องสตูดิโอ', { kind: 'layout', value: 0 }],
  ['single bedroom, ห้องนอนเดียว', { kind: 'layout', value: 1 }],
  [
    'bed, beds, bedded, bed room, bed rooms, bedroomed, br, brs, bd, bds, bdr, bdrm, bdrms, bedrm, bhk, ห้องนอน, นอน',
    { kind: 'bedrooms' },
  ],
  ['room, rooms, ห้อง', { kind: 'rooms' }],
];
