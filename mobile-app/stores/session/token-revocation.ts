import { getRequestFailure } from "@/domain/api/request-error";
import type { Ports } from "@/domain/ports/ports";

const SECRET_KEY = "session.unrevoked-tokens";

export interface TokenRevocation {
  /** Keeps `token` until the server has revoked it, so that signing out works offline. */
  add(token: string): Promise<void>;
  revokePending(): Promise<void>;
}

export function createTokenRevocation({
  secrets,
  apiClient,
}: Pick<Ports, "secrets" | "apiClient">): TokenRevocation {
  async function readTokens(): Promise<string[]> {
    return (await secrets.read(SECRET_KEY))?.split(" ") ?? [];
  }

  function writeTokens(tokens: string[]): Promise<void> {
    return tokens.length > 0 ? secrets.write(SECRET_KEY, tokens.join(" ")) : secrets.delete(SECRET_KEY);
  }

  async function revokeToken(token: string): Promise<void> {
    try {
      await apiClient.send({ method: "POST", path: "/auth/sign-out", token });
    } catch (error) {
      const failure = getRequestFailure(error);
      const isAlreadyRevoked = failure.kind === "refused" && failure.status === 401;
      if (!isAlreadyRevoked) return;
    }
    await writeTokens((await readTokens()).filter((other) => other !== token));
  }

  return {
    add: async (token) => writeTokens([...(await readTokens()), token]),
    async revokePending() {
      for (const token of await readTokens()) await revokeToken(token);
    },
  };
}
