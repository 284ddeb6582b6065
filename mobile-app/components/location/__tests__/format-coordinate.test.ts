import { formatCoordinate } from "@/components/location/format-coordinate";

it("names the southern and western hemispheres", () => {
  expect(formatCoordinate({ lat: -33.05, lon: -71.62 })).toBe("33°03.0′ S, 71°37.2′ W");
});

it("carries minutes that round to 60 into the degrees", () => {
  expect(formatCoordinate({ lat: 47.9996, lon: 9 })).toBe("48°00.0′ N, 9°00.0′ E");
});
