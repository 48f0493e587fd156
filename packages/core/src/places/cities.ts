// One place a line: English name | Thai name | latitude | longitude | other spellings. Model-compiled.

/** Pattaya, Hua Hin and Koh Samui are not provinces, but people look for them as cities. */
export const MARKET_CITY_ROWS = `
Phuket|ภูเก็ต|7.95|98.34|Phuket Island;เกาะภูเก็ต
Bangkok|กรุงเทพฯ|13.746|100.535|กรุงเทพมหานคร;กทม;BKK;Krung Thep;Krung Thep Maha Nakhon;Bangkok Metropolis
Pattaya|พัทยา|12.924|100.883|Pattaya City;เมืองพัทยา;Bang Lamung;บางละมุง;Nong Prue;หนองปรือ
Chiang Mai|เชียงใหม่|18.788|98.986|Chieng Mai
Hua Hin|หัวหิน|12.568|99.958
Koh Samui|เกาะสมุย|9.512|100.014|Samui;สมุย
Krabi|กระบี่|8.086|98.906`;

/** The other provinces, each at its capital. In English, plain "Surin" is the name of Phuket's beach. */
export const PROVINCE_ROWS = `
Amnat Charoen|อำนาจเจริญ|15.86|104.63
Ang Thong|อ่างทอง|14.59|100.45
Ayutthaya|พระนครศรีอยุธยา|14.35|100.57|Phra Nakhon Si Ayutthaya;อยุธยา
Bueng Kan|บึงกาฬ|18.36|103.65|Bung Kan
Buri Ram|บุรีรัมย์|14.99|103.1
Chachoengsao|ฉะเชิงเทรา|13.69|101.08
Chai Nat|ชัยนาท|15.19|100.13
Chaiyaphum|ชัยภูมิ|15.81|102.03
Chanthaburi|จันทบุรี|12.61|102.1
Chiang Rai|เชียงราย|19.91|99.83
Chon Buri|ชลบุรี|13.36|100.98|Cholburi
Chumphon|ชุมพร|10.49|99.18|Chumporn
Kalasin|กาฬสินธุ์|16.43|103.51
Kamphaeng Phet|กำแพงเพชร|16.48|99.52
Kanchanaburi|กาญจนบุรี|14.02|99.53
Khon Kaen|ขอนแก่น|16.43|102.83
Lampang|ลำปาง|18.29|99.49
Lamphun|ลำพูน|18.58|99.01
Loei|เลย|17.49|101.72
Lop Buri|ลพบุรี|14.8|100.65
Mae Hong Son|แม่ฮ่องสอน|19.3|97.97
Maha Sarakham|มหาสารคาม|16.18|103.3
Mukdahan|มุกดาหาร|16.54|104.72
Nakhon Nayok|นครนายก|14.2|101.21
Nakhon Pathom|นครปฐม|13.82|100.06
Nakhon Phanom|นครพนม|17.4|104.78
Nakhon Ratchasima|นครราชสีมา|14.97|102.1|Korat;โคราช
Nakhon Sawan|นครสวรรค์|15.7|100.14
Nakhon Si Thammarat|นครศรีธรรมราช|8.43|99.96|Nakhon Sri Thammarat
Nan|น่าน|18.78|100.78
Narathiwat|นราธิวาส|6.43|101.82
Nong Bua Lam Phu|หนองบัวลำภู|17.2|102.44
Nong Khai|หนองคาย|17.88|102.74
Nonthaburi|นนทบุรี|13.86|100.51
Pathum Thani|ปทุมธานี|14.02|100.53
Pattani|ปัตตานี|6.87|101.25
Phang Nga|พังงา|8.45|98.53
Phatthalung|พัทลุง|7.62|100.08
Phayao|พะเยา|19.17|99.9
Phetchabun|เพชรบูรณ์|16.42|101.16
Phetchaburi|เพชรบุรี|13.11|99.94|Petchburi
Phichit|พิจิตร|16.44|100.35
Phitsanulok|พิษณุโลก|16.82|100.26
Phrae|แพร่|18.14|100.14
Prachin Buri|ปราจีนบุรี|14.05|101.37
Prachuap Khiri Khan|ประจวบคีรีขันธ์|11.81|99.8|Prachuap;Prachuab Khiri Khan;ประจวบ
Ranong|ระนอง|9.96|98.64
Ratchaburi|ราชบุรี|13.54|99.82
Rayong|ระยอง|12.68|101.28
Roi Et|ร้อยเอ็ด|16.05|103.65
Sa Kaeo|สระแก้ว|13.82|102.07|Sa Kaew
Sakon Nakhon|สกลนคร|17.16|104.15
Samut Prakan|สมุทรปราการ|13.6|100.6|Samut Prakarn
Samut Sakhon|สมุทรสาคร|13.55|100.27|Samut Sakorn
Samut Songkhram|สมุทรสงคราม|13.41|100
Saraburi|สระบุรี|14.53|100.91
Satun|สตูล|6.62|100.07
Si Sa Ket|ศรีสะเกษ|15.12|104.32|Sri Saket
Sing Buri|สิงห์บุรี|14.89|100.4
Songkhla|สงขลา|7.19|100.6
Sukhothai|สุโขทัย|17.01|99.82
Suphan Buri|สุพรรณบุรี|14.47|100.12
Surat Thani|สุราษฎร์ธานี|9.14|99.33|สุราษฎร์
Surin Province|สุรินทร์|14.88|103.49
Tak|ตาก|16.88|99.13
Trang|ตรัง|7.56|99.61
Trat|ตราด|12.24|102.52
Ubon Ratchathani|อุบลราชธานี|15.24|104.85|Ubon;อุบล
Udon Thani|อุดรธานี|17.41|102.79|Udon;อุดร
Uthai Thani|อุทัยธานี|15.38|100.03
Uttaradit|อุตรดิตถ์|17.62|100.1
Yala|ยะลา|6.54|101.28
Yasothon|ยโสธร|15.79|104.15`;
