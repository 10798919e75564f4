import { MAX_SHEET_COLUMN_COUNT, MAX_SHEET_ROW_COUNT } from '@loadcall/shared/constants/sheets';
import { describe, expect, test } from 'vitest';
import { assertNoRowErrors, readSheet } from '../src/services/sheetReader';

function readText(text: string, encoding: BufferEncoding = 'utf8') {
  return readSheet(Buffer.from(text, encoding), (cells) => cells.includes('Name'));
}

function readCells(text: string) {
  return readText(text).rows.map(({ cells }) => cells);
}

describe('readSheet', () => {
  test.each(
    Object.entries({
      commas: 'Name,Bib\nJiří Novák,1\nAna Peña,\n',
      semicolons: 'Name;Bib\nJiří Novák;1\nAna Peña;\n',
      tabs: 'Name\tBib\nJiří Novák\t1\nAna Peña\t\n',
      'a byte order mark and CRLF': '\uFEFFName,Bib\r\nJiří Novák,1\r\nAna Peña,\r\n',
      'mixed line endings': 'Name,Bib\rJiří Novák,1\r\nAna Peña,\n',
      'a sep= line': 'sep=;\nName;Bib\nJiří Novák;1\nAna Peña;',
      'title rows': 'Entries, final, 12 May\n\nName;Bib\nJiří Novák;1\nAna Peña;',
      'empty rows': 'Name,Bib\n\nJiří Novák,1\n , \nAna Peña,\n,\n',
      'quotes and spaces': ' "Name" , Bib\n"Jiří\u00A0 Novák" ,"1"\n  Ana Peña  , ',
      'a line break in a cell': 'Name,Bib\n"Jiří\nNovák",1\nAna Peña,',
      'a short row': 'Name,Bib\nJiří Novák,1\nAna Peña',
      'a repeated header': 'Name,Bib\nJiří Novák,1\nName,Bib\nAna Peña,',
      'decomposed accents': 'Name,Bib\nJiří Novák,1\nAna Peña,'.normalize('NFD'),
    }),
  )('reads a sheet with %s', (_description, text) => {
    expect(readCells(text)).toEqual([
      ['Jiří Novák', '1'],
      ['Ana Peña', ''],
    ]);
  });

  test('keeps an empty first cell of a tab-separated row', () => {
    expect(readCells('Bib\tTeam\tName\n\t\tAna')).toEqual([['', '', 'Ana']]);
  });

  test('keeps quotation marks inside a cell', () => {
    expect(readCells('Name,Bib\nTom "Ace" Reed,1\n"Ace" Reed,2')).toEqual([
      ['Tom "Ace" Reed', '1'],
      ['"Ace" Reed', '2'],
    ]);
  });

  test('does not split the only column at a comma', () => {
    expect(readCells('Name\nPeña, Ana')).toEqual([['Peña, Ana']]);
  });

  test('numbers rows as a spreadsheet does', () => {
    const { rows } = readText('sep=,\nTitle\n\nName,Note\nAna,"two\nlines"\n\nEva,');
    expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([4, 6]);
  });

  test.each(['latin1', 'utf16le'] as const)('refuses %s and says how to save the file', (encoding) => {
    expect(() => readText('\uFEFFName\nAna Peña', encoding)).toThrow('CSV UTF-8');
  });

  test('refuses stray quotation marks that would join rows', () => {
    expect(() => readText('Name,Bib\n"Ana,1\nEva,2\nIva",3')).toThrow('Row 2');
  });

  test('names the row of an unclosed quotation mark', () => {
    expect(() => readText('Name,Bib\nAna,1\n"Eva,2\nIva,3')).toThrow('Row 3');
  });

  test.each([
    ['sheet_empty', ' \n'],
    ['sheet_header_missing', 'a,b\n1,2'],
    ['sheet_too_large', `Name\n${'Ana\n'.repeat(MAX_SHEET_ROW_COUNT)}`],
    ['sheet_too_large', `Name${',x'.repeat(MAX_SHEET_COLUMN_COUNT)}\nAna`],
  ])('throws %s', (code, text) => {
    expect(() => readText(text)).toThrow(expect.objectContaining({ code }));
  });
});

test('assertNoRowErrors names the rows in order', () => {
  const errors = [9, 4].map((rowNumber) => ({ rowNumber, code: 'invalid', values: {}, message: 'invalid' }));
  expect(() => assertNoRowErrors(errors)).toThrow('Row 4: invalid; Row 9: invalid');
});
