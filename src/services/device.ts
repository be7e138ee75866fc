export type PermissionKind = 'camera' | 'location';
/** `askable`: a request may still show the system's prompt. `refused`: only the settings can grant it. */
export type PermissionState = 'granted' | 'askable' | 'refused' | 'unavailable';

export interface PermissionService {
  check(kind: PermissionKind): Promise<PermissionState>;
  request(kind: PermissionKind): Promise<PermissionState>;
  openSettings(): Promise<void>;
}

export interface Fix {
  latitude: number;
  longitude: number;
  /** When it was measured, in epoch milliseconds. Phones hand out old fixes. */
  time: number;
}

export interface LocationService {
  /** Null if no fix comes in time. Asks for no permission and never rejects. */
  current(): Promise<Fix | null>;
}

export interface Authenticator {
  /** False only when the phone certainly has no screen lock. Rejects when unsure. */
  isDeviceSecure(): Promise<boolean>;
  /** Biometrics, with the passcode as fallback. True only for a passed prompt. */
  prompt(texts: {message: string; cancel: string}): Promise<boolean>;
  /** Whether the system's app switcher shows a cover in place of the screen. */
  hideFromSwitcher(hidden: boolean): void;
}

export type Unsubscribe = () => void;
export type AppPhase = 'active' | 'inactive' | 'background';

export interface SystemService {
  readonly appVersion: string;
  /** Epoch milliseconds. The user can set this clock back. */
  now(): number;
  /** Minutes east of UTC in the phone's zone at that instant. */
  utcOffset(time: number): number;
  /** The phone's languages, best first, as tags such as `pl-PL` or `de_DE`. */
  locales(): string[];
  /** Calls back with the present state first, then with each change. */
  onConnection(listener: (connected: boolean) => void): Unsubscribe;
  onPhase(listener: (phase: AppPhase) => void): Unsubscribe;
  /** Android's Back. The newest listener hears it first, and answers true to keep it from the others. */
  onBack(listener: () => boolean): Unsubscribe;
}
