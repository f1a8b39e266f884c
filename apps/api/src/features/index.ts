import type { Feature } from '../http/feature.ts';
import { accountsFeature } from './accounts/index.ts';
import { appFilesFeature } from './app-files/index.ts';
import { auditFeature } from './audit/index.ts';
import { bookingsFeature } from './bookings/index.ts';
import { chainFeature } from './chain/index.ts';
import { cutModelsFeature } from './cut-models/index.ts';
import { devicesFeature } from './devices/index.ts';
import { drawsFeature } from './draws/index.ts';
import { forecastFeature } from './forecast/index.ts';
import { importsFeature } from './imports/index.ts';
import { installationFeature } from './installation/index.ts';
import { findPlace } from './line/find-place.ts';
import { lineFeature } from './line/index.ts';
import { messagesFeature } from './messages/index.ts';
import { noticesFeature } from './notices/index.ts';
import { operatorsFeature } from './operators/index.ts';
import { pushFeature } from './push/index.ts';
import { remindersFeature } from './reminders/index.ts';
import { reportsFeature } from './reports/index.ts';
import { satisfactionFeature } from './satisfaction/index.ts';
import { serviceFeature } from './service/index.ts';
import { staffingFeature } from './staffing/index.ts';
import { stationsFeature } from './stations/index.ts';
import { storeRecordsFeature } from './store-records/index.ts';
import { storesFeature } from './stores/index.ts';
import { surveysFeature } from './surveys/index.ts';
import { ticketsFeatureOn } from './tickets/index.ts';
import { todayFeature } from './today/index.ts';
import { waitsFeature } from './waits/index.ts';

/** When the demo's clock skips, jobs run in this order. */
export const features: readonly Feature[] = [
  // Housekeeping first, and the push feature last, after whatever may queue a message.
  serviceFeature,
  auditFeature,
  installationFeature,
  chainFeature,
  appFilesFeature,
  cutModelsFeature,
  stationsFeature,
  satisfactionFeature,
  storesFeature,
  storeRecordsFeature,
  waitsFeature,
  forecastFeature,
  importsFeature,
  accountsFeature(() => features),
  operatorsFeature,
  devicesFeature,
  lineFeature,
  bookingsFeature,
  noticesFeature,
  messagesFeature,
  ticketsFeatureOn(findPlace),
  surveysFeature,
  drawsFeature,
  reportsFeature,
  staffingFeature,
  todayFeature,
  remindersFeature,
  pushFeature,
];
