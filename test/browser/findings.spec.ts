import {expect, test} from './support/app';

test('one tap resolves a defect', async ({app}) => {
  await app.launchWithJob({defects: [{title: 'Leak'}]});
  await app.getControl('switch', 'Resolved: Leak').tap();
  await expect(app.getRow('Leak')).toContainText('Resolved');
});

test('a defect links a photo chosen from the job', async ({app}) => {
  await app.launchWithJob({defects: [{title: 'Leak'}], photos: [{file: 'boiler.jpg'}]});
  await app.getRow('Leak').tap();
  await app.tapButton('Choose from job');
  await app.getThumbnail(1, 'checkbox').tap();
  await app.tapButton('Done');
  await app.tapButton('Save');
  await expect(app.getRow('Leak')).toContainText('1 photo');
});

test('a defect links the photos taken from its form', async ({app}) => {
  await app.launchWithJob({photos: [{file: 'boiler.jpg'}]});
  await app.tapButton('Add defect');
  await app.getField('Title').fill('Leak');
  await app.tapButton('Take photo');
  await expect(app.getControl('switch', 'Torch')).toBeVisible();
  await app.tapButton('Take photo');
  await app.tapButton('Take photo');
  await app.tapButton('Last photo. Photos in this job: 3');
  await expect(app.getButton('Unlink photo 3')).toBeVisible();
  await app.tapButton('Save');
  await expect(app.getRow('Leak')).toContainText('2 photos');
});

test.describe('the reading form', () => {
  test.beforeEach(async ({app}) => {
    await app.launchWithJob();
    await app.tapButton('Add reading');
    await app.getRow('Insulation resistance').tap();
  });

  test('enters a negative value through the sign button', async ({app}) => {
    await app.getField('Value').fill('12,5');
    await app.tapButton('Switch between plus and minus');
    await app.tapButton('Save');
    await expect(app.getRow('Insulation resistance')).toContainText('-12.5 MΩ');
  });

  test('stores a bound with the value', async ({app}) => {
    await app.getField('Value').fill('999');
    await app.getControl('radio', 'Greater than').tap();
    await app.tapButton('Save');
    await expect(app.getRow('Insulation resistance')).toContainText('>999 MΩ');
  });

  test('keeps trailing zeros when it is reopened', async ({app}) => {
    await app.getField('Value').fill('0,30');
    await app.tapButton('Save');
    await app.getRow('0.30 MΩ').tap();
    await expect(app.getField('Value')).toHaveValue('0.30');
  });

  for (const [choice, expected] of [
    ['1234', '1234 MΩ'],
    ['1.234', '1.234 MΩ'],
  ]) {
    test(`resolves the ambiguous "1,234" to ${choice}`, async ({app, page}) => {
      await app.getField('Value').fill('1,234');
      await app.tapButton('Save');
      await expect(page.getByRole('alert')).toHaveText('Do you mean 1234 or 1.234?');
      await app.tapButton(choice);
      await app.tapButton('Save');
      await expect(app.getRow('Insulation resistance')).toContainText(expected);
    });
  }

  test('takes a free-text unit that starts like a listed one', async ({app}) => {
    await app.getField('Value').fill('40');
    await app.getControl('combobox', 'Unit').selectOption({label: 'Other unit…'});
    await app.getField('Your own unit').pressSequentially('mV');
    await app.tapButton('Save');
    await expect(app.getRow('Insulation resistance')).toContainText('40 mV');
  });

  test('is empty and unchanged after "Save and add another"', async ({app}) => {
    await app.getField('Value').fill('500');
    await app.tapButton('Save and add another');
    await expect(app.getField('Value')).toHaveValue('');
    await app.tapButton('Close');
    await expect(app.getRow('500 MΩ')).toBeVisible();
  });
});

test('a suggested material brings its part number and unit', async ({app, device}) => {
  await device.seedJob({
    job: {title: 'Earlier job', customerName: 'Nowak'},
    materials: [{name: 'Cable NYM', partNumber: 'NYM-315', unit: 'metre'}],
  });
  await app.launchWithJob();
  await app.tapButton('Add material');
  await app.getField('Name').fill('nym');
  await app.getRow('Cable NYM').tap();
  await app.getField('Quantity').fill('7,5');
  await app.tapButton('Save');
  await expect(app.getRow('Cable NYM')).toHaveText(/7\.5\sm.*NYM-315/);
});

test('a quantity of 0 is refused beside the field', async ({app, page}) => {
  await app.launchWithJob();
  await app.tapButton('Add material');
  await app.getField('Name').fill('Fuse');
  await app.getField('Quantity').fill('0');
  await app.tapButton('Save');
  await expect(page.getByRole('alert')).toHaveText('Enter a quantity greater than 0.');
});
