import { createContext, use } from 'react';
import type { Controls } from '../services/controls';
import type { Colors } from './theme';

type UiEnvironment = { colors: Colors; controls: Controls };

export const UiContext = createContext<UiEnvironment | null>(null);

function useUiEnvironment(): UiEnvironment {
  const environment = use(UiContext);
  if (environment === null) throw new Error('UiContext has no provider above this component');
  return environment;
}

export function useColors(): Colors {
  return useUiEnvironment().colors;
}

export function useControls(): Controls {
  return useUiEnvironment().controls;
}
