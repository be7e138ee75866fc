import {readFile} from 'node:fs/promises';
import {readJobRecords} from '../../../src/data/jobs/records';
import {getLocale} from '../../../src/i18n/locale';
import {parsePdf} from '../../support/pdf';
import {expect, test as deviceTest} from './device';
import {dragTouch, getPointMapper} from './touch';

export const MINUTE_MS = 60_000;
export const BASIC_JOB = {title: 'Boiler service', customerName: 'Meyer GmbH'};

/** A page object that operates the app by touch, in the app language given to `setLanguage`. */
class AppDriver {
  t = getLocale('en').t;

  constructor(readonly page, readonly device) {}

  setLanguage(language) {
    this.t = getLocale(language).t;
  }

  getControl(role, name) {
    return this.page.getByRole(role, {name, exact: true});
  }

  getButton(name) {
    return this.getControl('button', name);
  }

  /** A button whose accessible name contains `text`, such as a list row or a card. */
  getRow(text) {
    return this.page.getByRole('button', {name: text}).first();
  }

  getField(name) {
    return this.getControl('textbox', name);
  }

  getText(text) {
    return this.page.getByText(text, {exact: true}).filter({visible: true}).first();
  }

  getDialog() {
    return this.page.getByRole('dialog');
  }

  tapButton(name) {
    return this.getButton(name).tap();
  }

  tapTab(name) {
    return this.page.getByRole('tab', {name}).first().tap();
  }

  async tapMenuItem(name) {
    await this.tapButton(this.t('common.more'));
    await this.tapButton(name);
  }

  async launch() {
    await this.device.getHeadlessApp();
    await this.device.launchApp();
  }

  /** Seeds one job, launches the app and opens the job's detail screen. Returns the job's id. */
  async launchWithJob(records = {}) {
    const {jobId} = await this.device.seedJob({job: BASIC_JOB, ...records});
    await this.launch();
    await this.getRow((records.job ?? BASIC_JOB).title).tap();
    return jobId;
  }

  /** Seeds jobs titled "Job 1" to "Job `jobCount`". */
  async seedJobs(jobCount) {
    for (let number = 1; number <= jobCount; number++) {
      await this.device.seedJob({job: {title: `Job ${number}`, customerName: 'Nowak'}});
    }
  }

  async getScreenText() {
    return (await this.page.locator('body').innerText()).replace(/\s+/g, ' ');
  }

  startCountingTaps() {
    return this.page.evaluate(() => {
      window.tapCount = 0;
      window.countTap ??= () => window.tapCount++;
      window.addEventListener('touchstart', window.countTap, {capture: true});
    });
  }

  getTapCount() {
    return this.page.evaluate(() => window.tapCount);
  }

  async readSetting(name) {
    const settings = JSON.parse(await this.device.services.keyValue.getItem('persist:settings'));
    return JSON.parse(settings[name]);
  }

  async readRecords(jobId) {
    const {repository} = await this.device.getHeadlessApp();
    return readJobRecords(repository, jobId);
  }

  async readStoredFile(path) {
    const {repository} = await this.device.getHeadlessApp();
    return readFile(repository.resolvePath(path));
  }

  async createJob({title, customerName} = BASIC_JOB) {
    await this.tapButton(this.t('jobs.new'));
    await this.getField(this.t('job.title')).fill(title);
    await this.getField(this.t('job.customer')).fill(customerName);
    await this.tapButton(this.t('common.save'));
    await expect(this.getControl('heading', title)).toBeVisible();
  }

  /** Starts and ends on the job detail screen. */
  async takePhoto(category) {
    await this.tapButton(this.t('camera.title'));
    await this.tapButton(this.t('camera.shutter'));
    await this.getControl('radio', category).tap();
    await this.tapButton(this.t('common.done'));
    await expect(this.getDialog()).toBeHidden();
    await this.tapButton(this.t('common.close'));
  }

  getThumbnail(number, role = 'button') {
    return this.page.getByRole(role, {name: `${this.t('report.photoNumber', {number})},`}).first();
  }

  /** Taps `trigger` and answers the system picker with `files`, a map from name to bytes. */
  async pickFiles(trigger, files) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await trigger.tap();
    await (await fileChooser).setFiles(toFilePayloads(files));
  }

  async importPhotos(files, category = this.t('categories.work')) {
    await this.pickFiles(this.getButton(this.t('photos.import')), files);
    await this.getControl('radio', category).tap();
    await this.tapButton(this.t('photos.import'));
  }

  async drawSignature() {
    const toPoint = await getPointMapper(this.getControl('img', this.t('customer.pad')));
    const zigzag = [0.7, 0.3, 0.7, 0.4, 0.6].map((y, index) => toPoint([0.1 + index * 0.2, y]));
    await dragTouch(this.page, zigzag);
    await expect(this.getButton(this.t('customer.clear'))).toBeEnabled();
  }

  /** Starts on the signature step and ends on the confirmation. */
  async saveSignature(signerName) {
    await this.getField(this.t('customer.name')).fill(signerName);
    await this.drawSignature();
    await this.tapButton(this.t('common.save'));
    await expect(this.getText(this.t('customer.savedTitle'))).toBeVisible();
  }

  async openSignaturePad() {
    await this.tapButton(this.t('signOff.title'));
    await this.tapButton(this.t('customer.toSignature'));
  }

  async finishSignOff() {
    await this.tapButton(this.t('customer.finish'));
    await this.tapButton(this.t('signOff.backToJob'));
  }

  /** Taps `trigger` and returns the file that reaches the share sheet or the save dialog. */
  async receiveFile(trigger) {
    const downloadEvent = this.page.waitForEvent('download');
    await trigger.tap();
    const download = await downloadEvent;
    const path = await download.path();
    return {name: download.suggestedFilename(), path, bytes: await readFile(path)};
  }

  /** Starts on the job detail screen and ends on the reports screen. */
  async shareReport(type = 'full') {
    await this.tapButton(this.t('reports.title'));
    await this.getControl('combobox', this.t('reports.type')).selectOption(type);
    await this.tapButton(this.t('reports.create'));
    const file = await this.receiveFile(this.getButton(this.t('common.share')));
    return {name: file.name, ...parsePdf(file.bytes)};
  }

  async suspendApp(durationMs) {
    await this.device.setPhase('background');
    await this.device.advanceClock(durationMs);
    await this.device.setPhase('active');
  }
}

export const toFilePayloads = files =>
  Object.entries(files).map(([name, buffer]) => ({
    name,
    buffer,
    mimeType: 'application/octet-stream',
  }));

export const test = deviceTest.extend<{app: AppDriver}>({
  app: ({page, device}, provide) => provide(new AppDriver(page, device)),
});

export {expect};
