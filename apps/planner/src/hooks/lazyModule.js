import { useEffect, useState } from "react";

/** Makes a hook for a module that is too large to load at start. It gives null until then. */
export const lazyModule = (importModule) => {
  let loaded = null;
  // In a browser this fails offline. The screen does without, and the next one tries again.
  const load = async () => (loaded ??= await importModule().catch(() => null));

  const useModule = () => {
    const [module, setModule] = useState(loaded);
    useEffect(() => {
      if (!module) load().then(setModule);
    }, [module]);
    return module;
  };
  return { useModule, load };
};
