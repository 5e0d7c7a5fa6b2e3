import type { ReactNode } from 'react';
import type { SymbolName } from '../services/controls';
import type { ColorName } from './theme';
import { useColors, useControls } from './uiContext';

type IconProps = { name: SymbolName; size?: number; color?: ColorName };

/** A decorative SF Symbol. The control around it carries the VoiceOver label. */
export function Icon({ name, size = 22, color = 'accent' }: IconProps): ReactNode {
  const { SystemSymbol } = useControls();
  return <SystemSymbol name={name} size={size} color={useColors()[color]} />;
}
