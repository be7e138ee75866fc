import {createObservable} from './observable.ts';

/** A call that would show system UI or leave the app on a phone. */
export interface DeviceEvent {
  type:
    | 'openLink'
    | 'share'
    | 'save'
    | 'requestPermission'
    | 'openSettings'
    | 'authenticate'
    | 'hideFromSwitcher';
  /** The URL, file name, permission kind, prompt message, or `true` or `false`. */
  detail: string;
}

/** Oldest first, since the page was loaded. */
export const deviceEvents = createObservable<readonly DeviceEvent[]>([]);

export const recordEvent = (type: DeviceEvent['type'], detail: string = ''): void =>
  deviceEvents.setValue([...deviceEvents.getValue(), {type, detail}]);
