import type { PlaceGuides } from './types';

export const en: PlaceGuides = {
  'extra-tawaf': {
    description:
      "Seven circuits of the Kaaba in ordinary clothes, then two rak'ahs. There is no Sa'i.",
    advice:
      'Have wudu. The ground level is kept for those doing Umrah, and circuits upstairs are longer.',
  },
  'haram-quran': {
    description: "An unhurried hour with the Qur'an in the Sacred Mosque.",
    advice:
      "Intend i'tikaf as you enter. The gates close when it is full, so stay on for the next prayer.",
  },
  'haram-night-prayer': {
    description: 'Voluntary prayer in the last part of the night, by the Kaaba.',
    advice: 'Sleep early and take a shawl. Leave it for another night if you went to bed late.',
  },
  'haram-dzikir': {
    description: 'Stay seated after Fajr for the morning remembrance, as the mosque empties.',
    advice: 'The morning dzikir is in this app, and works without a signal.',
  },
  'haram-dua': {
    description: 'Quiet time to ask for yourself, and for those who asked you to remember them.',
    advice: 'Bring your list of names, and keep your place for the next prayer.',
  },
  'haram-study-circle': {
    description: 'Teachers hold open lessons in the mosque, most often between Maghrib and Isha.',
    advice:
      'Ask at a guidance desk for a lesson in your language, or read together with your group.',
  },
  'umrah-tanim': {
    description:
      "Enter ihram again at Masjid Aisha, the nearest point outside the sanctuary, and return for Tawaf, Sa'i and the hair cut.",
    advice:
      'The time includes the drive. Scholars differ on repeating Umrah in one trip. It is busiest after Isha.',
  },
  'umrah-jiranah': {
    description:
      'Enter ihram where the Prophet did after Hunayn, north-east of Makkah, and return for the rites.',
    advice:
      'The time includes the drive. Groups often come here after Arafat, so bring your ihram. Scholars differ on repeating Umrah.',
  },
  hudaybiyyah: {
    description:
      'The place of the pledge under the tree and of the treaty with Quraysh, on the old Jeddah road.',
    advice: 'A short stop with little shade. It is also a place to enter ihram for another Umrah.',
  },
  'birthplace-library': {
    description:
      'A small library stands where the Prophet is traditionally said to have been born.',
    advice: "It is seen from outside, across the courtyard on the Sa'i side of the mosque.",
  },
  'masjid-jinn': {
    description: 'It marks where a company of jinn is said to have listened to the Prophet recite.',
    advice: "It is beside Al-Mu'alla, and may be open only at prayer times.",
  },
  mualla: {
    description: "Makkah's old cemetery, where Khadijah and others of the Prophet's family lie.",
    advice:
      'About 20 minutes on foot from the Haram. Men enter at set times; women greet from outside.',
  },
  'clock-tower-museum': {
    description:
      'Galleries on the sky and the keeping of time, with a balcony high above the Haram.',
    advice: 'You need a ticket. It is reached by lift. Ask at your hotel whether it is open.',
  },
  'gift-shopping': {
    description: 'Dates, prayer mats and perfume, in the air-conditioned malls facing the mosque.',
    advice: 'Shop before the farewell Tawaf, and check your baggage allowance first.',
  },
  'hira-district': {
    description:
      'An exhibition on the first revelation, at the foot of Jabal al-Nur and in sight of the way to the cave.',
    advice:
      'The exhibition needs a ticket, and may be shut on Friday morning. There is no climbing.',
  },
  'hira-climb': {
    description: 'The cave near the top of Jabal al-Nur where the first verses were revealed.',
    advice:
      'Up to two hours of steep, uneven steps. Go only if you are fit, at dawn, with water. It is no part of Umrah.',
  },
  'thawr-view': {
    description:
      'The mountain whose cave sheltered the Prophet and Abu Bakr at the start of the Hijrah.',
    advice: 'A short stop by the road. You can stay in the vehicle.',
  },
  'thawr-climb': {
    description: 'The cave where the Prophet and Abu Bakr hid for three nights.',
    advice:
      'Two to three hours up, and harder than Hira: for fit walkers only. Start at dawn. It is no part of Umrah.',
  },
  arafat: {
    description:
      'The plain where pilgrims stand at Hajj, with the Mount of Mercy and Masjid Namirah.',
    advice:
      'There is little shade, so take an umbrella and water. You need not climb the hill. Namirah is usually shut.',
  },
  'muzdalifah-mina': {
    description:
      'The open ground where Hajj pilgrims spend the night, then the valley of tents and the Jamarat.',
    advice: 'Seen from the vehicle. Mina needs a permit during Hajj.',
  },
  'two-mosques-exhibition': {
    description:
      'Old doors, columns and manuscripts from the two mosques, and the former fittings of the Zamzam well.',
    advice: 'Indoors and level. Groups may need to book.',
  },
  'kiswa-factory': {
    description: "The workshop where the Kaaba's covering is woven and embroidered each year.",
    advice: 'By appointment only. It is next to the Two Holy Mosques exhibition.',
  },
  'kakiyah-market': {
    description: 'A wholesale market south of the centre, for gifts by the dozen.',
    advice: 'Take cash, and agree the taxi fare first. Most stalls are shut on Friday morning.',
  },
  'taif-ibn-abbas': {
    description: "Taif's main mosque, named after the Prophet's cousin, who is buried beside it.",
    advice:
      'The whole trip takes 8 to 10 hours, and Taif is cooler. The way back passes a miqat, Qarn al-Manazil.',
  },
  'taif-addas': {
    description:
      'A small mosque by the orchard where Addas brought grapes to the Prophet after Taif turned him away.',
    advice: 'It is often seen from outside only.',
  },
  'taif-roses': {
    description: "See how Taif's roses become rose water and perfume oil.",
    advice: 'The harvest is in March and April. Do not try the perfume while in ihram.',
  },
  'taif-cable-car': {
    description: 'A ride down the face of the Al-Hada escarpment, above the winding road.',
    advice: 'You need a ticket. It shuts for weather and repairs, so ask before you go.',
  },
  'jeddah-balad': {
    description: 'Coral-stone houses and market lanes in the old port where pilgrims came ashore.',
    advice:
      'Best in the evening. Jeddah is inside the miqat boundary, so the way back passes no miqat.',
  },
  'jeddah-corniche': {
    description: 'The Red Sea promenade, with a white mosque built out over the water.',
    advice: 'Come for sunset, and pray Maghrib in the mosque.',
  },
  greeting: {
    description: "Walk past the Prophet's grave and give salam to him, then to Abu Bakr and Umar.",
    advice:
      'Keep your voice low and keep moving. The front passage is for men; women greet from their own part of the mosque.',
  },
  rawdah: {
    description: "The part of the mosque between the Prophet's house and his pulpit.",
    advice:
      'Book in the Nusuk app, and come 30 minutes early, opposite gate 37. You have 10 to 15 minutes inside. The elderly may use a manual wheelchair.',
  },
  'nabawi-quran': {
    description: "An unhurried hour with the Qur'an in the Prophet's Mosque.",
    advice: 'Note the number of your gate as you enter, and keep your shoes with you.',
  },
  'nabawi-night-prayer': {
    description:
      'Voluntary prayer in the last part of the night, when the mosque is at its quietest.',
    advice: "Sleep early. Madinah's winter nights are cold, so dress warmly.",
  },
  'nabawi-dzikir': {
    description:
      'Stay seated after Fajr for the morning remembrance, as the courtyard umbrellas open.',
    advice: 'The morning dzikir is in this app, and works without a signal.',
  },
  'nabawi-dua': {
    description: 'Quiet time for salawat and your own dua.',
    advice: 'Face the qibla for dua, and keep your place for the next prayer.',
  },
  'nabawi-study-circle': {
    description: 'Open lessons are held around the mosque, most often between Maghrib and Isha.',
    advice:
      'Ask at a guidance desk for a lesson in your language, or read together with your group.',
  },
  baqi: {
    description:
      "Madinah's cemetery, beside the mosque, where Uthman and many of the Prophet's family and Companions lie.",
    advice: 'Only men go in; women greet from outside. The graves have no names.',
  },
  ijabah: {
    description:
      'The mosque where the Prophet asked three things for his community, and was granted two.',
    advice: 'It is a 600 m walk from Al-Baqi.',
  },
  ghamamah: {
    description:
      "The Prophet's Eid prayer ground, with small mosques named after Abu Bakr, Umar and Ali close by.",
    advice: 'They are often open only at prayer times, and are easily seen from the square.',
  },
  saqifah: {
    description: 'A garden on the spot where the Companions chose Abu Bakr as the first caliph.',
    advice: "It is seen from outside, just west of the mosque's courtyard.",
  },
  'seerah-museum': {
    description: "The Prophet's life and city, told with models and films.",
    advice: 'You need a ticket. It is by the southern courtyard. Ask for a tour in your language.',
  },
  'date-market': {
    description: "Ajwa and Madinah's other dates, sold by the kilo.",
    advice: 'Taste before you buy. Building work may have moved it, so ask at your hotel.',
  },
  quba: {
    description: 'The first mosque that the Prophet founded. He used to visit it on Saturdays.',
    advice:
      "Make wudu at the hotel, and pray two rak'ahs there. Avoid the times when voluntary prayer is forbidden.",
  },
  'date-farm': {
    description: 'Palm groves near Quba, with dates to taste and somewhere to sit.',
    advice: 'It is mainly a shopping stop, and you need not buy.',
  },
  'ghars-well': {
    description: 'A restored well near Quba, from which the Prophet is reported to have drunk.',
    advice: 'A short stop. We do not know its hours, so you may see it only from outside.',
  },
  uhud: {
    description: 'The battlefield below Mount Uhud, where Hamzah and the other martyrs are buried.',
    advice:
      "Give salam from outside the fence. The archers' hill is uneven, and you need not climb it.",
  },
  qiblatayn: {
    description: 'The mosque remembered for the turning of the qibla from Jerusalem to the Kaaba.',
    advice: "It is open for all the prayers. Come with wudu, to pray two rak'ahs.",
  },
  khandaq: {
    description:
      "Small mosques below Mount Sal', where the Muslims kept watch in the Battle of the Trench.",
    advice: 'Some are up steps, and all can be seen from the square below.',
  },
  'quran-complex': {
    description: "The King Fahd press, which prints the Qur'an and its translations for the world.",
    advice: 'Ask ahead about booking, and whether women may enter.',
  },
  'railway-museum': {
    description: "The Ottoman station where pilgrims' trains from Damascus once arrived.",
    advice: 'It opens irregularly, so ask before you go.',
  },
  'dar-al-madinah': {
    description: "Scale models show how the city and its mosque grew from the Prophet's time.",
    advice: 'You need a ticket. Check that it is open, above all on a Friday.',
  },
  badr: {
    description: 'The field of the first great battle of Islam, and the graves of its martyrs.',
    advice: 'It is 150 km away, two hours each way, with little shade. Take breakfast and water.',
  },
};
