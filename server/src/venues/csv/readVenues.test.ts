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
  [
    'wrapped headings with units',
    `"Venue\nname",Latitude (deg),Longitude (deg),Address,Indoor/Outdoor,Courts\n${ROW.replace('true', 'Indoor')}`,
  ],
  ['Japanese headings', `名称,緯度,経度,住所,屋内,コート数\n${ROW.replace('true', '屋内')}`],
  ['hemispheres and minutes', `${HEADINGS}\n${ROW.replace('-6.25,106.5', "6.25 S,106°30'E")}`],
  ['typed numbers', `${HEADINGS}\n "Hall, ""North""", −６．２５ ,106.5°, Mill  Road ,Ｙ,４`],
])('reads a file with %s', async (_form, text) => {
  expect(await read(text)).toEqual({ venues: [HALL], refusals: [], ignoredHeadings: [] });
});

test('blank and missing cells say nothing, and other columns are named', async () => {
  expect(await read('name,lat,lng,courts,phone\nPark,1,2,0,555')).toEqual({
    venues: [{ name: 'Park', lat: 1, lng: 2 }],
    refusals: [],
    ignoredHeadings: ['phone'],
  });
});

test("each refusal names the spreadsheet's row and the cause", async () => {
  const rows = [
    '"Two\nlines",1,2',
    '',
    ',1,2',
    'A,,2',
    'A,139.7,35.6',
    'A,1,2N,,maybe,"1,000"',
    'A,0,0',
    'A,1,5,2,5,,true,4',
  ];
  const { venues, refusals } = await read(['Courts', HEADINGS, ...rows].join('\n'));
  expect(venues).toMatchObject([{ name: 'Two lines' }]);
  expect(refusals).toEqual([
    'Row 5: name is empty',
    'Row 6: lat is empty',
    'Row 7: lat "139.7" must be a number from -90 to 90',
    'Row 8: lng "2N" must be a number from -180 to 180; indoor "maybe" must be true or false; courtsCount "1,000" must be a whole number from 1 to 200',
    'Row 9: lat and lng are both 0, which is open sea',
    expect.stringContaining('Row 10: it has more cells than there are headings'),
  ]);
});

test.each([
  ['shift_jis', [0x91, 0xcc, 0x88, 0xe7, 0x8a, 0xd9], '体育館'],
  ['euc-kr', [0x8c, 0x63, 0xbe, 0xe7, 0xb2, 0xe1], '똠양꿍'],
  ['windows-1252', [0x4a, 0x92, 0x73], 'J’s'],
  ['windows-874', [0xca, 0xb9, 0xd2, 0xc1], 'สนาม'],
])('%s is read when it is named, and refused as UTF-8', async (encoding, bytes, name) => {
  const file = Buffer.concat([Buffer.from('lat,lng,name\n1,2,'), Buffer.from(bytes)]);
  expect((await readVenues(file, encoding)).venues).toMatchObject([{ name }]);
  await expect(readVenues(file)).rejects.toThrow(/not utf-8 text.*--encoding=utf-16le for Excel/);
});

test.each([
  ['', /headings name, lat, lng/],
  ['name,lat,latitude,lng\n', /two columns for lat/],
  ['name,lat,lng\n"Open,1,2\nB,1,2', /Row 2 opens a quote/],
  ['name,lat,lng\nA,1,2\n"Open,1,2\nB,1,2\n"C",1,2\nD,1,2', /Row 3 opens a quote/],
  ['name,lat,lng\n\n', /no rows below/],
  [`name,lat,lng\n${'A,1,2\n'.repeat(100_001)}`, /at most 100,000 rows/],
])('file %# is refused as a whole', (text, message) => expect(read(text)).rejects.toThrow(message));

test.each(['address,city', 'addr:full,addr:city'])('%s make one address', async (headings) => {
  const { venues } = await read(
    `name,lat,lng,${headings}\nA,1,2,Mill Road,Hilo\nB,1,2,,Hilo\nC,1,2,Mill Road Hilo,Hilo`,
  );
  expect(venues.map(({ address }) => address)).toEqual(['Mill Road, Hilo', 'Hilo', 'Mill Road Hilo']);
});
