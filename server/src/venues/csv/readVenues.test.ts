import { expect, test } from 'vitest';
import { newVenueOf } from '@pickleball/core/venues/listedVenue';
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
  const { venues, ...remarks } = await read(text);
  expect(venues.map(newVenueOf)).toEqual([HALL]);
  expect(remarks).toEqual({ refusals: [], ignoredHeadings: [] });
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
  [
    '"name","lat","lng","address"\n"A","1","2","1 St\n"B","3","4","x"\n"C","5","6","y"',
    /Row 2 opens a quote/,
  ],
  ['name,lat,lng,address\nA,1,2,"1 St\n"B",,,\nC,5,6,y', /Row 2 opens a quote/],
  ['name,lat,lng,address,indoor\n"A","1","2","1 St,"yes"', /Row 2 opens a quote/],
  ['Name (English),Name (Thai),lat,lng\nA,B,1,2', /two columns for name/],
  ['name,Latitude,Latitude (N/S),lng\nA,1,S,2', /two columns for lat/],
  [
    'name,lat,Longitude (west is positive)\nA,1,2',
    /"Longitude \(west is positive\)" leaves the sign in doubt/,
  ],
  ['name,Latitude (+S/-N),lng\nA,1,2', /leaves the sign in doubt/],
  ['name,Latitude (N-/S+),lng\nA,1,2', /leaves the sign in doubt/],
  [
    'name,Lintang (LS),lng\nA,-6.2,106\nB,3.6,98',
    /lat names a hemisphere, but row 2 has a minus and row 3 has none/,
  ],
  [
    'name,lat,Longitude (W)\nA,1,2\nB,1,-2',
    /lng names a hemisphere, but row 3 has a minus and row 2 has none/,
  ],
  ['name,lat,lng\n\n', /no rows below/],
  [`name,lat,lng\n${'A,1,2\n'.repeat(100_001)}`, /at most 100,000 rows/],
])('file %# is refused as a whole', (text, message) => expect(read(text)).rejects.toThrow(message));

test.each(['address,city', 'addr:full,addr:city'])('%s make one address', async (headings) => {
  const { venues } = await read(
    `name,lat,lng,${headings}\nA,1,2,Mill Road,Hilo\nB,1,2,,Hilo\nC,1,2,Mill Road Hilo,Hilo`,
  );
  expect(venues.map((row) => newVenueOf(row).address)).toEqual(['Mill Road, Hilo', 'Hilo', 'Mill Road Hilo']);
});

test.each([
  ['Latitude (°S),Longitude (°E)', '6.2,106.8', -6.2, 106.8],
  ['Latitude (N),Longitude (W)', '21.3,157.8', 21.3, -157.8],
  ['Latitude [degrees south],Longitude (ºW)', `6°30',70°15'`, -6.5, -70.25],
  ['Lintang (LS),Bujur (BT)', '6.2,106.8', -6.2, 106.8],
  ['緯度（南緯）,経度（西経）', '6.2,70', -6.2, -70],
  ['Latitude (S),Longitude (W)', '6.2 N,70 W', 6.2, -70],
  ['Latitude (N),Longitude (E/W)', '-6.2,70', -6.2, 70],
  ['Latitude (D M S),Longitude (WGS84)', '6.2,70', 6.2, 70],
  ['Lintang (LS),Bujur (BT)', '-6.2,106.8', -6.2, 106.8],
  ['Latitude (N),Longitude (W)', '21.3,-157.8', 21.3, -157.8],
  ['Latitude (+N/-S),Longitude (+E/-W)', '1,-2', 1, -2],
  ['Latitude (S- N+),Longitude (west is negative)', '-1,2', -1, 2],
])('under %s, %s is %d and %d', async (headings, cells, lat, lng) => {
  expect((await read(`name,${headings}\nA,${cells}`)).venues).toEqual([{ name: 'A', lat, lng }]);
});

test('zero and lettered degrees mix with signed ones under a southern heading', async () => {
  const { venues } = await read('name,Latitude (S),lng\nA,-6.2,106\nB,0,109\nC,3.6 N,98');
  expect(venues.map(({ lat }) => lat + 0)).toEqual([-6.2, 0, 3.6]);
});

test('a plus under a southern or western heading could mean either side, so its row is refused', async () => {
  expect(await read('name,Latitude (S),lng\nA,+6.2,106.8')).toMatchObject({
    venues: [],
    refusals: ['Row 2: lat "+6.2" has a plus, and its heading says south or west: remove one of the two'],
  });
});

test.each([
  ['Name,Name (English),lat,lng', 'A,B,1,2', ['Name (English)']],
  ['名称（カナ）,名称,緯度,経度', 'B,A,1,2', ['名称（カナ）']],
  ['名称,name,lat,lng', 'B,A,1,2', ['名称']],
  ['name,lat (DMS),lat,lng', `A,1°N,1,2`, ['lat (DMS)']],
  ['name,lat,lng,Courts (indoor),Courts (outdoor)', 'A,1,2,3,4', ['Courts (indoor)', 'Courts (outdoor)']],
])(
  'of %s, the plainest heading is read and its siblings are named',
  async (headings, row, ignoredHeadings) => {
    expect(await read(`${headings}\n${row}`)).toEqual({
      venues: [{ name: 'A', lat: 1, lng: 2 }],
      refusals: [],
      ignoredHeadings,
    });
  },
);

test('a closed quote may hold lines, quotes and separators', async () => {
  const { venues } = await read('"name","lat","lng"\r\n"体育館, ""A""\r\nNorth","1","2"\r\n"B","3","4"');
  expect(venues).toMatchObject([{ name: '体育館, "A" North' }, { name: 'B' }]);
});
