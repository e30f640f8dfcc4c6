import { useEffect, useState } from "react";

const LOCK_NAME = "wheypoint.database";

/** Long enough for the page before a reload to release the lock. */
const BLOCKED_AFTER_MS = 500;

/** A browser lets one tab open the SQLite file. A second tab waits here until the first closes. */
export function useDatabaseLock(): "waiting" | "blocked" | "held" {
  const [isHeld, setIsHeld] = useState(false);
  const [isOverdue, setIsOverdue] = useState(false);

  useEffect(() => {
    // The lock is held until the callback's promise settles, which here is when the page closes.
    void navigator.locks.request(LOCK_NAME, () => new Promise(() => setIsHeld(true)));
    const timer = setTimeout(() => setIsOverdue(true), BLOCKED_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  if (isHeld) return "held";
  return isOverdue ? "blocked" : "waiting";
}
