import { useRef, useState } from 'react';

import { useConfirmDiscard } from './use-guarded-close';

/** One opening of a list's editor. */
export interface Editor<Item> {
  /** The form's React key, which changes when the form has to start over from `item`. */
  key: number;
  /** The item as it was when opened, so that a refetch cannot reset the form. Undefined if new. */
  item?: Item;
  onDirtyChange: (isDirty: boolean) => void;
  onSaved: (item: Item) => void;
  /** Closes without a confirmation. */
  onClose: () => void;
}

interface EditorSelection<Item> {
  editor?: Editor<Item>;
  /** Opens `item`, or a new item without one. Asks before it discards unsaved changes. */
  openEditor: (item?: Item) => Promise<void>;
  /** Resolves to false if the user keeps their unsaved changes instead. */
  closeEditor: () => Promise<boolean>;
}

/** Tracks which item of a list is being edited. `getId` tells the items apart. */
export function useEditorSelection<Item>(getId: (item: Item) => string): EditorSelection<Item> {
  const confirmDiscard = useConfirmDiscard();
  const [selection, setSelection] = useState<Pick<Editor<Item>, 'key' | 'item'>>();
  const [isDirty, setIsDirty] = useState(false);
  const lastKey = useRef(0);

  function isOpen(item?: Item): boolean {
    if (!selection) return false;
    return item && selection.item ? getId(item) === getId(selection.item) : item === selection.item;
  }

  async function closeEditor(): Promise<boolean> {
    if (isDirty && !(await confirmDiscard())) return false;
    setSelection(undefined);
    return true;
  }

  async function openEditor(item?: Item): Promise<void> {
    if (isOpen(item) || (isDirty && !(await confirmDiscard()))) return;
    setSelection({ key: ++lastKey.current, item });
  }

  // A request can finish after another item has opened, and must not replace that one.
  function replaceOwnSelection(next: typeof selection): void {
    setSelection((current) => (current === selection ? next : current));
  }

  return {
    editor: selection && {
      ...selection,
      onDirtyChange: setIsDirty,
      onSaved: (item) => replaceOwnSelection({ key: ++lastKey.current, item }),
      onClose: () => replaceOwnSelection(undefined),
    },
    openEditor,
    closeEditor,
  };
}
