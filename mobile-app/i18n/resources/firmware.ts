export const firmware = {
  title: "Firmware update",
  targets: { control: "Control module", module: "Connection module" },
  start: "Start update",
  locked: {
    guest: {
      title: "Sign in to update",
      message: "Firmware updates need your account and an outboard with a paired connection module.",
    },
    noOutboard: {
      title: "No outboard to update",
      message: "Add your outboard and pair its connection module to get firmware updates.",
      action: "Add product",
    },
    noModule: {
      title: "A module is needed",
      message:
        "The {{model}} ships without a connection module. Once your dealer has fitted a Leeway Link, pair it to get updates.",
    },
    unpaired: {
      title: "Pair to update",
      message: "Updates reach your {{model}} through its connection module. Pair it with this phone first.",
    },
    pair: "Pair module",
  },
  check: {
    loading: "Checking for updates",
    lastChecked: "Last checked: {{instant}}",
    again: "Check again",
    expired: { title: "Sign in to check for updates", detail: "A saved update can still be installed." },
  },
  upToDate: { title: "Up to date", message: "Your {{model}} runs the latest firmware." },
  release: {
    label: "{{target}} update",
    download: "Download for later ({{size}})",
    saved: "Saved on this phone. Installs without internet.",
    kilobytes: "{{value}} kB",
    megabytes: "{{value}} MB",
  },
  versions: {
    heading: "Versions · {{model}}",
    change: "{{from}} → {{to}}",
    upToDate: "Up to date",
    available: "Available",
    updating: "Updating",
  },
  otherOutboard: {
    title: "Another outboard is selected",
    detail: "Switch to this {{model}} to update it.",
    action: "Switch",
  },
  preconditions: {
    heading: "Requirements",
    blockedTitle: "Not ready to update",
    statuses: { met: "Met", unmet: "Not met", unknown: "Not known" },
    minimum: "At least {{minimum}}",
    connection: {
      met: "Outboard connected",
      notMet: "Outboard not connected",
      hint: "Switch the outboard on and stay near it.",
    },
    outboardBattery: {
      met: "Outboard battery {{value}}",
      unmet: "Outboard battery {{value}}",
      unknown: "Outboard battery unknown",
      hint: "Charge the outboard to at least {{minimum}}.",
    },
    throttle: {
      met: "Throttle at zero",
      unmet: "Throttle at {{value}}",
      unknown: "Throttle unknown",
      hint: "Moor the boat and set the throttle to zero.",
    },
    phoneBattery: {
      met: "Phone battery {{value}}",
      unmet: "Phone battery {{value}}",
      unknown: "Phone battery unknown",
      hint: "Charge your phone to at least {{minimum}}.",
    },
    noReading: "Waiting for a reading.",
  },
  progress: {
    downloading: "Downloading",
    sending: { control: "Sending to control module", module: "Sending to connection module" },
    restarting: "Restarting and checking",
    remaining: "About {{interval}} left.",
    hint: "Keep the app open and stay near the outboard.",
    restartHint: "The outboard is restarting. Leave it switched on until the new version is confirmed.",
  },
  leave: {
    beforeInstall: {
      title: "Stop the update?",
      message:
        "Leaving stops the update. Your outboard keeps its current firmware, and you can start again later.",
      confirmLabel: "Stop and leave",
      cancelLabel: "Keep updating",
    },
    whileInstalling: {
      title: "Leave before it is confirmed?",
      message:
        "The outboard finishes by itself. Leave it switched on; Leeway checks the result when it reconnects.",
      confirmLabel: "Leave",
      cancelLabel: "Keep waiting",
    },
  },
  result: {
    done: { title: "Update complete", detail: "{{target}} now runs {{version}}." },
    failed: { title: "Update failed", detail: "{{reason}} Your outboard keeps its current firmware." },
    unconfirmed: {
      title: "Update not confirmed yet",
      detail: "Version {{version}} was sent. Leeway checks the result when the outboard next connects.",
      action: "Dismiss",
    },
    downloadFailed: "Not downloaded",
  },
  failures: {
    connection: "The connection to the outboard was lost.",
    outboardBattery: "The outboard's battery is too low or could not be read.",
    throttle: "The throttle did not stay at zero.",
    phoneBattery: "Your phone's battery is too low or could not be read.",
    offline: "Needs connection to download the update.",
    downloadFailed: "The download did not finish.",
    sessionEnded: "Sign in again to download the update.",
    storageFull: "Your phone has no room for the download.",
    hashMismatch: "The download arrived damaged.",
    superseded: "A newer version has replaced this update.",
    timeout: "The outboard stopped answering.",
    imageRejected: "The outboard did not accept the update.",
    cancelled: "You stopped the update.",
    interrupted: "The app closed before the update was sent.",
    notInstalled: "The new firmware did not start.",
    unknown: "Something unexpected went wrong.",
  },
} as const;
