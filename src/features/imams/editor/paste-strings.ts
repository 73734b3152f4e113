import { defineStrings } from '@/platform/i18n';

export const [usePasteStrings] = defineStrings('imamPaste', {
  en: {
    title: 'Paste from a spreadsheet',
    label: 'Copied cells',
    help: 'Copy the table with its headings. Days can run down the side or across the top, or use the columns Date, Prayer and Imam.',
    example: 'Day, Fajr, Dhuhr, Asr, Maghrib, Isha\nSunday, …',
    copyTemplate: 'Copy a blank table',
    dateHeading: 'Date',
    apply: 'Add to this week',
    entryCount_one: 'Found 1 prayer',
    entryCount_other: 'Found {{count}} prayers',
    othersUnchanged: 'Other prayers stay as they are. Pilgrims see nothing until you publish.',
    issueCount_one: '1 cell needs fixing',
    issueCount_other: '{{count}} cells need fixing',
    nothingSaved: 'Nothing was saved. Correct the text above, or paste it again.',
    position: 'Row {{row}}, column {{column}}',
    error: {
      tooLarge: 'That is too much text. Paste one week, of at most {{max}} characters.',
      noHeader:
        'No headings were found. Include the row that names the prayers or the days, with tabs, commas or semicolons between cells.',
      noNames: 'The table has no names for this mosque.',
    },
    issue: {
      malformedQuotes: 'A quotation mark is out of place or not closed.',
      unknownHeading:
        "This heading is not understood. Use a prayer's name, Date, Prayer, Imam, Reserve or Muezzin (“Fajr muezzin” beside prayer columns), or leave the column out.",
      missingHeading:
        'This cell has no heading above it. If a name contains a comma, put the name in quotation marks.',
      invalidDay:
        'This is not a weekday, or a date in the week that you are editing. Check the cell and the chosen week.',
      missingDay: 'This name has no day.',
      conflictingDay: 'The weekday and the date in this row are different days.',
      unknownPrayer: 'This is not the name of one prayer.',
      missingPrayer: 'This name has no prayer.',
      notFriday: "Jumu'ah is only on Friday.",
      notRamadan: 'Taraweeh is only on the nights of Ramadan.',
      unknownMosque: 'Write Masjid al-Haram or Masjid an-Nabawi.',
      otherMosque: 'The title names the other mosque. Switch mosque first, or remove the title.',
      invalidName: "This is not a name. Write the person's name, or leave the cell empty.",
      nameTooLong: 'A name can have at most {{max}} characters.',
      conflictingName: 'An earlier cell gives another name for the same prayer and day.',
      missingImam: 'This prayer has a reserve or a muezzin, but no imam.',
    },
  },
  ms: {
    title: 'Tampal daripada hamparan',
    label: 'Sel yang disalin',
    help: 'Salin jadual bersama tajuk lajurnya. Hari boleh disusun menegak atau melintang, atau guna lajur Tarikh, Solat dan Imam.',
    example: 'Hari, Subuh, Zohor, Asar, Maghrib, Isyak\nAhad, …',
    copyTemplate: 'Salin jadual kosong',
    dateHeading: 'Tarikh',
    apply: 'Masukkan ke minggu ini',
    entryCount_other: '{{count}} solat ditemui',
    othersUnchanged: 'Solat lain tidak berubah. Jemaah hanya melihatnya selepas anda terbitkan.',
    issueCount_other: '{{count}} sel perlu dibetulkan',
    nothingSaved: 'Tiada apa-apa disimpan. Betulkan teks di atas, atau tampal semula.',
    position: 'Baris {{row}}, lajur {{column}}',
    error: {
      tooLarge: 'Teks terlalu panjang. Tampal satu minggu sahaja, paling banyak {{max}} aksara.',
      noHeader:
        'Tajuk lajur tidak ditemui. Sertakan baris nama solat atau hari, dengan tab, koma atau koma bertitik di antara sel.',
      noNames: 'Jadual ini tiada nama untuk masjid ini.',
    },
    issue: {
      malformedQuotes: 'Ada tanda petik yang salah letak atau tidak ditutup.',
      unknownHeading:
        'Tajuk ini tidak dikenali. Guna nama solat, Tarikh, Solat, Imam, Simpanan atau Muazin (“Muazin Subuh” di sebelah lajur solat), atau buang lajur ini.',
      missingHeading:
        'Sel ini tiada tajuk lajur. Jika nama mengandungi koma, letakkan nama itu dalam tanda petik.',
      invalidDay:
        'Ini bukan nama hari atau tarikh dalam minggu yang sedang disunting. Semak sel dan minggu yang dipilih.',
      missingDay: 'Nama ini tiada hari.',
      conflictingDay: 'Hari dan tarikh pada baris ini tidak sepadan.',
      unknownPrayer: 'Ini bukan nama satu solat.',
      missingPrayer: 'Nama ini tiada solat.',
      notFriday: 'Solat Jumaat hanya pada hari Jumaat.',
      notRamadan: 'Tarawih hanya pada malam Ramadan.',
      unknownMosque: 'Tulis Masjidil Haram atau Masjid Nabawi.',
      otherMosque:
        'Tajuk ini menyebut masjid yang satu lagi. Tukar masjid dahulu, atau buang tajuk ini.',
      invalidName: 'Ini bukan nama. Tulis nama orangnya, atau biarkan sel kosong.',
      nameTooLong: 'Nama tidak boleh melebihi {{max}} aksara.',
      conflictingName: 'Sel sebelumnya memberi nama lain untuk solat dan hari yang sama.',
      missingImam: 'Solat ini ada imam simpanan atau muazin, tetapi tiada imam.',
    },
  },
  id: {
    title: 'Tempel dari spreadsheet',
    label: 'Sel yang disalin',
    help: 'Salin tabel beserta judul kolomnya. Hari boleh disusun ke bawah atau ke samping, atau pakai kolom Tanggal, Salat, dan Imam.',
    example: 'Hari, Subuh, Zuhur, Asar, Magrib, Isya\nMinggu, …',
    copyTemplate: 'Salin tabel kosong',
    dateHeading: 'Tanggal',
    apply: 'Masukkan ke pekan ini',
    entryCount_other: '{{count}} salat ditemukan',
    othersUnchanged: 'Salat lain tidak berubah. Jemaah baru melihatnya setelah Anda terbitkan.',
    issueCount_other: '{{count}} sel perlu diperbaiki',
    nothingSaved: 'Tidak ada yang disimpan. Perbaiki teks di atas, atau tempel ulang.',
    position: 'Baris {{row}}, kolom {{column}}',
    error: {
      tooLarge: 'Teks terlalu panjang. Tempel satu pekan saja, paling banyak {{max}} karakter.',
      noHeader:
        'Judul kolom tidak ditemukan. Sertakan baris nama salat atau hari, dengan tab, koma, atau titik koma di antara sel.',
      noNames: 'Tabel ini tidak berisi nama untuk masjid ini.',
    },
    issue: {
      malformedQuotes: 'Ada tanda kutip yang salah tempat atau tidak ditutup.',
      unknownHeading:
        'Judul ini tidak dikenali. Pakai nama salat, Tanggal, Salat, Imam, Cadangan, atau Muazin (“Muazin Subuh” di samping kolom salat), atau hapus kolom ini.',
      missingHeading:
        'Sel ini tidak punya judul kolom. Jika nama mengandung koma, apit nama itu dengan tanda kutip.',
      invalidDay:
        'Ini bukan nama hari atau tanggal dalam pekan yang sedang diubah. Periksa sel dan pekan yang dipilih.',
      missingDay: 'Nama ini tidak punya hari.',
      conflictingDay: 'Hari dan tanggal di baris ini tidak cocok.',
      unknownPrayer: 'Ini bukan nama satu salat.',
      missingPrayer: 'Nama ini tidak punya salat.',
      notFriday: 'Salat Jumat hanya pada hari Jumat.',
      notRamadan: 'Tarawih hanya pada malam Ramadan.',
      unknownMosque: 'Tulis Masjidil Haram atau Masjid Nabawi.',
      otherMosque: 'Judul ini menyebut masjid yang lain. Ganti masjid dulu, atau hapus judulnya.',
      invalidName: 'Ini bukan nama. Tulis nama orangnya, atau kosongkan sel.',
      nameTooLong: 'Nama paling banyak {{max}} karakter.',
      conflictingName: 'Sel sebelumnya memberi nama lain untuk salat dan hari yang sama.',
      missingImam: 'Salat ini punya imam cadangan atau muazin, tetapi tidak punya imam.',
    },
  },
});
