import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
  useId,
  useLayoutEffect,
  useState,
} from "react";
import { View } from "react-native";

import { useRequiredContext } from "../../contexts/useRequiredContext";

type OverlayById = Record<string, ReactNode>;

const OverlayContext = createContext<Dispatch<SetStateAction<OverlayById>> | null>(null);

/**
 * Draws overlays above the navigator. A native Modal would cover the app lock and toasts, and iOS
 * refuses to present one while another is closing.
 */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const [overlayById, setOverlayById] = useState<OverlayById>({});
  const overlays = Object.entries(overlayById);

  return (
    <OverlayContext value={setOverlayById}>
      <View collapsable={false} aria-hidden={overlays.length > 0} className="flex-1">
        {children}
      </View>
      {overlays.map(([id, overlay], index) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={index < overlays.length - 1}
          className="absolute inset-0"
        >
          {overlay}
        </View>
      ))}
    </OverlayContext>
  );
}

/** Renders `children` in the OverlayHost, outside the contexts of the current screen. */
export function Overlay({ children }: PropsWithChildren): ReactNode {
  const setOverlayById = useRequiredContext(OverlayContext, "OverlayContext");
  const id = useId();

  useLayoutEffect(() => {
    setOverlayById((overlayById) => ({ ...overlayById, [id]: children }));
  }, [setOverlayById, id, children]);

  useLayoutEffect(() => {
    return () => setOverlayById(({ [id]: _removed, ...otherOverlays }) => otherOverlays);
  }, [setOverlayById, id]);

  return null;
}
