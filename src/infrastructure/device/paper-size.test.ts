import { getPaperSize } from './paper-size';

test.each(['en-US', 'fr-CA', 'zh-Hans-US', 'en-US-u-hc-h23'])('returns Letter for %s', (locale) => {
  expect(getPaperSize(locale)).toEqual({ width: 612, height: 792 });
});

test.each(['en-GB', 'de', 'ca-ES', 'th-TH-u-ca-buddhist'])('returns A4 for %s', (locale) => {
  expect(getPaperSize(locale)).toEqual({ width: 595, height: 842 });
});
