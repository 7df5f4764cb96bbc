// Hermes has no Intl.PluralRules, which i18next needs.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';
import './global.css';
import { registerRootComponent } from 'expo';
import { Root } from './app/Root';
import { phoneDevices } from './device/phone';
import { defineTrackingTask } from './device/phone/location';
import { handleNotificationEvents } from './device/phone/notifications';
import { serverUrl } from './device/phone/system';
import { runtimeStarter } from './stores/runtime';
import { logFailure } from './utils/failureLog';

const crash = ErrorUtils.getGlobalHandler();
ErrorUtils.setGlobalHandler((error, isFatal) => {
  logFailure('uncaught', error);
  crash(error, isFatal);
});

const start = runtimeStarter(phoneDevices, serverUrl);

// The phone may run this file with no screen, to deliver a position or a tap on a notification's button.
defineTrackingTask(start);
handleNotificationEvents(start);

registerRootComponent(() => <Root devices={phoneDevices} start={start} />);
