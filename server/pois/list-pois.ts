import type { Dealer } from "@leeway/contract/dealers";
import { MAX_POIS, type Poi } from "@leeway/contract/pois";
import { type BoundingBox, getBoxCenter, splitAtAntimeridian } from "../geo/bounding-box";
import { sortByDistance } from "../geo/sphere";
import type { Repositories } from "../repositories";

/** Lists every field: spreading defaults into 2,000 objects doubles the response time. */
function convertDealerToPoi({ id, name, lat, lon, address, phone }: Dealer): Poi {
  return {
    id: `dealer/${id}`,
    kind: "dealer",
    name,
    lat,
    lon,
    address,
    phone,
    website: "",
    openingHours: "",
    cuisine: "",
    hasFee: null,
    dealerId: id,
  };
}

/** Dealers come first, so that they are the last to be cut at `MAX_POIS`. */
export async function listPois({ dealers, pois }: Repositories, box: BoundingBox): Promise<Poi[]> {
  const parts = splitAtAntimeridian(box);
  const [dealerLists, poiLists] = await Promise.all([
    Promise.all(parts.map((part) => dealers.listInBox(part, MAX_POIS))),
    Promise.all(parts.map((part) => pois.listInBox(part, MAX_POIS))),
  ]);
  const otherPois = parts.length > 1 ? sortByDistance(poiLists.flat(), getBoxCenter(box)) : poiLists.flat();
  return [...dealerLists.flat().map(convertDealerToPoi), ...otherPois].slice(0, MAX_POIS);
}
