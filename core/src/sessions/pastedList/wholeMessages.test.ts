import { describe, expect, test } from 'vitest';
import { readList } from './readList';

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
    const entries = readList(text);
    const names = [undefined, 'notPlaying'].map((reason) =>
      entries.flatMap(({ name, leftOut }) => (leftOut === reason ? name : [])).join('|'),
    );
    expect(names).toEqual([playing, notPlaying]);
  });
});
