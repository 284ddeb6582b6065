export const signIn = {
  brand: "Leeway",
  headline: "Know how far\nyou can go.",
  introduction: "Live range, trip planning and help for your electric outboard.",
  expired: { title: "Sign in again", detail: "Your session has ended. Nothing on this phone is lost." },
  emailLabel: "E-mail address",
  emailPlaceholder: "you@example.com",
  sendCode: "Send me a code",
  usePasskey: "Use a passkey",
  passkeyFailed: "This phone has no passkey that it can use for Leeway. Sign in with an e-mail code.",
  continueAsGuest: "Continue as guest",
  backToApp: "Not now",
  switchToGuest: {
    title: "Continue as a guest?",
    message:
      "Your outboard disconnects and your account's data leaves this phone. Unsent changes wait here until you sign in again.",
  },
  code: {
    title: "Check your e-mail",
    introduction: "We sent a six-digit code to {{email}}.",
    label: "Code from the e-mail",
    hint: "It works once, for {{minuteCount}} minutes.",
    submit: "Sign in",
    resend: "Send a new code",
    resendIn: "Send a new code in {{secondCount}} s",
    resent: "A new code is on its way.",
  },
} as const;
