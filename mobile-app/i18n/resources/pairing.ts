export const pairing = {
  title: "Pair module",
  introduction: "Switch the outboard on and stay close to it.",
  outboard: "Your outboard",
  addOutboard: "Add your outboard",
  addOutboardHint: "Model and serial number",
  addAnotherOutboard: "Add another outboard",
  nearbyModules: "Nearby modules",
  searching: "Searching…",
  searchingHint: "This takes a few seconds",
  signal: { strong: "Strong signal", fair: "Fair signal", weak: "Weak signal" },
  codeLabel: "Code on the module",
  codeHint: "The six digits are printed on the module's label.",
  submit: "Pair with {{model}}",
  missing: { outboard: "Choose your outboard", module: "Choose a module", code: "Enter the six-digit code" },
  guest: {
    title: "Sign in to pair",
    message:
      "Live battery, range and alarms need an account and a connection module fitted to your outboard.",
  },
  notFound: {
    title: "No module found",
    message: "Live data needs a connection module. Some models, such as the Leeway 1, ship without one.",
    searching: "Still searching…",
    searchingHint: "Switch on and move closer",
    action: "Find a dealer",
  },
  unavailable: {
    poweredOff: {
      title: "Bluetooth is off",
      message: "Switch Bluetooth on, and the search starts by itself.",
    },
    permissionDenied: {
      title: "Allow Bluetooth",
      message: "Leeway needs Bluetooth to find your outboard. Allow it in your phone's settings.",
    },
    locationOff: {
      title: "Location is off",
      message: "This phone only finds Bluetooth devices while location is on. Switch it on, then try again.",
    },
    unsupported: {
      title: "No Bluetooth",
      message: "This phone does not have the Bluetooth that the module needs.",
    },
    scanFailed: {
      title: "The search stopped",
      message: "Bluetooth did not respond. Wait a moment, then try again.",
    },
  },
  errors: {
    wrongCode: "That code does not match this module. Check its label.",
    pairingLocked: "Too many wrong codes. Wait a few minutes, then try again.",
    failed: "The module did not answer. Move closer and try again.",
  },
} as const;
