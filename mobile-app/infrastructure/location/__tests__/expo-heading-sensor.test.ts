import * as Location from "expo-location";
import { Accelerometer, Magnetometer } from "expo-sensors";
import { Platform } from "react-native";
import { createExpoHeadingSensor } from "@/infrastructure/location/expo-heading-sensor";

jest.mock("expo-location");
jest.mock("expo-sensors", () => {
  const createSensor = () => ({
    isAvailableAsync: jest.fn(),
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(),
  });
  return { Accelerometer: createSensor(), Magnetometer: createSensor() };
});

const library = jest.mocked(Location);
const remove = jest.fn();

async function startWatch({ isPermitted = true, hasMagnetometer = true } = {}) {
  jest.mocked(Magnetometer.isAvailableAsync).mockResolvedValue(hasMagnetometer);
  library.getForegroundPermissionsAsync.mockResolvedValue({ granted: isPermitted } as never);
  const sensor = createExpoHeadingSensor();
  const onHeading = jest.fn();
  const onUnavailable = jest.fn();
  const unsubscribe = sensor.watchHeading(onHeading, onUnavailable);
  await jest.runAllTimersAsync();
  return { sensor, onHeading, onUnavailable, unsubscribe };
}

function emitSystemHeading(magHeading: number, accuracy: number) {
  library.watchHeadingAsync.mock.calls[0][0]({ magHeading, trueHeading: -1, accuracy });
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  library.watchHeadingAsync.mockResolvedValue({ remove });
  jest.mocked(Accelerometer.addListener).mockReturnValue({ remove });
  jest.mocked(Magnetometer.addListener).mockReturnValue({ remove });
});

it.each([
  [1, false],
  [2, true],
])("maps accuracy level %d to isAccurate %s", async (accuracy, isAccurate) => {
  const { onHeading } = await startWatch();

  emitSystemHeading(350, accuracy);

  expect(onHeading).toHaveBeenCalledWith({ magneticDeg: 350, isAccurate });
});

it("gives a second subscriber the latest heading from the same native watch", async () => {
  const { sensor } = await startWatch();
  const onHeading = jest.fn();
  emitSystemHeading(120, 3);

  sensor.watchHeading(onHeading, jest.fn());
  await jest.runAllTimersAsync();

  expect(onHeading).toHaveBeenCalledWith({ magneticDeg: 120, isAccurate: true });
  expect(library.watchHeadingAsync).toHaveBeenCalledTimes(1);
});

it("removes the native watch only with its last subscriber", async () => {
  const { sensor, unsubscribe } = await startWatch();
  const unsubscribeSecond = sensor.watchHeading(jest.fn(), jest.fn());

  unsubscribe();
  expect(remove).not.toHaveBeenCalled();

  unsubscribeSecond();
  expect(remove).toHaveBeenCalledTimes(1);
});

it("computes the heading from the raw sensors when location is denied", async () => {
  const { onHeading } = await startWatch({ isPermitted: false });
  const faceUpZ = Platform.OS === "ios" ? -1 : 1;

  jest.mocked(Accelerometer.addListener).mock.calls[0][0]({ x: 0, y: 0, z: faceUpZ, timestamp: 0 });
  jest.mocked(Magnetometer.addListener).mock.calls[0][0]({ x: -21, y: 0, z: -43, timestamp: 0 });

  expect(onHeading).toHaveBeenCalledWith({ magneticDeg: 90, isAccurate: true });
});

it("stops both raw sensors when unsubscribed", async () => {
  const { unsubscribe } = await startWatch({ isPermitted: false });

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(2);
});

it("reports a phone without a magnetometer", async () => {
  const { onUnavailable } = await startWatch({ hasMagnetometer: false });

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});
