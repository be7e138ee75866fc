import {createChangeNotifier} from '../../../src/data/changeNotifier';

let notifier, listener;

beforeEach(() => {
  notifier = createChangeNotifier();
  listener = jest.fn();
  notifier.onChange(listener);
});

test('a deferral withholds changes from the listeners', () => {
  notifier.deferChanges();
  notifier.notifyChange(['job-1']);
  expect(listener).not.toHaveBeenCalled();
});

test('a deferral calls its own callback for each change', () => {
  const onDeferredChange = jest.fn();
  notifier.deferChanges(onDeferredChange);
  notifier.notifyChange(['job-1']);
  notifier.notifyChange(['job-1']);
  expect(onDeferredChange).toHaveBeenCalledTimes(2);
});

test('ending a deferral sends each distinct scope once', () => {
  const endDeferral = notifier.deferChanges();
  notifier.notifyChange(['job-1']);
  notifier.notifyChange(['job-2']);
  notifier.notifyChange(['job-1']);
  endDeferral();
  expect(listener.mock.calls).toEqual([[['job-1']], [['job-2']]]);
});

test('changes stay withheld while another deferral is active', () => {
  notifier.deferChanges();
  const endDeferral = notifier.deferChanges();
  notifier.notifyChange(['job-1']);
  endDeferral();
  expect(listener).not.toHaveBeenCalled();
});
