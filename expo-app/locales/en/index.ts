import access from './access.json';
import event from './event.json';
import manifest from './manifest.json';
import media from './media.json';
import messaging from './messaging.json';
import results from './results.json';
import setup from './setup.json';
import shell from './shell.json';

export default {
  ...shell,
  ...manifest,
  ...results,
  ...event,
  ...access,
  ...setup,
  ...media,
  ...messaging,
  errors: {
    ...shell.errors,
    ...manifest.errors,
    ...results.errors,
    ...event.errors,
    ...access.errors,
    ...setup.errors,
    ...media.errors,
    ...messaging.errors,
  },
};
