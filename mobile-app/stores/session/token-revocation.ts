import { getRequestFailure } from "@/domain/api/request-error";
import type { Ports } from "@/domain/ports/ports";

const SECRET_KEY = "session.unrevoked-tokens";

/** Neither method rejects. */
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

  /** Resolves to whether the server no longer accepts `token`. */
  async function revokeToken(token: string): Promise<boolean> {
    try {
      await apiClient.send({ method: "POST", path: "/auth/sign-out", token });
      return true;
    } catch (error) {
      const failure = getRequestFailure(error);
      return failure.kind === "refused" && failure.status === 401;
    }
  }

  return {
    async add(token) {
      try {
        await writeTokens([...(await readTokens()), token]);
      } catch {
        // The token cannot be stored for a retry, so it gets one attempt.
        void revokeToken(token);
      }
    },
    async revokePending() {
      try {
        for (const token of await readTokens()) {
          if (await revokeToken(token))
            await writeTokens((await readTokens()).filter((other) => other !== token));
        }
      } catch {
        // The secret storage still holds the tokens for the next call.
      }
    },
  };
}
