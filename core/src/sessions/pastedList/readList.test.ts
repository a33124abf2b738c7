import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { cleanLine } from '../../common/text';
import { previewList, readList } from './readList';

const namesIn = (text: string, reason?: string) =>
  readList(text)
    .filter(({ leftOut }) => leftOut === reason)
    .map(({ name }) => name)
    .join('|');

test.each([
  ['1.\u2060 \u2060Ana\n2.\u2060 \u2060\n3.\u2060', 'Ana'],
  ['Wednesday 7pm, Court 3:\n1. Ana\n2. Bo', 'Ana|Bo'],
  ['Wednesday 7pm, Court 3\nAna\nBo', 'Ana|Bo'],
  ['Wed 7:30pm\nRiverside 19.00-21.00\nAna\nBo', 'Ana|Bo'],
  ['1. Ken 2. Mika 3. Dewi', 'Ken|Mika|Dewi'],
  ['Tonight at 7. Players: 1) Ken 3.5 2) Mika (4.0) 3) Dewi', 'Ken|Mika|Dewi'],
  ['1. Ken 2. Mika Waitlist: 1. Dewi 2. Bo', 'Ken|Mika'],
  ['1.王伟2.李娜3.张三', '王伟|李娜|张三'],
  ['①田中②佐藤 ③鈴木', '田中|佐藤|鈴木'],
  ['1. Ken (paid, late)', 'Ken'],
  ['1. Ken, 3.5', 'Ken'],
  ['Ken, 3.5\nMika, 4.0, paid\nBo, running late', 'Ken|Mika|Bo'],
  ['🔟 Dewi\n❶高橋\n１田中\n✅ Bob', 'Dewi|高橋|田中|Bob'],
  ['✅ Bob\n1️⃣1️⃣ Al\n👉🏽 Cy 🎾\n✅ 4. Di', 'Bob|Al|Cy|Di'],
  ['🔟 Dewi, ❶高橋, １田中, ✅ Bob', 'Dewi|高橋|田中|Bob'],
  ['1. Mary Ann\r\n2) Ken\n(3) Ken\n4 Jo\n5.\n', 'Mary Ann|Ken|Ken|Jo'],
  ['- Ana\n• Bo\n* @Cy\n1. @Di', 'Ana|Bo|Cy|Di'],
  ['@\u2068Ana Lee\u2069 @Bo', 'Ana Lee|Bo'],
  ['１．山田 太郎、②佐藤，・鈴木', '山田 太郎|佐藤|鈴木'],
  ['1、王伟\n2、李娜', '王伟|李娜'],
  ['๑. น้ำ;Bo\tCy', 'น้ำ|Bo|Cy'],
  ['1Ken\n2Mika', 'Ken|Mika'],
  ['2Pac, Jean-Luc, Player 2', '2Pac|Jean-Luc|Player 2'],
  ['Player 1\nPlayer 2\nGuest 1\nP4\n選手5', 'Player 1|Player 2|Guest 1|P4|選手5'],
  ['選手1、選手2、選手3', '選手1|選手2|選手3'],
  ['Ana, Bo and Cyd.', 'Ana|Bo|Cyd'],
  ['1. Ana & Bo\n2. Cy / Di\n3. Ed+Flo', 'Ana|Bo|Cy|Di|Ed|Flo'],
  ['1. Ken (S)\n2. Ken (T)\n3. Bo (T)\n4. Al Ray, Jr.', 'Ken (S)|Ken (T)|Bo|Al Ray Jr.'],
  ['No\tName\tClub\n1\tAna Lee\tRiverside\n2\tBo\tHill', 'Ana Lee|Bo'],
  ['Name,Rating\nAna,3.5\nBo,4', 'Ana|Bo'],
  ['Court 1: Ana, Bo\nCourt 2: Cy, Di', 'Ana|Bo|Cy|Di'],
  ['Ana\nBo\nWaitlist:\n1. Cy\n2. Di', 'Ana|Bo'],
  ['Social night\n1. Ana', 'Ana'],
  ['13 Jan 2027\n1. Ana\n2. Bo\n2 more needed\n---FULL---', 'Ana|Bo'],
  ['a. Ana\nb. Bo\n3rd Cy', 'Ana|Bo|Cy'],
  ['1 Ken 2 Mika 3 Dewi', 'Ken|Mika|Dewi'],
  ['1. Ken 2. Mika 4. Dewi', 'Ken|Mika|Dewi'],
  ['1. Ken (court 2) 2. Mika (+1) 3. Dewi (after 8)', 'Ken|Mika|Dewi'],
  [
    '1. Ken?\n2. Jo x2\n3. Sue w/ balls\n4. Sam... late\n5. Bo <This message was edited>\nW1. Cy',
    'Ken|Jo|Sue|Sam|Bo',
  ],
  ['Ana <ana@example.com>; Bo Li <bo@example.com>', 'Ana|Bo Li'],
  ['First name,Last name,Club\nAna,Lee,Hill\nBo,Li,Hill', 'Ana Lee|Bo Li'],
  ["Ana\nBo\nCan't make it this week:\nCy", 'Ana|Bo'],
  ['田中・佐藤・ゆき', '田中|佐藤|ゆき'],
  ['田中　佐藤　林', '田中|佐藤|林'],
  ['〇田中\n△佐藤\n×鈴木\n高橋 遅れて行きます\n伊藤 欠席します', '田中|高橋'],
  ['19:02\t田中\t参加します\n19:03\t佐藤\t欠席です', '田中'],
  ['1月13日\n1田中\n2日野\n3名取', '田中|日野|名取'],
  ['男：王伟、张三 晚到半小时\n女：李娜 2人', '王伟|张三|李娜'],
  ['김민수 20분 늦어요\n이영희 불참\n박철수 참석합니다\n최지우 ㅎㅎ', '김민수|박철수|최지우'],
  ['1 ต้น\n2 นก ค่ะ\nตัวสำรอง 👇\n1 เมย์', 'ต้น|นก'],
  ['Budi hadir\nDewi izin\nAgus ikut', 'Budi|Agus'],
  [' ,\n \n-----\n\u3164', ''],
])('reads %j', (text, names) => {
  expect(namesIn(text)).toBe(names);
});

test.each([
  ['So far: Ana, Bo, Cy', 'Ana|Bo|Cy', ''],
  ['RSVP: Ana', 'Ana', ''],
  ['Yang main: Budi\nคนที่มา: ต้น\n今天来的：王伟', 'Budi|ต้น|王伟', ''],
  ["Who's playing? Ana, Bo\nCan't: Cy", 'Ana|Bo', 'Cy'],
  ['Court 1 - Ana & Bo vs Cy & Di\nSitting out - Ed', 'Ana|Bo|Cy|Di', 'Ed'],
  ['참석 - 민수, 서연\n게스트 - 하늘\n불참 - 철수', '민수|서연|하늘', '철수'],
  ['午前：田中、佐藤\n体験　山本\n見学：鈴木\nキャン待ち2 渡辺', '田中|佐藤|山本', '鈴木|渡辺'],
  ['今晚来的有王伟、李娜、张三、赵六\n请假的：刘洋', '王伟|李娜|张三|赵六', '刘洋'],
  ['季繳：阿明、小美\n臨打：Jason\n候補一 雅婷', '阿明|小美|Jason', '雅婷'],
  ['มา: ต้น แนน บอล\nลา: เมย์, ฝน', 'ต้น|แนน|บอล', 'เมย์|ฝน'],
  ['The usual crowd: Ana and Bo', 'Ana|Bo', ''],
  ['Yang main: Budi, Siti, Dewi', 'Budi|Siti|Dewi', ''],
  ['오늘 멤버: 민수, 서연, 지훈', '민수|서연|지훈', ''],
  ['참석 민수 서연 지훈\n불참 유진', '민수|서연|지훈', '유진'],
  ['คนที่มา: ต้น, แนน, บอล', 'ต้น|แนน|บอล', ''],
  ['今天来的：王伟、李娜、张三', '王伟|李娜|张三', ''],
  ['参加：田中\n未回答：伊藤、渡辺', '田中', '伊藤|渡辺'],
  ['Tonight we have Ana, Bo, Cy and Dan', 'Ana|Bo|Cy|Dan', ''],
  ['Snacks: Chips, Fruit\n1. Ana\n2. Bo', 'Ana|Bo', ''],
  ['Ken: yes, paid\nBo: will be late, sorry', 'Ken|Bo', ''],
  ['田中、ますみ、佐藤', '田中|ますみ|佐藤', ''],
  ['ますだ、佐藤 ますみ\nよろしくお願いしますね', 'ますだ|佐藤 ますみ', ''],
  ['Ton, Nan, New, M, Ball', 'Ton|Nan|New|M|Ball', ''],
  ['1. Ken, M, 3.5\n2. Ana & Bo, Paid', 'Ken|Ana|Bo', ''],
  ['Ana 555-1234\nCy 3.0-3.5\nBudi 0812-3456-789', 'Ana|Cy|Budi', ''],
  ['1. 王伟已付\n2. 李娜候补\n3. Ed PAID', '王伟|Ed', '李娜'],
  ['1. Ana\n2. Bo\nWaitlist - Dan, Eve', 'Ana|Bo', 'Dan|Eve'],
  ['1. Ana\n2. Bo\nReserve 1 Dan\nReserve 2 Eve\nR3. Flo', 'Ana|Bo', 'Dan|Eve|Flo'],
  ['1. Ana\n2. Bo\nWaiting list if anyone drops\n1. Dan', 'Ana|Bo', 'Dan'],
  ['1. 김민수\n대기1 정하늘\n대기 2번 한지민', '김민수', '정하늘|한지민'],
  ['1.阿明\n——額滿——\n候補1 雅婷\n備2.志明', '阿明', '雅婷|志明'],
  ['1. ต้น\nสำรอง 1 บอล', 'ต้น', 'บอล'],
  ['1.田中\nキャンセル待ち　高橋', '田中', '高橋'],
  ['1. Ana\n2. Reserve Dan\n3. Bo', 'Ana|Bo', 'Dan'],
  ['Ana\nMaybe Dan\nBo', 'Ana|Bo', 'Dan'],
  ['#接龙\n周六打球\n例 张三\n\n1. 王伟\n2. 李娜', '王伟|李娜', ''],
  ['Sign up\nSocial night\n1. Ana\n2. Bo', 'Ana|Bo', ''],
  ['Out: Mike\n\n1. Ana\n2. Bo', 'Ana|Bo', 'Mike'],
  ['Social night\nOut: Mike\n1. Ana\n2. Bo', 'Ana|Bo', 'Mike'],
  ['Out:\nMike\nSue\n\nAna\nBo', 'Ana|Bo', 'Mike|Sue'],
  ['Subs: please text Mike\n1. Ana\n2. Bo', 'Ana|Bo', ''],
  ['Subs needed\n1. Ana\n2. Bo', 'Ana|Bo', ''],
  ['Ana\nWaitlist: Bo\nCy', 'Ana', 'Bo|Cy'],
])('tells labels, players and those waiting apart in %j', (text, playing, notPlaying) => {
  expect([namesIn(text), namesIn(text, 'notPlaying')]).toEqual([playing, notPlaying]);
});

test.each([
  ['1. Ton, New', 'New'],
  ['1. Ana - Bo\n2. Cy w/ Dan', 'Bo|Dan'],
  ['Captain: Ana', 'Captain'],
  ['1. Captain: Ana', 'Ana'],
  ['Sam: Ana, Bo', 'Sam'],
  ['Ana, Bo, Friday', 'Friday'],
  ['Sunday, Bo', 'Sunday|Bo'],
  ['1. Ana\n2. Bo\n\nCy, Dan', 'Cy|Dan'],
  ['Ken, paid\nBo, paid', 'paid'],
])('whatever may be somebody in %j has a row to switch in', (text, rows) => {
  expect(namesIn(text, 'notName')).toBe(rows);
});

test('names that look like other things stay whole, numbered or not', () => {
  const names = [
    ...[
      'Sun Li',
      'May',
      'June',
      'Courtney',
      'Dan',
      'Johnny Cash',
      'Ken M',
      'Ken T.',
      'J.R.',
      "O'Neil",
      'Will',
      'Bill',
    ],
    ...['Putri', 'Nana', 'I Made Wirawan', 'de la Cruz', 'Kim Ye in', 'Day', 'Price', 'New'],
    ...[
      '周一鸣',
      '一郎',
      '三浦',
      '佐々木 希',
      'ジョン・スミス',
      'ルーシー',
      '김대기',
      '정원',
      '남궁 민',
      'จันทร์',
      'วัน',
      'สมชาย ใจดี',
    ],
  ];
  expect(namesIn(names.join('\n'))).toBe(names.join('|'));
  expect(namesIn(names.map((name, index) => `${index + 1}. ${name}`).join('\n'))).toBe(names.join('|'));
});

describe('whole messages', () => {
  test.each([
    [
      'WhatsApp',
      "[18:02, 1/6/2027] Sam: 🏓 *Thursday Social* 🏓\n📍 Riverside Park\n⏰ 7-9pm\n💰 $5 each\n12 spots\n\n1. Ana ✅\n2. Bo - paid\n3. ~Cy~\n4. Di +1\n5. Ed (can't make it)\n6. Flo 7:30\n7. open\n8.\nGus\n\n*Waitlist (max 4)*\n1. Hal\n2.\n\nBalls provided",
      'Ana|Bo|Di|Flo|Gus',
      'Cy|Ed|Hal',
    ],
    [
      'a poll',
      "Hi all!\nWho's in for this week?\nIn (3): Ana, Bo, Cy\nMaybe: Di\nOut: Ed, Flo\nThanks!",
      'Ana|Bo|Cy',
      'Di|Ed|Flo',
    ],
    [
      'house rules',
      'Club night\nRules:\n1. No black soles\n2. Games to 11\n\nPlayers:\n\nAna\nBo\n--- Reserves ---\nCy',
      'Ana|Bo',
      'Cy',
    ],
    ['a running waitlist', 'Max 2, then waitlist:\n1. Ana\n2. Bo\nWaiting list\n3. Cy', 'Ana|Bo', 'Cy'],
    [
      'Japanese',
      '1/13(水) ナイター\n■日時：1月13日 19:00〜21:00\n■場所：中央体育館\n■参加費：500円\n\n【参加者】\n①田中\n②佐藤（遅刻）\n③山田　太郎 20時から\n④鈴木→キャンセル\n⑤\n\n【キャンセル待ち】\n・高橋\n\n※室内シューズ持参\nよろしくお願いします🙇',
      '田中|佐藤|山田 太郎',
      '鈴木|高橋',
    ],
    [
      'Japanese, unnumbered',
      'お疲れ様です！\n【場所】市民センター\n＜参加＞3名\n田中さん、佐藤さん、ゆき\n欠席：伊藤\n以上',
      '田中さん|佐藤さん|ゆき',
      '伊藤',
    ],
    [
      'WeChat',
      '#接龙\n周三晚匹克球 19:00-21:00\n地点：朝阳公园\n例 张三 3.0\n\n1. 王伟 3.5\n2. 李娜 已付\n3. 🐱\n4. Amy陈 13800138000\n5. 刘洋（请假）\n6. 赵敏 候补',
      '王伟|李娜|🐱|Amy陈',
      '刘洋|赵敏',
    ],
    [
      'Simplified Chinese, spaced',
      '今晚7点\n报名名单：王伟 李娜 张三丰\n替补：赵敏',
      '王伟|李娜|张三丰',
      '赵敏',
    ],
    [
      'Traditional Chinese',
      '1/13（三）臨打團\n時間：19:00-22:00\n費用：150元/人\n—————\n正取\n1.小明\n2.阿華+1\n3.陳怡君(新手)\n4.\n—————\n備取：\n1.志豪\n候補2.雅婷\n請準時到場',
      '小明|阿華|陳怡君',
      '志豪|雅婷',
    ],
    [
      'KakaoTalk',
      '[김민수] [오후 7:02] 📢 1월 13일 수요일 정모\n▶ 장소: 올림픽공원\n▶ 회비: 5,000원\n\n[참석자 명단]\n1. 김민수/남/3.5\n2. 이영희(늦참)\n3번 박철수 입금완료\n\n대기자\n1. 최지우\n불참: 정하늘\n늦지 않게 와주세요~',
      '김민수|이영희|박철수',
      '최지우|정하늘',
    ],
    [
      'Korean, spaced',
      '참석(4명) : 김민수 이영희 박철수 최지우\n대기 1명: 정하늘',
      '김민수|이영희|박철수|최지우',
      '정하늘',
    ],
    [
      'Thai',
      'ก๊วนวันพุธ 13 ม.ค.\nเวลา 19.00-21.00 น.\nค่าสนาม 100 บาท\nรายชื่อผู้เล่น\n1.พี่ต้น\n2.น้ำ (โอนแล้ว)\n๓. เมย์ จ่ายแล้ว\n4บอย\n5.ว่าง\n\nสำรอง\n1.นก\n\nขอบคุณครับ',
      'พี่ต้น|น้ำ|เมย์|บอย',
      'นก',
    ],
    [
      'Indonesian',
      '*MABAR RABU MALAM*\nHari/Tanggal : Rabu, 13 Januari\nJam : 19.00 - 21.00 WIB\nTempat : GOR Senayan\nHTM : Rp 50.000\n\nList pemain:\n1.\u2060 \u2060Budi ✅ lunas\n2.\u2060 \u2060Dewi (telat)\n3.\u2060 \u2060Pak Agus dan Bu Sri\n4.\u2060 \u2060Rina batal\n5.\u2060 \ndst\n\nWaiting list :\n1.\u2060 \u2060Putri\n\nNB:\n- Bawa raket sendiri\n- Transfer BCA a.n. Budi',
      'Budi|Dewi|Pak Agus|Bu Sri',
      'Rina|Putri',
    ],
  ])('%s', (_chat, text, playing, notPlaying) => {
    expect(namesIn(text)).toBe(playing);
    expect(namesIn(text, 'notPlaying')).toBe(notPlaying);
  });
});

test('shows all that it leaves out, and why', () => {
  expect(readList('【参加者】\n1. Ana +1\n2.\nWaitlist:\nBo')).toEqual([
    { name: '参加者', leftOut: 'notName' },
    { name: 'Ana' },
    { name: 'Ana +1', leftOut: 'guest' },
    { name: 'Waitlist', leftOut: 'notName' },
    { name: 'Bo', leftOut: 'notPlaying' },
  ]);
});

test('a switch turns one entry, and stays with it when lines are added above', () => {
  const list = 'Ken\nKen\nWaitlist: Bo';
  const [, secondKen, , bo] = previewList(list, []);
  const chosen = previewList(`Ana\n${list}`, [secondKen.key, bo.key]);
  expect(chosen.map(({ isIn }) => isIn)).toEqual([true, true, false, false, true]);
});

test('refuses text far longer than any roster', () => {
  for (const text of ['Ana\n'.repeat(401), 'a'.repeat(20_001)]) expect(previewList(text, [])).toBe('tooLong');
});

test('no text gives an entry with nothing to see', () => {
  const piece = fc.constantFrom(
    ...'12.、 \n\t:()【】,+-~@①✅aK田\u2060\u200B\u200D\u3164\u115F\uFE0F',
    'Waitlist',
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 30, size: 'max' }), (pieces) =>
      readList(pieces.join('')).every(({ name }) => cleanLine(name) !== ''),
    ),
    { seed: 1, numRuns: 2000 },
  );
});
