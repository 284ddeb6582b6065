import type { Poi } from "@leeway/contract/pois";
import { UNKNOWN_POI_DETAILS } from "@leeway/server/pois/repository";

type RestaurantRow = [id: string, name: string, lat: number, lon: number, cuisine: string, address: string];
type RampRow = [id: string, name: string, lat: number, lon: number, hasFee: boolean, address: string];

const RESTAURANT_ROWS: RestaurantRow[] = [
  ["rebenterrasse", "Rebenterrasse", 47.6975, 9.263, "Regional, wine bar", "Rebhalde 4, Meersburg"],
  ["netzboden", "Zum Netzboden", 47.6738, 9.3175, "Fish", "Fischergasse 12, Hagnau"],
  ["pfahlstube", "Pfahlstube", 47.7235, 9.2285, "Regional", "Seefelder Weg 8, Unteruhldingen"],
  ["inselblick", "Inselblick", 47.7035, 9.195, "Cafe, cake", "Dammweg 2, Konstanz"],
  ["faehrhaus", "Fährhaus Staad", 47.6815, 9.2095, "Fish, German", "Schifferweg 30, Konstanz"],
  ["lanterna", "La Lanterna", 47.6612, 9.178, "Italian, pizza", "Hafenmole 5, Konstanz"],
  ["seegarten", "Seegarten 1904", 47.7665, 9.159, "Regional", "Promenade 19, Überlingen"],
  ["teufelstisch", "Am Teufelstisch", 47.747, 9.137, "Grill", "Uferweg 41, Wallhausen"],
  ["hornstein", "Strandhaus Hornstein", 47.6635, 9.3685, "Burger, salad", "Am Steg 1, Immenstaad"],
  ["luftschiff", "Kleines Luftschiff", 47.651, 9.478, "International", "Uferstraße 77, Friedrichshafen"],
  ["kretzer", "Goldener Kretzer", 47.597, 9.539, "Fish", "Obere Seegasse 3, Langenargen"],
  ["molenkopf", "Molenkopf", 47.55, 9.689, "Bavarian", "Hafenplatz 14, Lindau"],
  ["achmuendung", "Wirtshaus Achmündung", 47.504, 9.738, "Austrian", "Strandweg 22, Bregenz"],
  ["mostschiff", "Mostschiff", 47.6205, 9.267, "Swiss", "Stegstrasse 6, Altnau"],
  ["moewe", "Hafenbeiz Möwe", 47.5155, 9.4375, "Swiss, fish", "Quaiweg 10, Arbon"],
  ["turmgarten", "Turmgarten", 47.667, 8.982, "Regional", "Seegasse 27, Steckborn"],
];

const RAMP_ROWS: RampRow[] = [
  ["meersburg", "Meersburg harbour ramp", 47.688, 9.281, true, "Uferpromenade, Meersburg"],
  ["staad", "Staad slipway", 47.676, 9.2128, false, "Hoheneggweg, Konstanz"],
  ["bottighofen", "Bottighofen ramp", 47.6425, 9.208, true, "Seeweg, Bottighofen"],
  ["nussdorf", "Nußdorf slipway", 47.7505, 9.194, false, "Zum Hecht, Überlingen"],
  ["bodman", "Bodman ramp", 47.7965, 9.0415, true, "Hafenweg, Bodman"],
  ["fischbach", "Fischbach ramp", 47.6675, 9.406, true, "Strandweg, Friedrichshafen"],
  ["gohren", "Gohren slipway", 47.5865, 9.575, true, "Im Wassersportzentrum, Kressbronn"],
  ["uttwil", "Uttwil slipway", 47.5855, 9.344, false, "Seeweg, Uttwil"],
  ["rorschach", "Rorschach ramp", 47.4785, 9.499, true, "Hafenstrasse, Rorschach"],
  ["allensbach", "Allensbach ramp", 47.7137, 9.067, false, "Strandweg, Allensbach"],
];

/** Invented. The phone numbers are in a range that Germany reserves for fiction. */
export const LAKE_POIS: Poi[] = [
  ...RESTAURANT_ROWS.map(
    ([id, name, lat, lon, cuisine, address], index): Poi => ({
      ...UNKNOWN_POI_DETAILS,
      id: `restaurant/${id}`,
      kind: "restaurant",
      name,
      lat,
      lon,
      cuisine,
      address,
      phone: `+49 89 99998 ${500 + index * 10}`,
      website: `https://${id}.example`,
      openingHours: index % 2 === 0 ? "Tu-Su 11:30-22:00" : "Mo-Su 10:00-21:00",
    }),
  ),
  ...RAMP_ROWS.map(
    ([id, name, lat, lon, hasFee, address]): Poi => ({
      ...UNKNOWN_POI_DETAILS,
      id: `ramp/${id}`,
      kind: "ramp",
      name,
      lat,
      lon,
      hasFee,
      address,
      openingHours: hasFee ? "Mo-Su 07:00-20:00" : "24/7",
    }),
  ),
];
