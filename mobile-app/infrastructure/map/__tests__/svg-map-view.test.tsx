import { fireEvent, render, screen } from "@testing-library/react-native";
import { containsCoordinate } from "@/domain/map/bounds";
import { SvgMapView } from "../../../../dev/fakes/map/svg-map-view";
import { BASE_PROPS, CENTER, WAYPOINT } from "./map-props";

it("lets a test fire a long press at a coordinate", () => {
  const onLongPress = jest.fn();
  render(<SvgMapView {...BASE_PROPS} onLongPress={onLongPress} />);

  fireEvent(screen.getByTestId("map-view"), "longPress", CENTER);

  expect(onLongPress).toHaveBeenCalledWith(CENTER);
});

it("lets a test press a marker by its label", () => {
  const onMarkerPress = jest.fn();
  render(<SvgMapView {...BASE_PROPS} markers={[WAYPOINT]} onMarkerPress={onMarkerPress} />);

  fireEvent.press(screen.getByRole("button", { name: "Waypoint 1" }));

  expect(onMarkerPress).toHaveBeenCalledWith("first");
});

it("reports the coordinate to which a waypoint is dragged", () => {
  const onMarkerDragEnd = jest.fn();
  render(<SvgMapView {...BASE_PROPS} markers={[WAYPOINT]} onMarkerDragEnd={onMarkerDragEnd} />);
  const marker = screen.getByLabelText("Waypoint 1");

  fireEvent(marker, "responderGrant", { nativeEvent: { pageX: 0, pageY: 0 } });
  fireEvent(marker, "responderMove", { nativeEvent: { pageX: 100, pageY: 0 } });
  fireEvent(marker, "responderRelease");

  expect(onMarkerDragEnd).toHaveBeenCalledWith("first", {
    lat: expect.closeTo(CENTER.lat),
    lon: expect.closeTo(9.3287, 3),
  });
});

it("reports the region of a new camera request", () => {
  const onRegionChange = jest.fn();
  const center = { lat: -17, lon: 180 };
  render(<SvgMapView {...BASE_PROPS} onRegionChange={onRegionChange} />);

  screen.rerender(
    <SvgMapView {...BASE_PROPS} camera={{ kind: "center", center }} onRegionChange={onRegionChange} />,
  );

  expect(containsCoordinate(onRegionChange.mock.lastCall[0].bounds, center)).toBe(true);
});
