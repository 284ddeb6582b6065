import { act, fireEvent, render, renderAsync, screen } from "@testing-library/react-native";
import Constants from "expo-constants";
import { PixelRatio, Platform } from "react-native";
import { NativeMapView } from "../native-map-view";
import { BASE_PROPS, CENTER, THEME, WAYPOINT } from "./map-props";

const mockAnimateToRegion = jest.fn();
const mockRedraw = jest.fn();
const mockRenderMarker = jest.fn();

jest.mock("react-native-maps", () => {
  const { useImperativeHandle } = require("react");
  const { View } = require("react-native");
  function createComponent(testID, onRender) {
    return function NativeComponent({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion, redraw: mockRedraw }));
      onRender?.(props.identifier);
      return <View testID={testID} {...props} />;
    };
  }
  return {
    __esModule: true,
    default: createComponent("native-map"),
    Marker: createComponent("marker", (identifier) => mockRenderMarker(identifier)),
    Circle: createComponent("circle"),
    Polyline: createComponent("polyline"),
    Polygon: createComponent("polygon"),
  };
});

const isAndroid = Platform.OS === "android";
const NIGHT_THEME = { ...THEME, style: "night", landColor: "#140303", waterColor: "#000000" };
const OWN_POSITION = { coordinate: CENTER, headingDeg: 90, color: "#075C78", accessibilityLabel: "You" };
const PACIFIC_REGION = { latitude: -17, longitude: 180, latitudeDelta: 2, longitudeDelta: 2 };

function setMapsKey(hasAndroidMapsKey) {
  Constants.expoConfig.extra = { hasAndroidMapsKey };
}

function getMap() {
  return screen.getByTestId("native-map");
}

function renderUnreadyMap(props) {
  render(<NativeMapView {...BASE_PROPS} {...props} />);
  fireEvent(screen.getByTestId("map-view"), "layout", {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });
}

function renderMap(props) {
  renderUnreadyMap(props);
  fireEvent(getMap(), "mapReady");
  jest.clearAllMocks();
}

function updateMap(props) {
  screen.rerender(<NativeMapView {...BASE_PROPS} {...props} />);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  setMapsKey(true);
});

it("replaces the map with an explanation only on Android without a key", async () => {
  setMapsKey(false);

  await renderAsync(<NativeMapView {...BASE_PROPS} />);

  expect(screen.queryByText("This build has no map.") !== null).toBe(isAndroid);
  expect(screen.queryByTestId("map-view") === null).toBe(isAndroid);
});

describe("camera", () => {
  it("fits bounds the short way across the 180° meridian", () => {
    renderMap();

    updateMap({ camera: { kind: "bounds", bounds: { west: 179, south: -17, east: -177, north: -17 } } });

    expect(mockAnimateToRegion.mock.lastCall[0]).toMatchObject({
      longitude: -179,
      longitudeDelta: expect.closeTo(4.6, 1),
    });
  });

  it("stays put while the request keeps its identity", () => {
    renderMap();

    updateMap({ ownPosition: OWN_POSITION });

    expect(mockAnimateToRegion).not.toHaveBeenCalled();
  });

  it("applies a request that arrived before the map was ready", () => {
    renderUnreadyMap();
    updateMap({ camera: { kind: "center", center: { lat: 10, lon: 20 } } });

    fireEvent(getMap(), "mapReady");

    expect(mockAnimateToRegion.mock.calls).toMatchObject([[{ longitude: expect.closeTo(20) }, 0]]);
  });

  it("passes a padding change to the map", () => {
    renderMap();

    updateMap({ padding: { top: 0, right: 0, bottom: 300, left: 0 } });

    expect(getMap().props.mapPadding.bottom).toBe(300);
  });

  it.each([2, -358])(
    "reports a longitudeDelta of %i at the 180° meridian as 2° of bounds",
    (longitudeDelta) => {
      const onRegionChange = jest.fn();
      renderMap({ onRegionChange });

      fireEvent(getMap(), "regionChangeComplete", { ...PACIFIC_REGION, longitudeDelta });

      expect(onRegionChange).toHaveBeenLastCalledWith({
        bounds: { west: 179, south: -18, east: -179, north: -16 },
        zoom: expect.closeTo(8.1, 1),
      });
    },
  );
});

describe("theme", () => {
  it("mounts a dark map at the same region", () => {
    renderMap();
    fireEvent(getMap(), "regionChangeComplete", PACIFIC_REGION);

    updateMap({ theme: NIGHT_THEME });

    expect(getMap().props).toMatchObject({ userInterfaceStyle: "dark", initialRegion: PACIFIC_REGION });
  });

  it("paints Google Maps in the night colours", () => {
    renderMap({ theme: NIGHT_THEME });

    expect(getMap().props.customMapStyle).toContainEqual({
      elementType: "geometry",
      stylers: [{ color: "#140303" }],
    });
  });

  it("dims only Apple Maps with an overlay at night", () => {
    renderMap({ theme: NIGHT_THEME });

    expect(screen.queryAllByTestId("polygon")).toHaveLength(isAndroid ? 0 : 4);
  });
});

describe("overlays", () => {
  it("gives the ring's radius in metres", () => {
    renderMap({ ring: { center: CENTER, radiusKm: 10, color: "#09693B", label: "10 km" } });

    expect(screen.getAllByTestId("circle").map((circle) => circle.props.radius)).toEqual([10_000, 10_000]);
  });

  it("gives the ring's stroke width in pixels on Android", () => {
    renderMap({ ring: { center: CENTER, radiusKm: 10, color: "#09693B", label: "10 km" } });

    expect(screen.getAllByTestId("circle")[1].props.strokeWidth).toBe(isAndroid ? 3 * PixelRatio.get() : 3);
  });

  it("draws a leg across the 180° meridian in two parts", () => {
    const path = [
      { lat: 0, lon: 179 },
      { lat: 0, lon: -179 },
    ];

    renderMap({ lines: [{ id: "legs", path, color: "#0B1418", pattern: "solid" }] });

    expect(screen.getAllByTestId("polyline")).toHaveLength(2);
  });

  it("renders no other marker again when the position changes", () => {
    const markers = [WAYPOINT];
    renderMap({ markers, ownPosition: OWN_POSITION });

    updateMap({ markers, ownPosition: { ...OWN_POSITION, headingDeg: 91 } });

    expect(mockRenderMarker).not.toHaveBeenCalledWith("first");
  });

  it("redraws the Android bitmap of a renumbered waypoint", () => {
    renderMap({ markers: [WAYPOINT] });
    act(() => jest.runOnlyPendingTimers());
    mockRedraw.mockClear();

    updateMap({ markers: [{ ...WAYPOINT, number: 2 }] });
    act(() => jest.runOnlyPendingTimers());

    expect(mockRedraw).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  });
});

describe("events", () => {
  const nativeEvent = { coordinate: { latitude: 1, longitude: 2 } };

  it("reports the coordinate of a long press", () => {
    const onLongPress = jest.fn();
    renderMap({ onLongPress });

    fireEvent(getMap(), "longPress", { nativeEvent });

    expect(onLongPress).toHaveBeenCalledWith({ lat: 1, lon: 2 });
  });

  it("reports the id and coordinate of a dragged marker", () => {
    const onMarkerDragEnd = jest.fn();
    renderMap({ markers: [WAYPOINT], onMarkerDragEnd });

    fireEvent(screen.getByLabelText("Waypoint 1"), "dragEnd", { nativeEvent });

    expect(onMarkerDragEnd).toHaveBeenCalledWith("first", { lat: 1, lon: 2 });
  });

  it("does not report a marker press as a map press", () => {
    const onPress = jest.fn();
    renderMap({ onPress });

    fireEvent(getMap(), "press", { nativeEvent: { ...nativeEvent, action: "marker-press" } });

    expect(onPress).not.toHaveBeenCalled();
  });
});
