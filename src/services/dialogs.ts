export type DialogAction<Value> = { label: string; value: Value; isDestructive?: boolean };

export type DialogOptions<Value> = {
  title: string;
  message?: string;
  actions?: DialogAction<Value>[];
  /** The label of the button that chooses nothing. */
  cancelLabel: string;
};

/** Each method resolves with the value of the chosen action, or with null when the owner cancels. */
export type Dialogs = {
  showAlert<const Value>(options: DialogOptions<Value>): Promise<Value | null>;
  showActionSheet<const Value>(options: DialogOptions<Value>): Promise<Value | null>;
  /** Closes every open dialog as if the owner had cancelled it, and also any share sheet or file preview. */
  dismissAll(): void;
};
