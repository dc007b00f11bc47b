import type { AudioService } from './audio';
import type { DateTimePickerComponent } from './dateTimePicker';
import type { FileStore } from './files';
import type { LocationService } from './location';
import type { NotificationService } from './notifications';
import type { DocumentPicker, MediaPicker } from './pickers';
import type { KeyValueStorage, TokenStore } from './storage';
import type {
  AppearanceService,
  ErrorReporter,
  HapticsService,
  LinkingService,
  LocaleService,
  NetworkMonitor,
  SharingService,
} from './system';

export type FetchFunction = (url: string, init: RequestInit) => Promise<Response>;

/** Everything that the app needs from the device. An entry point builds it and passes it in. */
export interface Services {
  /** Base URL of the API, without a trailing slash. */
  serverUrl: string;
  fetch: FetchFunction;
  /** Returns a lowercase random UUID. */
  createId: () => string;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  files: FileStore;
  network: NetworkMonitor;
  appearance: AppearanceService;
  haptics: HapticsService;
  locale: LocaleService;
  linking: LinkingService;
  sharing: SharingService;
  mediaPicker: MediaPicker;
  documentPicker: DocumentPicker;
  audio: AudioService;
  location: LocationService;
  notifications: NotificationService;
  errorReporter: ErrorReporter;
  DateTimePicker: DateTimePickerComponent;
}
