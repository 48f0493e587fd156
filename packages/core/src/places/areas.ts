/** Each market's areas, in the row format of cities.ts. Model-compiled; a centre is good to a kilometre or two. */
export const AREA_ROWS: Record<string, string> = {
  Phuket: `
Patong|ป่าตอง|7.893|98.3|Pa Tong;Patong Beach
Kalim|กะหลิม|7.914|98.296|Kalim Beach;Ka Lim
Tri Trang|ไตรตรัง|7.885|98.277|Tritrang;Trai Trang
Kamala|กมลา|7.951|98.287|Kammala;Kamala Beach
Kathu|กะทู้|7.914|98.338|Kratu;Katu
Karon|กะรน|7.846|98.298|Karon Beach;Karorn
Kata|กะตะ|7.821|98.302|Kata Beach;Kata Yai
Kata Noi|กะตะน้อย|7.807|98.301|Katanoi
Rawai|ราไวย์|7.78|98.325|Rawai Beach;Ravai
Nai Harn|ในหาน|7.78|98.309|Naiharn;Nai Han;Naihan
Sai Yuan|ไสยวน|7.795|98.32|Saiyuan
Chalong|ฉลอง|7.843|98.341|Ao Chalong;Chalong Bay
Wichit|วิชิต|7.865|98.372|Vichit
Cape Panwa|แหลมพันวา|7.81|98.402|Panwa;Laem Panwa;Phanwa;พันวา
Ao Yon|อ่าวยน|7.818|98.392|Ao Yon Beach;Aoyon
Phuket Town|ตัวเมืองภูเก็ต|7.888|98.394|Phuket City;Old Town;Talat Yai;Talad Yai;ตลาดใหญ่;เมืองเก่าภูเก็ต
Talat Nuea|ตลาดเหนือ|7.879|98.381|Talat Nua;Talad Nuea
Ratsada|รัษฎา|7.908|98.392|Rassada;Rasada
Ko Sire|เกาะสิเหร่|7.887|98.428|Koh Sirey;Koh Siray;Ko Siray;สิเหร่
Ko Kaeo|เกาะแก้ว|7.955|98.38|Koh Kaew;Ko Kaew;Koh Keaw;Boat Lagoon
Choeng Thale|เชิงทะเล|7.996|98.309|Cherng Talay;Cherngtalay;Choeng Talay;Cherng Thalay;Boat Avenue
Bang Tao|บางเทา|7.985|98.293|Bangtao;Bang Thao
Laguna|ลากูน่า|8.001|98.297|Laguna Phuket;ลากูนา
Layan|ลายัน|8.032|98.298|Layan Beach
Surin|หาดสุรินทร์|7.975|98.281|Surin Beach;Hat Surin;Hadsurin;สุรินทร์
Pasak|ป่าสัก|8.003|98.312|Pa Sak;Soi Pasak
Si Sunthon|ศรีสุนทร|7.984|98.346|Sri Sunthon;Srisoonthorn;Sri Sunthorn
Thep Krasattri|เทพกระษัตรี|8.032|98.335|Thep Krasatti;Thep Kasattri;Thepkasattri;Thalang Town
Pa Khlok|ป่าคลอก|8.02|98.4|Paklok;Pa Klok;Pakhlok
Cape Yamu|แหลมยามู|7.993|98.415|Yamu;Laem Yamu;ยามู
Ao Po|อ่าวปอ|8.062|98.432|Ao Por;Ao Poh
Sakhu|สาคู|8.08|98.305|Sa Khu;Saku
Nai Yang|ในยาง|8.09|98.301|Naiyang
Nai Thon|ในทอน|8.058|98.28|Naithon;Nai Torn
Mai Khao|ไม้ขาว|8.147|98.318|Maikhao;Mai Kao`,
  Bangkok: `
Asok|อโศก|13.737|100.56|Asoke
Phrom Phong|พร้อมพงษ์|13.73|100.57
Thong Lo|ทองหล่อ|13.732|100.583|Thonglor
Ekkamai|เอกมัย|13.722|100.587
On Nut|อ่อนนุช|13.706|100.601|Onnuch
Silom|สีลม|13.726|100.53
Ari|อารีย์|13.78|100.545|Aree
Bang Bon|บางบอน|13.646|100.37
Bang Kapi|บางกะปิ|13.766|100.648
Bang Khae|บางแค|13.706|100.4
Bang Khen|บางเขน|13.867|100.62
Bang Kho Laem|บางคอแหลม|13.696|100.505
Bang Khun Thian|บางขุนเทียน|13.625|100.432
Bang Na|บางนา|13.668|100.616
Bang Phlat|บางพลัด|13.788|100.495
Bang Rak|บางรัก|13.73|100.521
Bang Sue|บางซื่อ|13.815|100.529
Bangkok Noi|บางกอกน้อย|13.765|100.471
Bangkok Yai|บางกอกใหญ่|13.733|100.476
Bueng Kum|บึงกุ่ม|13.805|100.652|Bung Kum
Chatuchak|จตุจักร|13.826|100.563|Jatujak
Chom Thong|จอมทอง|13.686|100.467
Din Daeng|ดินแดง|13.777|100.562
Don Mueang|ดอนเมือง|13.92|100.593|Don Muang
Dusit|ดุสิต|13.78|100.519
Huai Khwang|ห้วยขวาง|13.769|100.581|Huay Kwang
Khan Na Yao|คันนายาว|13.824|100.678
Khlong Sam Wa|คลองสามวา|13.872|100.73
Khlong San|คลองสาน|13.726|100.503
Khlong Toei|คลองเตย|13.713|100.568|Klong Toey
Lak Si|หลักสี่|13.882|100.571
Lat Krabang|ลาดกระบัง|13.73|100.77|Lad Krabang
Lat Phrao|ลาดพร้าว|13.823|100.608|Ladprao
Min Buri|มีนบุรี|13.812|100.745
Nong Chok|หนองจอก|13.856|100.862
Nong Khaem|หนองแขม|13.698|100.352
Pathum Wan|ปทุมวัน|13.742|100.534
Phasi Charoen|ภาษีเจริญ|13.721|100.441
Phaya Thai|พญาไท|13.785|100.55
Phra Khanong|พระโขนง|13.692|100.614
Phra Nakhon|พระนคร|13.756|100.498
Pom Prap Sattru Phai|ป้อมปราบศัตรูพ่าย|13.751|100.511
Prawet|ประเวศ|13.7|100.675
Rat Burana|ราษฎร์บูรณะ|13.675|100.502
Ratchathewi|ราชเทวี|13.758|100.537
Sai Mai|สายไหม|13.907|100.655
Samphanthawong|สัมพันธวงศ์|13.739|100.509
Saphan Sung|สะพานสูง|13.764|100.69
Sathon|สาทร|13.714|100.532|Sathorn
Suan Luang|สวนหลวง|13.727|100.63
Taling Chan|ตลิ่งชัน|13.77|100.435
Thawi Watthana|ทวีวัฒนา|13.772|100.363
Thon Buri|ธนบุรี|13.718|100.485
Thung Khru|ทุ่งครุ|13.635|100.499
Wang Thonglang|วังทองหลาง|13.78|100.609
Watthana|วัฒนา|13.738|100.592
Yan Nawa|ยานนาวา|13.692|100.54`,
  Pattaya: `
Central Pattaya|พัทยากลาง|12.935|100.889|Pattaya Klang
North Pattaya|พัทยาเหนือ|12.95|100.892|Pattaya Nuea
South Pattaya|พัทยาใต้|12.922|100.877|Pattaya Tai
East Pattaya|พัทยาตะวันออก|12.925|100.93
Jomtien|จอมเทียน|12.888|100.877|Chom Thian
Na Jomtien|นาจอมเทียน|12.835|100.912|Na Chom Thian
Pratumnak|พระตำหนัก|12.914|100.862|Pratamnak;Pratumnak Hill;เขาพระตำหนัก
Wong Amat|วงศ์อมาตย์|12.963|100.887
Naklua|นาเกลือ|12.972|100.907|Na Kluea
Huai Yai|ห้วยใหญ่|12.858|100.945|Huay Yai
Mabprachan|มาบประชัน|12.935|100.97|Map Prachan
Bang Saray|บางเสร่|12.768|100.903|Bang Sare`,
  'Chiang Mai': `
Chiang Mai Old City|คูเมืองเชียงใหม่|18.788|98.986|Old City;Old Town;Si Phum;Phra Sing;ศรีภูมิ;พระสิงห์
Nimman|นิมมาน|18.797|98.967|Nimmanhaemin;นิมมานเหมินท์
Santitham|สันติธรรม|18.804|98.981
Chang Phueak|ช้างเผือก|18.818|98.968|Chang Puak
Chang Khlan|ช้างคลาน|18.776|98.999
Suthep|สุเทพ|18.78|98.953
Wat Ket|วัดเกต|18.79|99.008
Fa Ham|ฟ้าฮ่าม|18.815|99.012
Mae Hia|แม่เหียะ|18.745|98.95
Hang Dong|หางดง|18.687|98.919
San Sai|สันทราย|18.849|99.044
Mae Rim|แม่ริม|18.914|98.945
Saraphi|สารภี|18.713|99.037
San Kamphaeng|สันกำแพง|18.745|99.117
Doi Saket|ดอยสะเก็ด|18.87|99.137`,
  'Hua Hin': `
Hua Hin Town|ตัวเมืองหัวหิน|12.57|99.957|Hua Hin City
Khao Takiab|เขาตะเกียบ|12.517|99.976|Khao Takiap;Takiab
Nong Kae|หนองแก|12.53|99.96
Khao Tao|เขาเต่า|12.46|99.973
Hin Lek Fai|หินเหล็กไฟ|12.596|99.88
Thap Tai|ทับใต้|12.51|99.89|Tub Tai
Bo Fai|บ่อฝ้าย|12.626|99.95`,
  'Koh Samui': `
Chaweng|เฉวง|9.532|100.06
Chaweng Noi|เฉวงน้อย|9.505|100.053
Lamai|ละไม|9.469|100.045
Bophut|บ่อผุด|9.555|100.027
Maenam|แม่น้ำ|9.566|99.995
Choeng Mon|เชิงมน|9.57|100.078
Plai Laem|ปลายแหลม|9.573|100.065
Bang Po|บางปอ|9.578|99.955|Bang Por
Nathon|หน้าทอน|9.535|99.937
Lipa Noi|ลิปะน้อย|9.495|99.938
Taling Ngam|ตลิ่งงาม|9.44|99.945
Na Mueang|หน้าเมือง|9.445|99.99|Na Muang
Maret|มะเร็ต|9.452|100.02|Hua Thanon;หัวถนน`,
  Krabi: `
Ao Nang|อ่าวนาง|8.037|98.825
Krabi Town|ตัวเมืองกระบี่|8.063|98.916|Pak Nam;ปากน้ำ;Krabi Yai;กระบี่ใหญ่
Nong Thale|หนองทะเล|8.098|98.8|Nong Talay
Khlong Muang|คลองม่วง|8.052|98.762
Sai Thai|ไสไทย|8.06|98.87
Nuea Khlong|เหนือคลอง|8.072|99.002
Koh Lanta|เกาะลันตา|7.6|99.045|Lanta;ลันตา`,
};
