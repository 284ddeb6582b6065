import type { Dealer } from "@leeway/contract/dealers";

type DealerRow = [id: string, name: string, lat: number, lon: number, address: string];

const DEALER_ROWS: DealerRow[] = [
  ["seewind", "Seewind Bootstechnik", 47.6905, 9.277, "Uferpromenade 112, 88709 Meersburg"],
  ["trichter", "Trichter Marine", 47.668, 9.186, "Seestraße 84, 78464 Konstanz"],
  ["blaufelchen", "Blaufelchen Yachtservice", 47.646, 9.19, "Werftweg 7, 8280 Kreuzlingen"],
  ["kippenhorn", "Kippenhorn Elektroboote", 47.6645, 9.358, "Strandbadweg 21, 88090 Immenstaad"],
  ["sylvester", "Bootswerft Sylvester", 47.762, 9.171, "Am Osthafen 3, 88662 Überlingen"],
  ["buchhorn", "Buchhorn E-Marine", 47.652, 9.462, "Hafenallee 40, 88045 Friedrichshafen"],
  ["saentisblick", "Säntisblick Nautik", 47.569, 9.378, "Fährweg 15, 8590 Romanshorn"],
  ["argenwerft", "Argenwerft", 47.589, 9.556, "Argenweg 58, 88085 Langenargen"],
  ["mettnau", "Mettnau Bootscenter", 47.737, 8.975, "Molenstraße 9, 78315 Radolfzell"],
  ["steinach", "Steinach Motoren & Boote", 47.502, 9.438, "Seeriet 2, 9323 Steinach"],
  ["inselwerft", "Inselwerft Aeschach", 47.552, 9.68, "Lotsenweg 6, 88131 Lindau"],
  ["pfaender", "Pfänder Wassersport", 47.503, 9.725, "Sporthafenweg 11, 6900 Bregenz"],
];

/** Invented. The phone numbers are in a range that Germany reserves for fiction. */
export const LAKE_DEALERS: Dealer[] = DEALER_ROWS.map(([id, name, lat, lon, address], index) => ({
  id,
  name,
  lat,
  lon,
  phone: `+49 89 99998 ${110 + index * 10}`,
  email: `service@${id}.example`,
  address,
}));
