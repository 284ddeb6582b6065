import type { AlarmCode } from "@/domain/alarms/alarm-definitions";

interface AlarmText {
  title: string;
  /** Shown in the banner: lower case, at most 30 characters. */
  hint: string;
  explanation: string;
  /** Two to four steps, in order. */
  actions: readonly string[];
}

export const alarmTexts = {
  B12: {
    title: "Battery is low",
    hint: "slow down and head in",
    explanation: "The battery is down to 15% or less. Slowing down makes what is left go much further.",
    actions: [
      "Slow to a walking pace",
      "Head for the nearest safe landing",
      "Charge before you go out again",
    ],
  },
  B13: {
    title: "Battery is almost empty",
    hint: "land at the nearest shore",
    explanation: "The battery is down to 5% or less. The outboard has limited its power and will stop soon.",
    actions: [
      "Steer slowly for the nearest safe shore",
      "Get the paddle and anchor ready",
      "Call for help if you cannot land",
    ],
  },
  B14: {
    title: "Battery is too hot",
    hint: "stop and let it cool",
    explanation:
      "The battery has cut its power to protect the cells. Strong sun and a long run at full throttle can cause this.",
    actions: [
      "Put the throttle in neutral",
      "Shade the battery and let it cool",
      "If it smokes or swells, keep clear and call for help",
    ],
  },
  B15: {
    title: "Battery is cold",
    hint: "expect less power and range",
    explanation:
      "A cold battery gives less power and less range. This does no harm, and it warms up as you go.",
    actions: ["Go gently for the first ten minutes", "Plan a shorter trip than in summer"],
  },
  B16: {
    title: "Battery connection is loose",
    hint: "stop and check the plug",
    explanation:
      "Power from the battery has dropped out for a moment. The latch may be open, or the plug wet or loose.",
    actions: [
      "Stop somewhere safe and switch off",
      "Dry the plug and push it fully home",
      "Close the battery latch until it clicks",
    ],
  },
  B17: {
    title: "Battery has a fault",
    hint: "switch off and do not charge",
    explanation:
      "The battery has found damage or water inside its case and has shut down. It is not safe to use or charge.",
    actions: [
      "Switch off and anchor or paddle in",
      "If it smokes or hisses, keep clear and call for help",
      "Ashore, leave it outdoors, away from anything that burns",
      "Contact your dealer",
    ],
  },
  M20: {
    title: "Motor is getting hot",
    hint: "ease off the throttle",
    explanation:
      "The motor is warmer than usual. If it heats up further, the outboard will reduce its power.",
    actions: [
      "Slow to half throttle or less",
      "Watch the temperature on the Dashboard",
      "Check for weed if it keeps rising",
    ],
  },
  M21: {
    title: "Motor is too hot",
    hint: "slow down to cool it",
    explanation:
      "The outboard has reduced its power to protect the motor. Weed on the propeller or a long run at full throttle can cause this.",
    actions: [
      "Slow to idle for five minutes",
      "Switch off and check the propeller",
      "Head in if the alarm returns",
    ],
  },
  M22: {
    title: "Electronics are too hot",
    hint: "slow down and uncover the head",
    explanation:
      "The electronics in the outboard's head are too hot, so power is reduced. A cover or a towel over the head can cause this.",
    actions: [
      "Take anything off the outboard's head",
      "Run slowly for ten minutes",
      "Contact your dealer if the alarm returns",
    ],
  },
  M23: {
    title: "Temperature sensor has failed",
    hint: "head in at low speed",
    explanation: "The outboard cannot measure the motor's temperature, so it has limited its power to half.",
    actions: ["Head in at low speed", "Ask your dealer to check the sensor"],
  },
  P30: {
    title: "Propeller is blocked",
    hint: "switch off and clear it",
    explanation:
      "The propeller cannot turn, so the motor has stopped. Rope, fishing line or weed is the usual cause.",
    actions: [
      "Anchor if you are drifting into danger",
      "Switch off and remove the cut-off key",
      "Tilt up and clear the propeller",
      "Lower it and restart slowly",
    ],
  },
  P31: {
    title: "Propeller is dragging",
    hint: "check for weed or line",
    explanation:
      "The motor is working harder than it should at this throttle. Something may be caught on the propeller, which costs you range.",
    actions: [
      "Stop, then reverse gently for a few seconds",
      "If that fails, switch off and remove the cut-off key",
      "Tilt up and clear the propeller",
    ],
  },
  P32: {
    title: "Propeller is not gripping",
    hint: "slow down and lower the motor",
    explanation:
      "The propeller is spinning without pushing. It may be drawing air from the surface, or its drive pin may have broken.",
    actions: [
      "Slow down and lower the outboard fully",
      "Move some weight towards the stern",
      "No thrust? Switch off and check the drive pin",
    ],
  },
  T40: {
    title: "Throttle is not in neutral",
    hint: "return it to neutral",
    explanation:
      "The outboard only starts with the throttle in neutral, so that the boat cannot leap forward.",
    actions: ["Return the throttle to neutral", "Wait two seconds, then open it gently"],
  },
  T41: {
    title: "Throttle is not responding",
    hint: "switch off and check its cable",
    explanation: "The outboard has lost the signal from the throttle and has stopped the motor.",
    actions: [
      "Anchor if you are drifting into danger",
      "Switch off and reconnect the throttle cable",
      "Switch on with the throttle in neutral",
      "Paddle in or call for help if that fails",
    ],
  },
  T42: {
    title: "Throttle needs calibrating",
    hint: "head in and calibrate it",
    explanation:
      "The throttle's neutral point has shifted. The outboard has limited its power and may respond unevenly.",
    actions: [
      "Move phones and magnets away from the throttle",
      "Head in at low speed",
      "Tie up and calibrate it as the manual shows",
    ],
  },
  K50: {
    title: "Cut-off key is out",
    hint: "refit the key to start",
    explanation: "The motor cannot run without the cut-off key on its holder.",
    actions: [
      "Check that nobody is in the water near the propeller",
      "Put the throttle in neutral",
      "Clip on the lanyard and refit the key",
    ],
  },
  K51: {
    title: "Emergency stop",
    hint: "check everyone is on board",
    explanation: "The cut-off key was pulled out while the motor was running, so the motor has stopped.",
    actions: [
      "Check that everyone is on board",
      "If someone is in the water, throw a float and call for help",
      "Put the throttle in neutral",
      "Refit the key once the propeller is clear",
    ],
  },
  L60: {
    title: "Outboard is tilted up",
    hint: "lower it to start",
    explanation: "The motor will not run while the outboard is tilted out of the water.",
    actions: ["Put the throttle in neutral", "Lower the outboard until the tilt lock clicks"],
  },
  L61: {
    title: "Outboard has kicked up",
    hint: "stop and check for damage",
    explanation:
      "The outboard swung up suddenly and the motor has stopped. It may have hit something, or the tilt lock was open in reverse.",
    actions: [
      "Switch off and remove the cut-off key",
      "Check the hull, clamps and propeller",
      "Lower it until the tilt lock clicks",
      "Carry on slowly and feel for vibration",
    ],
  },
  C70: {
    title: "Charger is plugged in",
    hint: "unplug it before you leave",
    explanation: "The motor is locked while the charger is connected.",
    actions: ["Unplug the charger at the mains, then at the battery", "Close the cap on the charging port"],
  },
  C71: {
    title: "Charging is paused",
    hint: "battery is too cold or too hot",
    explanation:
      "The battery only charges between 0°C and 45°C. Charging carries on by itself once it is back in that range.",
    actions: [
      "Move the battery somewhere mild and dry",
      "Never warm it with a heater",
      "Check the level before you leave",
    ],
  },
  C72: {
    title: "Charging has failed",
    hint: "unplug and check the charger",
    explanation:
      "The battery has stopped charging because the supply is faulty or the charger is the wrong type.",
    actions: [
      "Unplug the charger at the mains",
      "Check that its plugs are dry and undamaged",
      "Try once more with a Leeway charger",
      "Contact your dealer if it fails again",
    ],
  },
  N80: {
    title: "No signal from the battery",
    hint: "switch off and check the cable",
    explanation:
      "The outboard cannot read the battery and has stopped the motor. The level and range in the app may be wrong.",
    actions: [
      "Anchor if you are drifting into danger",
      "Switch off and reconnect the battery cable",
      "Wait ten seconds and switch on",
      "Paddle in or call for help if that fails",
    ],
  },
  N81: {
    title: "Module cannot read the motor",
    hint: "use the outboard's display",
    explanation:
      "The connection module is getting no data from the outboard. The motor still works, but the app may miss other alarms.",
    actions: [
      "Go by the display on the outboard",
      "Ashore, switch off and reconnect the module",
      "Contact your dealer if the alarm returns",
    ],
  },
  N82: {
    title: "No satellite signal",
    hint: "range is a rougher estimate",
    explanation:
      "The module cannot measure your speed. Until it can, the range is based on a typical boat's speed at this throttle.",
    actions: [
      "Take anything off the outboard's head",
      "Allow a few minutes under open sky",
      "Keep a larger reserve meanwhile",
    ],
  },
  unknown: {
    title: "Unrecognised alarm",
    hint: "contact your dealer",
    explanation: "The outboard has reported an alarm that this version of the app does not know.",
    actions: ["Slow down and head for a safe place", "Note the code and contact your dealer"],
  },
} as const satisfies Record<AlarmCode | "unknown", AlarmText>;
