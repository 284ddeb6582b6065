export const tracking = {
  title: "Track in background",
  offHint: "Works with the phone in your pocket",
  onHint: "On · stops below {{minLevelPct}}% phone battery",
  warning: {
    title: "This drains your phone's battery",
    message:
      "The GPS keeps running while the screen is off. Tracking stops when your outing ends or the phone falls below {{minLevelPct}}%. Keep enough charge to call for help.",
    confirm: "Turn on",
    cancel: "Not now",
  },
  problems: {
    lowBattery: {
      title: "Background tracking is off",
      body: "Your phone's battery is below {{minLevelPct}}%. Charge it, or keep Leeway open for warnings.",
    },
    permissionDenied: {
      title: "Location is needed in the background",
      body: "In your phone's settings, let Leeway use your location all the time.",
    },
    failed: {
      title: "Tracking did not start",
      body: "Check that location services are on, then try again.",
    },
  },
  notificationsOff: {
    title: "Notifications are off",
    body: "Warnings cannot reach you while the phone is locked.",
  },
  settings: "Settings",
  service: { title: "Leeway is recording your track", body: "Open Leeway to stop tracking." },
  track: {
    title: "Recorded track",
    clear: "Clear the recorded track",
    notSaved: "Not saved: storage is full",
  },
} as const;
