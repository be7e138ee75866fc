import {createJpeg} from '../support/images';
import {expect, MINUTE_MS, test} from './support/app';

test('a job goes from creation to a shared, signed A4 report', async ({app, device}) => {
  await app.launch();
  await app.createJob({title: 'Fuse board', customerName: 'Bäckerei Müller'});
  await app.tapButton('Start');
  await app.takePhoto('Before');
  await app.importPhotos({'after.jpg': await createJpeg()}, 'After');
  await device.advanceClock(125 * MINUTE_MS);
  await app.tapButton('Sign-off');
  await app.tapButton('OK');
  await app.tapButton('Continue to signature');
  await app.saveSignature('Rita Müller');
  await app.finishSignOff();

  const pdf = await app.shareReport();

  expect(pdf.name).toMatch(/^Full job report Fuse board \d+ \w+ \d{4}\.pdf$/);
  expect(new Set(pdf.pages.map(({sizeMm}) => sizeMm.join('×')))).toEqual(new Set(['210×297']));
  expect(pdf.text).toMatch(
    /Bäckerei Müller.*2 h 0[56] min.*Photo 1 · Before.*Photo 2 · After.*Rita Müller/,
  );
  expect(pdf.text.match(/SHA-256 [0-9a-f]{12}/g)).toHaveLength(2);
  expect(pdf.images).toHaveLength(3);
});
