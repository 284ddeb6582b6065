import type { ControlRequest, Refusal } from "@/domain/module/protocol";
import { createFirmwareReceiver, type FirmwareReceiver, type ImageManifest } from "./firmware-receiver";
import { addPairing, checkPairingCode } from "./pairing";
import type { SimulatedModule } from "./simulated-modules";
import type { Simulation } from "./simulation";

type ControlResponse = Record<string, string>;

/** The module's side of the control characteristic, for one connection. */
export interface RequestHandler {
  handleRequest(request: ControlRequest): ControlResponse;
  isAuthenticated(): boolean;
  getFirmwareReceiver(): FirmwareReceiver | null;
}

function createRefusal(error: Refusal): ControlResponse {
  return { error };
}

export function createRequestHandler(
  module: SimulatedModule,
  { memory, telemetry, faults }: Simulation,
  scheduleRestart: () => void,
): RequestHandler {
  let phoneSecret = "";
  let receiver: FirmwareReceiver | null = null;

  function isAuthenticated(): boolean {
    return memory.getState(module).secrets.includes(phoneSecret);
  }

  function pairPhone(code: string): ControlResponse {
    const refusal = checkPairingCode(memory, module, code);
    if (refusal) return createRefusal(refusal);
    phoneSecret = addPairing(memory, module);
    return { secret: phoneSecret };
  }

  function beginFirmware(manifest: ImageManifest): ControlResponse {
    if (telemetry.isThrottleActive()) return createRefusal("throttleActive");
    receiver = createFirmwareReceiver(manifest);
    return receiver ? {} : createRefusal("imageRejected");
  }

  function verifyFirmware(): ControlResponse {
    if (faults.rejectsImage || !receiver?.isImageValid()) receiver = null;
    faults.rejectsImage = false;
    return receiver ? {} : createRefusal("imageRejected");
  }

  function installFirmware(): ControlResponse {
    if (!receiver?.isImageValid()) return createRefusal("imageRejected");
    if (telemetry.isThrottleActive()) return createRefusal("throttleActive");
    const { target, version } = receiver.manifest;
    if (!faults.failsToBoot) {
      memory.updateState(module, target === "control" ? { controlFw: version } : { moduleFw: version });
    }
    faults.failsToBoot = false;
    receiver = null;
    scheduleRestart();
    return {};
  }

  function handleRequest(request: ControlRequest): ControlResponse {
    if (request.op === "pair") return pairPhone(request.code);
    if (request.op === "authenticate") phoneSecret = request.secret;
    if (!isAuthenticated()) return createRefusal("notPaired");
    const { secrets, controlFw, moduleFw } = memory.getState(module);
    switch (request.op) {
      case "authenticate":
        return {};
      case "getInfo":
        return { moduleId: module.moduleId, controlFw, moduleFw };
      case "revokeThisPhone":
        memory.updateState(module, { secrets: secrets.filter((secret) => secret !== phoneSecret) });
        return {};
      case "revokeOtherPhones":
        memory.updateState(module, { secrets: [phoneSecret] });
        return {};
      case "beginFirmware":
        return beginFirmware(request);
      case "verifyFirmware":
        return verifyFirmware();
      case "installFirmware":
        return installFirmware();
      case "abortFirmware":
        receiver = null;
        return {};
    }
  }

  return { handleRequest, isAuthenticated, getFirmwareReceiver: () => receiver };
}
