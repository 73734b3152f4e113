import type { ReactNode } from 'react';
import { create } from 'zustand';

/** The screen itself, beneath every overlay. */
export const BASE_LAYER = 'base';

export interface Presented {
  id: number;
  node: ReactNode;
  /** The overlays that were open when it was presented. */
  over: string[];
}

// iOS shows a modal over another only if it is rendered inside it, so open overlays are
// tracked, and whatever is presented from code is drawn by the topmost of them.
export const useLayers = create(() => ({ open: [BASE_LAYER], presented: [] as Presented[] }));

export function openLayer(layer: string): () => void {
  useLayers.setState(({ open }) => ({ open: [...open, layer] }));
  return () =>
    useLayers.setState(({ open }) => ({ open: open.filter((other) => other !== layer) }));
}

let lastId = 0;

/** Shows a sheet or dialog from code, and resolves with whatever it closes with. */
export function present<Result>(
  render: (close: (result: Result) => void) => ReactNode,
): Promise<Result> {
  const id = ++lastId;
  return new Promise((resolve) => {
    const node = render((result) => {
      useLayers.setState(({ presented }) => ({
        presented: presented.filter((item) => item.id !== id),
      }));
      resolve(result);
    });
    useLayers.setState(({ open, presented }) => ({
      presented: [...presented, { id, node, over: open }],
    }));
  });
}
