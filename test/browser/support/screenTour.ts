import {createJpeg} from '../../support/images';
import {expect} from './app';
import {getPointMapper} from './touch';

// Each tour starts and ends on the job list with the demo jobs, unless its comment says otherwise.
// `visit(name, locator)` is called for each screen state, with a locator that proves it is shown.

const SIGNED_JOB_TITLE = 'Unterverteilung Backstube';

const tourJobList = async (app, visit) => {
  const {t, device} = app;
  await visit('jobs', app.getRow(SIGNED_JOB_TITLE));
  await app.tapButton(t('common.status'));
  await visit('status-filter', app.getDialog());
  await device.pressBack();
  await app.tapButton(t('dateFilter.title'));
  await visit('date-filter', app.getDialog());
  await app.getControl('radio', t('dateFilter.custom')).tap();
  await visit('custom-range', app.getButton(t('common.apply')));
  await device.pressBack();
  await app.tapButton(t('job.customer'));
  await visit('customer-filter', app.getDialog());
  await device.pressBack();
  await app.getField(t('jobs.search')).fill('zzz');
  await visit('no-match', app.getButton(t('jobs.clearFilters')));
  await app.tapButton(t('jobs.clearFilters'));
  await app.tapButton(t('jobs.new'));
  await visit('upgrade', app.getRow('29.99'));
  await device.setState({connected: false});
  await visit('upgrade-offline', app.getText(t('pro.offline')));
  await device.setState({connected: true});
  await app.getRow('29.99').tap();
  await visit('upgrade-purchased', app.getText(t('pro.active')));
  await app.tapButton(t('jobs.new'));
  await app.getField(t('job.contactEmail')).fill('x');
  await app.tapButton(t('common.save'));
  await visit('job-form', app.getText(t('validation.required')));
  await device.pressBack();
  await visit('discard-dialog', app.getDialog());
  await app.tapButton(t('common.discard'));
};

const tourTimer = async (app, visit) => {
  const {t, device} = app;
  await app.getRow('Stairwell lighting fault').tap();
  await visit('job-empty', app.getButton(t('time.start')));
  await app.tapButton(t('time.start'));
  await visit('other-timer-dialog', app.getDialog());
  await app.tapButton(t('time.pauseOther'));
  await visit('job-running', app.getButton(t('time.pause')));
  await app.tapButton(t('time.entries'));
  await visit('time-entries', app.getButton(t('time.addEntry')));
  await app.tapButton(t('time.addEntry'));
  await visit('time-entry-form', app.getButton(t('common.save')));
  await device.pressBack();
  await app.tapButton(t('common.back'));
  await app.tapButton(t('time.finish'));
  await visit('finish-dialog', app.getDialog());
  await device.pressBack();
  await app.tapButton(t('common.back'));
};

/** Ends on the signed job's detail screen. */
const tourRecordForms = async (app, visit) => {
  const {t, device} = app;
  await app.getRow(SIGNED_JOB_TITLE).tap();
  await visit('job-detail', app.getRow(t('assistant.title')));
  await app.tapButton(t('common.more'));
  await visit('job-menu', app.getDialog());
  await app.tapButton(t('job.delete'));
  await visit('delete-job-dialog', app.getButton(t('common.cancel')));
  await device.pressBack();
  await app.getRow(t('job.workDone')).tap();
  await visit('work-done-form', app.getField(t('job.workDone')));
  await device.pressBack();
  await app.getRow(t('assistant.title')).tap();
  await app.tapButton(t('assistant.draft'));
  await visit('assistant', app.getButton(t('common.apply')));
  await device.pressBack();
  await app.tapTab(t('defects.title'));
  await visit('job-defects', app.getRow('Wasserleitung undicht'));
  await app.getRow('Wasserleitung undicht').tap();
  await visit('defect-form', app.getButton(t('assistant.improve')));
  await app.tapButton(t('linkedPhotos.choose'));
  await visit('photo-picker', app.getThumbnail(5, 'checkbox'));
  await device.pressBack();
  await app.tapButton(t('common.close'));
  await app.tapButton(t('readings.add'));
  await visit('reading-form', app.getField(t('readings.value')));
  await app.tapButton(t('readings.pickName'));
  await visit('reading-names', app.getDialog());
  await device.pressBack();
  await app.tapButton(t('common.close'));
  await app.tapButton(t('materials.add'));
  await visit('material-form', app.getField(t('materials.quantity')));
  await device.pressBack();
};

/** Starts and ends on the signed job's detail screen. */
const tourPhotos = async (app, visit) => {
  const {t, device, page} = app;
  await app.tapButton(t('photos.showAll'));
  await visit('photo-grid', app.getThumbnail(5));
  await app.tapButton(t('photos.select'));
  await app.getThumbnail(5, 'checkbox').tap();
  await visit('photo-selection', app.getButton(t('photos.selectAll')));
  await device.pressBack();
  await app.tapMenuItem(t('integrity.verifyAll'));
  await visit('verify-all-dialog', app.getText(t('integrity.allIntact')));
  await device.pressBack();
  await app.getThumbnail(2).tap();
  await visit('photo-detail', app.getControl('switch', t('photos.withoutMarkup')));
  await app.tapButton(t('photos.edit'));
  await visit('photo-form', app.getField(t('photos.comment')));
  await device.pressBack();
  await app.tapButton(t('markup.title'));
  const canvas = app.getControl('img', t('markup.canvas'));
  await visit('markup', canvas);
  const labelPoint = (await getPointMapper(canvas, 3 / 4))([0.2, 0.89]);
  await page.touchscreen.tap(labelPoint.x, labelPoint.y);
  await visit('markup-selection', app.getButton(t('markup.editText')));
  await app.tapButton(t('markup.editText'));
  await visit('markup-text', app.getDialog());
  await device.pressBack();
  await app.tapButton(t('common.close'));
  await app.tapButton(t('photos.next'));
  await app.tapButton(t('photos.takeAfter'));
  await visit('camera-after', app.getControl('switch', t('camera.torch')));
  await app.tapButton(t('common.close'));
  await app.tapButton(t('common.back'));
  await app.tapButton(t('common.back'));
};

/** Starts and ends on the signed job's detail screen. */
const tourSignOffAndReports = async (app, visit) => {
  const {t, device} = app;
  await app.tapButton(t('signOff.title'));
  await visit('summary', app.getButton(t('customer.toSignature')));
  await app.tapButton(t('customer.toSignature'));
  await app.drawSignature();
  await visit('signature', app.getField(t('customer.name')));
  await app.tapButton(t('common.save'));
  await visit('signature-saved', app.getButton(t('customer.finish')));
  await app.tapButton(t('customer.finish'));
  await visit('hand-back', app.getButton(t('signOff.backToJob')));
  await app.tapButton(t('signOff.backToJob'));
  await app.tapButton(t('reports.title'));
  await visit('reports', app.getText('Mandel Haustechnik'));
  await app.getRow(t('languages.report')).tap();
  await visit('language-sheet', app.getDialog());
  await device.pressBack();
  await app.getControl('switch', t('photos.zoom')).tap();
  await visit('report-zoom', app.getText('Mandel Haustechnik'));
  await app.tapButton(t('reports.create'));
  await expect(app.getButton(t('common.share'))).toBeVisible();
  await app.tapTab(t('reports.savedTab'));
  await visit('saved-reports', app.getButton(t('common.delete')));
  await device.pressBack();
};

/** Starts on the signed job's detail screen. */
const tourCamera = async (app, visit) => {
  const {t, device} = app;
  await device.setState({cameraPermission: 'askable', permissionAnswer: 'refused'});
  await app.tapButton(t('camera.title'));
  await visit('camera-askable', app.getButton(t('camera.allow')));
  await app.tapButton(t('camera.allow'));
  await visit('camera-refused', app.getButton(t('common.openSettings')));
  await device.setState({cameraPermission: 'granted', camera: 'failed'});
  await app.suspendApp(0);
  await visit('camera-failed', app.getButton(t('common.retry')));
  await device.setState({camera: 'ready'});
  await app.tapButton(t('common.retry'));
  await visit('camera', app.getControl('switch', t('camera.torch')));
  await app.tapButton(t('camera.shutter'));
  await app.getControl('radio', t('categories.reading')).tap();
  await visit('capture-sheet', app.getButton(t('readings.add')));
  await app.tapButton(t('common.done'));
  await app.pickFiles(app.getButton(t('camera.library')), {
    'a.jpg': await createJpeg(),
    'b.jpg': Buffer.from('text'),
  });
  await visit('import-sheet', app.getButton(t('photos.import')));
  await app.tapButton(t('photos.import'));
  await visit('import-result', app.getButton(t('common.ok')));
  await app.tapButton(t('common.ok'));
  await app.tapButton(t('common.close'));
  await app.tapTab(t('signatures.title'));
  await visit('job-changed', app.getText(t('signatures.changed')));
  await app.tapButton(t('common.back'));
};

/** Ends on the lock screen. */
const tourSettings = async (app, visit) => {
  const {t, device, page} = app;
  await app.tapTab(t('settings.title'));
  await visit('settings', app.getButton(t('settings.removeLogo')));
  await app.getRow(t('settings.names')).tap();
  await visit('company-form', app.getField(t('settings.companyName')));
  await device.pressBack();
  const backup = await app.receiveFile(app.getButton(t('backup.share')));
  await app.pickFiles(app.getButton(t('backup.import')), {'backup.zip': backup.bytes});
  await visit('replace-dialog', app.getButton(t('backup.replaceAll')));
  await device.pressBack();
  await page.getByRole('switch').tap();
  await expect(page.getByRole('switch')).toBeChecked();
  await device.setState({authentication: 'fail'});
  await app.suspendApp(30_000);
  await visit('lock', app.getText(t('lock.failed')));
};

const TOURS = [
  tourJobList,
  tourTimer,
  tourRecordForms,
  tourPhotos,
  tourSignOffAndReports,
  tourCamera,
  tourSettings,
];

/** Opens every screen with both languages set to `language`, and calls `inspect(name)` on each. */
export const visitAllScreens = async (app, language, inspect) => {
  const visit = async (name, locator) => {
    await expect(locator, name).toBeVisible();
    await inspect(name);
  };
  app.setLanguage(language);
  await app.device.seedSettings({appLanguage: language, reportLanguage: language});
  await app.launch();
  await visit('jobs-empty', app.getText(app.t('jobs.empty')));
  await app.device.loadDemoJobs();
  await app.device.services.sql.execute('UPDATE jobs SET reportLanguage = NULL');
  for (const tour of TOURS) {
    await tour(app, visit);
  }
};
