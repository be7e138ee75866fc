import {toMailUrl, toPhoneUrl} from '../../../src/screens/jobDetail/contactUrls';

test.each([
  ['030 123456', 'tel:030123456'],
  ['+49 (0) 30 / 123-456', 'tel:+4930123456'],
  ['(+48) 601 234 567', 'tel:+48601234567'],
  ['(030) 123456', 'tel:030123456'],
  ['06.12.34.56.78', 'tel:0612345678'],
  ['Tel. 030 123456 (after 5)', 'tel:030123456'],
  ['030 123456, 0171 999', 'tel:030123456'],
])('"%s" dials %s', (text, expectedUrl) => {
  expect(toPhoneUrl(text)).toBe(expectedUrl);
});

test('an e-mail address cannot add parameters to the mailto URL', () => {
  expect(toMailUrl('a?bcc=x@example.com')).toBe('mailto:a%3Fbcc%3Dx@example.com');
});
