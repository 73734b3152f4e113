import type { RiteText } from './types';

export const IHRAM: RiteText = {
  name: { en: 'Ihram', ms: 'Ihram', id: 'Ihram' },
  summary: {
    en: 'Make your intention at the miqat, before you reach Makkah',
    ms: 'Berniat di miqat, sebelum tiba di Makkah',
    id: 'Berniat di mikat, sebelum tiba di Makkah',
  },
  steps: [
    {
      title: { en: 'Know your miqat', ms: 'Kenali miqat anda', id: 'Ketahui mikat Anda' },
      text: {
        en: 'The miqat is the boundary where ihram must begin. Flying from Malaysia or Indonesia to Jeddah, you pass it in the air, at Qarn al-Manazil or Yalamlam. If you go to Madinah first, your miqat is Dhul-Hulayfah (Bir Ali), on the way from there to Makkah.',
        ms: 'Miqat ialah sempadan tempat ihram mesti bermula. Jika terbang dari Malaysia atau Indonesia ke Jeddah, anda melintasinya di udara, di Qarnul Manazil atau Yalamlam. Jika ke Madinah dahulu, miqat anda ialah Zulhulaifah (Bir Ali), dalam perjalanan dari sana ke Makkah.',
        id: 'Mikat adalah batas tempat ihram harus dimulai. Jika terbang dari Indonesia atau Malaysia ke Jeddah, Anda melewatinya di udara, di Qarnul Manazil atau Yalamlam. Jika ke Madinah lebih dahulu, mikat Anda adalah Zulhulaifah (Bir Ali), dalam perjalanan dari sana ke Makkah.',
      },
    },
    {
      title: {
        en: 'Trim and bathe',
        ms: 'Bersihkan diri dan mandi',
        id: 'Bersihkan diri dan mandi',
      },
      text: {
        en: 'Beforehand, it is good to cut your nails, remove unwanted hair and take a bath. A man may put scent on his body now, but none on his ihram cloths.',
        ms: 'Sebelum itu, sunat memotong kuku, membuang bulu yang tidak dikehendaki dan mandi. Lelaki boleh memakai wangian pada badan pada waktu ini, tetapi bukan pada kain ihram.',
        id: 'Sebelumnya, disunahkan memotong kuku, mencukur bulu yang perlu, dan mandi. Laki-laki boleh memakai wewangian di badan pada saat ini, tetapi tidak pada kain ihram.',
      },
    },
    {
      title: {
        en: 'Put on ihram clothes',
        ms: 'Pakai pakaian ihram',
        id: 'Kenakan pakaian ihram',
      },
      text: {
        en: 'A man wraps one cloth around the waist and one over both shoulders. A woman wears any clothes that cover her properly. If you will pass the miqat in the air, change well before it.',
        ms: 'Lelaki memakai sehelai kain di pinggang dan sehelai lagi menutupi kedua-dua bahu. Wanita memakai apa-apa pakaian yang menutup aurat. Jika akan melintasi miqat di udara, salin pakaian lebih awal.',
        id: 'Laki-laki memakai satu kain di pinggang dan satu lagi menutupi kedua bahu. Perempuan memakai pakaian apa saja yang menutup aurat. Jika akan melewati mikat di udara, bergantilah jauh sebelumnya.',
      },
    },
    {
      title: { en: 'Pray', ms: 'Tunaikan solat', id: 'Kerjakan salat' },
      text: {
        en: "Pray the obligatory prayer if its time has come. Otherwise pray two voluntary rak'ahs.",
        ms: 'Tunaikan solat fardu jika sudah masuk waktu. Jika belum, tunaikan solat sunat dua rakaat.',
        id: 'Kerjakan salat fardu jika waktunya sudah masuk. Jika belum, kerjakan salat sunah dua rakaat.',
      },
    },
    {
      title: { en: 'Make the intention', ms: 'Berniat', id: 'Berniat' },
      text: {
        en: 'At the miqat, resolve in your heart to perform Umrah, and say so. On a plane, do this before it draws level with the miqat. Ihram starts with this intention, not with the clothes.',
        ms: 'Di miqat, niatkan Umrah di dalam hati dan lafazkannya. Di dalam pesawat, berniatlah sebelum ia setentang dengan miqat. Ihram bermula dengan niat ini, bukan dengan pakaian.',
        id: 'Di mikat, niatkan Umrah di dalam hati dan ucapkan. Di pesawat, berniatlah sebelum pesawat sejajar dengan mikat. Ihram dimulai dengan niat ini, bukan dengan pakaiannya.',
      },
      spokenIntention: {
        transliteration: 'Labbaikallāhumma ‘umrah.',
        translation: {
          en: 'I answer Your call, O Allah, for Umrah.',
          ms: 'Aku sahut panggilan-Mu, ya Allah, untuk Umrah.',
          id: 'Aku penuhi panggilan-Mu, ya Allah, untuk Umrah.',
        },
      },
    },
    {
      title: { en: 'Repeat the talbiyah', ms: 'Ulangi talbiah', id: 'Ulangi talbiyah' },
      text: {
        en: 'Say it often until you begin Tawaf. Men say it aloud, and women quietly.',
        ms: 'Bacalah selalu sehingga anda memulakan Tawaf. Lelaki membacanya dengan kuat, dan wanita dengan perlahan.',
        id: 'Bacalah sesering mungkin sampai Anda memulai Tawaf. Laki-laki membacanya dengan keras, dan perempuan dengan pelan.',
      },
      duaIds: ['talbiyah'],
    },
  ],
  notes: [
    {
      kind: 'prohibitions',
      items: [
        {
          en: 'Everyone: do not remove hair, cut nails, use perfume, hunt, contract a marriage, or have sexual relations or foreplay.',
          ms: 'Semua: jangan membuang rambut atau bulu, memotong kuku, memakai wangian, berburu, berakad nikah, bersetubuh atau bercumbu.',
          id: 'Semua: jangan mencabut atau memotong rambut dan bulu, memotong kuku, memakai wewangian, berburu, melakukan akad nikah, bersetubuh, atau bercumbu.',
        },
        {
          en: 'Men: no tailored clothes, nothing worn on the head, and no shoes that enclose the toes and heel.',
          ms: 'Lelaki: jangan memakai pakaian berjahit yang menyarung, penutup kepala, atau kasut yang menutup jari kaki dan tumit.',
          id: 'Laki-laki: jangan memakai pakaian yang dijahit membentuk tubuh, penutup kepala, atau sepatu yang menutup jari kaki dan tumit.',
        },
        {
          en: 'Women: no niqab and no gloves.',
          ms: 'Wanita: jangan memakai niqab atau sarung tangan.',
          id: 'Perempuan: jangan memakai cadar atau sarung tangan.',
        },
        {
          en: 'If you break one of these, even by mistake, tell your mutawwif. A penalty (dam) may be due.',
          ms: 'Jika terlanggar salah satunya, walaupun tidak sengaja, beritahu mutawwif anda. Dam mungkin dikenakan.',
          id: 'Jika melanggar salah satunya, meskipun tidak sengaja, beri tahu mutawwif Anda. Mungkin ada dam yang harus dibayar.',
        },
      ],
    },
    {
      kind: 'practical',
      items: [
        {
          en: 'You may shower, change your cloths, and use an umbrella, a belt, a watch and glasses.',
          ms: 'Anda boleh mandi, menukar kain ihram, serta memakai payung, tali pinggang, jam tangan dan cermin mata.',
          id: 'Anda boleh mandi, mengganti kain ihram, serta memakai payung, ikat pinggang, jam tangan, dan kacamata.',
        },
        {
          en: "To begin another Umrah from Makkah, go outside the sanctuary first, usually to Tan'im or Ji'ranah.",
          ms: 'Untuk memulakan Umrah seterusnya dari Makkah, keluar dahulu dari Tanah Haram, biasanya ke Tanaim atau Jaaranah.',
          id: "Untuk memulai Umrah berikutnya dari Makkah, keluarlah dahulu dari Tanah Haram, biasanya ke Tan'im atau Ji'ranah.",
        },
      ],
    },
    {
      kind: 'women',
      items: [
        {
          en: 'During your period, still enter ihram at the miqat. Leave out the prayer, stay in ihram, and do Tawaf once the bleeding has ended and you have made ghusl.',
          ms: 'Ketika haid, tetap berniat ihram di miqat. Tinggalkan solat, kekal dalam ihram, dan lakukan Tawaf setelah darah berhenti dan anda mandi wajib.',
          id: 'Saat haid, tetaplah berniat ihram di mikat. Tinggalkan salatnya, tetap dalam ihram, dan lakukan Tawaf setelah darah berhenti dan Anda mandi wajib.',
        },
        {
          en: 'If your flight home leaves before your period ends, ask a scholar about your own case. The rulings differ widely.',
          ms: 'Jika penerbangan pulang berlepas sebelum anda suci, tanyakan keadaan anda kepada ulama. Pandangan tentangnya sangat berbeza.',
          id: 'Jika pesawat pulang berangkat sebelum Anda suci, tanyakan keadaan Anda kepada ulama. Pendapat tentang hal ini sangat beragam.',
        },
        {
          en: "Near unrelated men you may screen your face with a veil. Shafi'is and Hanafis require it to hang clear of the skin.",
          ms: 'Di hadapan lelaki bukan mahram, anda boleh melindungi muka dengan kain. Mazhab Syafie dan Hanafi mensyaratkan kain itu tidak menyentuh kulit.',
          id: "Di dekat laki-laki bukan mahram, Anda boleh menabiri wajah dengan kain. Mazhab Syafi'i dan Hanafi mensyaratkan kain itu tidak menyentuh kulit.",
        },
      ],
    },
    {
      kind: 'schools',
      items: [
        {
          en: "Many scholars say that Jeddah airport is too late: you would have to go back, or offer a sacrifice. Indonesia's MUI accepts it. Entering ihram before the miqat satisfies both views.",
          ms: 'Ramai ulama berpendapat lapangan terbang Jeddah sudah melepasi miqat: anda perlu kembali, atau membayar dam. MUI Indonesia menerimanya. Berihram sebelum miqat memenuhi kedua-dua pandangan.',
          id: 'Banyak ulama berpendapat Bandara Jeddah sudah melewati mikat: Anda harus kembali, atau membayar dam. MUI menyatakannya sah. Berihram sebelum mikat memenuhi kedua pendapat.',
        },
        {
          en: "If you fear that illness may stop you, you can add to your intention that you are released if you are prevented. This has effect for Shafi'is and Hanbalis only.",
          ms: 'Jika bimbang terhalang kerana sakit, anda boleh berniat dengan syarat bahawa anda terlepas daripada ihram jika terhalang. Syarat ini hanya terpakai dalam mazhab Syafie dan Hanbali.',
          id: "Jika khawatir terhalang karena sakit, Anda boleh berniat dengan syarat bahwa Anda lepas dari ihram jika terhalang. Syarat ini hanya berlaku dalam mazhab Syafi'i dan Hanbali.",
        },
        {
          en: 'Hanafis require the talbiyah or another dzikir with the intention. Malikis stop the talbiyah on reaching the sanctuary. Both also forbid a man to cover his face.',
          ms: 'Mazhab Hanafi mewajibkan talbiah atau zikir lain bersama niat. Mazhab Maliki menghentikan talbiah apabila tiba di Tanah Haram. Kedua-duanya juga melarang lelaki menutup muka.',
          id: 'Mazhab Hanafi mewajibkan talbiyah atau zikir lain bersama niat. Mazhab Maliki menghentikan talbiyah saat tiba di Tanah Haram. Keduanya juga melarang laki-laki menutup wajah.',
        },
      ],
    },
  ],
};
