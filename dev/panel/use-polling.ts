import { useEffect, useState } from "react";

const POLL_INTERVAL_MS = 500;

/** Returns the JSON-serializable result of `read`, and re-renders when it changes. */
export function usePolling<Value>(read: () => Value): Value {
  const [json, setJson] = useState(() => JSON.stringify([read()]));
  useEffect(() => {
    const timer = setInterval(() => setJson(JSON.stringify([read()])), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [read]);
  return (JSON.parse(json) as [Value])[0];
}
