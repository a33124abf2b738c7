import type { VenueFields } from '@pickleball/core/venues/schema';
import { lettersOf, wordList } from './cells';

export type Field = keyof VenueFields | 'city' | 'id';

export const REQUIRED: Field[] = ['name', 'lat', 'lng'];

const HEADINGS: Record<Field, string> = {
  id: 'venue-id',
  name: 'name venue venue-name 名称 名前 施設名 施設名称 名稱 이름 명칭 시설명 ชื่อ ชื่อสถานที่ nama',
  lat: 'lat latitude 緯度 纬度 위도 ละติจูด lintang',
  lng: 'lng lon long longitude 経度 经度 經度 경도 ลองจิจูด bujur',
  address: 'address addr:full street-address 住所 所在地 地址 주소 ที่อยู่ alamat',
  city: 'city town addr:city 市区町村 城市 도시 เมือง kota',
  indoor:
    'indoor indoors indoor/outdoor outdoor/indoor indoor-or-outdoor 屋内 屋内/屋外 屋内外 室内 室内/室外 室內 室內/室外 실내 실내/실외 ในร่ม ในร่ม/กลางแจ้ง dalam-ruangan',
  courtsCount:
    'courts-count court-count courts number-of-courts コート数 面数 场地数 場地數 코트수 จำนวนสนาม jumlah-lapangan',
};
const FIELDS = new Map(
  Object.entries(HEADINGS).flatMap(([field, words]) => wordList(words).map((word) => [word, field as Field])),
);

/** A unit or a hint in brackets, as in `Latitude (deg)`, is passed over. */
export function fieldOf(heading: string): Field | undefined {
  return FIELDS.get(lettersOf(heading.replace(/[(（[].*/s, '')));
}
