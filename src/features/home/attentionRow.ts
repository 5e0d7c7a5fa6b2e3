import type { SymbolName } from '../../services/controls';

/** Something that waits for the owner. A feature exports a `use…AttentionRows` hook, and Home lists the first few. */
export type AttentionRow = {
  key: string;
  symbol: SymbolName;
  title: string;
  subtitle?: string;
  value?: string;
  href: string;
};
