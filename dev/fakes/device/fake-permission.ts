import type { PermissionStatus } from "@/domain/ports/permission";

export interface FakePermission {
  getStatus(): PermissionStatus;
  /** Changes the status as the phone's settings do. */
  setStatus(status: PermissionStatus): void;
  /** What the user answers when an undetermined permission is requested. The default is `granted`. */
  setAnswer(answer: "granted" | "denied"): void;
  request(): Promise<PermissionStatus>;
  getRequestCount(): number;
}

export function createFakePermission(): FakePermission {
  let status: PermissionStatus = "undetermined";
  let answer: PermissionStatus = "granted";
  let requestCount = 0;
  return {
    getStatus: () => status,
    setStatus(nextStatus) {
      status = nextStatus;
    },
    setAnswer(nextAnswer) {
      answer = nextAnswer;
    },
    async request() {
      requestCount += 1;
      if (status === "undetermined") status = answer;
      return status;
    },
    getRequestCount: () => requestCount,
  };
}
