export const returnAdvice = {
  title: "The way back",
  distance: {
    track: "{{distance}} back",
    direct: "{{distance}} in a direct line",
    near: "Close to your return point",
  },
  advice: {
    enough: {
      title: "Enough to get back",
      outbound: "{{distance}} · turn around within {{time}}",
      inbound: "{{distance}} · you should arrive with {{level}}",
    },
    directOnly: {
      title: "Enough only by the direct way",
      detail: "{{distance}} · the {{trackDistance}} along your track would be too far at this speed",
      downstream: "{{distance}}, but this may be a river bend. If it does not lead back, turn now.",
    },
    turnSoon: { title: "Turn back soon", detail: "{{distance}} · turn around within {{time}}" },
    turnNow: { title: "Turn back now", detail: "{{distance}} · keep to {{speed}}, {{throttle}} throttle" },
    changeSpeed: {
      slower: "Slow to {{speed}}",
      faster: "Speed up to {{speed}}",
      outbound: "{{change}} and turn back",
      detail: "{{distance}} · hold {{throttle}} throttle",
    },
    notEnough: {
      title: "Not enough to get back",
      onReserve: "{{speed}} may just get you there on the reserve. Land sooner or call for help.",
      beyondReserve: "No speed will get you there. Land sooner or call for help.",
    },
  },
  standby: { title: "Ready to set off", detail: "Advice for the way back starts once you are under way" },
  oneWay: { title: "One-way trip", detail: "No advice for the way back · watch your range" },
  lowAtReturnPoint: {
    title: "Too little battery to go out",
    detail: "You are at your return point · charge first",
  },
  unavailable: {
    title: "No estimate for the way back",
    position: "Waiting for your position",
    "live-data": "Needs live battery data",
    servicesOff: "Turn on location services in your phone's settings",
    both: "Needs your position and live battery data",
    withDistance: "{{distance}} to go · needs live battery data",
  },
  location: {
    title: "Will you get back?",
    undetermined: "Allow location, and Leeway tells you when to turn",
    denied: "Leeway needs your location to tell you when to turn",
    allow: "Allow",
  },
  notes: {
    learning: "Still learning your boat, so it cannot yet allow for current",
    trackingOff: "Track in background is off: no advice while the phone is locked",
    notificationsOff: "Notifications are off: no warnings while the phone is locked",
    turnOn: "Turn on",
    confirm: "Confirm your return point",
    check: "Check",
    notSaved: "This outing cannot be saved. Free up storage on your phone.",
    ramp: "Nearest ramp, {{distance}} in a direct line: {{name}}",
    noRamp: "No launch ramp is known nearby",
    help: "Get help",
  },
  help: {
    title: "Call for help early",
    message:
      "Head for the nearest safe shore while you have power. If you start to drift, anchor and put on life jackets. Your harbour or a towing service can fetch you.",
    emergency: "In danger",
    radio: {
      title: "VHF channel 16",
      subtitle: "Say “Pan-Pan”, or “Mayday” if a life is at risk, and give your position.",
    },
    signal: {
      title: "Signal to other boats",
      subtitle: "Slowly raise and lower both arms, again and again.",
    },
    phone: {
      title: "Which number?",
      subtitle: "911 in North America; 112 on most mobile networks elsewhere. Say that you are on the water.",
    },
    position: "Your position at {{time}}",
    call: "Call {{number}}",
    share: "Send my position",
    shareText: "My boat is running out of battery and I need help. My position at {{time}}: {{position}}",
  },
  budget: {
    title: "In the battery",
    basis: "Back at {{power}}",
    required: "Way back",
    reserve: "Reserve",
    spare: "To spare",
    shortfall: "Short by",
  },
  reasons: {
    title: "How Leeway works this out",
    track: {
      title: "{{distance}} along your track",
      detail: "The way you came, with any loops cut out.",
      gaps: "The way you came, with any loops cut out. Dashed parts are straight lines and may cross land.",
    },
    direct: {
      title: "{{distance}} in a direct line",
      detail: "You have not come this way and Leeway has no chart, so the real way may be longer.",
      longTrack:
        "Leeway has no chart and cannot tell whether land is in the way. Going back along your track, {{distance}}, would take more than you can spare at this speed.",
    },
    pace: {
      title: "Returning at {{power}}",
      fitted: "Your boat makes {{speed}} in still water at this power.",
      measured: "You are making {{speed}} over ground at this power.",
    },
    learning: {
      title: "Still learning your boat",
      detail:
        "Until a round trip is in your logbook, Leeway cannot allow for current. It adds {{margin}} to your last minute's consumption instead.",
    },
    unmeasured: {
      title: "Current and wind not measured yet",
      detail: "Hold a steady throttle for a minute.",
    },
    calm: { title: "Hardly any current or wind", detail: "You are moving at your boat's usual speed." },
    against: {
      title: "{{speed}} against you",
      "way-out": "Current or wind helped you on the way out, and will slow you once you turn.",
      "way-back": "Measured on your present course.",
    },
    helping: {
      title: "{{speed}} may help you back",
      "way-out":
        "You were slow on the way out. That can also be a heavy load, and tides turn, so Leeway counts it against you.",
      "way-back": "Current or wind is with you. It can drop, so Leeway does not count on it.",
    },
    energy: {
      title: "Allowing {{required}} for the way back",
      detail:
        "The best guess is {{expected}}. The advice never counts on help, and keeps another {{reserve}} in reserve.",
    },
  },
  introduction: {
    title: "Know when to turn",
    message:
      "Once you are under way, Leeway records your track, measures current and wind, and estimates when to turn back.",
  },
  returnPoint: {
    title: "Return point",
    marker: "Return point",
    change: "Move the return point",
    choose: "Choose a return point",
    changeHint: "Or make this a one-way trip",
    oneWayHint: "This is a one-way trip at the moment",
    hint: "Tap the map or drag the marker to where you will land.",
    confirmHint:
      "This outing may not have begun at your berth. Tap the map to move the marker if you will land elsewhere.",
    confirm: "Return here",
    oneWay: "One-way trip",
    noPosition: {
      title: "Waiting for your position",
      message: "The map appears once your phone knows where you are.",
    },
  },
  ownPosition: "Your position",
  outing: {
    title: "This outing, since {{time}}",
    saved: "Saved to your logbook",
    end: "End outing",
    endTitle: "End this outing?",
    endMessage: "It goes into your logbook, and advice for the way back stops.",
  },
  alerts: {
    started: {
      title: "Outing started",
      body: "Open Leeway and turn on Track in background to be told when to turn.",
    },
    riverBend: {
      title: "Is this a river bend?",
      body: "The current is carrying you on. If this way does not lead to your return point, turn back now.",
    },
    linkLost: {
      title: "Connection to the outboard lost",
      body: "Leeway cannot warn you about the way back until it reconnects.",
    },
    positionLost: {
      title: "Position lost",
      body: "Leeway cannot warn you about the way back without your position.",
    },
    positionPaused: {
      title: "Advice for the way back has paused",
      body: "Track in background is off. Open Leeway to get warnings again.",
    },
    ended: { title: "Outing ended", body: "Recording, warnings and background tracking have stopped." },
    notSaved: { title: "This outing cannot be saved", body: "Free up storage on your phone to keep it." },
  },
} as const;
