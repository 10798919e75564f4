// Answers once the number of milliseconds in the last message has passed. See services/device/backgroundInterval.web.ts.
let timer;
self.onmessage = ({ data: delayMs }) => {
  clearTimeout(timer);
  timer = setTimeout(() => self.postMessage(null), delayMs);
};
