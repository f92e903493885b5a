import { writeCsv } from './writeCsv';

test('a file has a byte order mark and CRLF line ends', () => {
  expect(
    writeCsv(
      [
        ['Film', 'EI'],
        ['Ü', 20.5],
      ],
      false,
    ),
  ).toBe('\ufeffFilm,EI\r\nÜ,20.5\r\n');
});

test('decimal commas come with semicolons', () => {
  expect(writeCsv([['HP5', 20.5]], true)).toBe('\ufeffHP5;"20,5"\r\n');
});

test.each(['=SUM(A1)', '+1', '-1 stop', '@home', '1:1', '3/4', '007', '1e5'])(
  'the text %s is marked as text',
  text => {
    expect(writeCsv([[text]], false)).toBe(`\ufeff'${text}\r\n`);
  },
);

test.each(['1+1', '400TX', 'HP5'])('the text %s needs no mark', text => {
  expect(writeCsv([[text]], false)).toBe(`\ufeff${text}\r\n`);
});

test('text with another region’s delimiter is quoted', () => {
  expect(writeCsv([['thin;=1+1']], false)).toBe('\ufeff"thin;=1+1"\r\n');
});
