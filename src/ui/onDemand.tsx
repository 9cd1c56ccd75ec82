import { type ComponentType, type ReactNode, useEffect, useState } from "react";

/**
 * A component whose code is fetched when it is first shown. React's `lazy` would hold its fallback for 300 ms however
 * soon the code came.
 */
export function onDemand<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
  meanwhile: ReactNode = null,
): (props: Props) => ReactNode {
  let loaded: Awaited<ReturnType<typeof load>> | undefined;
  const fetched = async (): ReturnType<typeof load> => (loaded ??= await load());
  return function OnDemand(props) {
    const [module, setModule] = useState(loaded);
    const [failure, setFailure] = useState<Error>();
    useEffect(() => void fetched().then(setModule, setFailure), []);
    if (failure) throw failure;
    return module ? <module.default {...props} /> : meanwhile;
  };
}
