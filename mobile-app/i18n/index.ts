import { createInstance } from "i18next";
import { account } from "@/i18n/resources/account";
import { alarmTexts } from "@/i18n/resources/alarm-texts";
import { alarms } from "@/i18n/resources/alarms";
import { checklists } from "@/i18n/resources/checklists";
import { common } from "@/i18n/resources/common";
import { compass } from "@/i18n/resources/compass";
import { dashboard } from "@/i18n/resources/dashboard";
import { dealers } from "@/i18n/resources/dealers";
import { firmware } from "@/i18n/resources/firmware";
import { gauges } from "@/i18n/resources/gauges";
import { learn } from "@/i18n/resources/learn";
import { logbook } from "@/i18n/resources/logbook";
import { map } from "@/i18n/resources/map";
import { pairing } from "@/i18n/resources/pairing";
import { places } from "@/i18n/resources/places";
import { products } from "@/i18n/resources/products";
import { profile } from "@/i18n/resources/profile";
import { returnAdvice } from "@/i18n/resources/return-advice";
import { signIn } from "@/i18n/resources/sign-in";
import { sync } from "@/i18n/resources/sync";
import { tracking } from "@/i18n/resources/tracking";
import { trips } from "@/i18n/resources/trips";
import { weather } from "@/i18n/resources/weather";

const translation = {
  account,
  alarmTexts,
  alarms,
  checklists,
  common,
  compass,
  dashboard,
  dealers,
  firmware,
  gauges,
  learn,
  logbook,
  map,
  pairing,
  places,
  products,
  profile,
  returnAdvice,
  signIn,
  sync,
  tracking,
  trips,
  weather,
};

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

const i18n = createInstance();

void i18n.init({
  lng: "en",
  resources: { en: { translation } },
  initAsync: false,
  // Text is never parsed as HTML.
  interpolation: { escapeValue: false },
});

export const t = i18n.t;
