import ipaddr from "ipaddr.js";
import type { Dependencies } from "../dependencies";
import type { HttpServer } from "../http/httpServer";
import { enforceRateLimit } from "./rateLimits";

const IPV6_NETWORK_BYTES = 8;

/** An IPv6 client controls a whole /64 network, so that is what identifies it. */
function getClientNetwork(ipAddress: string): string {
  if (!ipaddr.isValid(ipAddress)) return "unknown";
  return ipaddr.process(ipAddress).toByteArray().slice(0, IPV6_NETWORK_BYTES).join(".");
}

/** Enforces `signInRequests` on each route of `scope` apart, so that a flood of one spares the rest. */
export function limitRequestsByClient(scope: HttpServer, dependencies: Dependencies): void {
  scope.addHook("onRequest", async (request) => {
    const subject = `${getClientNetwork(request.ip)} ${request.routeOptions.url}`;
    await enforceRateLimit(dependencies, "signInRequests", subject);
  });
}

/** An attempt that the client's own limit refuses does not count against other clients. */
export async function enforcePasswordLimits(
  dependencies: Dependencies,
  email: string,
  ipAddress: string,
): Promise<void> {
  const client = getClientNetwork(ipAddress);
  await enforceRateLimit(dependencies, "passwordAttempts", email, { client });
  await enforceRateLimit(dependencies, "passwordAttemptsPerEmail", email);
}

/** A mail that the client's own limits refuse does not count against other clients. */
export async function enforceMailLimits(
  dependencies: Dependencies,
  email: string,
  ipAddress: string,
): Promise<void> {
  const client = getClientNetwork(ipAddress);
  await enforceRateLimit(dependencies, "mailBurst", email, { client });
  await enforceRateLimit(dependencies, "mailPerClient", client);
  await enforceRateLimit(dependencies, "mailDaily", email, { client });
  await enforceRateLimit(dependencies, "mailPerEmail", email);
}
