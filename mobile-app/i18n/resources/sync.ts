export const sync = {
  settingsLabel: "Your settings",
  pending: "Not synced yet",
  refused: "Not accepted",
  storageFull: {
    title: "Could not save",
    detail: "Free up storage on this phone.",
    message: "Could not save on this phone. Free up some storage before you close Leeway.",
  },
  refusedNotice: {
    title_one: "A change was not accepted",
    title_other: "{{count}} changes were not accepted",
  },
  review: {
    title: "Changes to review",
    introduction: "Your account did not accept these changes. They stay on this phone until you decide.",
    discard: "Discard",
    discardTitle: "Discard this change?",
    discardMessage:
      "“{{label}}” goes back to what your account holds. If your account never had it, it is deleted.",
    emptyTitle: "Nothing to review",
    emptyMessage: "No change is waiting for your decision.",
  },
} as const;
