import { TextDecoder as ExpoTextDecoder } from 'expo/src/winter/TextDecoder';

import { decodeCsv } from './decodeCsv';

describe.each([
  ['Node', TextDecoder],
  ['Expo', ExpoTextDecoder],
])('with the TextDecoder of %s', (_name, Decoder) => {
  beforeEach(() => {
    global.TextDecoder = Decoder;
  });

  test('decodes UTF-8 without its BOM', () => {
    expect(decodeCsv(Buffer.from('\ufeffRücklage,貯金,💰'))).toEqual({ ok: true, value: 'Rücklage,貯金,💰' });
  });

  test.each([
    ['an xlsx workbook', Buffer.from('504b0304140006000800', 'hex')],
    ['an xls workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
    ['Latin-1', Buffer.from('Datum;Rücklage', 'latin1')],
    ['UTF-16', Buffer.from('Date,Cash', 'utf16le')],
    ['a truncated character', Buffer.from('€').subarray(0, 2)],
  ])('says how to save %s as CSV UTF-8', (_kind, bytes) => {
    expect(decodeCsv(bytes)).toEqual({ ok: false, error: expect.stringContaining('“CSV UTF-8”') });
  });
});
