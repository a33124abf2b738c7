import {
  createContext,
  Fragment,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';

export interface OverlayProps {
  label: string;
  /** Whether the screen behind shows through. */
  transparent?: boolean;
  onClose(): void;
  children: ReactNode;
}

type Layers = ReadonlyMap<string, ReactNode>;

export const SetLayersContext = createContext<Dispatch<SetStateAction<Layers>>>(() => {});

/** Draws the open overlays of iOS above its children, the latest on top. */
export function OverlayLayers({ children }: { children: ReactNode }): ReactElement {
  const [layers, setLayers] = useState<Layers>(new Map());
  return (
    <SetLayersContext value={setLayers}>
      {children}
      {[...layers].map(([id, layer]) => (
        <Fragment key={id}>{layer}</Fragment>
      ))}
    </SetLayersContext>
  );
}
