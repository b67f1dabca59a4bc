import { useRef, useState } from "react";

/**
 * Runs one slow job at a time. `run(name, work)` sets `running` to the name, then
 * leaves the job's `result` or `error`. `giveUp` frees it for another try.
 */
export const useJob = () => {
  const [state, setState] = useState({});
  const current = useRef(null);

  const run = async (name, work) => {
    if (current.current) return;
    const attempt = (current.current = {});
    setState({ running: name });
    const outcome = await work().then(
      (result) => ({ result }),
      (error) => ({ error }),
    );
    if (current.current !== attempt) return;
    current.current = null;
    setState({ last: name, ...outcome });
  };

  const [giveUp] = useState(() => (error) => {
    current.current = null;
    setState({ error });
  });

  return { ...state, run, giveUp };
};
