import { setImmediate } from 'node:timers/promises';
import { MAX_SHEET_COLUMN_COUNT, MAX_SHEET_ROW_COUNT } from '@loadcall/shared/constants/sheets';
import { describe, expect, test } from 'vitest';
import { readSheet } from '../src/services/sheets/sheetReader';
import { assertNoRowErrors } from '../src/services/sheets/sheetRowErrors';

function readText(text: string, encoding: BufferEncoding = 'utf8') {
  return readSheet(Buffer.from(text, encoding), (cells) => cells.includes('Name'));
}

async function readCells(text: string) {
  return (await readText(text)).rows.map(({ cells }) => cells);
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
  )('reads a sheet with %s', async (_description, text) => {
    expect(await readCells(text)).toEqual([
      ['Jiří Novák', '1'],
      ['Ana Peña', ''],
    ]);
  });

  test('keeps an empty first cell of a tab-separated row', async () => {
    expect(await readCells('Bib\tTeam\tName\n\t\tAna')).toEqual([['', '', 'Ana']]);
  });

  test('keeps quotation marks inside a cell', async () => {
    expect(await readCells('Name,Bib\nTom "Ace" Reed,1\n"Ace" Reed,2')).toEqual([
      ['Tom "Ace" Reed', '1'],
      ['"Ace" Reed', '2'],
    ]);
  });

  test('does not split the only column at a comma', async () => {
    expect(await readCells('Name\nPeña, Ana')).toEqual([['Peña, Ana']]);
  });

  test('numbers rows as a spreadsheet does', async () => {
    const { rows } = await readText('sep=,\nTitle\n\nName,Note\nAna,"two\nlines"\n\nEva,');
    expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([4, 6]);
  });

  test.each(['latin1', 'utf16le'] as const)('refuses %s and says how to save the file', async (encoding) => {
    await expect(readText('\uFEFFName\nAna Peña', encoding)).rejects.toThrow('CSV UTF-8');
  });

  test('refuses stray quotation marks that would join rows', async () => {
    await expect(readText('Name,Bib\n"Ana,1\nEva,2\nIva",3')).rejects.toThrow('Row 2');
  });

  test('names the row of an unclosed quotation mark', async () => {
    await expect(readText('Name,Bib\nAna,1\n"Eva,2\nIva,3')).rejects.toThrow('Row 3');
  });

  test.each([
    ['sheet_empty', ' \n'],
    ['sheet_header_missing', 'a,b\n1,2'],
    ['sheet_too_large', `Name\n${'Ana\n'.repeat(MAX_SHEET_ROW_COUNT)}`],
    ['sheet_too_large', `Name${',x'.repeat(MAX_SHEET_COLUMN_COUNT)}\nAna`],
  ])('throws %s', async (code, text) => {
    await expect(readText(text)).rejects.toThrow(expect.objectContaining({ code }));
  });

  test('keeps a character that spans two chunks', async () => {
    const name = '姓'.repeat(3000);
    expect(await readCells(`Name\n${name}`)).toEqual([[name]]);
  });

  test('yields to the event loop while it reads a long sheet', async () => {
    const reading = readText(`Name\n${'Ana\n'.repeat(5000)}`);
    expect(await Promise.race([reading, setImmediate('other task')])).toBe('other task');
    await reading;
  });
});

test('assertNoRowErrors names the rows in order', () => {
  const errors = [9, 4].map((rowNumber) => ({ rowNumber, code: 'invalid', values: {}, message: 'invalid' }));
  expect(() => assertNoRowErrors(errors)).toThrow('Row 4: invalid; Row 9: invalid');
});
