export const profile = {
  title: "Profile",
  addName: "Add your name",
  nameTitle: "Your name",
  nameLabel: "Name",
  guest: {
    title: "You are a guest",
    message: "Sign in to add your outboard, see it live, and keep your trips and checklists on every phone.",
  },
  expired: { title: "Your session has ended", detail: "Changes wait on this phone" },
  myProducts: "My products",
  addProductHint: "Outboard, battery, module",
  units: "Units",
  unitNames: { metric: "Metric", imperial: "Imperial", nautical: "Nautical" },
  theme: "Theme",
  themeNames: { system: "Auto", day: "Day", dark: "Dark", night: "Night" },
  support: "Updates and support",
  firmware: "Firmware update",
  firmwareHint: "Control and connection modules",
  account: "Account",
  signOut: {
    action: "Sign out",
    title: "Sign out?",
    message:
      "Your outboard disconnects and your account's data leaves this phone. It returns when you sign in again.",
    pendingMessage:
      "Some changes have not reached your account yet. They wait on this phone and are sent when you sign in again.",
  },
} as const;
