import { expect, test } from 'vitest';
import { readVenues } from './readVenues';

const read = (text) => readVenues(Buffer.from(text));
const HALL = {
  name: 'Hall, "North"',
  lat: -6.25,
  lng: 106.5,
  address: 'Mill Road',
  indoor: true,
  courtsCount: 4,
};
const HEADINGS = 'name,lat,lng,address,indoor,courtsCount';
const ROW = '"Hall, ""North""",-6.25,106.5,Mill Road,true,4';

test.each([
  ['plain', `${HEADINGS}\n${ROW}\n`],
  ['a byte order mark and CRLF', `\ufeff${HEADINGS}\r\n${ROW}\r\n`],
  ['title rows, empty rows and empty columns', `"Courts, 2027",,\n\n${HEADINGS},,\n,,,,,\n${ROW},,\n\n`],
  [
    'semicolons and decimal commas',
    'sep=;\nName;Latitude;Longitude;Address;Indoor;Courts\nHall, "North";-6,25;106,5;Mill Road;TRUE;4,0',
  ],
  [
    "Overpass's headings and tabs",
    '@lat\t@lon\tname\taddr:city\tindoor\tcourts\n-6.25\t106.5\tHall, "North"\tMill Road\tyes\t4',
  ],
  ['typed numbers', `${HEADINGS}\n "Hall, ""North""", −６．２５ ,106.5°, Mill  Road ,Ｙ,４`],
])('reads a file with %s', (_form, text) => {
  expect(read(text)).toEqual({ venues: [HALL], refusals: [], ignoredHeadings: [] });
});

test('blank and missing cells mean outdoors and an unknown count, and other columns are named', () => {
  expect(read('name,lat,lng,courts,phone\nPark,1,2,0,555')).toMatchObject({
    venues: [{ address: '', indoor: false, courtsCount: null }],
    ignoredHeadings: ['phone'],
  });
});

test("each refusal names the spreadsheet's row and the cause", () => {
  const rows = [
    '"Two\nlines",1,2',
    '',
    ',1,2',
    'A,,2',
    'A,139.7,35.6',
    'A,1,2E,,maybe,"1,000"',
    'A,0,0',
    'A,1,5,2,5,,true,4',
  ];
  const { venues, refusals } = read(['Courts', HEADINGS, ...rows].join('\n'));
  expect(venues).toMatchObject([{ name: 'Two lines' }]);
  expect(refusals).toEqual([
    'Row 5: name is empty',
    'Row 6: lat is empty',
    'Row 7: lat "139.7" must be a number from -90 to 90',
    'Row 8: lng "2E" must be a number from -180 to 180; indoor "maybe" must be true or false; courtsCount "1,000" must be a whole number from 1 to 200',
    'Row 9: lat and lng are both 0, which is open sea',
    expect.stringContaining('Row 10: it has more cells than there are headings'),
  ]);
});

test.each([
  ['shift_jis', [0x91, 0xcc, 0x88, 0xe7, 0x8a, 0xd9], '体育館'],
  ['windows-1252', [0x4a, 0x92, 0x73], 'J’s'],
  ['windows-874', [0xca, 0xb9, 0xd2, 0xc1], 'สนาม'],
])('%s is read when it is named, and refused as UTF-8', (encoding, bytes, name) => {
  const file = Buffer.concat([Buffer.from('lat,lng,name\n1,2,'), Buffer.from(bytes)]);
  expect(readVenues(file, encoding).venues).toMatchObject([{ name }]);
  expect(() => readVenues(file)).toThrow(/not utf-8 text.*--encoding/);
});

test.each([
  ['', /headings name, lat, lng/],
  ['name,lat,latitude,lng\n', /two columns for lat/],
  ['name,lat,lng\n"Open,1,2\nB,1,2', /Quote Not Closed/],
  [`name,lat,lng\n${'A,1,2\n'.repeat(100_001)}`, /at most 100,000 rows/],
])('file %# is refused as a whole', (text, message) => expect(() => read(text)).toThrow(message));
