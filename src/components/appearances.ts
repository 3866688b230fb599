/** The icon and tone of each domain value, so that it looks the same on every screen. */
import type {Tone} from '../theme';
import type {
  ExceptionType,
  ItemFormat,
  ItemStatus,
  Routing,
  WorkSessionKind,
} from '../types/api';
import type {ReportListName} from '../types/reports';
import type {IconName} from './ui/Icon';

export type Appearance = {icon: IconName; tone: Tone};
export type Task =
  WorkSessionKind | 'pullLists' | 'catalogSearch' | 'changeLocation';

export const TASK_APPEARANCES: Record<Task, Appearance> = {
  checkIn: {icon: 'book-arrow-down-outline', tone: 'info'},
  checkOut: {icon: 'book-arrow-up-outline', tone: 'info'},
  pullLists: {icon: 'clipboard-list-outline', tone: 'warning'},
  catalogSearch: {icon: 'book-search-outline', tone: 'info'},
  reshelving: {icon: 'cart-outline', tone: 'success'},
  inventory: {icon: 'barcode-scan', tone: 'success'},
  shelfReading: {icon: 'bookshelf', tone: 'success'},
  changeLocation: {icon: 'map-marker-right-outline', tone: 'transit'},
};

export const ROUTING_APPEARANCES: Record<Routing, Appearance> = {
  shelve: {icon: 'bookshelf', tone: 'success'},
  holdShelf: {icon: 'bookmark-outline', tone: 'warning'},
  transit: {icon: 'truck-fast-outline', tone: 'transit'},
};

export const EXCEPTION_APPEARANCES: Record<ExceptionType, Appearance> = {
  notInCatalog: {icon: 'barcode-off', tone: 'error'},
  onHold: ROUTING_APPEARANCES.holdShelf,
  inTransit: ROUTING_APPEARANCES.transit,
  lost: {icon: 'book-remove-outline', tone: 'error'},
  missing: {icon: 'book-alert-outline', tone: 'error'},
  checkedOut: {icon: 'book-account-outline', tone: 'warning'},
  wrongLocation: {icon: 'map-marker-alert-outline', tone: 'warning'},
};

export const STATUS_TONES: Record<ItemStatus, Tone> = {
  available: 'success',
  checkedOut: 'neutral',
  missing: 'error',
  lost: 'error',
  inTransit: 'transit',
  onHoldShelf: 'warning',
  inProcess: 'neutral',
};

export const FORMAT_ICONS: Record<ItemFormat, IconName> = {
  book: 'book-outline',
  serial: 'newspaper-variant-outline',
  video: 'movie-open-outline',
  audio: 'headphones',
  score: 'music-clef-treble',
  map: 'map-outline',
  other: 'shape-outline',
};

export const REPORT_LIST_TONES: Record<ReportListName, Tone> = {
  inPlace: 'success',
  exceptions: 'warning',
  notSeen: 'error',
  outOfOrder: 'warning',
  unclassified: 'neutral',
  present: 'success',
  missing: 'error',
  notChecked: 'neutral',
  notFound: 'error',
  reshelved: 'success',
  toDesk: 'warning',
  shelve: 'success',
  holdShelf: 'warning',
  transit: 'transit',
  checkedOut: 'info',
};
