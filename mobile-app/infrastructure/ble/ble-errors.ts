import { BleError, BleErrorCode } from "react-native-ble-plx";
import { type LinkFailureReason, ModuleLinkError } from "@/domain/module/link-error";

const REASONS_BY_ERROR_CODE: Partial<Record<BleErrorCode, LinkFailureReason>> = {
  [BleErrorCode.OperationCancelled]: "cancelled",
  [BleErrorCode.OperationTimedOut]: "timeout",
  [BleErrorCode.BluetoothUnsupported]: "unsupported",
  [BleErrorCode.BluetoothUnauthorized]: "permissionDenied",
  [BleErrorCode.BluetoothPoweredOff]: "poweredOff",
  [BleErrorCode.BluetoothResetting]: "poweredOff",
  [BleErrorCode.DeviceConnectionFailed]: "connectionLost",
  [BleErrorCode.DeviceDisconnected]: "connectionLost",
  [BleErrorCode.DeviceNotConnected]: "connectionLost",
  [BleErrorCode.LocationServicesDisabled]: "locationOff",
};

export function convertBleError(error: unknown): ModuleLinkError {
  if (error instanceof ModuleLinkError) return error;
  if (!(error instanceof BleError)) return new ModuleLinkError("unknown", String(error));
  return new ModuleLinkError(
    REASONS_BY_ERROR_CODE[error.errorCode] ?? "unknown",
    `BLE errorCode=${error.errorCode}: ${error.reason ?? error.message}`,
  );
}

export function throwLinkError(error: unknown): never {
  throw convertBleError(error);
}
