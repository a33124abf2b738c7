import fc from 'fast-check';
import { expect, test } from 'vitest';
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
  ['Ken: Going\nAna: Going\nBo: No', 'Ken|Ana', 'Bo'],
  ['Ken: Y\nAna: Going, thanks\nBo: N\nCy: Lefty', 'Ken|Ana|Cy', 'Bo'],
  ['田中：出席\n王偉：參加\n张敏：可以\n서연: 참가\nนิว: ได้\nAgus: Bisa', '田中|王偉|张敏|서연|นิว|Agus', ''],
  ['So far: Ana\nLate: Bo\nNew: Going', 'Ana|Bo|New', ''],
  ['1. Ana\n2. Bo\nOut: Dan\n3. Cy', 'Ana|Bo|Cy', 'Dan'],
  ['1. Ana\n2. Bo\nMaybe next week\n1. Cy\n2. Di', 'Ana|Bo', 'Cy|Di'],
  ['1. Ana\n2. Bo\nWaiting list if anyone drops\n3. Dan', 'Ana|Bo', 'Dan'],
  ['- Ana\n- Bo\nWaiting list if anyone drops\n- Dan', 'Ana|Bo', 'Dan'],
  ['Ana\nBo\nCy\nRSVP: Ken', 'Ana|Bo|Cy|Ken', ''],
  ['Ana\nBo\nTotal players: 2\nWaitlist:\nCy\nDi', 'Ana|Bo', 'Cy|Di'],
  ['Dink Squad\nRiverside\nPlayers:\nAna\nBo', 'Ana|Bo', ''],
  ['ต้น\nแนน\nลา\nนิว\nบอล', 'ต้น|แนน|ลา|นิว|บอล', ''],
  ['ต้น\nแนน\nลาลา\nนิว\nบอล', 'ต้น|แนน|ลาลา|นิว|บอล', ''],
  ['ต้น, แนน, ลา, นิว', 'ต้น|แนน|ลา|นิว', ''],
  ['ต้น, แนน, มา, นิว', 'ต้น|แนน|มา|นิว', ''],
  ['1. ต้น\n2. แนน ลา\n3. บอล, ลา\nลา\n1. นิว', 'ต้น', 'แนน|บอล|นิว'],
  ['ต้น\nแนน\n\nลา\nนิว', 'ต้น|แนน', 'นิว'],
  ['Home\nAna\nBo\nAway\nCy\nDi', 'Ana|Bo|Cy|Di', ''],
  ['Home: Ana, Bo\nAway: Cy, Di', 'Ana|Bo|Cy|Di', ''],
  ['Ana\nBo\nAway: Cy, Di', 'Ana|Bo', 'Cy|Di'],
  ['Ana\nAlt\nBo\nBring\nCy', 'Ana|Alt|Bo|Cy', ''],
  ['Ton, Nan, Me, Sure', 'Ton|Nan|Me|Sure', ''],
  ['王 来\n李娜 来', '王 来|李娜', ''],
  ['R1. Ana\nR2. Bo', 'Ana|Bo', ''],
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

test.each(['Maybe late', 'Waiting on Dan', 'Maybe Dan', 'Izin telat', "Can't make it next week"])(
  'a list carries on after the remark %j',
  (remark) => {
    for (const list of [
      '1. Ana\n2. Bo\n%\n3. Cy\n4. Eve',
      '- Ana\n- Bo\n%\n- Cy\n- Eve',
      'a. Ana\nb. Bo\n%\nc. Cy\nd. Eve',
    ])
      expect(namesIn(list.replace('%', remark))).toBe('Ana|Bo|Cy|Eve');
  },
);

test.each([
  'Confirmed so far: 4',
  'RSVP',
  '현재 4명 참석',
  '今晚4人报名',
  'Total players: 4',
  '参加者4名',
  '4 confirmed',
  'RSVP\nSee you there',
])('the footer %j leaves the names above it in', (footer) => {
  expect(namesIn(`Ana\nBo\nCy\nDi\n${footer}`)).toBe('Ana|Bo|Cy|Di');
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
