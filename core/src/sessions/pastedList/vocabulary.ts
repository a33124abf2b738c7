import { comparable } from '../../common/text';

// Each list has a row for English, Japanese, Chinese in both scripts, Korean, Thai and Indonesian.
// Words are written without spaces or punctuation, and as regular expressions.

const FILLERS = [
  'onthe the list players? names? total below here sofar today tonight',
  '者 リスト 一覧 予定 希望 現在 以下 本日の 今日の',
  '名单 名單 人员 人員 人 名 位 共 区 區 已 目前 今天 今晚 的',
  '자 명단 명 인원 현황 오늘 현재',
  'รายชื่อ ผู้ ตัว คน ที่ วันนี้',
  'daftar nama pemain orang yang yg hariini',
];
const NAME = ['(?:player|full|first)?names?', '名前 氏名', '姓名 名字', '이름 성명', 'ชื่อ(?:เล่น)?', 'nama'];
const PLAYING = [
  'players? list in whosin going coming playing yes attending attendees participants confirmed signups? signedup roster members rsvps?',
  '参加 出席 メンバー',
  '參加 报名 報名 接龙 接龍 名单 名單 正取 球员 球員',
  '참석 참가 참여 신청 명단 멤버',
  'รายชื่อ ลงชื่อ เข้าร่วม เล่น ตัวจริง สมาชิก',
  'peserta pemain hadir ikut daftar',
];
const GROUPS = [
  'guests men women ladies beginners? intermediate advanced',
  '男性 女性 男子 女子 初級 中級 上級 体験',
  '男生? 女生?',
  '남자? 여자? 게스트',
  'ผู้ชาย ผู้หญิง',
  'pria wanita',
];
const NOT_PLAYING = [
  'wait(?:ing|list|listed)? wl reserves? subs? substitutes? standby alternates? backups? maybes? tentative out absent declined cancell?ed not(?:coming|going|playing|attending) can(?:no)?t(?:makeit|come|play)? alts? sittingout no(?:reply|response|answer) ondeck away injured',
  'キャンセル(?:待ち)? キャン待ち 見学 補欠 欠席 不参加 未定 保留 お?休み 未回答',
  '候补 候補 替补 替補 后补 後補 備取 备取 排队 排隊 等候 请假 請假 缺席 不參加 待定 取消 未回[复覆] 不[来來]',
  '대기 예비 후보 불참 미정 보류 취소 결석 미응답',
  'สำรอง รอคิว ไม่(?:มา|ไป|ว่าง|แน่ใจ) ยกเลิก ยังไม่ตอบ ลา(?!ลา)',
  'cadangan tunggu antri(?:an)? antrean batal i[zj]in cancel (?:tidak|tdk|gak?|nggak)(?:hadir|ikut|bisa) (?:belum|blm)(?:jawab|konfirmasi)',
];
/** Those of the above that name a queue, and so cannot be a passing remark. */
const WAITLIST = [
  'wait(?:ing)?list wl reserves? substitutes standby alternates backups',
  'キャン(?:セル)?待ち 補欠',
  '[候替后後][补補] [备備]取',
  '대기 예비 후보',
  'สำรอง รอคิว',
  'cadangan daftartunggu',
];
/** Before a colon, these introduce even a single name. */
const ROLES = [
  'captain coach also plus added adding joining morning afternoon evening',
  '午前 午後 追加 コーチ',
  '[临臨]打 季[缴繳] [来來]的 [上下]午 教[练練]',
  '오전 오후 추가 코치',
  'มา เพิ่ม',
  'main tambahan',
];
const REFUSALS = [
  'no? nope',
  'いいえ 不可 行けません',
  '不行 不可以 不去',
  '아니요 못가요 안돼요',
  'ไม่(?:ได้)?',
  'tidak tdk gak nggak',
];
const RULES = [
  'notes? nb ps rules? reminders? important payment bring',
  '注意(?:事項)? 備考 持ち物 ルール 連絡事項',
  '注意事项 备注 備註 规则 規則 须知 須知',
  '공지(?:사항)? 주의(?:사항)? 준비물 규칙 안내',
  'หมายเหตุ กติกา',
  'catatan (?:per)?aturan pembayaran',
];
const DETAILS = [
  'date day time when where venue location place address cost fee price level host organi[sz]er contact format max',
  '日時 日程 時間 場所 会場 参加費 会費 定員 主催 締切',
  '时间 日期 地点 地點 场地 場地 地址 费用 費用 人数 人數 程度 例',
  '일시 날짜 시간 장소 회비 참가비 정원 계좌',
  'วัน วันที่ เวลา สถานที่ สนาม ค่าสนาม ค่าใช้จ่าย ราคา',
  'hari tanggal tgl jam waktu pukul tempat lokasi biaya htm kuota',
];
const REMARKS = [
  '(?:un|not)?paid late early new cash venmo ok yes in guest member confirmed beginner intermediate advanced dupr m f male female sure me sorry',
  '遅刻 早退 遅れます 支払い?済み? 初参加 初心者 参加 男 女 男性 女性 [初中上]級',
  '[已未](?:付款?|[缴繳][费費]?|转账) 迟到 遲到 晚到 新手 我?[来來] 报名 報名',
  '입금(?:완료)? 늦참 지각 게스트 초보 참석 남 여 님 저요',
  '(?:จ่าย|โอน)แล้ว มาสาย มือใหม่ มา ไป ครับ ค่ะ',
  'lunas (?:sudah|sdh|belum|blm)(?:bayar|tf|transfer) telat nyusul hadir ikut pemula',
];
/** Remarks and days that people also go by, as many Thais do by an English word or letter. */
const ALSO_NAMES = ['new cash in m f me sure alt sunday minggu มา ลา'];
/** Alone among plain names, these are too weak to cut off everyone below. */
const WEAK_HEADINGS = ['alt bring ลา'];
const SMALL_TALK = [
  '(?:hi|hey|hello|thanks|thankyou)(?:all|everyone|guys|team)? seeyou(?:there|all)? cheers open(?:spot|slot)? empty full available tb[acd]',
  '空き 募集中 以上 敬称略 こんにちは こんばんは',
  '空位 [额額已][满滿] 大家好 (?:谢谢|謝謝)(?:大家)?',
  '빈자리 마감',
  'ว่าง เต็ม(?:แล้ว)?',
  'kosong dst terimakasih makasih halo(?:semua)?',
];

const POLITE_ENDING = /(.)(?:します|です|합니다|입니다|ครับ|ค่ะ)$/;
/** No phrase is longer, and the cap keeps a hostile paste from making the expressions below slow. */
const LONGEST_PHRASE = 40;

/** Tests whether a text is made of these words alone, whatever its case, digits, punctuation and emoji. */
function phrase(rows: readonly string[], fillerRows: readonly string[] = []): (text: string) => boolean {
  const [words, fillers] = [rows, fillerRows].map((list) =>
    list.join(' ').normalize('NFKC').replaceAll(' ', '|'),
  );
  const pattern = new RegExp(
    fillers ? `^(?:${fillers})*(?:${words}){1,2}(?:${fillers})*$` : `^(?:${words})$`,
  );
  return (text) => {
    const letters = comparable(text)
      .replace(/[^\p{L}\p{M}]|[\uFE0F\u20E3]/gu, '')
      .replace(POLITE_ENDING, '$1');
    return letters.length <= LONGEST_PHRASE && pattern.test(letters);
  };
}

export const meansName = phrase(NAME, FILLERS);
export const meansGroup = phrase(GROUPS, FILLERS);
export const meansPlaying = phrase(PLAYING, FILLERS);
export const meansNotPlaying = phrase(NOT_PLAYING, FILLERS);
export const meansWaitlist = phrase(WAITLIST, FILLERS);
export const meansRole = phrase(ROLES, FILLERS);
/** The reply in "Bo: No". */
export const meansNo = phrase(REFUSALS);
export const isFiller = phrase(FILLERS);
export const isWeakHeading = phrase(WEAK_HEADINGS);
export const meansRules = phrase(RULES);
/** A label such as "Time" or "場所". */
export const meansDetail = phrase(DETAILS, FILLERS);
/** What people write after a name, such as "paid". */
export const isRemark = phrase(REMARKS);
export const isAlsoName = phrase(ALSO_NAMES);
/** Greetings, and what stands in a free slot. */
export const isSmallTalk = phrase(SMALL_TALK);

/** Not a rating such as "3.75" or "3.0-3.5", nor a phone number. */
const TIME =
  /\d:\d\d|\d\d\.\d\d|\d ?[ap]\.?m\b|(?:^|[^\d.])\d\d?[/~-]\d\d?(?!\d)|\d\.?[03]0[~-]\d\d?\.?[03]0\b|\d ?(?:[時时点點月시월]|โมง|ทุ่ม)/;

/** Whether a text holds a time of day or a date. */
export function hasTime(text: string): boolean {
  return TIME.test(comparable(text));
}

const ANNOUNCEMENT = new RegExp(
  [
    // Times, dates, prices, head counts and links.
    TIME,
    /\d ?(?:[円元块원名人位명](?![一-鿿가-힣])|บาท|คน)|[$£€¥₩฿] ?\d|\brp\.? ?\d|https?:|www\./,
    /\b(?:jan|feb|mar|apr|jun|jul|aug|sep|oct|nov|dec)\.? \d|\d (?:players|confirmed|spots|slots?|people|orang|courts?|more|to)\b/,
    /\d (?:januar[yi]|februar[yi]|march|maret|july|september|o[ck]tober|november|de[cs]ember)\b/,
    // Days, unless they could begin a name, as 周一 does 周一鸣.
    /\b(?:(?:mon|tues|wednes|thurs|fri|satur|sun|to)day|tonight|tomorrow|senin|selasa|rabu|kamis|jumat|sabtu|minggu|besok)\b/,
    /[月火水木金土日]曜|(?:星期|礼拜|禮拜|[本这這下][周週])[一二三四五六日天]|[周週][一二三四五六日](?:$|[ 早晚上下])|今晚|明天|요일|วัน(?:จันทร์|อังคาร|พุธ|พฤหัส|ศุกร์|เสาร์|อาทิตย์|นี้)|พรุ่งนี้/,
    // The sport and its places.
    /pickle ?ball|open play|\bmabar\b|\bcourts? ?#?\d|\blapangan\b|\bgor\b|ピックル|練習|体育[館馆]|體育館|コート|匹克球|球[场場馆館]|피클볼|코트|체육관|모임|พิ[คก]เ[คก]ิลบอล|สนาม|คอร์[ทต]|ก๊วน/,
    // Sentences.
    /\b(?:please|pls|bring|mohon|silakan|tolong|yuk|see you|let me know)\b|\S(?:ます|です)(?:[かがけねのよ]|(?![ぁ-ゖ]))|ください|[请請]|[欢歡]迎|니다|세요|ครับ|ค่ะ|นะคะ|\S \S.*[!?]$/,
  ]
    .map(({ source }) => source)
    .join('|'),
);

/** Whether a text reads as part of the message around a list: a time, a place or a request. */
export function isAnnouncement(text: string): boolean {
  return ANNOUNCEMENT.test(comparable(text));
}
